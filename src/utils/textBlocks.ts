import type { TextRange, TextReference } from '../types/catalog';
import type { TextBlock } from '../types/views';

export interface TextSpan {
  text: string;
  targetId?: string;
  isHighlighted: boolean;
}

const CELL_SEPARATOR = ' | ';
const LIST_MARKER = '- ';
const SANCTION_PATTERN = /^(влеч[её]т|влекут|наказыва)/;
const FOOTNOTE_PATTERN = /^<[*\d()]+>/;

/** Acts print a list with no markers: lowercase lines after a colon. A line such as «а) …» has its own marker. */
function isUnmarkedListItem(line: string, previousBlock: TextBlock | undefined): boolean {
  const continuesList =
    previousBlock?.type === 'listItem' ||
    (previousBlock?.type === 'paragraph' && previousBlock.text.endsWith(':'));
  return continuesList && /^[а-яё](?!\S*\) )/.test(line) && !SANCTION_PATTERN.test(line);
}

/** Splits a summary or an official text, one paragraph a line, into blocks. */
export function parseTextBlocks(text: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const line of text.split('\n')) {
    const lastBlock = blocks[blocks.length - 1];
    if (line.includes(CELL_SEPARATOR)) {
      const cells = line.split(CELL_SEPARATOR).map((cell) => cell.trim());
      if (lastBlock?.type === 'table') lastBlock.rows.push(cells);
      else blocks.push({ type: 'table', rows: [cells] });
    } else if (line.startsWith(LIST_MARKER)) {
      blocks.push({ type: 'listItem', text: line.slice(LIST_MARKER.length) });
    } else if (isUnmarkedListItem(line, lastBlock)) {
      blocks.push({ type: 'listItem', text: line });
    } else if (line.trim() !== '') {
      blocks.push({ type: FOOTNOTE_PATTERN.test(line) ? 'footnote' : 'paragraph', text: line });
    }
  }
  return blocks;
}

/** Cuts `text` at every boundary of `references` and `highlights`, which may overlap each other. */
export function splitTextSpans(
  text: string,
  references: TextReference[],
  highlights: TextRange[],
): TextSpan[] {
  const boundaries = [...references, ...highlights].flatMap(({ start, end }) => [start, end]);
  const offsets = [...new Set([0, ...boundaries, text.length])].sort((left, right) => left - right);

  return offsets.slice(0, -1).map((offset, index) => {
    const containsOffset = ({ start, end }: TextRange) => start <= offset && offset < end;
    return {
      text: text.slice(offset, offsets[index + 1]),
      targetId: references.find(containsOffset)?.targetId,
      isHighlighted: highlights.some(containsOffset),
    };
  });
}

/** The text on one line, for the subtitle of a row. */
export function flattenText(text: string): string {
  return text.replace(/\n(- )?/g, ' ').replaceAll(CELL_SEPARATOR, ' — ');
}
