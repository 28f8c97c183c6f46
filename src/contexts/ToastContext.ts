import { createContext, use } from 'react';

import { requireValue } from '../utils/requireValue';

export const SAVE_FAILED_MESSAGE = 'Не удалось сохранить. Попробуйте ещё раз';
export const DELETE_FAILED_MESSAGE = 'Не удалось удалить. Попробуйте ещё раз';

export const ToastContext = createContext<((message: string) => void) | undefined>(undefined);

/** Returns the function that shows a short message. */
export function useToast(): (message: string) => void {
  return requireValue(use(ToastContext), 'ToastContext');
}
