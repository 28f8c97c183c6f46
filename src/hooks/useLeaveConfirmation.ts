import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** While `isRequired`, the back button and the back gesture open a dialog first. Returns that dialog's props. */
export function useLeaveConfirmation(isRequired: boolean, beforeLeave?: () => Promise<void>) {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(isRequired, ({ data }) => setPendingAction(data.action));

  async function leaveScreen() {
    setPendingAction(undefined);
    await beforeLeave?.();
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return {
    isVisible: pendingAction !== undefined,
    onConfirm: () => void leaveScreen(),
    onCancel: () => setPendingAction(undefined),
  };
}
