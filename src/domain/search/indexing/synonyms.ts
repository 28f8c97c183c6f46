import { foldText, splitWords } from '../text/foldText';
import { STOP_TERM_ID, type Vocabulary } from './Vocabulary';

export interface Synonym {
  termIds: number[];
  /** The term sequences of its group, including `termIds` itself. */
  group: number[][];
}

/** Synonyms by the id of their first term. */
export type SynonymTable = Map<number, Synonym[]>;

export function addSynonymGroup(table: SynonymTable, vocabulary: Vocabulary, phrases: string[]): void {
  const sequences = phrases.map((phrase) =>
    splitWords(foldText(phrase))
      .map((word) => vocabulary.addWord(word))
      .filter((termId) => termId !== STOP_TERM_ID),
  );
  const group = [...new Map(sequences.map((termIds) => [termIds.join(), termIds])).values()].filter(
    (termIds) => termIds.length > 0,
  );
  for (const termIds of group) {
    const firstTermId = termIds[0]!;
    table.set(firstTermId, [...(table.get(firstTermId) ?? []), { termIds, group }]);
  }
}
