import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';

/** Keyed by what the screen shows, so that a summary is never called official. */
const OFFLINE_MESSAGES = {
  official: 'Нет соединения. Выше — сохранённый официальный текст',
  summary: 'Нет соединения. Выше — сохранённое изложение',
  list: 'Нет соединения. Чтобы открыть источник, нужна сеть',
};

export function useOpenSource(shownText: keyof typeof OFFLINE_MESSAGES): (url: string) => Promise<void> {
  const { linkOpener } = useServices();
  const showToast = useToast();

  return async (url) => {
    const result = await linkOpener.openUrl(url).catch(() => 'refused');
    if (result !== 'opened') showToast(OFFLINE_MESSAGES[shownText]);
  };
}
