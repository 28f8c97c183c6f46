import type { Guide, Topic } from './guidance';
import type { ContentMeta } from './meta';
import type { ChecklistTemplate, Question } from './practice';
import type { Article, CodeChapter, LegalAct, RuleClause, RuleSection, Sign } from './provisions';

/** The generated content: each key is a JSON file in `src/data/generated/`. */
export interface Content {
  meta: ContentMeta;
  chapters: CodeChapter[];
  articles: Article[];
  sections: RuleSection[];
  clauses: RuleClause[];
  signs: Sign[];
  acts: LegalAct[];
  topics: Topic[];
  guides: Guide[];
  checklists: ChecklistTemplate[];
  questions: Question[];
  /** Groups of words and phrases that search treats as equal. */
  synonyms: string[][];
}
