import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createColorVariables, useAppTheme } from '../../styles/theme';
import { IconButton } from './IconButton';
import { SectionTitle } from './Section';

const MIN_BACKDROP_HEIGHT = 24;
const SLIDE_IN = SlideInDown.duration(200);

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

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-backdrop" style={createColorVariables(theme)}>
          <Pressable
            aria-hidden
            onPress={onDismiss}
            style={{ minHeight: insets.top + MIN_BACKDROP_HEIGHT, flexGrow: isFullHeight ? 0 : 1 }}
          />
          <Animated.View entering={SLIDE_IN} style={isFullHeight ? { flex: 1 } : { flexShrink: 1 }}>
            <View className="shrink grow rounded-t-bar bg-page" style={{ paddingBottom: insets.bottom }}>
              <View className="flex-row items-center py-2 pl-4 pr-1">
                <SectionTitle title={title} className="flex-1" />
                <IconButton icon="close" label="Закрыть" onPress={onDismiss} />
              </View>
              <View className={isFullHeight ? 'flex-1' : 'shrink'}>{children}</View>
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
