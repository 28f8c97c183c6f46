import type { Catalog } from '../types/catalog';
import type { Content } from '../types/content';
import { parseContentId } from '../utils/contentIds';
import { IMAGES } from './generated/images';

/** Returns a lookup by id that calls `loadRecords` on its first use. */
function createLookup<Item extends { id: string }>(
  loadRecords: () => Item[],
): (id: string) => Item | undefined {
  let recordsById: Map<string, Item> | undefined;
  return (id) => {
    recordsById ??= new Map(loadRecords().map((record) => [record.id, record]));
    return recordsById.get(id);
  };
}

export function createCatalog(content: Content): Catalog {
  const getArticle = createLookup(() => content.articles);
  const getAct = createLookup(() => content.acts);
  const findSource = createLookup(() => content.meta.sources);

  return {
    content,
    getArticle,
    getAct,
    getRuleSection: createLookup(() => content.sections),
    getClause: createLookup(() => content.clauses),
    getSign: createLookup(() => content.signs),
    getTopic: createLookup(() => content.topics),
    getGuide: createLookup(() => content.guides),
    getChecklist: createLookup(() => content.checklists),
    getQuestion: createLookup(() => content.questions),
    getImage: (id) => IMAGES[id]?.(),

    getPart(id) {
      const article = getArticle(parseContentId(id).pageId);
      const part = article?.parts.find((candidate) => candidate.id === id);
      return article && part && { article, part };
    },

    getActSection(id) {
      const act = getAct(parseContentId(id).pageId);
      const section = act?.sections.find((candidate) => candidate.id === id);
      return act && section && { act, section };
    },

    getSource(id) {
      const source = findSource(id);
      if (!source) throw new Error(`meta.sources has no source with id "${id}"`);
      return source;
    },
  };
}
