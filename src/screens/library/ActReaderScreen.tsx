import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Chip } from '../../components/common/Chip';
import { ReaderList } from '../../components/common/ReaderList';
import { ContentsSheet } from '../../components/library/ContentsSheet';
import { FindBar } from '../../components/library/FindBar';
import { ReaderRowView } from '../../components/library/ReaderRowView';
import { ContentScreen } from '../../components/provisions/ContentScreen';
import { PageHeading } from '../../components/provisions/PageHeading';
import { RichText } from '../../components/provisions/RichText';
import { SourceNotes } from '../../components/provisions/SourceNotes';
import { WordingSwitch } from '../../components/provisions/WordingText';
import { useActReader } from '../../hooks/useActReader';
import type { ScreenProps } from '../../types/navigation';

const UNIT_NAMES = { item: 'Пункт', article: 'Статья' };

export function ActReaderScreen({ route }: ScreenProps<'Act'>) {
  const { act, page, rows, findBarProps, ...reader } = useActReader(route.params);
  const { links, source, wordingMode } = page;

  return (
    <ContentScreen title={act.citationName} page={page} isFooterHidden={findBarProps !== false}>
      {findBarProps ? (
        <FindBar {...findBarProps} />
      ) : (
        <View className="flex-row flex-wrap gap-2 px-4 pb-2.5">
          {act.sections.length > 1 && (
            <Chip
              icon="format-list-bulleted"
              label="Содержание"
              onPress={() => reader.setIsContentsOpen(true)}
            />
          )}
          <Chip
            icon="magnify"
            label="Найти"
            accessibilityLabel="Найти в документе"
            onPress={reader.openFind}
          />
        </View>
      )}
      <ReaderList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.block?.type ?? 'section'}
        scrollTarget={reader.scrollTarget}
        renderItem={({ item: row, index }) => (
          <ReaderRowView
            row={row}
            unitName={UNIT_NAMES[act.sectionUnit]}
            mode={wordingMode}
            links={links}
            isCurrentMatch={index === reader.currentRowIndex}
            findHighlights={reader.findMatches}
          />
        )}
        ListHeaderComponent={
          <View className="gap-3 py-1">
            <PageHeading title={act.title} source={source} />
            <AppText size="caption" tone="secondary" selectable>
              {act.officialName}
            </AppText>
            <RichText text={act.summary} links={links} contextId={act.id} />
            <SourceNotes source={source} />
            {page.changeWordingMode && <WordingSwitch mode={wordingMode} onChange={page.changeWordingMode} />}
          </View>
        }
      />
      {reader.isContentsOpen && (
        <ContentsSheet
          act={act}
          links={links}
          onSelect={reader.openSection}
          onDismiss={() => reader.setIsContentsOpen(false)}
        />
      )}
    </ContentScreen>
  );
}
