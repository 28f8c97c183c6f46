import type { Catalog, ContentEntry } from '../types/catalog';
import type { Article, Part } from '../types/provisions';
import { formatShortCitation, parseContentId } from '../utils/contentIds';
import { flattenText } from '../utils/textBlocks';

const CODE_NAMES = { admin: 'КоАП РФ', criminal: 'УК РФ' };
const RULE_ACT_NAMES: Record<string, string> = {
  clause: 'ПДД РФ',
  admission: 'Основных положений по допуску ТС',
  fault: 'Перечня неисправностей',
};
const RULE_BADGE_DETAILS: Record<string, string> = { admission: 'допуск', fault: 'неиспр.' };

function describeArticle(article: Article): ContentEntry {
  const [firstPart, ...otherParts] = article.parts;
  return {
    id: article.id,
    title: article.title,
    citation: `ст. ${article.number} ${CODE_NAMES[article.code]}`,
    shortCitation: formatShortCitation(article.id),
    badge: { number: article.number, detail: article.code === 'criminal' ? 'УК' : undefined },
    sanctions: otherParts.length === 0 ? firstPart?.sanctions : undefined,
  };
}

function describePart(article: Article, part: Part): ContentEntry {
  const entry = { ...describeArticle(article), id: part.id, title: part.title, sanctions: part.sanctions };
  if (part.label === '') return entry;

  const partName = `ч. ${part.label}`;
  return {
    ...entry,
    subtitle: part.sanctions.length === 0 ? article.title : undefined,
    citation: `${partName} ${entry.citation}`,
    shortCitation: `${entry.shortCitation} ${partName}`,
    badge: { number: article.number, detail: article.code === 'criminal' ? `УК ${partName}` : partName },
  };
}

function getArticleEntry(catalog: Catalog, id: string): ContentEntry | undefined {
  const article = catalog.getArticle(parseContentId(id).pageId);
  if (!article) return undefined;
  if (article.id === id) return describeArticle(article);

  const part = article.parts.find((candidate) => candidate.id === id);
  if (part) return describePart(article, part);

  const note = article.notes.find((candidate) => candidate.id === id);
  if (!note) return undefined;
  const { citation, shortCitation } = describeArticle(article);
  const noteName = `прим. ${note.label}`.trim();
  return {
    id,
    title: article.title,
    subtitle: flattenText(note.summary),
    citation: `${noteName} к ${citation}`,
    shortCitation: `${shortCitation} ${noteName}`,
    badge: { number: article.number, detail: noteName },
  };
}

function getClauseEntry(catalog: Catalog, id: string): ContentEntry | undefined {
  const { prefix, pageId } = parseContentId(id);
  const clause = catalog.getClause(pageId);
  const term = clause?.terms.find((candidate) => candidate.id === id);
  if (!clause || (id !== pageId && !term)) return undefined;

  const isNumbered = /^\d/.test(clause.number);
  return {
    id,
    title: term?.name ?? clause.title,
    subtitle: flattenText((term ?? clause).summary),
    citation: `${isNumbered ? 'п. ' : ''}${clause.number} ${RULE_ACT_NAMES[prefix]}`,
    shortCitation: formatShortCitation(id),
    badge: {
      number: isNumbered ? clause.number : 'прим.',
      detail: term ? 'термин' : RULE_BADGE_DETAILS[prefix],
    },
  };
}

function getRuleSectionEntry(catalog: Catalog, id: string): ContentEntry | undefined {
  const section = catalog.getRuleSection(id);
  if (!section) return undefined;

  const entry = { id, title: section.title };
  if (id === `section:${section.num}`) {
    const citation = `раздел ${section.num} ПДД РФ`;
    return {
      ...entry,
      citation,
      shortCitation: `ПДД, раздел ${section.num}`,
      badge: { number: String(section.num) },
    };
  }
  const icon = id === 'section:faults' ? 'car-wrench' : 'clipboard-check-outline';
  return { ...entry, citation: section.title, shortCitation: section.title, icon };
}

function getSignEntry(catalog: Catalog, id: string): ContentEntry | undefined {
  const sign = catalog.getSign(id);
  if (!sign) return undefined;

  const shortCitation = sign.group === 'plates' ? `Табличка ${sign.number}` : formatShortCitation(id);
  return { id, title: sign.name, citation: shortCitation, shortCitation, image: catalog.getImage(id) };
}

function getActEntry(catalog: Catalog, id: string): ContentEntry | undefined {
  const act = catalog.getAct(id);
  if (act) {
    const { title, citationName } = act;
    const icon = act.type === 'ruling' || act.type === 'plenum' ? 'gavel' : 'file-document-outline';
    return { id, title, subtitle: citationName, citation: citationName, shortCitation: citationName, icon };
  }

  const match = catalog.getActSection(id);
  if (!match) return undefined;
  const unit = match.act.sectionUnit === 'article' ? 'ст.' : 'п.';
  const citation = `${match.act.citationName}, ${unit} ${match.section.number}`;
  return {
    id,
    title: match.section.title,
    subtitle: match.act.citationName,
    citation,
    shortCitation: citation,
    badge: { number: `${unit} ${match.section.number}` },
  };
}

function getGuidanceEntry(catalog: Catalog, id: string): ContentEntry | undefined {
  const page = catalog.getTopic(id) ?? catalog.getGuide(id);
  if (!page) return undefined;

  const { title, icon } = page;
  const subtitle = 'subtitle' in page ? page.subtitle : 'Несколько вопросов — и готовый ответ';
  return { id, title, subtitle, icon, citation: title, shortCitation: title };
}

/** Returns undefined for an id that this edition does not have. */
export function getContentEntry(catalog: Catalog, id: string): ContentEntry | undefined {
  switch (parseContentId(id).kind?.routeName) {
    case 'Article':
      return getArticleEntry(catalog, id);
    case 'Clause':
      return getClauseEntry(catalog, id);
    case 'RuleSection':
      return getRuleSectionEntry(catalog, id);
    case 'Sign':
      return getSignEntry(catalog, id);
    case 'Act':
      return getActEntry(catalog, id);
    case 'Topic':
    case 'Guide':
      return getGuidanceEntry(catalog, id);
    default:
      return undefined;
  }
}
