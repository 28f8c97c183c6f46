import { useCallback, useEffect, useMemo, useState } from 'react';

import { useCatalog } from '../contexts/CatalogContext';
import { useServices } from '../contexts/ServicesContext';
import { SAVE_FAILED_MESSAGE, useToast } from '../contexts/ToastContext';
import {
  createRun,
  MAX_NOTE_LENGTH,
  toggleChecked,
  toggleFinding,
  type AnswerUpdate,
} from '../domain/checklists/checklistRun';
import { RunEditor } from '../domain/checklists/RunEditor';
import { listRemovedItems } from '../domain/checklists/summarizeRun';
import type { UserData } from '../services/database/openUserData';
import type { StackParamList } from '../types/navigation';
import type { ChecklistItem } from '../types/practice';
import type { ChecklistRun } from '../types/userData';
import type { ChecklistItemActions } from '../types/views';
import { requireValue } from '../utils/requireValue';
import { useAppNavigation } from './useAppNavigation';
import { useContentLinks } from './useContentLinks';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { useStoredValue } from './useStoredValue';

export function useChecklistRun({ templateId, runId }: StackParamList['ChecklistRun']) {
  const template = requireValue(useCatalog().getChecklist(templateId), `checklist "${templateId}"`);
  const { clock, random, haptics } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [savedRun, setSavedRun] = useState<ChecklistRun>();
  const [hasUnsavedNote, setHasUnsavedNote] = useState(false);
  const [isFinishDialogOpen, setIsFinishDialogOpen] = useState(false);

  // A new run is first written with its first change, so opening a template leaves no empty run behind.
  const { stored, load, loadStateProps } = useStoredValue(
    useCallback(
      async ({ checklistRuns }: UserData) => {
        const initialRun = runId
          ? await checklistRuns.getRun(runId)
          : createRun(random.createId(), templateId, clock.getNow().toISOString());
        const saveRun = (run: ChecklistRun) => checklistRuns.saveRun(run);
        return { initialRun, editor: new RunEditor(initialRun, saveRun, checklistRuns.editQueue) };
      },
      [clock, random, runId, templateId],
    ),
  );
  useEffect(load, [load]);
  const editor = stored.status === 'ready' ? stored.value.editor : undefined;
  const run = stored.status === 'ready' ? (savedRun ?? stored.value.initialRun) : undefined;

  /** Resolves to whether `write` succeeded. */
  const showWriteResult = useCallback(
    async (write: Promise<ChecklistRun> | undefined) => {
      try {
        setSavedRun(await write);
        setHasUnsavedNote(false);
        return true;
      } catch {
        showToast(SAVE_FAILED_MESSAGE);
        return false;
      }
    },
    [showToast],
  );

  const itemActions = useMemo((): ChecklistItemActions => {
    function updateAnswer(item: ChecklistItem, update: AnswerUpdate) {
      haptics.playFeedback('selection');
      void showWriteResult(editor?.updateAnswer(item, update));
    }
    return {
      maxNoteLength: MAX_NOTE_LENGTH,
      toggleChecked: (item) => updateAnswer(item, toggleChecked),
      toggleFinding: (item, finding) => updateAnswer(item, (answer) => toggleFinding(answer, item, finding)),
      selectPart: (item, partId) => updateAnswer(item, (answer) => ({ ...answer, partId })),
      changeNote: (item, note) =>
        void showWriteResult(editor?.updateNote(item, note)).then((isSaved) => setHasUnsavedNote(!isSaved)),
    };
  }, [editor, haptics, showWriteResult]);

  const finishedRunId = run?.state === 'finished' ? run.id : undefined;
  useEffect(() => {
    if (finishedRunId) navigation.replace('ChecklistSummary', { runId: finishedRunId });
  }, [finishedRunId, navigation]);

  function finishRun() {
    setIsFinishDialogOpen(false);
    void showWriteResult(editor?.finishRun(clock.getNow().toISOString()));
  }

  const getAnswer = (itemId: string) => run?.answers.find((answer) => answer.itemId === itemId);
  const uncheckedCount = template.items.filter(({ id }) => !getAnswer(id)?.checked).length;

  return {
    template,
    run,
    loadStateProps: {
      ...loadStateProps,
      status: stored.status === 'failed' ? ('failed' as const) : ('loading' as const),
    },
    getAnswer,
    uncheckedCount,
    removedItems: run ? listRemovedItems(run, template.items) : [],
    itemActions,
    links: useContentLinks(),
    requestFinish: () => (uncheckedCount > 0 ? setIsFinishDialogOpen(true) : finishRun()),
    finishDialogProps: {
      isVisible: isFinishDialogOpen,
      onConfirm: finishRun,
      onCancel: () => setIsFinishDialogOpen(false),
    },
    leaveDialogProps: useLeaveConfirmation(hasUnsavedNote),
  };
}
