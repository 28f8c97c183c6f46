import { View } from 'react-native';

import { ChipBar } from '../../components/common/ChipBar';
import { NoMatchState } from '../../components/common/EmptyState';
import { useColumnCount } from '../../components/common/Grid';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { VirtualList } from '../../components/common/VirtualList';
import { SIGN_GROUP_OPTIONS } from '../../components/signs/signGroups';
import { SIGN_GRID, SignTile } from '../../components/signs/SignTile';
import { useSignGrid } from '../../hooks/useSignGrid';
import type { ScreenProps } from '../../types/navigation';

/** Each tile's own padding completes the page gutter. */
const GRID_STYLE = { paddingHorizontal: 12, paddingBottom: 24 };

export function SignGridScreen({ navigation }: ScreenProps<'Signs'>) {
  const { group, setGroup, filter, signs, isFromOtherGroups, links } = useSignGrid();
  const columnCount = useColumnCount(SIGN_GRID.maxColumnCount, SIGN_GRID.minColumnWidth);
  const otherGroupsNotice = (
    <View className="p-1">
      <Notice text="В этой группе совпадений нет. Вот что нашлось в других:" />
    </View>
  );

  return (
    <Screen title="Знаки" onBack={navigation.goBack}>
      <SearchField value={filter.query} placeholder="Номер или название" onChangeText={filter.setQuery} />
      <ChipBar options={SIGN_GROUP_OPTIONS} selectedValue={group} onSelect={setGroup} />
      {signs.length === 0 ? (
        <NoMatchState
          message="Такого знака нет. Попробуйте номер, например «3.27»"
          onReset={filter.clearQuery}
        />
      ) : (
        <VirtualList
          data={signs}
          numColumns={columnCount}
          keyExtractor={(sign) => sign.id}
          resetKey={`${group}:${filter.appliedQuery}`}
          contentContainerStyle={GRID_STYLE}
          ListHeaderComponent={isFromOtherGroups ? otherGroupsNotice : null}
          renderItem={({ item: sign }) => (
            <View className="grow p-1">
              <SignTile sign={sign} links={links} findHighlights={filter.findHighlights} />
            </View>
          )}
        />
      )}
    </Screen>
  );
}
