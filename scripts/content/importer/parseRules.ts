import type { Paragraph } from './readParagraphs';
import {
  collectProvisions,
  looksLikeTitle,
  splitBlocks,
  type Block,
  type OfficialProvisions,
} from './splitBlocks';

const CLAUSE_START = /^(\d+(?:\.\d+)+(?:\(\d+\))?)\.(?: |$)/;
const GLOSSARY_CLAUSE = '1.2';
const TERM_START = /^"([^"]+)" - /;
const CLOSING_NOTES_START = /^Примечания[.:] ?/;
const CLOSING_NOTES_NUMBER = 'примечания';

/** The key of a glossary term. It ignores case and «ё», which the official text does not print. */
export function getTermKey(clauseNumber: string, termName: string): string {
  return `${clauseNumber}:${termName.toLowerCase().replaceAll('ё', 'е')}`;
}

function splitClauses(paragraphs: Paragraph[]): Block[] {
  const isHeading = (text: string, nextText: string) =>
    looksLikeTitle(text) && (/^\d+\. /.test(text) || CLAUSE_START.test(nextText));
  return splitBlocks(paragraphs, { start: CLAUSE_START, isHeading });
}

function splitGlossary({ number, paragraphs }: Block): Block[] {
  const blocks: Block[] = [{ number, paragraphs: [] }];
  for (const paragraph of paragraphs) {
    const termName = TERM_START.exec(paragraph.text)?.[1];
    if (termName) blocks.push({ number: getTermKey(number, termName), paragraphs: [] });
    blocks.at(-1)?.paragraphs.push(paragraph);
  }
  return blocks;
}

/** The Rules. Clause 1.2 keeps only its lead-in, and each of its terms is a provision. */
export function parseRules(paragraphs: Paragraph[]): OfficialProvisions {
  return collectProvisions(
    splitClauses(paragraphs).flatMap((block) =>
      block.number === GLOSSARY_CLAUSE ? splitGlossary(block) : [block],
    ),
  );
}

/** The list of faults, whose closing notes are one provision. */
export function parseFaults(paragraphs: Paragraph[]): OfficialProvisions {
  const notesIndex = paragraphs.findLastIndex(({ text }) => CLOSING_NOTES_START.test(text));
  if (notesIndex < 0) return collectProvisions(splitClauses(paragraphs));
  const notes = paragraphs
    .slice(notesIndex)
    .map((paragraph) => ({ ...paragraph, text: paragraph.text.replace(CLOSING_NOTES_START, '') }));
  return collectProvisions([
    ...splitClauses(paragraphs.slice(0, notesIndex)),
    { number: CLOSING_NOTES_NUMBER, paragraphs: notes },
  ]);
}
