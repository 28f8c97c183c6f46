import { View } from 'react-native';

import type { ContentLinks } from '../../types/catalog';
import type { Source } from '../../types/meta';
import type { Article } from '../../types/provisions';
import { AppText } from '../common/AppText';
import { EntryList } from '../provisions/EntryList';
import { SourceNotes } from '../provisions/SourceNotes';

export function ArticleFooter({
  article,
  source,
  links,
}: {
  article: Article;
  source: Source;
  links: ContentLinks;
}) {
  return (
    <View className="gap-4 pt-1">
      <EntryList title="Позиция Верховного Суда" ids={article.courtPositions} links={links} />
      <EntryList title="Связанные статьи" ids={article.related} links={links} />
      {article.officialTitle && (
        <AppText size="caption" tone="secondary" selectable>
          Полное название статьи: {article.officialTitle}
        </AppText>
      )}
      <SourceNotes source={source} amendedAt={article.amendedAt} />
    </View>
  );
}
