import { useCatalog } from '../contexts/CatalogContext';
import { useContentLinks } from './useContentLinks';

export function useTopicList() {
  return { topics: useCatalog().content.topics, links: useContentLinks() };
}
