import type { ChecklistTemplateId, QuestionCategory } from './practice';

export type FavoriteKind = 'article' | 'clause' | 'sign' | 'act';

export interface Favorite {
  id: string;
  targetKind: FavoriteKind;
  targetId: string;
  createdAt: string;
}

export type ChecklistFinding = 'violation' | 'notApplicable';

export interface ChecklistAnswer {
  itemId: string;
  /** The item's wording when it was answered, shown if a content update removes the item. */
  itemText: string;
  checked: boolean;
  /** Absent when a checked item is in order. */
  finding?: ChecklistFinding;
  /** The part that a violation falls under. */
  partId?: string;
  note: string;
}

export interface ChecklistRunSummary {
  id: string;
  templateId: ChecklistTemplateId;
  startedAt: string;
  finishedAt: string | null;
  state: 'inProgress' | 'finished';
  checkedCount: number;
  violationCount: number;
}

export interface StoredAnswers<Answer> {
  answers: Answer[];
  /** True when some stored answers could not be read. */
  isDamaged: boolean;
}

export type ChecklistRun = ChecklistRunSummary & StoredAnswers<ChecklistAnswer>;

export type QuizCategory = QuestionCategory | 'mixed' | 'mistakes';

export interface QuizOptions {
  category: QuizCategory;
  questionCount: number;
  timed: boolean;
}

export interface QuizAnswer {
  questionId: string;
  /** Index into the question's `options`. Null after a timeout. */
  chosen: number | null;
  correct: boolean;
}

export interface QuizAttemptSummary {
  id: string;
  category: QuizCategory;
  timed: boolean;
  total: number;
  correct: number;
  durationSec: number;
  startedAt: string;
  finishedAt: string | null;
  state: 'inProgress' | 'finished' | 'timedOut' | 'abandoned';
}

export type QuizAttempt = QuizAttemptSummary & StoredAnswers<QuizAnswer>;

export interface QuestionStatistics {
  questionId: string;
  answerCount: number;
  correctCount: number;
  isLastCorrect: boolean;
}

export interface CategoryAccuracy {
  category: QuestionCategory;
  answerCount: number;
  correctCount: number;
}

export type ThemeSetting = 'system' | 'light' | 'dark';
export type TextSize = 'small' | 'medium' | 'large' | 'extraLarge';

export interface Settings {
  theme: ThemeSetting;
  textSize: TextSize;
}

/** Data that is read from the device. */
export type Loadable<Value> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; value: Value };
