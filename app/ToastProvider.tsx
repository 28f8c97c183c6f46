import { useCallback, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Toast } from '../src/components/common/Toast';
import { ToastContext } from '../src/contexts/ToastContext';

const OVERLAY_STYLE = { ...StyleSheet.absoluteFill, pointerEvents: 'none' } as const;

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<{ message: string; sequenceNumber: number }>();

  const showToast = useCallback((message: string) => {
    setToast((previousToast) => ({ message, sequenceNumber: (previousToast?.sequenceNumber ?? 0) + 1 }));
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {/* Always mounted: KeyboardAvoidingView ignores a keyboard that was open before it mounted. */}
      <KeyboardAvoidingView behavior="padding" style={OVERLAY_STYLE}>
        <View className="flex-1">
          {toast && (
            <Toast key={toast.sequenceNumber} message={toast.message} onDismiss={() => setToast(undefined)} />
          )}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}
