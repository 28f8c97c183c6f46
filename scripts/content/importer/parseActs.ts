import type { Paragraph } from './readParagraphs';
import {
  collectProvisions,
  looksLikeTitle,
  splitBlocks,
  type Block,
  type OfficialProvisions,
} from './splitBlocks';

const ARTICLE_START = /^Статья (\d+(?:\.\d+)*(?:-\d+)?)(?:\. |\.?$)/;
const ARTICLE_TERMINATOR =
  /^(?:глава|раздел) [\dIVX.]+(?: |$)|^(?:общая|особенная) часть$|^Президент Российской Федерации [А-Я]\. ?[А-Я][а-я]+$/i;
const ITEM_START = /^(\d+(?:\.\d+)*(?:\(\d+\))?)\.(?: |$)/;
const TOP_LEVEL_ITEM_START = /^(\d+(?:\(\d+\))?)\.(?: |$)/;
const STANDARD_START = /^(?:Таблица (?=[А-Я]\.\d))?(\d+(?:\.\d+)*|[А-Я]\.\d+) (?:- )?(?=[А-ЯЁ][^|]*$)/;

export function splitArticles(paragraphs: Paragraph[]): Block[] {
  return splitBlocks(paragraphs, {
    start: ARTICLE_START,
    isHeading: (text) => ARTICLE_TERMINATOR.test(text),
  });
}

/** A federal law or a convention: whole articles, without their titles. */
export function parseArticles(paragraphs: Paragraph[]): OfficialProvisions {
  return collectProvisions(
    splitArticles(paragraphs).map((block) => ({ ...block, paragraphs: block.paragraphs.slice(1) })),
  );
}

function splitItems(paragraphs: Paragraph[], start: RegExp): OfficialProvisions {
  const isHeading = (text: string, nextText: string) => looksLikeTitle(text) && start.test(nextText);
  return collectProvisions(splitBlocks(paragraphs, { start, isHeading }));
}

/** A decree, a plenum resolution or a review, where "13.1." and "10(1)." are inserted items. */
export function parseItems(paragraphs: Paragraph[]): OfficialProvisions {
  return splitItems(paragraphs, ITEM_START);
}

/** A ministry order, where "122.3." is a sub-item that stays inside item 122. */
export function parseOrder(paragraphs: Paragraph[]): OfficialProvisions {
  return splitItems(paragraphs, TOP_LEVEL_ITEM_START);
}

/** A GOST: a table stays with the clause that it follows, and an annex table ("Б.1") is a provision of its own. */
export function parseStandard(paragraphs: Paragraph[]): OfficialProvisions {
  const blocks = splitBlocks(paragraphs, {
    start: STANDARD_START,
    isHeading: (text) => /^Приложение [А-Я](?:[. ]|$)/.test(text),
  });
  return collectProvisions(
    blocks.map((block) => {
      const hasTitle = /^\d/.test(block.number) && looksLikeTitle(block.paragraphs[0]?.text ?? '');
      return hasTitle ? { ...block, paragraphs: block.paragraphs.slice(1) } : block;
    }),
  );
}
