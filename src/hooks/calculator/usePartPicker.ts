import { useMemo, useState } from 'react';

import { useCatalog } from '../../contexts/CatalogContext';
import { listTrafficParts } from '../../domain/fines/fineTable';
import { getLowestFine } from '../../domain/fines/sanctions';
import { useTextFilter } from '../useTextFilter';

/** The searchable list of every part that has a fine in rubles, chapter 12 first. */
export function usePartPicker(onSelect: (partId: string) => void) {
  const { articles } = useCatalog().content;
  const [isOpen, setIsOpen] = useState(false);
  const filter = useTextFilter(
    useMemo(() => {
      const parts = new Set([...listTrafficParts(articles), ...articles.flatMap((article) => article.parts)]);
      return [...parts].filter(({ sanctions }) => getLowestFine(sanctions) !== undefined).map(({ id }) => id);
    }, [articles]),
  );

  function closePicker() {
    setIsOpen(false);
    filter.clearQuery();
  }

  function selectPart(partId: string) {
    closePicker();
    onSelect(partId);
  }

  return { isOpen, filter, openPicker: () => setIsOpen(true), closePicker, selectPart };
}
