import { useCallback, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast } from '../src/components/common/Toast';
import { ToastContext } from '../src/contexts/ToastContext';

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<{ message: string; sequenceNumber: number }>();

  const showToast = useCallback((message: string) => {
    setToast((previousToast) => ({ message, sequenceNumber: (previousToast?.sequenceNumber ?? 0) + 1 }));
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Toast key={toast.sequenceNumber} message={toast.message} onDismiss={() => setToast(undefined)} />
      )}
    </ToastContext>
  );
}
