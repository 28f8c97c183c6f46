import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { bundledContent } from '../src/data/bundledContent';
import { answerQuestions, getControl, tapControl } from './support/actions';
import { testInBrowser } from './support/testInBrowser';
import { waitForVisibleText } from './support/viewport';

const normalizeSpaces = (text: string) => text.replace(/\s+/g, ' ');

/** Replaces `Math.random` with a Lehmer generator, so that each run draws the same questions. */
const SEED_RANDOM_SCRIPT =
  '{ let state = 1; Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647; }';

async function startRulesQuiz(page: Page): Promise<void> {
  await page.addInitScript(SEED_RANDOM_SCRIPT);
  await page.reload();
  await tapControl(page, 'Тесты');
  await tapControl(page, /^Правила$/);
  await tapControl(page, 'Начать тест');
}

/** Answers the question on screen by the key in the content, and returns that question. */
async function answerQuestion(page: Page, questionNumber: number, isCorrect: boolean) {
  await waitForVisibleText(page, `Вопрос ${questionNumber} из 10`);
  const questionText = normalizeSpaces(await page.getByRole('heading').last().innerText());
  const question = bundledContent.questions.find(({ text }) => normalizeSpaces(text) === questionText);
  assert.ok(question, `no question has the text "${questionText}"`);

  const { options, correctIndex } = question;
  const name = options[(correctIndex + (isCorrect ? 0 : 1)) % options.length];
  await page.getByRole('radio', { name, exact: true }).click();
  return question;
}

testInBrowser('a cadet who misses three questions scores 7 of 10 and can retry those three', async (page) => {
  await startRulesQuiz(page);
  for (let questionNumber = 1; questionNumber <= 10; questionNumber++) {
    await answerQuestion(page, questionNumber, questionNumber > 3);
    await tapControl(page, /^(Далее|Результаты)$/);
  }
  await waitForVisibleText(page, '7 из 10');

  await tapControl(page, 'Новый тест');
  await tapControl(page, /^Работа над ошибками 3 вопроса/);
  await waitForVisibleText(page, 'Вопрос 1 из 3');
});

testInBrowser('a wrong answer shows the verdict and the right option', async (page) => {
  await startRulesQuiz(page);
  const { options, correctIndex } = await answerQuestion(page, 1, false);

  await getControl(page, `${options[correctIndex]}. Правильный ответ`, 'radio').waitFor();
  await waitForVisibleText(page, 'Неверно');
});

testInBrowser('a finished attempt is in the history after a reload', async (page) => {
  await startRulesQuiz(page);
  await answerQuestions(page, 10);
  await getControl(page, 'Новый тест').waitFor();

  await page.reload();
  await tapControl(page, 'Тесты');
  await tapControl(page, 'История');

  await waitForVisibleText(page, /Попытки Правила.* \d+ из 10/);
});
