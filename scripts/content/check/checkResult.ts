import type { ContentError } from '../contentError';

export interface CheckResult {
  /** What was compared, with counts. */
  summary: string;
  errors: ContentError[];
}
