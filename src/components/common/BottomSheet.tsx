import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createColorVariables, useAppTheme } from '../../styles/theme';
import { IconButton } from './IconButton';
import { SectionTitle } from './Section';

const MIN_BACKDROP_HEIGHT = 24;

interface BottomSheetProps {
  title: string;
  /** Takes the whole height, which a virtualized list needs. */
  isFullHeight?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** Open while it is mounted. */
export function BottomSheet({ title, isFullHeight, onDismiss, children }: BottomSheetProps) {
  const theme = useAppTheme();
  const insets = useSafeAreaInsets();
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  // A Reanimated `entering` animation would keep the sheet's first frame, and the iOS calendar is sized later.
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
        <View className="flex-1 bg-backdrop" style={createColorVariables(theme)}>
          <Pressable
            aria-hidden
            onPress={onDismiss}
            style={{ minHeight: insets.top + MIN_BACKDROP_HEIGHT, flexGrow: isFullHeight ? 0 : 1 }}
          />
          <View
            className={`rounded-t-bar bg-page ${isFullHeight ? 'flex-1' : 'shrink'}`}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center py-2 pl-4 pr-1">
              <SectionTitle title={title} className="flex-1" />
              <IconButton icon="close" label="Закрыть" onPress={onDismiss} />
            </View>
            <View className={isFullHeight ? 'flex-1' : 'shrink'}>{children}</View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
