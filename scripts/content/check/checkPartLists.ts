import { getArticleId, getPartId, TRAFFIC_CHAPTER } from '../ids';
import { listCitedIds } from '../listCitedIds';
import type { AuthoredArticle } from '../loadAuthoredContent';
import type { Project } from '../loadProject';
import type { CheckResult } from './checkResult';

type AuthoredPart = AuthoredArticle['parts'][number];

/** Provisions that list, by number, the chapter 12 parts for which a field is true. */
const PART_LISTS: { field: keyof AuthoredPart; listId: string }[] = [
  { field: 'discountExcluded', listId: 'admin:32.2:1.3' },
  { field: 'detention', listId: 'admin:27.13:1' },
  { field: 'removal', listId: 'admin:27.12:1' },
];

/** Removal also follows from signs of intoxication, which article 27.12 describes in words. */
const INTOXICATION_ARTICLE_IDS = ['admin:12.8', 'admin:12.26', 'admin:12.27'];

export function checkPartLists({ authored, wordings, ids }: Project): CheckResult {
  const articles = authored.articles.filter(
    ({ code, chapter }) => code === 'admin' && chapter === TRAFFIC_CHAPTER,
  );
  const lists = PART_LISTS.filter(({ listId }) => wordings.has(listId));
  const errors = lists.flatMap(({ field, listId }) => {
    const listedIds = listCitedIds(wordings.get(listId)?.text ?? '', listId, ids);
    return articles.flatMap((article) =>
      article.parts.flatMap((part) => {
        const id = getPartId(article, part.label);
        const articleId = getArticleId(article);
        const isListed = listedIds.includes(id) || listedIds.includes(articleId);
        const isExempt = field === 'removal' && !isListed && INTOXICATION_ARTICLE_IDS.includes(articleId);
        if (isExempt || part.sanctions.length === 0 || part[field] === isListed) return [];
        return [{ file: article.file, id, field, message: `expected ${isListed}, according to ${listId}` }];
      }),
    );
  });
  return { summary: `${lists.map(({ field }) => field).join(', ')} in ${articles.length} articles`, errors };
}
