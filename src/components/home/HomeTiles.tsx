import { Pressable, View } from 'react-native';

import { useIsNarrow } from '../../styles/useTextWidth';
import type { ContentMeta } from '../../types/meta';
import type { HomeTile } from '../../types/views';
import { AppText } from '../common/AppText';
import { Grid } from '../common/Grid';
import { Icon } from '../common/Icon';

export function GuideTiles({
  guides,
  onOpen,
}: {
  guides: ContentMeta['home']['guides'];
  onOpen: (id: string) => void;
}) {
  return (
    <Grid maxColumnCount={3} minColumnWidth={94}>
      {guides.map(({ id, shortTitle, icon }) => (
        <Pressable
          key={id}
          role="button"
          onPress={() => onOpen(id)}
          className="grow items-center justify-center gap-0.5 rounded-card bg-button py-2 active:opacity-70"
        >
          <Icon name={icon} size={26} color="onButton" />
          <AppText size="label" weight="strong" tone="onButton">
            {shortTitle}
          </AppText>
        </Pressable>
      ))}
    </Grid>
  );
}

export function SectionTiles({ tiles }: { tiles: HomeTile[] }) {
  const isStacked = useIsNarrow();
  return (
    <Grid maxColumnCount={2} minColumnWidth={140}>
      {tiles.map(({ icon, title, subtitle, open }) => (
        <Pressable
          key={title}
          role="button"
          onPress={open}
          className={`min-h-16 grow rounded-card bg-surface py-2.5 pl-3 pr-1 active:opacity-60 ${isStacked ? 'gap-1' : 'flex-row items-center gap-2.5'}`}
        >
          <Icon name={icon} color="accent" />
          <View className="shrink">
            <AppText size="label" weight="strong">
              {title}
            </AppText>
            <AppText size="caption" tone="secondary">
              {subtitle}
            </AppText>
          </View>
        </Pressable>
      ))}
    </Grid>
  );
}
