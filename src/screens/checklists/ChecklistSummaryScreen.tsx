import { View } from 'react-native';

import { describeRunOutcome } from '../../components/checklists/RunRow';
import { SummaryItemView } from '../../components/checklists/SummaryItemView';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { LoadState } from '../../components/common/LoadState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { Section } from '../../components/common/Section';
import { useChecklistSummary } from '../../hooks/useChecklistSummary';
import type { ScreenProps } from '../../types/navigation';
import { formatTimestamp } from '../../utils/dates';

const GROUPS = [
  { key: 'violations', title: 'Нарушения' },
  { key: 'passed', title: 'В порядке' },
  { key: 'notApplicable', title: 'Не применимо' },
  { key: 'unchecked', title: 'Не проверено' },
] as const;

export function ChecklistSummaryScreen({ route, navigation }: ScreenProps<'ChecklistSummary'>) {
  const { stored, loadStateProps, links, copyReport } = useChecklistSummary(route.params.runId);
  const screenProps = { title: 'Итог проверки', onBack: navigation.goBack };

  if (stored.status !== 'ready') {
    return (
      <Screen {...screenProps}>
        <LoadState status={stored.status} {...loadStateProps} />
      </Screen>
    );
  }

  const { run, template, summary } = stored.value;
  const { icon, iconColor, outcome } = describeRunOutcome(run);
  return (
    <Screen
      {...screenProps}
      footer={<AppButton icon="content-copy" label="Копировать итог" onPress={copyReport} />}
    >
      <ScrollPage>
        <View
          className={`flex-row items-center gap-3 rounded-card p-3.5 ${run.violationCount > 0 ? 'bg-dangerTint' : 'bg-successTint'}`}
        >
          <Icon name={icon} size={32} color={iconColor} />
          <View className="flex-1">
            <AppText size="title" weight="heavy" tone={iconColor}>
              {outcome}
            </AppText>
            <AppText size="caption">
              {template.title} · {formatTimestamp(run.startedAt)}
            </AppText>
          </View>
        </View>
        {run.isDamaged && <Notice tone="error" text="Часть отметок не удалось прочитать." />}
        {GROUPS.filter(({ key }) => summary[key].length > 0).map(({ key, title }) => (
          <Section key={key} title={`${title}: ${summary[key].length}`}>
            {summary[key].map((item) => (
              <SummaryItemView key={item.itemId} item={item} links={links} />
            ))}
          </Section>
        ))}
      </ScrollPage>
    </Screen>
  );
}
