import { useCallback, useEffect } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { formatRunReport } from '../domain/checklists/formatRunReport';
import { summarizeRun } from '../domain/checklists/summarizeRun';
import type { UserData } from '../services/database/openUserData';
import { requireValue } from '../utils/requireValue';
import { useContentLinks } from './useContentLinks';
import { useCopyText } from './useCopyText';
import { useStoredValue } from './useStoredValue';

export function useChecklistSummary(runId: string) {
  const catalog = useCatalog();
  const links = useContentLinks();
  const copyText = useCopyText();

  const { stored, load, loadStateProps } = useStoredValue(
    useCallback(
      async ({ checklistRuns }: UserData) => {
        const run = await checklistRuns.getRun(runId);
        const template = requireValue(catalog.getChecklist(run.templateId), `checklist "${run.templateId}"`);
        return { run, template, summary: summarizeRun(run, template.items) };
      },
      [catalog, runId],
    ),
  );
  useEffect(load, [load]);

  function copyReport() {
    if (stored.status !== 'ready') return;
    const { run, template, summary } = stored.value;
    copyText(formatRunReport(template.title, run.startedAt, summary, links.getEntry));
  }

  return { stored, loadStateProps, links, copyReport };
}
