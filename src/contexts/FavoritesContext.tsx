import { createContext, use, useCallback, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import type { Favorite, Loadable } from '../types/userData';
import { requireValue } from '../utils/requireValue';
import { useStorage } from './StorageContext';

interface FavoritesValue {
  favorites: Loadable<Favorite[]>;
  reloadFavorites(): Promise<void>;
}

const FavoritesContext = createContext<FavoritesValue | undefined>(undefined);

export function FavoritesProvider({ children }: PropsWithChildren) {
  const { userData } = useStorage();
  const [favorites, setFavorites] = useState<Loadable<Favorite[]>>({ status: 'loading' });

  const reloadFavorites = useCallback(
    () =>
      userData
        .then((data) => data.favorites.listFavorites())
        .then(
          (value) => setFavorites({ status: 'ready', value }),
          () => setFavorites({ status: 'failed' }),
        ),
    [userData],
  );

  useEffect(() => {
    void reloadFavorites();
  }, [reloadFavorites]);

  const value = useMemo(() => ({ favorites, reloadFavorites }), [favorites, reloadFavorites]);
  return <FavoritesContext value={value}>{children}</FavoritesContext>;
}

export function useFavorites(): FavoritesValue {
  return requireValue(use(FavoritesContext), 'FavoritesContext');
}
