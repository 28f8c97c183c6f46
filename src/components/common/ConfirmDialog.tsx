import { useEffect } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_RADIUS } from '../../styles/tokens';
import { AppButton } from './AppButton';
import { AppText } from './AppText';

const MAX_HEIGHT_RATIO = 0.9;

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
  const insets = useSafeAreaInsets();
  // In points: on iOS Paper applies a percentage to an inner layer, which clips the last button.
  const maxHeight = (useWindowDimensions().height - insets.top - insets.bottom) * MAX_HEIGHT_RATIO;

  // The dialog is centred in the window, where an open keyboard would cover its buttons.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={{ borderRadius: SHEET_RADIUS, maxHeight }}>
        <ScrollView>
          <View className="gap-2 px-5">
            <AppText role="heading" size="title" weight="heavy" className="text-center">
              {title}
            </AppText>
            <AppText tone="secondary" className="text-center">
              {message}
            </AppText>
          </View>
        </ScrollView>
        <View className="gap-2 p-5">
          <AppButton variant={isDestructive ? 'danger' : 'filled'} label={confirmLabel} onPress={onConfirm} />
          <AppButton variant="outlined" label={cancelLabel} onPress={onCancel} />
        </View>
      </Dialog>
    </Portal>
  );
}
