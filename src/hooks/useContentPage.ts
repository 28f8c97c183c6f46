import { useState } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { useFavorites } from '../contexts/FavoritesContext';
import type { WordingMode } from '../types/provisions';
import { parseContentId } from '../utils/contentIds';
import { useAppNavigation } from './useAppNavigation';
import { useContentLinks } from './useContentLinks';
import { useFavoriteActions } from './useFavoriteActions';
import { useOpenSource } from './useOpenSource';
import { useRecordVisit } from './useRecordVisit';

/** What every provision, act and topic screen shares: its source, star, links and choice of wording. */
export function useContentPage(id: string, sourceId: string, hasOfficialText: boolean) {
  const source = useCatalog().getSource(sourceId);
  const navigation = useAppNavigation();
  const links = useContentLinks();
  const { favorites } = useFavorites();
  const { addFavorite, removeFavorite } = useFavoriteActions();
  const [wordingMode, setWordingMode] = useState<WordingMode>(hasOfficialText ? 'official' : 'summary');
  const openSource = useOpenSource(wordingMode);
  useRecordVisit(id);

  const favoriteKind = parseContentId(id).kind?.favoriteKind;
  const isFavorite = favorites.status === 'ready' && favorites.value.some(({ targetId }) => targetId === id);

  return {
    source,
    links,
    wordingMode,
    changeWordingMode: hasOfficialText ? setWordingMode : undefined,
    favorite: favoriteKind && {
      isFavorite,
      toggle: () => void (isFavorite ? removeFavorite(favoriteKind, id) : addFavorite(favoriteKind, id)),
    },
    openSource: () => void openSource(source.sourceUrl),
    goBack: navigation.goBack,
  };
}
