import { View } from 'react-native';

import { RunRow } from '../../components/checklists/RunRow';
import { TemplateCard } from '../../components/checklists/TemplateCard';
import { ConfirmDialog } from '../../components/common/ConfirmDialog';
import { LoadState } from '../../components/common/LoadState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/Section';
import { VirtualList } from '../../components/common/VirtualList';
import { useChecklists } from '../../hooks/useChecklists';
import type { ScreenProps } from '../../types/navigation';

export function ChecklistsScreen({ navigation }: ScreenProps<'Checklists'>) {
  const { templates, runs, loadStateProps, deletion, openRun, startRun } = useChecklists();

  return (
    <Screen title="Чек-листы" onBack={navigation.goBack}>
      {runs.status === 'ready' ? (
        <VirtualList
          data={runs.value}
          keyExtractor={(run) => run.id}
          renderItem={({ item: run }) => (
            <RunRow
              run={run}
              title={templates.find(({ id }) => id === run.templateId)?.title ?? 'Проверка'}
              onPress={() => openRun(run)}
              onDelete={() => deletion.requestDeletion(run.id)}
            />
          )}
          ListHeaderComponent={
            <View className="gap-2 pb-2.5">
              {templates.map((template) => (
                <TemplateCard
                  key={template.id}
                  template={template}
                  openRun={runs.value.find(
                    (run) => run.templateId === template.id && run.state === 'inProgress',
                  )}
                  onStart={() => startRun(template.id)}
                  onResume={openRun}
                />
              ))}
              <SectionTitle title="Прошлые проверки" className="pt-3" />
            </View>
          }
          ListEmptyComponent={
            <Notice text="Проверок пока нет. Выберите чек-лист выше: каждая отметка сохраняется сразу." />
          }
        />
      ) : (
        <LoadState status={runs.status} {...loadStateProps} />
      )}
      <ConfirmDialog
        title="Удалить проверку?"
        message="Её отметки и заметки вернуть нельзя."
        confirmLabel="Удалить"
        {...deletion.dialogProps}
      />
    </Screen>
  );
}
