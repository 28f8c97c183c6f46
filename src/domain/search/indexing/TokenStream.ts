import { foldText, splitWords } from '../text/foldText';
import { STOP_TERM_ID, type Vocabulary } from './Vocabulary';

export type FieldKind =
  'title' | 'searchTerm' | 'inheritedByFirst' | 'inherited' | 'context' | 'summary' | 'text';

/** One indexed string of a document. Its tokens are at positions `start` to `end - 1`. */
export interface Field {
  kind: FieldKind;
  documentIndex: number;
  text: string;
  start: number;
  end: number;
}

function growArray(array: Int32Array, capacity: number): Int32Array {
  const grownArray = new Int32Array(capacity);
  grownArray.set(array);
  return grownArray;
}

/** The words of all fields in order, without stop words. A position is an index into its three arrays. */
export class TokenStream {
  readonly fields: Field[] = [];
  length = 0;
  termIds: Int32Array = new Int32Array(0);
  fieldIndexes: Int32Array = new Int32Array(0);
  /** The character offset of each token in the text of its field. */
  offsets: Int32Array = new Int32Array(0);

  appendField(vocabulary: Vocabulary, documentIndex: number, kind: FieldKind, text: string): void {
    const words = splitWords(foldText(text));
    this.reserveCapacity(this.length + words.length);

    const { termIds, fieldIndexes, offsets, length: start } = this;
    const knownTermIds = vocabulary.words.termIds;
    const fieldIndex = this.fields.length;
    let position = start;
    let offset = 0;
    for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
      const word = words[wordIndex]!;
      const termId = knownTermIds.get(word) ?? vocabulary.addWord(word);
      if (termId !== STOP_TERM_ID) {
        termIds[position] = termId;
        fieldIndexes[position] = fieldIndex;
        offsets[position] = offset;
        position += 1;
      }
      offset += word.length + 1;
    }
    this.length = position;
    this.fields.push({ kind, documentIndex, text, start, end: position });
  }

  private reserveCapacity(tokenCount: number): void {
    if (tokenCount <= this.termIds.length) return;
    const capacity = Math.ceil(tokenCount * 1.5);
    this.termIds = growArray(this.termIds, capacity);
    this.fieldIndexes = growArray(this.fieldIndexes, capacity);
    this.offsets = growArray(this.offsets, capacity);
  }
}
