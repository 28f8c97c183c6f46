import { useWindowDimensions, View } from 'react-native';

import { ArticleFooter } from '../../components/codes/ArticleFooter';
import { formatPartHeading, PlainPart, SanctionedPart } from '../../components/codes/ArticlePart';
import { ChipBar } from '../../components/common/ChipBar';
import { Notice } from '../../components/common/Notice';
import { ReaderList } from '../../components/common/ReaderList';
import { ContentScreen } from '../../components/provisions/ContentScreen';
import { PageHeading } from '../../components/provisions/PageHeading';
import { WordingSwitch } from '../../components/provisions/WordingText';
import { useArticle, type ArticleRow } from '../../hooks/useArticle';
import type { ScreenProps } from '../../types/navigation';

/** On a shorter window, or with larger text, the heading scrolls away to leave room for the penalty. */
const MIN_FIXED_HEADING_WINDOW_HEIGHT = 700;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 15 };

export function ArticleScreen({ route }: ScreenProps<'Article'>) {
  const { article, page, rows, chips, ...reader } = useArticle(route.params);
  const { height, fontScale } = useWindowDimensions();
  const isHeadingFixed = height / fontScale >= MIN_FIXED_HEADING_WINDOW_HEIGHT;
  const heading = (
    <View className="pb-3">
      <PageHeading title={article.title} source={page.source} />
    </View>
  );

  function renderRow({ item: row }: { item: ArticleRow }) {
    const partProps = {
      mode: page.wordingMode,
      links: page.links,
      isEmphasized: row.id === reader.emphasizedId,
    };
    if (!('sanctions' in row))
      return <PlainPart heading={`Примечание ${row.label}`.trim()} row={row} {...partProps} />;
    if (row.sanctions.length === 0)
      return <PlainPart heading={formatPartHeading(row)} row={row} {...partProps} />;
    return <SanctionedPart model={reader.createPenaltyCard(row.id)} {...partProps} />;
  }

  return (
    <ContentScreen title={`Статья ${article.number}`} page={page}>
      {isHeadingFixed && <View className="px-4">{heading}</View>}
      {chips.length > 1 && (
        <ChipBar options={chips} selectedValue={reader.selectedId} onSelect={reader.jumpToRow} />
      )}
      <ReaderList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={renderRow}
        scrollTarget={reader.scrollTarget}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={reader.followVisibleRows}
        ListHeaderComponent={
          <>
            {!isHeadingFixed && heading}
            {reader.isProcedural && page.changeWordingMode && (
              <View className="pb-3">
                <WordingSwitch mode={page.wordingMode} onChange={page.changeWordingMode} />
              </View>
            )}
            {article.isExtract && page.wordingMode === 'summary' && (
              <View className="pb-3">
                <Notice text="Это извлечение: подробно изложено то, что относится к дорожным делам." />
              </View>
            )}
          </>
        }
        ListFooterComponent={<ArticleFooter article={article} source={page.source} links={page.links} />}
      />
    </ContentScreen>
  );
}
