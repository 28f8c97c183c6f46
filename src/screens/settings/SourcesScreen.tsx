import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { RowCard } from '../../components/common/RowCard';
import { Screen } from '../../components/common/Screen';
import { VirtualList } from '../../components/common/VirtualList';
import { useSourceList } from '../../hooks/useSourceList';
import type { ScreenProps } from '../../types/navigation';
import { formatNumericDate } from '../../utils/dates';

export function SourcesScreen({ navigation }: ScreenProps<'Sources'>) {
  const { sources, openSource } = useSourceList();
  return (
    <Screen title="Источники" onBack={navigation.goBack}>
      <VirtualList
        data={sources}
        keyExtractor={(source) => source.id}
        renderItem={({ item: { name, officialName, edition, caveat, sourceUrl } }) => (
          <View className="pb-2">
            <RowCard
              icon="file-document-outline"
              trailingIcon="open-in-new"
              title={name}
              subtitle={officialName}
              onPress={() => void openSource(sourceUrl)}
            >
              {edition && (
                <AppText size="caption" weight="strong" tone="accent">
                  Редакция от {formatNumericDate(edition)}
                </AppText>
              )}
              {caveat && <AppText size="caption">{caveat}</AppText>}
            </RowCard>
          </View>
        )}
      />
    </Screen>
  );
}
