export type SearchGroupKind = 'article' | 'clause' | 'sign' | 'act' | 'topic';

export interface SearchHit {
  /** Id of the part, note, term, clause, sign, act section, topic or guide that matched. */
  id: string;
  /** The passage that matched, when the title does not show the match. */
  snippet?: string;
}

export interface SearchGroup {
  kind: SearchGroupKind;
  hits: SearchHit[];
}

export interface SearchResult {
  /** In display order. No group is empty. */
  groups: SearchGroup[];
  /** The part number in the query, when the article that it names has no such part in force. */
  missingPartLabel?: string;
  /** The query after a typo or the keyboard layout was corrected. */
  correctedQuery?: string;
  /** The input of `findHighlights`. */
  highlightTerms: string[];
}
