import type { Content } from '../types/content';

/** `require` inside a getter defers each file until its first use. */
export const bundledContent: Content = {
  get meta() {
    return require('./generated/meta.json');
  },
  get chapters() {
    return require('./generated/chapters.json');
  },
  get articles() {
    return require('./generated/articles.json');
  },
  get sections() {
    return require('./generated/sections.json');
  },
  get clauses() {
    return require('./generated/clauses.json');
  },
  get signs() {
    return require('./generated/signs.json');
  },
  get acts() {
    return require('./generated/acts.json');
  },
  get topics() {
    return require('./generated/topics.json');
  },
  get guides() {
    return require('./generated/guides.json');
  },
  get checklists() {
    return require('./generated/checklists.json');
  },
  get questions() {
    return require('./generated/questions.json');
  },
  get synonyms() {
    return require('./generated/synonyms.json');
  },
};
