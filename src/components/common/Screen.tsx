import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. On a tab (no `onBack`) the tab bar takes the bottom inset. */
export function Screen({ title, onBack, actions, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: onBack ? insets.bottom : 0,
  };

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms need the padding.
  // The keyboard covers the bottom inset, so the offset subtracts it.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeAreaStyle.paddingBottom}
      style={{ flex: 1 }}
    >
      <View className="flex-1 bg-page" style={safeAreaStyle}>
        {title !== undefined && <ScreenHeader title={title} onBack={onBack} actions={actions} />}
        <View className="flex-1">{children}</View>
        {footer && <View className="gap-2 border-t border-border px-4 py-3">{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
