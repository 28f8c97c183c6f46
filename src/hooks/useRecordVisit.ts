import { useEffect } from 'react';

import { useRecents } from '../contexts/RecentsContext';

/** Adds the open page to the recent sections. */
export function useRecordVisit(id: string): void {
  const { addRecentId } = useRecents();
  useEffect(() => {
    // The user asked to read, not to save, so a failed write shows no error.
    addRecentId(id).catch(() => undefined);
  }, [addRecentId, id]);
}
