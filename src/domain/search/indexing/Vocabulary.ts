import { stemWord } from '../text/stemWord';
import { STOP_WORDS } from '../text/stopWords';
import { Lexicon } from './Lexicon';

export const STOP_TERM_ID = -1;

/** The words of the content. All words with one stem share a term id. */
export class Vocabulary {
  readonly words = new Lexicon();
  readonly stems = new Lexicon();
  readonly stemsByTermId: string[] = [];

  constructor() {
    for (const word of ['', ...STOP_WORDS]) this.words.termIds.set(word, STOP_TERM_ID);
  }

  /** Returns the term id of the folded `word`, and assigns one if its stem is new. */
  addWord(word: string): number {
    const knownTermId = this.words.termIds.get(word);
    if (knownTermId !== undefined) return knownTermId;

    const stem = stemWord(word);
    let termId = this.stems.termIds.get(stem);
    if (termId === undefined) {
      termId = this.stemsByTermId.push(stem) - 1;
      this.stems.addEntry(stem, termId);
    }
    this.words.addEntry(word, termId);
    return termId;
  }

  /** Finds the term of the folded `word`, also when the content has only other forms of it. */
  findTermId(word: string): number | undefined {
    return this.words.termIds.get(word) ?? this.stems.termIds.get(stemWord(word));
  }
}
