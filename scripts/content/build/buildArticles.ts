import { compareProvisionNumbers } from '../../../src/domain/citations/compareProvisionNumbers';
import type { Article } from '../../../src/types/provisions';
import { CODE_SOURCE_IDS, findArticleId, getArticleId, getNoteId, getPartId } from '../ids';
import type { AuthoredAct, AuthoredArticle } from '../loadAuthoredContent';
import type { Project } from '../loadProject';
import { sortActs } from './buildActs';
import { deriveFlatPenalties } from './deriveFlatPenalties';
import { getOfficialText, getSourceUrl, typesetText } from './officialFields';

function sortByLabel<Item extends { label: string }>(items: Item[]): Item[] {
  return [...items].sort((left, right) => compareProvisionNumbers(left.label, right.label));
}

function listCourtPositions(acts: AuthoredAct[], articleId: string): string[] {
  return acts.flatMap(({ id, sections }) =>
    sections
      .filter(({ interprets }) => interprets.some((targetId) => findArticleId(targetId) === articleId))
      .map(({ number }) => `act:${id}:${number}`),
  );
}

function buildArticle(project: Project, article: AuthoredArticle, acts: AuthoredAct[]): Article {
  const { file: _file, parts, notes, ...fields } = article;
  const id = getArticleId(article);
  const wording = project.wordings.get(id);
  const sourceId = CODE_SOURCE_IDS[article.code];
  return {
    id,
    ...fields,
    officialTitle: wording?.title ? typesetText(wording.title) : null,
    parts: sortByLabel(parts).map((part) => {
      const partId = getPartId(article, part.label);
      return {
        id: partId,
        ...part,
        ...deriveFlatPenalties(part.sanctions),
        discountExcluded: part.discountExcluded ?? false,
        text: getOfficialText(project, partId),
      };
    }),
    notes: sortByLabel(notes).map((note) => {
      const noteId = getNoteId(article, note.label);
      return { id: noteId, ...note, text: getOfficialText(project, noteId) };
    }),
    sourceId,
    sourceUrl: getSourceUrl(project, sourceId),
    amendedAt: wording?.amendedAt ?? null,
    courtPositions: listCourtPositions(acts, id),
  };
}

export function buildArticles(project: Project): Article[] {
  const acts = sortActs(project);
  return project.authored.articles
    .map((article) => buildArticle(project, article, acts))
    .sort(
      (left, right) =>
        left.code.localeCompare(right.code) || compareProvisionNumbers(left.number, right.number),
    );
}

/** Lists the ids of the parts that punish a breach of the clause or sign `targetId`. */
export function listLiability(articles: Article[], targetId: string): string[] {
  return articles.flatMap(({ parts }) =>
    parts.filter(({ enforces }) => enforces.includes(targetId)).map(({ id }) => id),
  );
}
