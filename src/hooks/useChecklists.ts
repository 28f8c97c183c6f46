import { useFocusEffect } from '@react-navigation/native';

import { useCatalog } from '../contexts/CatalogContext';
import type { UserData } from '../services/database/openUserData';
import type { ChecklistTemplateId } from '../types/practice';
import type { ChecklistRunSummary } from '../types/userData';
import { useAppNavigation } from './useAppNavigation';
import { useDeletion } from './useDeletion';
import { useStoredValue } from './useStoredValue';

const listRuns = (userData: UserData) => userData.checklistRuns.listRuns();
const deleteRun = (userData: UserData, id: string) => userData.checklistRuns.deleteRun(id);

export function useChecklists() {
  const navigation = useAppNavigation();
  const { stored, load, loadStateProps } = useStoredValue(listRuns);
  useFocusEffect(load);

  function openRun({ id, templateId, state }: ChecklistRunSummary) {
    if (state === 'finished') navigation.navigate('ChecklistSummary', { runId: id });
    else navigation.navigate('ChecklistRun', { templateId, runId: id });
  }

  return {
    templates: useCatalog().content.checklists,
    runs: stored,
    loadStateProps,
    deletion: useDeletion(deleteRun, load),
    openRun,
    startRun: (templateId: ChecklistTemplateId) => navigation.navigate('ChecklistRun', { templateId }),
  };
}
