import { View } from 'react-native';

import type { Source } from '../../types/meta';
import { formatNumericDate } from '../../utils/dates';
import { AppText } from '../common/AppText';

function formatSourceCaption({ name, edition }: Source): string {
  return edition ? `${name} · редакция от ${formatNumericDate(edition)}` : name;
}

/** A page's title over its act and edition. */
export function PageHeading({ title, source }: { title: string; source: Source }) {
  return (
    <View className="gap-1">
      <AppText role="heading" size="title" weight="heavy" selectable>
        {title}
      </AppText>
      <AppText size="caption" tone="secondary">
        {formatSourceCaption(source)}
      </AppText>
    </View>
  );
}
