import { StackActions } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useCatalog } from '../contexts/CatalogContext';
import { getContentEntry } from '../data/getContentEntry';
import { findReferences } from '../domain/citations/findReferences';
import type { ContentLinks } from '../types/catalog';
import { getContentRoute } from '../utils/contentIds';
import { useAppNavigation } from './useAppNavigation';

export function useContentLinks(): ContentLinks {
  const catalog = useCatalog();
  const navigation = useAppNavigation();

  return useMemo((): ContentLinks => {
    const getEntry = (id: string) => getContentEntry(catalog, id);
    const hasId = (id: string) => getEntry(id) !== undefined;
    return {
      getEntry,
      getImage: catalog.getImage,
      findReferences: (text, contextId) => findReferences(text, contextId, { hasId }),
      openContent(id) {
        // The second tap of a double tap arrives after this screen has lost the focus.
        if (!navigation.isFocused()) return;
        const { name, params } = getContentRoute(id);
        Keyboard.dismiss();
        navigation.dispatch(StackActions.push(name, params));
      },
    };
  }, [catalog, navigation]);
}
