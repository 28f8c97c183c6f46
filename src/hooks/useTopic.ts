import { useCatalog } from '../contexts/CatalogContext';
import { requireValue } from '../utils/requireValue';
import { useContentPage } from './useContentPage';

export function useTopic(id: string) {
  const topic = requireValue(useCatalog().getTopic(id), `topic "${id}"`);
  return { topic, page: useContentPage(id, topic.sourceId, false) };
}
