import type { Content } from './content';
import type { Guide, Topic } from './guidance';
import type { Source } from './meta';
import type { Sanction } from './penalties';
import type { ChecklistTemplate, Question } from './practice';
import type { ActSection, Article, LegalAct, Part, RuleClause, RuleSection, Sign } from './provisions';

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

export interface TextReference extends TextRange {
  targetId: string;
}

/** What a list row or a link shows of any piece of content. */
export interface ContentEntry {
  id: string;
  title: string;
  subtitle?: string;
  /** The full citation: «ч. 1 ст. 12.8 КоАП РФ». */
  citation: string;
  /** The label of a link chip: «ПДД 2.7». */
  shortCitation: string;
  /** The two lines of the row's number badge. */
  badge?: { number: string; detail?: string };
  icon?: string;
  image?: number;
  sanctions?: Sanction[];
}

/** Lookups by id over the bundled content. A content file is loaded on its first use. */
export interface Catalog {
  content: Content;
  getArticle(id: string): Article | undefined;
  getPart(id: string): { article: Article; part: Part } | undefined;
  getRuleSection(id: string): RuleSection | undefined;
  getClause(id: string): RuleClause | undefined;
  getSign(id: string): Sign | undefined;
  getAct(id: string): LegalAct | undefined;
  getActSection(id: string): { act: LegalAct; section: ActSection } | undefined;
  getTopic(id: string): Topic | undefined;
  getGuide(id: string): Guide | undefined;
  getChecklist(id: string): ChecklistTemplate | undefined;
  getQuestion(id: string): Question | undefined;
  getSource(id: string): Source;
  getImage(id: string): number | undefined;
}

/** What a component needs to show and open links to content. */
export interface ContentLinks {
  getEntry(id: string): ContentEntry | undefined;
  getImage(id: string): number | undefined;
  findReferences(text: string, contextId: string): TextReference[];
  openContent(id: string): void;
}
