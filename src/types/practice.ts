export type ChecklistTemplateId = 'driver' | 'bus';

export interface ChecklistItem {
  id: string;
  section: string;
  /** A statement that is true when all is in order. */
  text: string;
  /** The opposite statement, for the summary. Set when `partIds` is not empty. */
  violation?: string;
  hint?: string;
  /** Id of the legal basis. */
  ref: string;
  /** Ids of the parts that a violation may fall under, the most common first. Empty for a procedural step. */
  partIds: string[];
}

export interface ChecklistTemplate {
  id: ChecklistTemplateId;
  title: string;
  subtitle: string;
  items: ChecklistItem[];
}

export type QuestionCategory = 'fines' | 'signs' | 'rules';

export interface Question {
  id: string;
  category: QuestionCategory;
  text: string;
  /** Id of the sign or marking that `imageAsset` shows. */
  imageId?: string;
  imageAsset?: string;
  options: string[];
  correctIndex: number;
  explanation: string;
  /** Id of the provision that settles the question. */
  ref: string;
}
