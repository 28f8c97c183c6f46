import type { ChecklistRunSummary } from '../../types/userData';
import { formatTimestamp } from '../../utils/dates';
import { formatCount } from '../../utils/formatNumbers';
import { HistoryRow } from '../common/HistoryRow';

interface RunRowProps {
  run: ChecklistRunSummary;
  title: string;
  onPress: () => void;
  onDelete: () => void;
}

export function describeRunOutcome({ state, checkedCount, violationCount }: ChecklistRunSummary) {
  if (state === 'inProgress') {
    return {
      icon: 'progress-clock',
      iconColor: 'accent',
      outcome: `Не завершена · отмечено ${checkedCount}`,
    } as const;
  }
  if (violationCount === 0) {
    return { icon: 'check-circle-outline', iconColor: 'success', outcome: 'Нарушений не отмечено' } as const;
  }
  const outcome = formatCount(violationCount, ['нарушение', 'нарушения', 'нарушений']);
  return { icon: 'alert-outline', iconColor: 'danger', outcome } as const;
}

export function RunRow({ run, ...rowProps }: RunRowProps) {
  return <HistoryRow timestamp={formatTimestamp(run.startedAt)} {...describeRunOutcome(run)} {...rowProps} />;
}
