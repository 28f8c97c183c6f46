import { useFavorites } from '../contexts/FavoritesContext';
import { useServices } from '../contexts/ServicesContext';
import { useStorage } from '../contexts/StorageContext';
import { SAVE_FAILED_MESSAGE, useToast } from '../contexts/ToastContext';
import type { FavoriteRepository } from '../services/database/FavoriteRepository';
import type { FavoriteKind } from '../types/userData';

/** Each action resolves to whether it was saved, and shows the failure itself. */
export function useFavoriteActions() {
  const { clock, random, haptics } = useServices();
  const { userData, unavailableMessage } = useStorage();
  const { reloadFavorites } = useFavorites();
  const showToast = useToast();

  async function saveChange(change: (repository: FavoriteRepository) => Promise<void>): Promise<boolean> {
    try {
      await change((await userData).favorites);
    } catch {
      showToast(unavailableMessage ?? SAVE_FAILED_MESSAGE);
      return false;
    }
    haptics.playFeedback('selection');
    await reloadFavorites();
    return true;
  }

  return {
    addFavorite: (targetKind: FavoriteKind, targetId: string) =>
      saveChange((repository) =>
        repository.addFavorite({
          id: random.createId(),
          targetKind,
          targetId,
          createdAt: clock.getNow().toISOString(),
        }),
      ),
    removeFavorite: (targetKind: FavoriteKind, targetId: string) =>
      saveChange((repository) => repository.removeFavorite(targetKind, targetId)),
  };
}
