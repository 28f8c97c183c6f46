import { ScrollView, View } from 'react-native';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: string;
  message: string;
  action: { label: string; onPress: () => void };
}

export function EmptyState({ icon, message, action }: EmptyStateProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="items-center gap-4 px-6 py-12">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-surface">
          <Icon name={icon} size={38} color="accent" />
        </View>
        <AppText size="heading" className="text-center">
          {message}
        </AppText>
        <AppButton variant="outlined" label={action.label} onPress={action.onPress} />
      </View>
    </ScrollView>
  );
}

/** The state of a filtered list that has no rows. */
export function NoMatchState({ message, onReset }: { message: string; onReset: () => void }) {
  return (
    <EmptyState icon="magnify-close" message={message} action={{ label: 'Показать всё', onPress: onReset }} />
  );
}
