import type { Content } from '../../../types/content';
import type { Guide, Topic, TopicBlock } from '../../../types/guidance';
import type {
  Article,
  LegalAct,
  Part,
  RuleClause,
  RuleSection,
  Sign,
  SignGroup,
} from '../../../types/provisions';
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
  /** The title and search terms of the article or section that contains the document. */
  inheritedPhrases: string[];
  /** Names the kind or the act («знак», «пленум»). Its words count as words of each phrase. */
  context: string;
  summary: string;
  text: string | null;
  part?: Part;
  /** True for the first part of an article or the first clause of a section. */
  isFirstChild?: boolean;
  /** True for a sign with the name of the previous one, such as its mirror image. */
  isVariant?: boolean;
}

export function isActDocument({ kind }: SearchDocument): boolean {
  return kind === 'act' || kind === 'actSection';
}

/** True for a row of the codes, the Rules or their annexes. */
export function isProvision(document: SearchDocument): boolean {
  return document.kind !== 'topic' && !isActDocument(document);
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
  const { number, officialTitle } = article;
  const context = article.code === 'criminal' ? 'УК' : '';
  const parts = article.parts.map((part, partIndex) => {
    const { id, label, title, searchTerms, summary, text } = part;
    const isFirstChild = partIndex === 0;
    const inheritedPhrases = [article.title, ...article.searchTerms];
    if (isFirstChild && officialTitle) inheritedPhrases.push(officialTitle);
    const wording = { title, searchTerms, inheritedPhrases, context, summary, text };
    return createDocument({
      id,
      kind: getPartKind(article, part),
      number,
      label,
      part,
      isFirstChild,
      ...wording,
    });
  });
  const notes = article.notes.map(({ id, label, summary, text }) =>
    createDocument({
      id,
      kind: 'note',
      number,
      label,
      title: '',
      summary,
      text,
      context: 'примечание',
    }),
  );
  return [...parts, ...notes];
}

function listSectionDocuments(section: RuleSection, clauses: RuleClause[]): SearchDocument[] {
  return clauses.flatMap(({ id, number, heading, title, searchTerms, summary, text, terms }, clauseIndex) => {
    const { prefix } = parseContentId(id);
    const kind = prefix === 'admission' || prefix === 'fault' ? prefix : 'clause';
    const isFirstChild = clauseIndex === 0;
    const inheritedPhrases = [
      ...(kind === 'clause' || isFirstChild ? [section.title] : []),
      ...(heading ? [heading] : []),
    ];
    const wording = { title, searchTerms, inheritedPhrases, summary, text };
    return [
      createDocument({ id, kind, number, isFirstChild, ...wording }),
      ...terms.map(({ name, ...term }) =>
        createDocument({ ...term, kind: 'term', title: name, context: 'термин понятие определение' }),
      ),
    ];
  });
}

function createSignDocument(sign: Sign, signIndex: number, signs: Sign[]): SearchDocument {
  const { id, number, searchTerms, text } = sign;
  const kind = sign.group === 'markings' ? 'marking' : 'sign';
  const summary = [sign.meaning, sign.zone, sign.exceptions].filter(Boolean).join('\n');
  const context = SIGN_CONTEXTS[sign.group];
  const isVariant = sign.name === signs[signIndex - 1]?.name;
  return createDocument({
    id,
    kind,
    number,
    title: sign.name,
    searchTerms,
    summary,
    text,
    context,
    isVariant,
  });
}

function listActDocuments(act: LegalAct): SearchDocument[] {
  const context = act.type === 'law' ? `${act.citationName} ${act.title}` : act.citationName;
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
  yield content.sections.flatMap((section) =>
    listSectionDocuments(
      section,
      content.clauses.filter((clause) => clause.sectionNum === section.num),
    ),
  );
  yield content.signs.map(createSignDocument);
  yield content.acts.flatMap(listActDocuments);
  yield [...content.guides.map(createGuideDocument), ...content.topics.map(createTopicDocument)];
}
