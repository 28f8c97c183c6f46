import { useCallback, useMemo, useState } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import type { ContentRouteParams } from '../types/navigation';
import type { ArticleNote, Part } from '../types/provisions';
import { requireValue } from '../utils/requireValue';
import { useContentPage } from './useContentPage';
import { usePenaltyCards } from './usePenaltyCards';

export type ArticleRow = Part | ArticleNote;

function getChipLabel(row: ArticleRow): string {
  if ('sanctions' in row) return row.label === '' ? 'Статья' : `ч. ${row.label}`;
  return row.label === '' ? 'Примечание' : `Прим. ${row.label}`;
}

export function useArticle({ id, anchorId }: ContentRouteParams) {
  const article = requireValue(useCatalog().getArticle(id), `article "${id}"`);
  const page = useContentPage(id, article.sourceId, article.officialTitle !== null);
  const rows = useMemo((): ArticleRow[] => [...article.parts, ...article.notes], [article]);
  const getRowIndex = (rowId: string | undefined) => rows.findIndex((row) => row.id === rowId);

  const [selectedId, setSelectedId] = useState(anchorId ?? rows[0]?.id);
  const [scrollTarget, setScrollTarget] = useState(() => {
    const index = getRowIndex(anchorId);
    return index > 0 ? { index } : undefined;
  });

  function jumpToRow(rowId: string) {
    setSelectedId(rowId);
    setScrollTarget({ index: getRowIndex(rowId) });
  }

  // The last rows cannot reach the top of the list, so the selection stays while its row is visible.
  const followVisibleRows = useCallback(({ viewableItems }: { viewableItems: { item: ArticleRow }[] }) => {
    const visibleIds = viewableItems.map(({ item }) => item.id);
    setSelectedId(
      (currentId) => visibleIds.find((rowId) => rowId === currentId) ?? visibleIds[0] ?? currentId,
    );
  }, []);

  return {
    article,
    page,
    rows,
    selectedId,
    scrollTarget,
    jumpToRow,
    followVisibleRows,
    emphasizedId: article.parts.length > 1 ? anchorId : undefined,
    chips: rows.map((row) => ({ value: row.id, label: getChipLabel(row) })),
    isProcedural: article.parts.every((part) => part.sanctions.length === 0),
    createPenaltyCard: usePenaltyCards(),
  };
}
