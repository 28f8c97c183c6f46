import type { SearchIndex } from '../buildSearchIndex';
import type { DocumentKind, SearchDocument } from '../indexing/listDocuments';
import { normalizeNumber, type CitationQuery, type CitationScope } from '../query/parseCitationQuery';
import type { ScoredDocument } from './scoreDocuments';

/** Each tier outranks any text score, which only orders the documents within a tier. */
const TIERS = { exact: 600, runTogether: 500, sameArticle: 400, segmentPrefix: 300, digitPrefix: 200 };
const KIND_STEP = 0.05;

const ADMIN_KINDS: DocumentKind[] = ['trafficOffence', 'otherOffence', 'procedure', 'note'];
const ARTICLE_KINDS: DocumentKind[] = [...ADMIN_KINDS, 'crime'];

/** Documents with the same number rank in the order of these lists. */
const KINDS_BY_PRIORITY: DocumentKind[][] = [
  ARTICLE_KINDS,
  ['clause'],
  ['sign'],
  ['marking'],
  ['admission', 'fault'],
];

const SCOPE_KINDS: Record<CitationScope, DocumentKind[]> = {
  article: ARTICLE_KINDS,
  admin: ADMIN_KINDS,
  criminal: ['crime', 'note'],
  item: ['clause', 'admission', 'fault'],
  clause: ['clause'],
  admission: ['admission'],
  fault: ['fault'],
  sign: ['sign'],
  marking: ['marking'],
};

function getNumberTier(document: SearchDocument, citation: CitationQuery): number | undefined {
  // Nearly all documents fail this test, which is cheaper than normalizing their numbers.
  if (document.number?.charAt(0) !== citation.number.charAt(0)) return undefined;

  const number = /[^\d.]/.test(document.number) ? normalizeNumber(document.number) : document.number;
  const label = document.label?.replace('-', '.');
  const isRequestedUnit = citation.isNote === (document.kind === 'note');
  if (number === citation.number) {
    // A bare "12" is far more often the start of 12.8 than item 12 of the admission provisions.
    if (document.kind === 'admission' && !citation.scope && !number.includes('.')) return TIERS.segmentPrefix;
    if (!isRequestedUnit) return TIERS.sameArticle;
    return citation.partLabel === undefined || citation.partLabel === label ? TIERS.exact : TIERS.sameArticle;
  }
  if (citation.partLabel !== undefined) {
    // «264 прим. 1» is how 264.1 is read aloud.
    return citation.isNote && number === `${citation.number}.${citation.partLabel}`
      ? TIERS.runTogether
      : undefined;
  }
  if (!isRequestedUnit) return undefined;

  const fullNumber = label ? `${number}.${label}` : number;
  if (fullNumber === citation.number) return TIERS.runTogether;
  if (fullNumber.startsWith(`${citation.number}.`)) return TIERS.segmentPrefix;
  if (!citation.isComplete && fullNumber.startsWith(citation.number)) return TIERS.digitPrefix;
  // An article of one unnumbered part is often cited with «ч. 1».
  return label === '' && citation.number === `${number}.1` ? TIERS.digitPrefix : undefined;
}

/** Returns the documents for which `isCandidate` holds and that have the number of `citation`. */
export function matchNumber(
  { documents }: SearchIndex,
  citation: CitationQuery,
  isCandidate: (document: SearchDocument) => boolean,
): ScoredDocument[] {
  const matches: ScoredDocument[] = [];
  documents.forEach((document, documentIndex) => {
    const tier = getNumberTier(document, citation);
    if (tier === undefined || !isCandidate(document)) return;
    const priority = KINDS_BY_PRIORITY.findIndex((kinds) => kinds.includes(document.kind));
    matches.push({
      document,
      documentIndex,
      score: tier - priority * KIND_STEP,
      hasAllWords: true,
      isPinned: true,
    });
  });
  return matches;
}

/** Returns the articles, clauses and signs that `citation` names. */
export function matchCitation(
  index: SearchIndex,
  citation: CitationQuery,
  isCandidate: (document: SearchDocument) => boolean,
): ScoredDocument[] {
  const matches = matchNumber(
    index,
    citation,
    (document) => document.kind !== 'actSection' && isCandidate(document),
  );
  const scope = citation.scope ?? (citation.partLabel === undefined ? undefined : 'article');
  if (scope === undefined) return matches;

  // A dotted number under the wrong keyword still names a provision, but «знак 20» is not article 20.25.
  const scopedMatches = matches.filter(({ document }) => SCOPE_KINDS[scope].includes(document.kind));
  return scopedMatches.length === 0 && citation.number.includes('.') ? matches : scopedMatches;
}
