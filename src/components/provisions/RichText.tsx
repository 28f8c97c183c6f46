import { View } from 'react-native';

import type { TextRange } from '../../types/catalog';
import type { TextBlock } from '../../types/views';
import { parseTextBlocks } from '../../utils/textBlocks';
import { AppText } from '../common/AppText';
import { LinkedText, type LinkContext } from './LinkedText';
import { TextTable } from './TextTable';

interface TextBlockViewProps extends LinkContext {
  block: TextBlock;
  findHighlights?: (text: string) => TextRange[];
}

export function TextBlockView({ block, findHighlights, ...linkContext }: TextBlockViewProps) {
  if (block.type === 'table')
    return <TextTable rows={block.rows} findHighlights={findHighlights} {...linkContext} />;

  const textProps = {
    text: block.text,
    highlights: findHighlights?.(block.text),
    selectable: true,
    ...linkContext,
  };
  if (block.type === 'footnote') return <LinkedText size="label" tone="secondary" {...textProps} />;
  if (block.type === 'paragraph') return <LinkedText size="reading" {...textProps} />;
  return (
    <View className="flex-row gap-2.5">
      <AppText size="reading" tone="accent" aria-hidden>
        •
      </AppText>
      <LinkedText size="reading" className="flex-1" {...textProps} />
    </View>
  );
}

/** A summary or an official text: paragraphs, lists, footnotes and tables. */
export function RichText({ text, ...linkContext }: LinkContext & { text: string }) {
  return (
    <View className="gap-2.5">
      {parseTextBlocks(text).map((block, index) => (
        <TextBlockView key={index} block={block} {...linkContext} />
      ))}
    </View>
  );
}
