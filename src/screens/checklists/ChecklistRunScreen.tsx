import { View } from 'react-native';

import { ChecklistItemCard } from '../../components/checklists/ChecklistItemCard';
import { SummaryItemView } from '../../components/checklists/SummaryItemView';
import { useNoteScroll } from '../../components/checklists/useNoteScroll';
import { AppButton } from '../../components/common/AppButton';
import { AppText } from '../../components/common/AppText';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { LoadState } from '../../components/common/LoadState';
import { Notice } from '../../components/common/Notice';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { SectionTitle } from '../../components/common/Section';
import { useChecklistRun } from '../../hooks/useChecklistRun';
import type { ScreenProps } from '../../types/navigation';

export function ChecklistRunScreen({ route, navigation }: ScreenProps<'ChecklistRun'>) {
  const { template, run, uncheckedCount, links, ...checklist } = useChecklistRun(route.params);
  const { scrollRef, recordLayout, recordNoteFocus } = useNoteScroll();
  const { title, items } = template;
  const checkedCount = items.length - uncheckedCount;

  if (!run) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        <LoadState {...checklist.loadStateProps} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      footer={<AppButton label="Завершить" onPress={checklist.requestFinish} />}
    >
      <View className="gap-1.5 px-4 pb-2.5">
        <AppText size="caption" tone="secondary">
          Отмечено {checkedCount} из {items.length}
          {run.violationCount > 0 && ` · нарушений: ${run.violationCount}`}
        </AppText>
        <ProgressBar label="Отмечено пунктов" value={checkedCount} total={items.length} />
      </View>
      <ScrollPage ref={scrollRef}>
        {run.isDamaged && (
          <Notice tone="error" text="Часть отметок не удалось прочитать. Проверьте пункты ещё раз." />
        )}
        {items.map((item, index) => (
          <View key={item.id} className="-mb-2 gap-2.5" onLayout={(event) => recordLayout(item.id, event)}>
            {item.section !== items[index - 1]?.section && (
              <SectionTitle title={item.section} className={index > 0 ? 'pt-3' : ''} />
            )}
            <ChecklistItemCard
              item={item}
              answer={checklist.getAnswer(item.id)}
              actions={checklist.itemActions}
              links={links}
              onNoteFocus={recordNoteFocus}
            />
          </View>
        ))}
        {checklist.removedItems.map((item) => (
          <SummaryItemView key={item.itemId} item={item} links={links} />
        ))}
      </ScrollPage>
      <ConfirmDialog
        title="Завершить проверку?"
        message={`Не отмечено пунктов: ${uncheckedCount}. После завершения отметки изменить нельзя.`}
        confirmLabel="Да, завершить"
        isDestructive={false}
        {...checklist.finishDialogProps}
      />
      <ConfirmDialog
        title="Заметка не сохранена"
        message="Записать её не удалось. Если выйти сейчас, последние правки пропадут."
        confirmLabel="Выйти"
        cancelLabel="Остаться"
        {...checklist.leaveDialogProps}
      />
    </Screen>
  );
}
