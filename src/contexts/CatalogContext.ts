import { createContext, use } from 'react';

import type { Catalog } from '../types/catalog';
import { requireValue } from '../utils/requireValue';

export const CatalogContext = createContext<Catalog | undefined>(undefined);

export function useCatalog(): Catalog {
  return requireValue(use(CatalogContext), 'CatalogContext');
}
