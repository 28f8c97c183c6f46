import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';

export function useCopyText(): (text: string) => void {
  const { clipboard } = useServices();
  const showToast = useToast();

  return (text) => {
    clipboard.copyText(text).then(
      () => showToast('Скопировано'),
      () => showToast('Не удалось скопировать'),
    );
  };
}
