import { View } from 'react-native';

import type { ContentLinks, TextRange } from '../../types/catalog';
import type { WordingMode } from '../../types/provisions';
import type { ReaderRow } from '../../types/views';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { LinkedText } from '../provisions/LinkedText';
import { TextBlockView } from '../provisions/RichText';
import { WORDING_NAMES } from '../provisions/WordingText';

interface ReaderRowViewProps {
  row: ReaderRow;
  unitName: string;
  mode: WordingMode;
  links: ContentLinks;
  isCurrentMatch: boolean;
  findHighlights: (text: string) => TextRange[];
}

function SectionHeader({ row: { section }, unitName, mode, findHighlights }: ReaderRowViewProps) {
  const { heading, number, title, notice } = section;
  return (
    <View className="gap-1 pt-3">
      {heading && (
        <AppText
          role="heading"
          size="label"
          weight="strong"
          className="mb-2 overflow-hidden rounded-chip bg-surface px-3 py-2.5"
        >
          {heading}
        </AppText>
      )}
      <AppText size="caption" weight="strong" tone="accent">
        {unitName} {number} · {WORDING_NAMES[mode]}
      </AppText>
      <LinkedText
        role="heading"
        text={title}
        highlights={findHighlights(title)}
        size="reading"
        weight="heavy"
      />
      {notice && (
        <Notice tone="warning">
          <LinkedText text={notice} highlights={findHighlights(notice)} size="label" />
        </Notice>
      )}
    </View>
  );
}

export function ReaderRowView(props: ReaderRowViewProps) {
  const { row, links, isCurrentMatch, findHighlights } = props;
  return (
    <View className="pb-2.5">
      {isCurrentMatch && <View className="absolute -left-2.5 bottom-2.5 top-0 w-1 rounded-full bg-accent" />}
      {row.block ? (
        <TextBlockView
          block={row.block}
          links={links}
          contextId={row.section.id}
          findHighlights={findHighlights}
        />
      ) : (
        <SectionHeader {...props} />
      )}
    </View>
  );
}
