import { View } from 'react-native';

import { useIsLargeText } from '../../styles/useTextWidth';
import type { Figure } from '../../types/guidance';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CitedParagraph } from '../provisions/CitedParagraph';
import type { LinkContext } from '../provisions/LinkedText';
import { PlateImage } from '../provisions/PlateImage';

const LARGE_IMAGE_HEIGHT = 330;
const THUMBNAIL = { width: 104, height: 80 };

interface FigureCardProps extends LinkContext {
  figure: Figure;
  isLarge: boolean;
}

export function FigureCard({ figure, isLarge, links, contextId }: FigureCardProps) {
  const isStacked = useIsLargeText() || isLarge;
  const imageSize = isLarge ? { height: LARGE_IMAGE_HEIGHT } : THUMBNAIL;
  return (
    <Card>
      <View className={isStacked ? 'gap-3' : 'flex-row items-center gap-3'}>
        <AppText size="reading" weight="strong" className={isStacked ? '' : 'flex-1'}>
          {figure.title}
        </AppText>
        <View className="gap-2">
          {figure.images.map((id) => (
            <PlateImage key={id} source={links.getImage(id)} label={figure.title} {...imageSize} />
          ))}
        </View>
      </View>
      <CitedParagraph statement={figure} links={links} contextId={contextId} />
    </Card>
  );
}
