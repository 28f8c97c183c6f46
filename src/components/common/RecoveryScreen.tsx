import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Shown in place of the navigator after a render error. */
export function RecoveryScreen({ onRecover }: { onRecover: () => void }) {
  return (
    <Screen title="Что-то пошло не так">
      <EmptyState
        icon="alert-circle-outline"
        message="Экран не удалось показать. Ваши записи и избранное на месте."
        action={{ label: 'На главную', onPress: onRecover }}
      />
    </Screen>
  );
}
