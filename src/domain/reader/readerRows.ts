import type { LegalAct, WordingMode } from '../../types/provisions';
import type { ReaderRow } from '../../types/views';
import { parseTextBlocks } from '../../utils/textBlocks';

/** One row per section title and per paragraph, so that a long section is virtualized too. */
export function createReaderRows(act: LegalAct, mode: WordingMode): ReaderRow[] {
  return act.sections.flatMap((section) => {
    const text = mode === 'official' ? (section.text ?? section.summary) : section.summary;
    const blockRows = parseTextBlocks(text).map((block, index) => ({
      key: `${section.id}/${index}`,
      section,
      block,
    }));
    return [{ key: section.id, section }, ...blockRows];
  });
}

export function getRowText({ section, block }: ReaderRow): string {
  if (!block) return `${section.title}\n${section.notice ?? ''}`;
  return block.type === 'table' ? block.rows.flat().join('\n') : block.text;
}
