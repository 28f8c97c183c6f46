import { View } from 'react-native';

import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { SEARCH_PLACEHOLDER, SearchResults } from '../../components/search/SearchResults';
import { useSearch } from '../../hooks/useSearch';

export function SearchScreen() {
  const { query, search } = useSearch();
  return (
    <Screen>
      <View className="pt-2">
        <SearchField
          autoFocus
          value={query}
          placeholder={SEARCH_PLACEHOLDER}
          onChangeText={search.changeQuery}
        />
      </View>
      <SearchResults search={search} />
    </Screen>
  );
}
