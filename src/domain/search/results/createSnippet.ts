import { flattenText } from '../../../utils/textBlocks';
import type { SearchIndex } from '../buildSearchIndex';
import { isActDocument } from '../indexing/listDocuments';
import { FIELD_WEIGHTS } from '../ranking/matchQuery';
import type { ScoredDocument } from '../ranking/scoreDocuments';
import type { TextSearch } from '../ranking/searchText';

const SNIPPET_LENGTH = 100;
const LEADING_LENGTH = 25;
const MAX_BODY_STRENGTH = Math.fround(FIELD_WEIGHTS.summary);

/** Cuts whole words from `text` around the character at `offset`. */
function cutPassage(text: string, offset: number): string {
  const lineStart = text.lastIndexOf('\n', offset) + 1;
  const leadingSpace = text.indexOf(' ', offset - LEADING_LENGTH);
  const isLineStart = offset - lineStart <= LEADING_LENGTH;
  const start = isLineStart ? lineStart : Math.min(offset, leadingSpace < 0 ? offset : leadingSpace + 1);

  const trailingSpace = text.indexOf(' ', start + SNIPPET_LENGTH);
  const end = trailingSpace < 0 ? text.length : trailingSpace;
  const passage = flattenText(text.slice(start, end)).replace(/^- /, '');
  return `${isLineStart ? '' : '…'}${passage}${end < text.length ? '…' : ''}`;
}

/** Returns the passage with the weightiest query word that the title of `hit` does not show. */
export function createSnippet(
  index: SearchIndex,
  search: TextSearch,
  hit: ScoredDocument,
): string | undefined {
  const { documentIndex, document, quotePosition = 0 } = hit;
  const { fields, fieldIndexes, offsets } = index.stream;
  const isAct = isActDocument(document);

  let position = 0;
  let maxWeight = 0;
  search.matches.words.forEach(({ phraseStrengths, documentStrengths, bodyPositions }, wordIndex) => {
    const weight = search.wordWeights[wordIndex]!;
    if (search.query.words[wordIndex]!.role !== 'required' || weight <= maxWeight) return;
    // A provision that matched by a search term needs no snippet: its title says the same in other words.
    const isShown = isAct
      ? phraseStrengths[index.titleFieldIndexes[documentIndex]!]! > 0
      : documentStrengths[documentIndex]! > MAX_BODY_STRENGTH;
    if (isShown || bodyPositions[documentIndex] === 0) return;
    position = bodyPositions[documentIndex]!;
    maxWeight = weight;
  });
  if (position === 0) return undefined;

  const anchor = quotePosition >= index.phraseTokenCount ? quotePosition : position;
  return cutPassage(fields[fieldIndexes[anchor]!]!.text, offsets[anchor]!);
}
