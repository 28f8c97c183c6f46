import { useCatalog } from '../contexts/CatalogContext';
import { useOpenSource } from './useOpenSource';

export function useSourceList() {
  return { sources: useCatalog().content.meta.sources, openSource: useOpenSource('list') };
}
