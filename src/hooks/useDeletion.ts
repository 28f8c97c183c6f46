import { useState } from 'react';

import { useStorage } from '../contexts/StorageContext';
import { DELETE_FAILED_MESSAGE, useToast } from '../contexts/ToastContext';
import type { UserData } from '../services/database/openUserData';

/** Deletes a stored record after the user confirms, then calls `onDeleted`. */
export function useDeletion(
  deleteRecord: (userData: UserData, id: string) => Promise<void>,
  onDeleted: () => void,
) {
  const { userData } = useStorage();
  const showToast = useToast();
  const [pendingId, setPendingId] = useState<string>();

  function confirmDeletion() {
    if (pendingId === undefined) return;
    setPendingId(undefined);
    userData
      .then((data) => deleteRecord(data, pendingId))
      .then(onDeleted, () => showToast(DELETE_FAILED_MESSAGE));
  }

  return {
    requestDeletion: setPendingId,
    dialogProps: {
      isVisible: pendingId !== undefined,
      onConfirm: confirmDeletion,
      onCancel: () => setPendingId(undefined),
    },
  };
}
