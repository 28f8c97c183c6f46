import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from './AppText';
import { EmptyState } from './EmptyState';

export interface LoadStateProps {
  status: 'loading' | 'failed';
  /** Set when the database could not be opened, so that a retry cannot help. */
  unavailableMessage?: string;
  failureMessage?: string;
  onRetry: () => void;
  onOpenHome: () => void;
}

/** What a screen shows until its stored data is read. */
export function LoadState({
  status,
  unavailableMessage,
  failureMessage = 'Не удалось открыть записи',
  onRetry,
  onOpenHome,
}: LoadStateProps) {
  if (unavailableMessage) {
    const action = { label: 'На главную', onPress: onOpenHome };
    return <EmptyState icon="database-off-outline" message={unavailableMessage} action={action} />;
  }
  if (status === 'failed') {
    const action = { label: 'Повторить', onPress: onRetry };
    return <EmptyState icon="alert-circle-outline" message={failureMessage} action={action} />;
  }
  return (
    <View className="items-center gap-4 py-16">
      <ActivityIndicator size={32} />
      <AppText tone="secondary">Загрузка…</AppText>
    </View>
  );
}
