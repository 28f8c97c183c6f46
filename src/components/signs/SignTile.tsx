import { Pressable, View } from 'react-native';

import { useIsNarrow } from '../../styles/useTextWidth';
import type { ContentLinks, TextRange } from '../../types/catalog';
import type { Sign } from '../../types/provisions';
import { addSoftHyphens } from '../../utils/addSoftHyphens';
import { LinkedText } from '../provisions/LinkedText';
import { PlateImage } from '../provisions/PlateImage';

export const SIGN_GRID = { maxColumnCount: 3, minColumnWidth: 78 };

const IMAGE_HEIGHT = 84;

interface SignTileProps {
  sign: Sign;
  links: ContentLinks;
  findHighlights?: (text: string) => TextRange[];
}

export function SignTile({ sign: { id, number, name }, links, findHighlights }: SignTileProps) {
  const isNarrow = useIsNarrow();
  return (
    <Pressable
      role="button"
      aria-label={`${number} ${name}`}
      onPress={() => links.openContent(id)}
      className="grow gap-1.5 rounded-card bg-surface p-1 active:opacity-60"
    >
      <PlateImage source={links.getImage(id)} height={IMAGE_HEIGHT} />
      <View className={`pb-1 ${isNarrow ? '' : 'px-1'}`}>
        <LinkedText text={number} highlights={findHighlights?.(number)} size="label" weight="heavy" />
        <LinkedText
          text={findHighlights ? name : addSoftHyphens(name)}
          highlights={findHighlights?.(name)}
          size="footnote"
          tone="secondary"
          numberOfLines={3}
          android_hyphenationFrequency="full"
        />
      </View>
    </Pressable>
  );
}
