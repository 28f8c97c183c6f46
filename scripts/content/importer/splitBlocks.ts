import { compareProvisionNumbers } from '../../../src/domain/citations/compareProvisionNumbers';
import { findLatestDate, type Paragraph } from './readParagraphs';

export interface OfficialProvision {
  /** One paragraph a line, without the provision's own number. */
  text: string;
  amendedAt: string | null;
  /** Articles of a code only. */
  title?: string;
}

/** A source's provisions by key: "10.2", "1.2:обгон", "12.8", "12.8:1", "12.8:note-2". */
export type OfficialProvisions = Map<string, OfficialProvision>;

export interface Block {
  number: string;
  /** The first one is the rest of the line that holds the number. */
  paragraphs: Paragraph[];
}

interface BlockLayout {
  /** Matches the start of a provision; group 1 is its number. */
  start: RegExp;
  /** A heading ends the current provision and belongs to none. */
  isHeading?: (text: string, nextText: string) => boolean;
}

/** Splits at every `start` whose number exceeds the previous one; a lower number is a quotation or a list. */
export function splitBlocks(paragraphs: Paragraph[], { start, isHeading }: BlockLayout): Block[] {
  const blocks: Block[] = [];
  let current: Block | undefined;
  paragraphs.forEach((paragraph, index) => {
    const [prefix = '', number] = start.exec(paragraph.text) ?? [];
    if (number !== undefined && compareProvisionNumbers(blocks.at(-1)?.number ?? '', number) < 0) {
      current = { number, paragraphs: [{ ...paragraph, text: paragraph.text.slice(prefix.length) }] };
      blocks.push(current);
    } else if (paragraph.text !== '' && isHeading?.(paragraph.text, findNextText(paragraphs, index))) {
      current = undefined;
    } else {
      current?.paragraphs.push(paragraph);
    }
  });
  return blocks;
}

function findNextText(paragraphs: Paragraph[], index: number): string {
  let nextIndex = index + 1;
  while (paragraphs[nextIndex]?.text === '') nextIndex += 1;
  return paragraphs[nextIndex]?.text ?? '';
}

/** A line with no closing punctuation that starts like a title. */
export function looksLikeTitle(text: string): boolean {
  return /^[А-ЯЁIVX\d]/.test(text) && !/[.:;,-]$/.test(text) && !text.includes(' | ');
}

export function joinParagraphs(paragraphs: Paragraph[]): OfficialProvision {
  const isBareNumber = (text: string) => /^\d[\d.()-]*\.$/.test(text);
  return {
    text: paragraphs
      .map(({ text }) => text)
      .filter((text) => text !== '' && !isBareNumber(text))
      .join('\n'),
    amendedAt: findLatestDate(paragraphs.map(({ amendedAt }) => amendedAt)),
  };
}

/** Leaves out repealed provisions, which have no text. */
export function collectProvisions(blocks: Block[]): OfficialProvisions {
  const entries = blocks.map(({ number, paragraphs }) => [number, joinParagraphs(paragraphs)] as const);
  return new Map(entries.filter(([, { text }]) => text !== ''));
}
