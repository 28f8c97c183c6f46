import { View } from 'react-native';

import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';

interface FindBarProps {
  query: string;
  isQueryComplete: boolean;
  matchNumber: number;
  matchCount: number;
  onChangeQuery: (query: string) => void;
  onMove: (offset: number) => void;
  onClose: () => void;
}

export function FindBar({
  query,
  isQueryComplete,
  matchNumber,
  matchCount,
  onChangeQuery,
  onMove,
  onClose,
}: FindBarProps) {
  const emptyStatus = isQueryComplete ? 'Совпадений нет' : 'Введите слово или фразу';
  return (
    <View className="border-b border-border">
      <SearchField
        autoFocus
        value={query}
        placeholder="Найти в документе"
        onChangeText={onChangeQuery}
        onSubmit={() => onMove(1)}
      />
      <View className="-mt-2.5 flex-row items-center pl-4 pr-1">
        <AppText accessibilityLiveRegion="polite" size="label" tone="secondary" className="flex-1">
          {matchCount > 0 ? `Абзац ${matchNumber} из ${matchCount}` : emptyStatus}
        </AppText>
        <IconButton
          icon="chevron-up"
          label="Предыдущее совпадение"
          isDisabled={matchCount === 0}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="chevron-down"
          label="Следующее совпадение"
          isDisabled={matchCount === 0}
          onPress={() => onMove(1)}
        />
        <IconButton icon="close" label="Закрыть поиск" onPress={onClose} />
      </View>
    </View>
  );
}
