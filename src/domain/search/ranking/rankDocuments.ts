import type { SearchIndex } from '../buildSearchIndex';
import type { DocumentKind, SearchDocument } from '../indexing/listDocuments';
import { normalizeQuery } from '../query/normalizeQuery';
import { parseCitationQuery, type CitationQuery } from '../query/parseCitationQuery';
import { parseSpeedQuery } from '../query/parseSpeedQuery';
import { correctSpelling, guessSpelling } from './correctSpelling';
import { matchCitation, matchNumber } from './matchCitation';
import { matchSpeed, type SpeedMatch } from './matchSpeed';
import type { ScoredDocument } from './scoreDocuments';
import { searchText, type TextSearch } from './searchText';

export interface Ranking {
  /** Best first. */
  documents: ScoredDocument[];
  textSearch: TextSearch;
  /** True when the query has the number of a document. */
  isCitation: boolean;
  /** The part that the query names, with no `documents` when its article has no such part. */
  citedPart?: { label: string; documents: ScoredDocument[] };
  speedMatch?: SpeedMatch;
  correctedQuery?: string;
}

type DocumentPredicate = (document: SearchDocument) => boolean;

const SPEED_SCORE = 100;
/** Finds what is related to a query that names a speed. */
const SPEED_SUBJECT = 'превышение скорости';
const MIN_ACT_NAME_SCORE = 1.2;
/** A document that lacks a required word must have this share of the best provision's score. */
const MIN_PARTIAL_SCORE_SHARE = 0.6;
/** Beside the provision itself, a bare number finds the documents of these kinds that cite it. */
const CITING_KINDS: DocumentKind[] = ['act', 'actSection', 'topic'];

function compareScores(left: ScoredDocument, right: ScoredDocument): number {
  return right.score - left.score || left.documentIndex - right.documentIndex;
}

/** Returns the section that a query such as «п. 11 пленума 20» names. */
function matchActSection(index: SearchIndex, citation: CitationQuery, { documents }: TextSearch) {
  if (!citation.remainder || (citation.scope !== 'article' && citation.scope !== 'item')) return [];
  const [act] = documents.filter(({ document }) => document.kind === 'act').sort(compareScores);
  if (!act || act.score < MIN_ACT_NAME_SCORE) return [];
  return matchNumber(
    index,
    { ...citation, partLabel: undefined },
    ({ pageId }) => pageId === act.document.id,
  );
}

function searchCitation(
  index: SearchIndex,
  citation: CitationQuery,
  isCandidate: DocumentPredicate,
  isStrict: boolean,
) {
  const textSearch = searchText(index, citation.remainder || citation.number, isStrict);
  const sections = matchActSection(index, citation, textSearch);
  const pinned = sections.length > 0 ? sections : matchCitation(index, citation, isCandidate);
  if (pinned.length === 0) return undefined;

  const documents = textSearch.documents.filter(
    ({ document }) => citation.remainder !== '' || CITING_KINDS.includes(document.kind),
  );
  return { pinned, textSearch: { ...textSearch, documents } };
}

function findCitedPart({ partLabel, isNote }: CitationQuery, pinned: ScoredDocument[]): Ranking['citedPart'] {
  const numberedParts = pinned.filter(({ document }) => document.part && document.label);
  if (partLabel === undefined || isNote || numberedParts.length === 0) return undefined;
  const documents = numberedParts.filter(({ document }) => document.label?.replace('-', '.') === partLabel);
  return { label: partLabel, documents };
}

/** Drops a part that matches only through its article when a better part of that article matches by itself. */
function dropInheritedMatches(sortedHits: ScoredDocument[]): ScoredDocument[] {
  const matchedPageIds = new Set<string>();
  return sortedHits.filter(({ document, isInheritedOnly, isPinned }) => {
    if (isInheritedOnly) return !matchedPageIds.has(document.pageId);
    if (!isPinned) matchedPageIds.add(document.pageId);
    return true;
  });
}

/** Adds the text score of each `pinned` document to it, drops weak partial matches and sorts the rest. */
function mergeDocuments(pinned: ScoredDocument[], found: ScoredDocument[], isCandidate: DocumentPredicate) {
  const pinnedByIndex = new Map(pinned.map((hit) => [hit.documentIndex, hit]));
  let bestScore = pinned.length > 0 ? Infinity : 0;
  const unpinned = found.filter(({ document, documentIndex, score }) => {
    const pinnedHit = pinnedByIndex.get(documentIndex);
    if (pinnedHit) pinnedHit.score += score;
    if (pinnedHit || !isCandidate(document)) return false;
    if (score > bestScore && document.kind !== 'topic') bestScore = score;
    return true;
  });
  const minPartialScore = bestScore * MIN_PARTIAL_SCORE_SHARE;
  const sortedHits = pinned
    .filter(({ document }) => isCandidate(document))
    .concat(unpinned.filter(({ hasAllWords, score }) => hasAllWords || score >= minPartialScore))
    .sort(compareScores);
  return dropInheritedMatches(sortedHits);
}

/**
 * Ranks the documents that match `query` by number, by speed or by text. With `candidateIds`, it ranks only
 * those, and a word does not match other words of the same root.
 */
export function rankDocuments(index: SearchIndex, query: string, candidateIds?: Set<string>): Ranking {
  const isCandidate: DocumentPredicate = ({ id }) => candidateIds === undefined || candidateIds.has(id);
  const isStrict = candidateIds !== undefined;
  const { text, isCorrected } = normalizeQuery(index.vocabulary, query);
  const reportCorrection = (correctedText: string) =>
    isCorrected || correctedText !== text ? correctedText.trim() : undefined;

  const citation = parseCitationQuery(text);
  const citationSearch = citation && searchCitation(index, citation, isCandidate, isStrict);
  const textSearch = citationSearch?.textSearch ?? searchText(index, text, isStrict);

  const guessedText = guessSpelling(text, textSearch.query);
  const speedQuery = citationSearch && citation.partLabel ? undefined : parseSpeedQuery(guessedText);
  const speedMatch = speedQuery && matchSpeed(index, speedQuery);
  if (speedMatch) {
    const { documentIndex } = speedMatch;
    const document = index.documents[documentIndex]!;
    const part = { document, documentIndex, score: SPEED_SCORE, hasAllWords: true, isPinned: true };
    const subjectSearch = searchText(index, SPEED_SUBJECT, isStrict);
    return {
      documents: mergeDocuments([part], subjectSearch.documents, isCandidate),
      textSearch: subjectSearch,
      isCitation: false,
      speedMatch,
      correctedQuery: reportCorrection(guessedText),
    };
  }

  const documents = mergeDocuments(citationSearch?.pinned ?? [], textSearch.documents, isCandidate);
  const correctedText =
    documents[0] && correctSpelling(text, textSearch.query, textSearch.matches, documents[0].documentIndex);
  return {
    documents,
    textSearch,
    isCitation: citationSearch !== undefined,
    citedPart: citationSearch && findCitedPart(citation, citationSearch.pinned),
    correctedQuery: reportCorrection(correctedText ?? text),
  };
}
