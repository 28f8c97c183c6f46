import { Pressable, View } from 'react-native';

import type { ColorRole } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface HistoryRowProps {
  icon: string;
  iconColor: ColorRole;
  title: string;
  timestamp: string;
  outcome: string;
  onPress: () => void;
  onDelete: () => void;
}

/** A past checklist run or quiz attempt. */
export function HistoryRow({
  icon,
  iconColor,
  title,
  timestamp,
  outcome,
  onPress,
  onDelete,
}: HistoryRowProps) {
  return (
    <View className="mb-2 flex-row items-center rounded-card border border-border pr-1">
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-60"
      >
        <Icon name={icon} size={26} color={iconColor} />
        <View className="flex-1 gap-0.5">
          <AppText weight="strong">{title}</AppText>
          <AppText size="label">{outcome}</AppText>
          <AppText size="caption" tone="secondary">
            {timestamp}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        icon="trash-can-outline"
        color="secondary"
        label={`Удалить: ${title}, ${timestamp}`}
        onPress={onDelete}
      />
    </View>
  );
}
