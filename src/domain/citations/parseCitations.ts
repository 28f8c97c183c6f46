import { identifyAct, type ActScope } from './identifyAct';
import { scanChains, type Chain, type CitedNumber, type Segment } from './scanChains';

export interface Citation {
  start: number;
  end: number;
  /** The ids that the citation may mean, the most specific first. */
  candidateIds: string[];
  /** `rangeEnd` closes a range that the previous citation opens; `parent` is an article cited for its parts. */
  role: 'target' | 'rangeEnd' | 'parent';
}

/** Numbers that the Rules still print for signs that have been renumbered. */
export const RENUMBERED_SIGNS: Record<string, string> = {
  '5.14': '5.14.1',
  '5.33.1': '5.39',
  '5.34.1': '5.40',
};

const ACT_NAME_MAX_LENGTH = 160;
const LEADING_REMARK = /^\)?(?: <\*>| \((?:[^()\n]|\([^()\n]*\))*\))*/;

function createCitation({ start, end, isRangeEnd }: CitedNumber, candidateIds: string[]): Citation {
  return { start, end, candidateIds, role: isRangeEnd ? 'rangeEnd' : 'target' };
}

function citePictures({ unit, numbers }: Segment, contextId: string): Citation[] {
  if (unit === 'line' && !/^(marking|clause|sign):/.test(contextId)) return [];
  return numbers
    .filter(({ value }) => value.includes('.'))
    .map((number) =>
      createCitation(number, [
        unit === 'sign'
          ? `sign:${RENUMBERED_SIGNS[number.value] ?? number.value}`
          : `marking:${number.value}`,
      ]),
    );
}

function listArticleIds(number: string, scope: ActScope): string[] {
  return scope.articlePrefixes.map((prefix) => `${prefix}:${number}`);
}

function listItemIds(number: string, itemPrefix: string): string[] {
  const id = `${itemPrefix}:${number}`;
  // A sub-item of the order, such as 122.3, is bundled inside its item.
  if (itemPrefix.startsWith('act:order-')) return [id.replace(/\.\d+$/, '')];
  // An inserted item is printed 13.11(1) and often typed 13.11.1.
  return /\.\d+$/.test(number) ? [id, id.replace(/\.(\d+)$/, '($1)')] : [id];
}

/** Returns the article that the part or item at `index` belongs to: «ч. 1 ст. 12.8», or «ст. 12.8 ч. 1». */
function findParentArticle(segments: Segment[], index: number): CitedNumber | undefined {
  const previous = segments[index - 1];
  const nextArticle = segments.slice(index + 1).find(({ unit }) => unit === 'article');
  if (segments[index]?.isAdjacent && previous?.unit === 'article' && !nextArticle?.isAdjacent) {
    return previous.numbers[previous.numbers.length - 1];
  }
  return nextArticle?.isAdjacent ? nextArticle.numbers[0] : undefined;
}

function citeProvisions({ segments }: Chain, scope: ActScope): Citation[] {
  const citations: Citation[] = [];
  const parents = segments.map(({ unit }, index) =>
    unit === 'part' || unit === 'item' ? findParentArticle(segments, index) : undefined,
  );
  segments.forEach(({ unit, numbers }, index) => {
    const parent = parents[index];
    const nextSegment = segments[index + 1];
    for (const number of numbers.filter(({ value }) => /^\d/.test(value))) {
      if (unit === 'article') {
        const citation = createCitation(number, listArticleIds(number.value, scope));
        const hasParts = parents.some(
          (other, otherIndex) => other === number && segments[otherIndex]?.unit === 'part',
        );
        citations.push(hasParts ? { ...citation, role: 'parent' } : citation);
      } else if (unit === 'part') {
        // After «ст. 12.9, » a part with no article of its own may belong to either article.
        const isAmbiguous = segments.slice(0, index).some((segment) => segment.unit === 'article');
        const currentIds = scope.currentArticleId && !isAmbiguous ? [scope.currentArticleId] : [];
        const articleIds = parent ? listArticleIds(parent.value, scope) : currentIds;
        citations.push(
          createCitation(
            number,
            articleIds.map((articleId) => `${articleId}:${number.value}`),
          ),
        );
      } else if (unit === 'item' && scope.itemPrefix && !parent) {
        const isInsideOtherUnit = nextSegment?.isAdjacent && nextSegment.unit !== 'section';
        if (!isInsideOtherUnit)
          citations.push(createCitation(number, listItemIds(number.value, scope.itemPrefix)));
      } else if (unit === 'section' && scope.itemPrefix === 'clause') {
        citations.push(createCitation(number, [`section:${number.value}`]));
      }
    }
  });
  return citations;
}

/** Lists the citations in `text`, in order, without checking that their targets are bundled. */
export function parseCitations(text: string, contextId: string): Citation[] {
  const plainText = text.replace(/[\u00a0\u202f]/g, ' ');
  const citations: Citation[] = [];
  let previousArticle: { offset: number; scope: ActScope } | undefined;
  for (const chain of scanChains(plainText)) {
    const [first] = chain.segments;
    if (first && (first.unit === 'sign' || first.unit === 'marking' || first.unit === 'line')) {
      citations.push(...citePictures(first, contextId));
      continue;
    }
    const followingText = plainText
      .slice(chain.end)
      .replace(LEADING_REMARK, '')
      .slice(0, ACT_NAME_MAX_LENGTH);
    const isInSameParagraph = (previousArticle?.offset ?? -1) > plainText.lastIndexOf('\n', chain.start);
    const scope = identifyAct(
      followingText,
      contextId,
      isInSameParagraph ? previousArticle?.scope : undefined,
    );
    if (chain.segments.some(({ unit }) => unit === 'article'))
      previousArticle = { offset: chain.start, scope };
    citations.push(...citeProvisions(chain, scope));
  }
  return citations
    .filter(({ candidateIds }) => candidateIds.length > 0)
    .sort((left, right) => left.start - right.start);
}
