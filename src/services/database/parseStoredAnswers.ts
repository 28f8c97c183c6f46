import type { ZodType } from 'zod';

import type { StoredAnswers } from '../../types/userData';
import { parseJson } from '../parseJson';

/** Keeps every answer that matches `answerSchema`, so that one corrupt answer does not hide the others. */
export function parseStoredAnswers<Answer>(
  json: string,
  answerSchema: ZodType<Answer>,
): StoredAnswers<Answer> {
  const values = parseJson(json);
  if (!Array.isArray(values)) return { answers: [], isDamaged: true };

  const answers = values.flatMap((value) => {
    const result = answerSchema.safeParse(value);
    return result.success ? [result.data] : [];
  });
  return { answers, isDamaged: answers.length < values.length };
}
