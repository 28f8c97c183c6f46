import { compareProvisionNumbers } from '../../../src/domain/citations/compareProvisionNumbers';
import type { Article, RuleClause, RuleSection } from '../../../src/types/provisions';
import { getSectionId, getTermId, RULE_SOURCE_IDS } from '../ids';
import { listCitedIds } from '../listCitedIds';
import type { Project } from '../loadProject';
import { listLiability } from './buildArticles';
import { getOfficialText } from './officialFields';

export function buildSections({ authored }: Project): RuleSection[] {
  return authored.ruleSections
    .map((section) => ({
      id: getSectionId(section),
      num: section.num,
      title: section.title,
      sourceId: RULE_SOURCE_IDS[section.kind],
    }))
    .sort((left, right) => left.num - right.num);
}

export function buildClauses(project: Project, articles: Article[]): RuleClause[] {
  return project.authored.ruleSections
    .flatMap(({ kind, num, clauses }) =>
      clauses.map((clause): RuleClause => {
        const id = `${kind}:${clause.number}`;
        return {
          id,
          sectionNum: num,
          ...clause,
          text: getOfficialText(project, id),
          refs: listCitedIds(clause.summary, id, project.ids),
          liability: listLiability(articles, id),
          terms: clause.terms.map((term) => {
            const termId = getTermId(id, term.name);
            return { id: termId, ...term, text: getOfficialText(project, termId) };
          }),
          sourceId: RULE_SOURCE_IDS[kind],
          amendedAt: project.wordings.get(id)?.amendedAt ?? null,
        };
      }),
    )
    .sort(
      (left, right) =>
        left.sectionNum - right.sectionNum || compareProvisionNumbers(left.number, right.number),
    );
}
