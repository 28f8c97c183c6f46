import { useMemo, useState } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import type { SignGroup } from '../types/provisions';
import { useContentLinks } from './useContentLinks';
import { useTextFilter } from './useTextFilter';

export function useSignGrid() {
  const catalog = useCatalog();
  const [group, setGroup] = useState<SignGroup>('warning');
  const filter = useTextFilter(useMemo(() => catalog.content.signs.map(({ id }) => id), [catalog]));

  const matchingSigns = filter.ids.flatMap((id) => catalog.getSign(id) ?? []);
  const groupSigns = matchingSigns.filter((sign) => sign.group === group);
  const isFromOtherGroups = groupSigns.length === 0;

  return {
    group,
    setGroup,
    filter,
    isFromOtherGroups,
    signs: isFromOtherGroups ? matchingSigns : groupSigns,
    links: useContentLinks(),
  };
}
