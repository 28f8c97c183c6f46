import type { Content } from '../../../types/content';
import type { Guide, Topic, TopicBlock } from '../../../types/guidance';
import type { Article, LegalAct, Part, RuleClause, Sign, SignGroup } from '../../../types/provisions';
import { parseContentId } from '../../../utils/contentIds';

export type DocumentKind =
  | 'trafficOffence'
  | 'otherOffence'
  | 'crime'
  | 'procedure'
  | 'note'
  | 'clause'
  | 'term'
  | 'admission'
  | 'fault'
  | 'sign'
  | 'marking'
  | 'act'
  | 'actSection'
  | 'topic';

/** One possible row of the results. */
export interface SearchDocument {
  id: string;
  kind: DocumentKind;
  /** The id of the article, clause or act whose screen shows this document. */
  pageId: string;
  /** The number as printed. For a part or a note, the number of its article. */
  number?: string;
  /** The number of a part or a note within its article. */
  label?: string;
  title: string;
  searchTerms: string[];
  /** The title and search terms of a part's article. */
  inheritedPhrases: string[];
  /** Names the act, section or group. It narrows a query, and is not a match by itself. */
  context: string;
  summary: string;
  text: string | null;
  part?: Part;
}

const TRAFFIC_CHAPTER = 12;

const SIGN_CONTEXTS: Record<SignGroup, string> = {
  warning: 'предупреждающий дорожный знак',
  priority: 'дорожный знак приоритета',
  prohibitory: 'запрещающий дорожный знак',
  mandatory: 'предписывающий дорожный знак',
  special: 'дорожный знак особых предписаний',
  information: 'информационный дорожный знак',
  service: 'дорожный знак сервиса',
  plates: 'дорожный знак табличка',
  markings: 'дорожная разметка линия',
};

type DocumentFields = Pick<SearchDocument, 'id' | 'kind' | 'title' | 'summary'> & Partial<SearchDocument>;

function createDocument(fields: DocumentFields): SearchDocument {
  const { pageId } = parseContentId(fields.id);
  return { pageId, searchTerms: [], inheritedPhrases: [], context: '', text: null, ...fields };
}

function getPartKind(article: Article, part: Part): DocumentKind {
  if (part.sanctions.length === 0) return 'procedure';
  if (article.code === 'criminal') return 'crime';
  return article.chapter === TRAFFIC_CHAPTER ? 'trafficOffence' : 'otherOffence';
}

function listArticleDocuments(article: Article): SearchDocument[] {
  const { number } = article;
  const context = article.code === 'criminal' ? 'УК уголовный кодекс' : 'КоАП административный кодекс';
  const parts = article.parts.map((part) => {
    const { id, label, title, searchTerms, summary, text } = part;
    const inheritedPhrases = [article.title, ...article.searchTerms];
    const kind = getPartKind(article, part);
    const fields = { id, kind, number, label, title, searchTerms, inheritedPhrases, summary, text, part };
    return createDocument({ ...fields, context: `${context}. ${article.officialTitle ?? ''}` });
  });
  const notes = article.notes.map(({ id, label, summary, text }) =>
    createDocument({ id, kind: 'note', number, label, title: '', summary, text, context: article.title }),
  );
  return [...parts, ...notes];
}

function listClauseDocuments(clause: RuleClause, sectionTitle: string): SearchDocument[] {
  const { id, number, title, searchTerms, summary, text } = clause;
  const { prefix } = parseContentId(id);
  const kind = prefix === 'admission' || prefix === 'fault' ? prefix : 'clause';
  const context = `ПДД. ${sectionTitle}. ${clause.heading ?? ''}`;
  return [
    createDocument({ id, kind, number, title, searchTerms, summary, text, context }),
    ...clause.terms.map(({ name, ...term }) =>
      createDocument({ ...term, kind: 'term', title: name, context: 'ПДД термин понятие определение' }),
    ),
  ];
}

function createSignDocument(sign: Sign): SearchDocument {
  const { id, number, searchTerms, text } = sign;
  const kind = sign.group === 'markings' ? 'marking' : 'sign';
  const summary = [sign.meaning, sign.zone, sign.exceptions].filter(Boolean).join('\n');
  const context = SIGN_CONTEXTS[sign.group];
  return createDocument({ id, kind, number, title: sign.name, searchTerms, summary, text, context });
}

function listActDocuments(act: LegalAct): SearchDocument[] {
  const context = `${act.citationName}. ${act.title}`;
  return [
    createDocument({
      id: act.id,
      kind: 'act',
      title: act.title,
      searchTerms: [act.citationName, ...act.searchTerms],
      summary: `${act.summary}\n${act.officialName}`,
    }),
    ...act.sections.map(({ id, number, title, searchTerms, summary, text }) =>
      createDocument({ id, kind: 'actSection', number, title, searchTerms, summary, text, context }),
    ),
  ];
}

function listBlockTexts(block: TopicBlock): string[] {
  switch (block.type) {
    case 'heading':
    case 'paragraph':
    case 'notice':
      return [block.text];
    case 'list':
      return block.items.map((item) => item.text);
    case 'steps':
    case 'figures':
      return block.items.flatMap((item) => [item.title, item.text]);
    case 'table':
      return [block.columns, ...block.rows].map((cells) => cells.join(' | '));
    case 'penalties':
      return [];
  }
}

function createTopicDocument({ id, title, searchTerms, subtitle, answer, blocks }: Topic): SearchDocument {
  const summary = [subtitle, answer.text, ...blocks.flatMap(listBlockTexts)].join('\n');
  return createDocument({ id, kind: 'topic', title, searchTerms, summary });
}

function createGuideDocument({ id, title, shortTitle, searchTerms, nodes }: Guide): SearchDocument {
  const summary = Object.values(nodes)
    .flatMap((node) => (node.type === 'result' ? [node.title, node.text] : [node.question]))
    .join('\n');
  return createDocument({ id, kind: 'topic', title, searchTerms: [shortTitle, ...searchTerms], summary });
}

/** Yields one batch per content file, because the first read of a file loads it. */
export function* listDocumentBatches(content: Content): Generator<SearchDocument[]> {
  yield content.articles.flatMap(listArticleDocuments);
  const sectionTitles = new Map(content.sections.map(({ num, title }) => [num, title]));
  yield content.clauses.flatMap((clause) =>
    listClauseDocuments(clause, sectionTitles.get(clause.sectionNum) ?? ''),
  );
  yield content.signs.map(createSignDocument);
  yield content.acts.flatMap(listActDocuments);
  yield [...content.guides.map(createGuideDocument), ...content.topics.map(createTopicDocument)];
}
