import { Text } from 'react-native';

import type { ContentLinks, TextRange } from '../../types/catalog';
import { bindShortWords } from '../../utils/bindShortWords';
import { splitTextSpans, type TextSpan } from '../../utils/textBlocks';
import { AppText, type AppTextProps } from '../common/AppText';

export interface LinkContext {
  links: ContentLinks;
  /** Id of the content that the text belongs to, which decides what «ч. 1» or «п. 8.5» refers to. */
  contextId: string;
}

interface LinkedTextProps extends AppTextProps, Partial<LinkContext> {
  text: string;
  highlights?: TextRange[];
}

function getSpanClass({ targetId, isHighlighted }: TextSpan): string {
  const linkClass = targetId ? 'text-accent underline' : '';
  return isHighlighted ? `bg-fineTint text-fine ${targetId ? 'underline' : ''}` : linkClass;
}

/** One paragraph with highlighted matches and, given `links`, citations that can be tapped. */
export function LinkedText({ text, links, contextId = '', highlights = [], ...textProps }: LinkedTextProps) {
  const spans = splitTextSpans(
    bindShortWords(text),
    links?.findReferences(text, contextId) ?? [],
    highlights,
  );
  return (
    <AppText android_hyphenationFrequency={textProps.size === 'reading' ? 'normal' : 'none'} {...textProps}>
      {spans.map((span, index) => {
        const { targetId } = span;
        if (!targetId && !span.isHighlighted) return span.text;
        return (
          <Text
            key={index}
            role={targetId ? 'link' : undefined}
            onPress={targetId ? () => links?.openContent(targetId) : undefined}
            className={getSpanClass(span)}
          >
            {span.text}
          </Text>
        );
      })}
    </AppText>
  );
}
