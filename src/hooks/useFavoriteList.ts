import { useFavorites } from '../contexts/FavoritesContext';
import { useAppNavigation } from './useAppNavigation';
import { useContentLinks } from './useContentLinks';
import { useFavoriteActions } from './useFavoriteActions';
import { useLoadStateProps } from './useStoredValue';

export function useFavoriteList() {
  const { favorites, reloadFavorites } = useFavorites();
  const navigation = useAppNavigation();
  return {
    favorites,
    loadStateProps: useLoadStateProps(() => void reloadFavorites()),
    removeFavorite: useFavoriteActions().removeFavorite,
    links: useContentLinks(),
    openCodes: () => navigation.navigate('Codes'),
  };
}
