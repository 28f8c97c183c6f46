import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { SHEET_RADIUS } from '../../styles/tokens';
import { AppButton } from './AppButton';
import { AppText } from './AppText';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Отмена',
  isDestructive = true,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  if (!isVisible) return null;
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={{ borderRadius: SHEET_RADIUS, maxHeight: '90%' }}>
        <ScrollView>
          <View className="gap-2 px-5 pb-5">
            <AppText role="heading" size="title" weight="heavy" className="text-center">
              {title}
            </AppText>
            <AppText tone="secondary" className="pb-3 text-center">
              {message}
            </AppText>
            <AppButton
              variant={isDestructive ? 'danger' : 'filled'}
              label={confirmLabel}
              onPress={onConfirm}
            />
            <AppButton variant="outlined" label={cancelLabel} onPress={onCancel} />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}
