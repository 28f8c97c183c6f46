import { useState } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { useFavorites } from '../contexts/FavoritesContext';
import { useRecents } from '../contexts/RecentsContext';
import { useSettings } from '../contexts/SettingsContext';
import { useStorage } from '../contexts/StorageContext';
import { DELETE_FAILED_MESSAGE, SAVE_FAILED_MESSAGE, useToast } from '../contexts/ToastContext';
import { DEFAULT_SETTINGS } from '../services/preferences';
import type { Settings } from '../types/userData';
import { useAppNavigation } from './useAppNavigation';

export function useSettingsForm() {
  const { settings, updateSettings } = useSettings();
  const { userData, unavailableMessage } = useStorage();
  const { reloadFavorites } = useFavorites();
  const { clearRecentIds } = useRecents();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);

  function changeSettings(change: Partial<Settings>) {
    updateSettings(change).catch(() => showToast(SAVE_FAILED_MESSAGE));
  }

  async function clearUserData() {
    setIsClearDialogOpen(false);
    try {
      await (await userData).deleteAllRows();
    } catch {
      showToast(unavailableMessage ?? DELETE_FAILED_MESSAGE);
      return;
    }
    await reloadFavorites();
    await Promise.all([clearRecentIds(), updateSettings(DEFAULT_SETTINGS)]).then(
      () => showToast('Ваши данные удалены'),
      () => showToast('Записи удалены, но настройки и недавние разделы сбросить не удалось'),
    );
  }

  return {
    settings,
    changeSettings,
    meta: useCatalog().content.meta,
    unavailableMessage,
    isClearDialogOpen,
    setIsClearDialogOpen,
    clearUserData: () => void clearUserData(),
    openSources: () => navigation.navigate('Sources'),
  };
}
