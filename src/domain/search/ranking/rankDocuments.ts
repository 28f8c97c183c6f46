import type { SearchIndex } from '../buildSearchIndex';
import type { SearchDocument } from '../indexing/listDocuments';
import { normalizeQuery } from '../query/normalizeQuery';
import { parseCitationQuery, type CitationQuery } from '../query/parseCitationQuery';
import { parseSpeedQuery } from '../query/parseSpeedQuery';
import { matchCitation } from './matchCitation';
import { matchSpeed, type SpeedMatch } from './matchSpeed';
import type { TextScore } from './scoreDocuments';
import { correctSpelling, guessSpelling, searchText, type TextSearch } from './searchText';

export interface RankedDocument extends TextScore {
  document: SearchDocument;
  /** True when the query names the document by its number or by a speed. */
  isPinned: boolean;
}

export interface Ranking {
  /** Best first. */
  documents: RankedDocument[];
  textSearch: TextSearch;
  /** The citation, when it names at least one document. */
  citation?: CitationQuery;
  speedMatch?: SpeedMatch;
  correctedQuery?: string;
}

export interface RankingOptions {
  isCandidate(document: SearchDocument): boolean;
  isStrict: boolean;
}

const SPEED_SCORE = 100;
const MIN_ACT_NAME_SCORE = 1.2;
const MAX_FULL_COVERAGE_ERROR = 1e-6;

export function hasFullCoverage({ coverage }: TextScore): boolean {
  return coverage > 1 - MAX_FULL_COVERAGE_ERROR;
}

/** Finds the act that the words beside a number name: «п. 11 пленума 20». */
function findNamedActId(index: SearchIndex, { scores }: TextSearch): string | undefined {
  const actScores = scores.filter(
    ({ documentIndex, score }) =>
      index.documents[documentIndex]!.kind === 'act' && score >= MIN_ACT_NAME_SCORE,
  );
  const [best] = actScores.sort((left, right) => right.score - left.score);
  return best && index.documents[best.documentIndex]!.id;
}

function searchCitation(index: SearchIndex, text: string, { isCandidate, isStrict }: RankingOptions) {
  const citation = parseCitationQuery(text);
  if (!citation) return undefined;

  const textSearch = searchText(index, citation.remainder || citation.number, isStrict);
  const isActUnit = citation.scope === 'article' || citation.scope === 'item';
  const actId = isActUnit && citation.remainder ? findNamedActId(index, textSearch) : undefined;
  const sectionScores = actId
    ? matchCitation(index, { ...citation, partLabel: undefined }, isCandidate, actId)
    : undefined;
  const pinnedScores = sectionScores?.size ? sectionScores : matchCitation(index, citation, isCandidate);
  if (pinnedScores.size === 0) return undefined;

  // Beside the provision itself, a bare number finds the acts and topics that cite it.
  const scores = textSearch.scores.filter(({ documentIndex }) => {
    const { kind } = index.documents[documentIndex]!;
    return citation.remainder !== '' || kind === 'act' || kind === 'actSection' || kind === 'topic';
  });
  return { citation, pinnedScores, textSearch: { ...textSearch, scores } };
}

/** Ranks the candidates that match `query` by number, by speed or by text. */
export function rankDocuments(index: SearchIndex, query: string, options: RankingOptions): Ranking {
  const { text, isCorrected } = normalizeQuery(index.vocabulary, query);
  const citationSearch = searchCitation(index, text, options);
  const textSearch = citationSearch?.textSearch ?? searchText(index, text, options.isStrict);
  const pinnedScores = citationSearch?.pinnedScores ?? new Map<number, number>();

  const speedQuery = /\d/.test(text) ? parseSpeedQuery(guessSpelling(text, textSearch.query)) : undefined;
  const speedMatch =
    speedQuery && !citationSearch?.citation.partLabel ? matchSpeed(index, speedQuery) : undefined;
  if (speedMatch) {
    pinnedScores.set(
      speedMatch.documentIndex,
      (pinnedScores.get(speedMatch.documentIndex) ?? 0) + SPEED_SCORE,
    );
  }

  const textScores = new Map(textSearch.scores.map((textScore) => [textScore.documentIndex, textScore]));
  pinnedScores.forEach((_, documentIndex) => {
    if (!textScores.has(documentIndex))
      textScores.set(documentIndex, { documentIndex, score: 0, coverage: 0 });
  });
  const documents: RankedDocument[] = [];
  textScores.forEach(({ documentIndex, score, coverage, quotePosition }) => {
    const document = index.documents[documentIndex]!;
    if (!options.isCandidate(document)) return;
    const pinnedScore = pinnedScores.get(documentIndex) ?? 0;
    const isPinned = pinnedScore > 0;
    documents.push({
      documentIndex,
      document,
      score: score + pinnedScore,
      coverage,
      quotePosition,
      isPinned,
    });
  });
  documents.sort((left, right) => right.score - left.score || left.documentIndex - right.documentIndex);

  const correctedText = documents[0] ? correctSpelling(text, textSearch, documents[0].documentIndex) : text;
  const correctedQuery = isCorrected || correctedText !== text ? correctedText.trim() : undefined;
  return { documents, textSearch, citation: citationSearch?.citation, speedMatch, correctedQuery };
}
