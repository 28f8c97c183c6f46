import type { Content } from '../../../src/types/content';
import type { Project } from '../loadProject';
import { buildActs } from './buildActs';
import { buildArticles } from './buildArticles';
import { buildGuides, buildTopics } from './buildGuidance';
import { buildMeta } from './buildMeta';
import { buildChecklists, buildQuestions } from './buildPractice';
import { buildClauses, buildSections } from './buildRules';
import { buildSigns } from './buildSigns';

export function assembleContent(project: Project): Content {
  const articles = buildArticles(project);
  const guides = buildGuides(project);
  return {
    meta: buildMeta(project, guides),
    chapters: project.authored.chapters,
    articles,
    sections: buildSections(project),
    clauses: buildClauses(project, articles),
    signs: buildSigns(project, articles),
    acts: buildActs(project),
    topics: buildTopics(project, articles),
    guides,
    checklists: buildChecklists(project),
    questions: buildQuestions(project),
    synonyms: project.authored.synonyms,
  };
}
