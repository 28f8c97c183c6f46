import { splitArticles } from './parseActs';
import type { Paragraph } from './readParagraphs';
import {
  collectProvisions,
  joinParagraphs,
  splitBlocks,
  type Block,
  type OfficialProvisions,
} from './splitBlocks';

const PART_START = /^(\d+(?:\.\d+)*(?:-\d+)?)\.(?: |$)/;
const NOTES_START = /^Примечани[ея][.:] ?/;

/** Splits at the numbers when the first paragraph has one, and otherwise returns one block, numbered "". */
function splitNumbered(paragraphs: Paragraph[]): Block[] {
  const firstText = paragraphs.find(({ text }) => text !== '')?.text ?? '';
  return PART_START.test(firstText)
    ? splitBlocks(paragraphs, { start: PART_START })
    : [{ number: '', paragraphs }];
}

/** Keys an article "12.8", its parts "12.8:1" or "12.6:0", and its notes "12.8:note" or "20.25:note-3". */
export function parseCode(paragraphs: Paragraph[]): OfficialProvisions {
  const provisions: OfficialProvisions = new Map();
  for (const article of splitArticles(paragraphs)) {
    const [heading, ...body] = article.paragraphs;
    // Numbered notes look like parts, so the parts end at the first note.
    const notesIndex = body.findIndex(({ text }) => NOTES_START.test(text));
    const partParagraphs = notesIndex < 0 ? body : body.slice(0, notesIndex);
    const noteParagraphs = body
      .slice(partParagraphs.length)
      .map((paragraph) => ({ ...paragraph, text: paragraph.text.replace(NOTES_START, '') }));

    const parts = collectProvisions(splitNumbered(partParagraphs));
    if (parts.size === 0) continue;
    provisions.set(article.number, { ...joinParagraphs(body), title: heading?.text });
    for (const [label, part] of parts) provisions.set(`${article.number}:${label || '0'}`, part);
    for (const [label, note] of collectProvisions(splitNumbered(noteParagraphs))) {
      provisions.set(`${article.number}:${label ? `note-${label}` : 'note'}`, note);
    }
  }
  return provisions;
}
