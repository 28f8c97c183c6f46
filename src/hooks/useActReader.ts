import { useMemo, useState } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { createTextFinder, MIN_FIND_LENGTH } from '../domain/reader/createTextFinder';
import { createReaderRows, getRowText } from '../domain/reader/readerRows';
import type { ContentRouteParams } from '../types/navigation';
import { requireValue } from '../utils/requireValue';
import { useBackButton } from './useBackButton';
import { useContentPage } from './useContentPage';

export function useActReader({ id, anchorId }: ContentRouteParams) {
  const catalog = useCatalog();
  const act = requireValue(catalog.getAct(id), `act "${id}"`);
  const page = useContentPage(id, act.sourceId, catalog.content.meta.hasOfficialTexts);
  const rows = useMemo(() => createReaderRows(act, page.wordingMode), [act, page.wordingMode]);
  const createSectionTarget = (sectionId: string) => ({
    index: rows.findIndex(({ key }) => key === sectionId),
  });

  const [sectionTarget, setSectionTarget] = useState(() =>
    anchorId && act.sections.length > 1 ? createSectionTarget(anchorId) : undefined,
  );
  const [isContentsOpen, setIsContentsOpen] = useState(false);
  /** Undefined while the find bar is closed. */
  const [query, setQuery] = useState<string>();
  const [matchIndex, setMatchIndex] = useState(0);

  const findMatches = useMemo(() => createTextFinder(query ?? ''), [query]);
  const matchTargets = useMemo(
    () => rows.flatMap((row, index) => (findMatches(getRowText(row)).length > 0 ? [{ index }] : [])),
    [findMatches, rows],
  );
  const currentMatchIndex = Math.min(matchIndex, matchTargets.length - 1);
  const matchTarget = matchTargets[currentMatchIndex];

  const closeFind = () => setQuery(undefined);
  useBackButton(query !== undefined, closeFind);

  function changeQuery(nextQuery: string) {
    setQuery(nextQuery);
    setMatchIndex(0);
    setSectionTarget(undefined);
  }

  function moveMatch(offset: number) {
    if (matchTarget) setMatchIndex((currentMatchIndex + offset + matchTargets.length) % matchTargets.length);
  }

  function openSection(sectionId: string) {
    setIsContentsOpen(false);
    setSectionTarget(createSectionTarget(sectionId));
  }

  return {
    act,
    page,
    rows,
    scrollTarget: matchTarget ?? sectionTarget,
    currentRowIndex: matchTarget?.index,
    findMatches,
    isContentsOpen,
    setIsContentsOpen,
    openSection,
    openFind: () => changeQuery(''),
    findBarProps: query !== undefined && {
      query,
      isQueryComplete: query.trim().length >= MIN_FIND_LENGTH,
      matchNumber: currentMatchIndex + 1,
      matchCount: matchTargets.length,
      onChangeQuery: changeQuery,
      onMove: moveMatch,
      onClose: closeFind,
    },
  };
}
