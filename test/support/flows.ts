import { screen } from '@testing-library/react-native';

import type { Question } from '../../src/types/practice';
import { requireValue } from '../../src/utils/requireValue';
import { pressButton, pressControl, typeQuery } from './actions';
import { listRows, pressRow } from './lists';
import { listHeadings, normalizeSpaces } from './queries';

/** From Home or Search: types `query` and opens the first hit, which is the row under the first group title. */
export async function openFirstHit(query: string): Promise<void> {
  await typeQuery(query);
  await pressRow(requireValue(listRows()[1], `the first hit of query "${query}"`));
}

/** From Home. */
export async function startQuiz({ isTimed = false, category = 'Всё вместе' } = {}): Promise<void> {
  await pressButton('Тесты');
  await pressButton(category);
  if (isTimed) await pressControl('switch', 'На время');
  await pressButton('Начать тест');
}

export function getShownQuestion(questions: Question[]): Question {
  const headings = listHeadings();
  const question = questions.find(
    ({ text, options }) =>
      headings.includes(normalizeSpaces(text)) &&
      options.every((option) => screen.queryByText(option) !== null),
  );
  return requireValue(question, 'the shown question');
}

/** Returns the question that was answered. */
export async function answerQuestion(questions: Question[], isCorrect: boolean): Promise<Question> {
  const question = getShownQuestion(questions);
  const optionIndex = (question.correctIndex + (isCorrect ? 0 : 1)) % question.options.length;
  await pressControl('radio', question.options[optionIndex]!);
  return question;
}
