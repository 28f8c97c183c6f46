import { View } from 'react-native';

import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScrollPage } from '../../components/common/ScrollPage';
import { SearchField } from '../../components/common/SearchField';
import { Section } from '../../components/common/Section';
import { HomeHeader } from '../../components/home/HomeHeader';
import { GuideTiles, SectionTiles } from '../../components/home/HomeTiles';
import { StaleContentNotice } from '../../components/home/StaleContentNotice';
import { SEARCH_PLACEHOLDER, SearchResults } from '../../components/search/SearchResults';
import { useHome } from '../../hooks/useHome';

export function HomeScreen() {
  const {
    query,
    search,
    isSearching,
    publishedAt,
    staleAgeDays,
    unavailableMessage,
    guides,
    tiles,
    openSources,
  } = useHome();

  return (
    <Screen>
      {isSearching ? <View className="h-2" /> : <HomeHeader publishedAt={publishedAt} />}
      <SearchField value={query} placeholder={SEARCH_PLACEHOLDER} onChangeText={search.changeQuery} />
      {isSearching ? (
        <SearchResults search={search} />
      ) : (
        <ScrollPage>
          {staleAgeDays !== undefined && (
            <StaleContentNotice ageDays={staleAgeDays} onOpenSources={openSources} />
          )}
          {unavailableMessage && <Notice tone="error" text={unavailableMessage} />}
          <Section title="Ситуация на дороге">
            <GuideTiles guides={guides} onOpen={search.links.openContent} />
          </Section>
          <Section title="Разделы">
            <SectionTiles tiles={tiles} />
          </Section>
        </ScrollPage>
      )}
    </Screen>
  );
}
