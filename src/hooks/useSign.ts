import { useCatalog } from '../contexts/CatalogContext';
import { requireValue } from '../utils/requireValue';
import { useContentPage } from './useContentPage';

export function useSign(id: string) {
  const sign = requireValue(useCatalog().getSign(id), `sign "${id}"`);
  const page = useContentPage(id, sign.sourceId, sign.text !== null);
  return { sign, page, entry: requireValue(page.links.getEntry(id), `entry "${id}"`) };
}
