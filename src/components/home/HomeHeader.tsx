import { View } from 'react-native';

import { formatLongDate } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function HomeHeader({ publishedAt }: { publishedAt: string }) {
  return (
    <View className="px-4 pb-3 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText role="heading" size="display" weight="heavy">
          Постовой
        </AppText>
        <View className="flex-row items-center gap-1">
          <Icon name="check-circle-outline" size={18} color="success" />
          <AppText size="caption" tone="secondary">
            Работает офлайн
          </AppText>
        </View>
      </View>
      <AppText size="caption" tone="secondary">
        База от {formatLongDate(publishedAt)}
      </AppText>
    </View>
  );
}
