import { View } from 'react-native';

import type { ChecklistTemplate } from '../../types/practice';
import type { ChecklistRunSummary } from '../../types/userData';
import { formatCount } from '../../utils/formatNumbers';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { RowCard } from '../common/RowCard';
import { TextButton } from '../common/TextButton';

const TEMPLATE_ICONS = { driver: 'car-outline', bus: 'bus' };

interface TemplateCardProps {
  template: ChecklistTemplate;
  /** The latest run of this template that is still in progress. */
  openRun?: ChecklistRunSummary;
  onStart: () => void;
  onResume: (run: ChecklistRunSummary) => void;
}

export function TemplateCard({
  template: { id, title, subtitle, items },
  openRun,
  onStart,
  onResume,
}: TemplateCardProps) {
  if (!openRun) {
    const itemCount = formatCount(items.length, ['пункт', 'пункта', 'пунктов']);
    return (
      <RowCard
        icon={TEMPLATE_ICONS[id]}
        title={title}
        subtitle={`${subtitle} · ${itemCount}`}
        onPress={onStart}
      />
    );
  }

  return (
    <View>
      <RowCard icon={TEMPLATE_ICONS[id]} title={title} onPress={() => onResume(openRun)}>
        <AppText size="caption" weight="strong" tone="accent" className="pb-1">
          Продолжить: отмечено {openRun.checkedCount} из {items.length}
        </AppText>
        <ProgressBar label="Отмечено пунктов" value={openRun.checkedCount} total={items.length} />
      </RowCard>
      <View className="items-end">
        <TextButton label="Начать новую проверку" onPress={onStart} />
      </View>
    </View>
  );
}
