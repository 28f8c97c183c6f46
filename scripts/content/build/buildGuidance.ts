import type { Guide, Topic, TopicBlock } from '../../../src/types/guidance';
import type { Article, Part } from '../../../src/types/provisions';
import { findArticleId, TRAFFIC_CHAPTER } from '../ids';
import { listCitedIds } from '../listCitedIds';
import type { AuthoredTopic } from '../loadAuthoredContent';
import type { Project } from '../loadProject';
import { getSourceUrl } from './officialFields';

type AuthoredBlock = AuthoredTopic['blocks'][number];
type PartFilter = Extract<AuthoredBlock, { type: 'derivedPenalties' }>['filter'];

const PART_FILTERS: Record<PartFilter, (part: Part) => boolean> = {
  discountExcluded: (part) => part.discountExcluded,
  detention: (part) => part.detention,
  removal: (part) => part.removal,
  arrest: (part) => part.arrestDaysMax !== undefined,
  yearLimitation: (part) => part.limitation.some(({ unit }) => unit === 'years'),
  courtOnly: (part) => part.jurisdiction === 'court',
};

function sortByOrder<Item extends { order: number }>(items: Item[]): Item[] {
  return [...items].sort((left, right) => left.order - right.order);
}

function buildBlock(block: AuthoredBlock, articles: Article[]): TopicBlock {
  if (block.type !== 'derivedPenalties') return block;
  const partIds = articles
    .filter(({ code, chapter }) => code === 'admin' && chapter === TRAFFIC_CHAPTER)
    .flatMap(({ parts }) => parts.filter(PART_FILTERS[block.filter]))
    .map(({ id }) => id);
  return { type: 'penalties', partIds, refs: block.refs };
}

function listArticleRefs(project: Project, topicId: string, articles: Article[]): string[] {
  const { links = [], texts = [] } = project.records.find(({ id }) => id === topicId) ?? {};
  const citedIds = [
    ...links.map(({ value }) => value),
    ...texts.flatMap(({ value }) => listCitedIds(value, topicId, project.ids)),
  ];
  const articleIds = new Set(citedIds.map(findArticleId));
  return articles.map(({ id }) => id).filter((id) => articleIds.has(id));
}

export function buildTopics(project: Project, articles: Article[]): Topic[] {
  return sortByOrder(project.authored.topics).map(({ file: _file, order: _order, ...topic }) => ({
    ...topic,
    id: `topic:${topic.id}`,
    blocks: topic.blocks.map((block) => buildBlock(block, articles)),
    articleRefs: listArticleRefs(project, `topic:${topic.id}`, articles),
    sourceUrl: getSourceUrl(project, topic.sourceId),
  }));
}

export function buildGuides({ authored }: Project): Guide[] {
  return sortByOrder(authored.guides).map(({ file: _file, order: _order, ...guide }) => ({
    ...guide,
    id: `guide:${guide.id}`,
  }));
}
