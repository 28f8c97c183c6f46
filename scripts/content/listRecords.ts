// A uniform view of everything under content/, for the steps that treat all kinds of record alike.
import {
  CODE_SOURCE_IDS,
  getArticleId,
  getNoteId,
  getPartId,
  getSectionId,
  getSignKind,
  getTermId,
  RULE_SOURCE_IDS,
  SIGN_SOURCE_IDS,
} from './ids';
import { getTermKey } from './importer/parseRules';
import type {
  AuthoredAct,
  AuthoredArticle,
  AuthoredContent,
  AuthoredRuleSection,
  AuthoredSignGroup,
} from './loadAuthoredContent';

export type RecordKind =
  | 'article'
  | 'part'
  | 'note'
  | 'section'
  | 'clause'
  | 'term'
  | 'sign'
  | 'act'
  | 'actSection'
  | 'topic'
  | 'guide'
  | 'checklistItem'
  | 'question'
  | 'meta';

export interface FieldValue {
  /** The path inside the record, such as `blocks.2.refs`. */
  field: string;
  value: string;
}

export interface ContentRecord {
  id: string;
  kind: RecordKind;
  file: string;
  /** The article of a part, the clause of a term, the act of an item. */
  parentId?: string;
  /** Where the importer keeps the record's official wording. */
  official?: { sourceId: string; key: string };
  /** Ids of other records. */
  links: FieldValue[];
  /** Our sentences. */
  texts: FieldValue[];
}

const LINK_KEYS = new Set(
  'related enforces repeat clauseRefs interprets refs ref amountRefs partIds topicId images imageId rulesetRefs'.split(
    ' ',
  ),
);
const TEXT_KEYS = new Set(
  'summary meaning zone exceptions notice text hint question explanation rows options label exemption violation jurisdictionNote discountNote measuresNote'.split(
    ' ',
  ),
);

function collectFields(value: unknown, keys: Set<string>, fieldPath: string[] = []): FieldValue[] {
  if (typeof value === 'string') {
    const keyPath = fieldPath.slice(0, fieldPath.findLastIndex((key) => !/^\d+$/.test(key)) + 1);
    return keys.has(keyPath.at(-1) ?? '') ? [{ field: keyPath.join('.'), value }] : [];
  }
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => collectFields(child, keys, [...fieldPath, key]));
}

function createRecord(record: Omit<ContentRecord, 'links' | 'texts'>, fields: object): ContentRecord {
  return { ...record, links: collectFields(fields, LINK_KEYS), texts: collectFields(fields, TEXT_KEYS) };
}

function listArticleRecords(article: AuthoredArticle): ContentRecord[] {
  const { code, file, parts, notes, related } = article;
  const articleId = getArticleId(article);
  const locate = (id: string) => ({
    id,
    file,
    official: { sourceId: CODE_SOURCE_IDS[code], key: id.slice(code.length + 1) },
  });
  return [
    createRecord({ ...locate(articleId), kind: 'article' }, { related }),
    ...parts.map((part) =>
      createRecord({ ...locate(getPartId(article, part.label)), kind: 'part', parentId: articleId }, part),
    ),
    ...notes.map((note) =>
      createRecord({ ...locate(getNoteId(article, note.label)), kind: 'note', parentId: articleId }, note),
    ),
  ];
}

function listRuleRecords(section: AuthoredRuleSection): ContentRecord[] {
  const { file } = section;
  const sourceId = RULE_SOURCE_IDS[section.kind];
  return [
    createRecord({ id: getSectionId(section), kind: 'section', file }, {}),
    ...section.clauses.flatMap(({ terms, ...clause }) => {
      const id = `${section.kind}:${clause.number}`;
      return [
        createRecord({ id, kind: 'clause', file, official: { sourceId, key: clause.number } }, clause),
        ...terms.map((term) => {
          const official = { sourceId, key: getTermKey(clause.number, term.name) };
          return createRecord(
            { id: getTermId(id, term.name), kind: 'term', file, parentId: id, official },
            term,
          );
        }),
      ];
    }),
  ];
}

function listSignRecords(group: AuthoredSignGroup): ContentRecord[] {
  const signKind = getSignKind(group);
  return group.signs.map((sign) => {
    const official = { sourceId: SIGN_SOURCE_IDS[signKind], key: sign.number };
    return createRecord({ id: `${signKind}:${sign.number}`, kind: 'sign', file: group.file, official }, sign);
  });
}

function listActRecords({ id, file, sourceId, summary, sections }: AuthoredAct): ContentRecord[] {
  const parentId = `act:${id}`;
  return [
    createRecord({ id: parentId, kind: 'act', file }, { summary }),
    ...sections.map((section) => {
      const official = { sourceId, key: section.number };
      return createRecord(
        { id: `${parentId}:${section.number}`, kind: 'actSection', file, parentId, official },
        section,
      );
    }),
  ];
}

export function listRecords(authored: AuthoredContent): ContentRecord[] {
  return [
    createRecord({ id: 'meta', kind: 'meta', file: 'content/meta.yaml' }, authored.meta),
    ...authored.articles.flatMap(listArticleRecords),
    ...authored.ruleSections.flatMap(listRuleRecords),
    ...authored.signGroups.flatMap(listSignRecords),
    ...authored.acts.flatMap(listActRecords),
    ...authored.topics.map((topic) =>
      createRecord({ id: `topic:${topic.id}`, kind: 'topic', file: topic.file }, topic),
    ),
    ...authored.guides.map((guide) =>
      createRecord({ id: `guide:${guide.id}`, kind: 'guide', file: guide.file }, guide),
    ),
    ...authored.checklists.flatMap(({ id, file, sections }) =>
      sections
        .flatMap(({ items }) => items)
        .map((item) => createRecord({ id: `checklist:${id}:${item.id}`, kind: 'checklistItem', file }, item)),
    ),
    ...authored.questionSets.flatMap(({ file, questions }) =>
      questions.map((question) =>
        createRecord({ id: `question:${question.id}`, kind: 'question', file }, question),
      ),
    ),
  ];
}
