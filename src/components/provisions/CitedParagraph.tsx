import { View } from 'react-native';

import type { CitedText } from '../../types/guidance';
import { CitationLinks } from './CitationLinks';
import type { LinkContext } from './LinkedText';
import { RichText } from './RichText';

/** A statement over the links to the provisions that it rests on. */
export function CitedParagraph({ statement, links, contextId }: LinkContext & { statement: CitedText }) {
  return (
    <View className="gap-2">
      <RichText text={statement.text} links={links} contextId={contextId} />
      <CitationLinks ids={statement.refs} links={links} />
    </View>
  );
}
