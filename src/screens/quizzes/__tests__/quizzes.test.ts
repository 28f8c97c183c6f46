import { fireEvent, screen } from '@testing-library/react-native';

import { createContent, createQuestion } from '../../../../test/factories/content';
import { createQuizAnswer, createStoredAttempt } from '../../../../test/factories/userData';
import type { DeviceState, FakeServices } from '../../../../test/fakes/createFakeServices';
import { relaunchApp, renderApp } from '../../../../test/renderApp';
import {
  advanceTimers,
  flushUpdates,
  goBack,
  pressButton,
  pressControl,
  pressTwice,
  waitSeconds,
} from '../../../../test/support/actions';
import { answerQuestion, getShownQuestion, startQuiz } from '../../../../test/support/flows';
import { listRows, listRowTexts, pressRow } from '../../../../test/support/lists';
import { getScreenTitle, getVisibleText, listHeadings } from '../../../../test/support/queries';

const fineQuestions = [createQuestion(1, 'fines'), createQuestion(2, 'fines')] as const;
const signQuestion = { ...createQuestion(3, 'signs'), imageId: 'sign:3.27' };
const ruleQuestions = Array.from({ length: 25 }, (_, index) => createQuestion(index + 4));
const questions = [...fineQuestions, signQuestion, ...ruleQuestions];
const content = createContent({ questions });

const answerCorrectly = () => answerQuestion(questions, true);
const answerWrongly = () => answerQuestion(questions, false);
const getTimerLabel = () => screen.getByRole('timer').props['aria-label'];

async function startTwoQuestionQuiz(isTimed = false) {
  const services = await renderApp({ content });
  await startQuiz({ category: 'Штрафы', isTimed });
  return services;
}

async function openQuizzes(state: DeviceState = {}) {
  const services = await renderApp({ content, ...state });
  await pressButton('Тесты');
  return services;
}

async function openHistory(state: DeviceState) {
  await openQuizzes(state);
  await pressButton('История');
}

function listStoredAttempts({ database }: FakeServices) {
  return database.selectRows(
    'SELECT state, correct, json_array_length(answers) AS answerCount FROM quiz_attempts',
  );
}

describe('setup', () => {
  it('draws the chosen number of questions', async () => {
    await openQuizzes();

    await pressControl('radio', '20');
    await pressButton('Начать тест');

    expect(getScreenTitle()).toBe('Вопрос 1 из 20');
  });

  it('uses all of a smaller category, with its pictures', async () => {
    await renderApp({ content });

    await startQuiz({ category: 'Знаки' });

    expect(getScreenTitle()).toBe('Вопрос 1 из 1');
    expect(screen.getByLabelText('Рисунок к вопросу')).toBeOnTheScreen();
  });

  it('starts one attempt on a double tap', async () => {
    const services = await openQuizzes();

    await pressTwice('button', 'Начать тест');

    expect(listStoredAttempts(services)).toHaveLength(1);
  });
});

describe('a run', () => {
  it('reveals a wrong answer with the right one and the explanation', async () => {
    await startTwoQuestionQuiz();

    const { options, correctIndex, explanation } = await answerWrongly();

    expect(getVisibleText()).toContain(`Неверно ${explanation}`);
    expect(screen.getByLabelText(`${options[correctIndex]}. Правильный ответ`)).toBeOnTheScreen();
  });

  it('does not advance before an answer', async () => {
    await startTwoQuestionQuiz();

    await pressButton('Далее');

    expect(getScreenTitle()).toBe('Вопрос 1 из 2');
  });

  it('has no time limit when untimed', async () => {
    const { clock } = await startTwoQuestionQuiz();

    await waitSeconds(clock, 31);
    await answerCorrectly();

    expect(screen.getByText('Верно')).toBeOnTheScreen();
  });

  it('records only the first of two taps on different options', async () => {
    const services = await startTwoQuestionQuiz();
    const { options, correctIndex } = getShownQuestion(questions);

    fireEvent.press(screen.getByRole('radio', { name: options[correctIndex] }));
    fireEvent.press(screen.getByRole('radio', { name: options[(correctIndex + 1) % options.length] }));
    await flushUpdates();

    expect(listStoredAttempts(services)).toEqual([{ state: 'inProgress', correct: 1, answerCount: 1 }]);
  });

  it('skips no question on a double tap on «Далее»', async () => {
    await renderApp({ content });
    await startQuiz();
    await answerCorrectly();

    await pressTwice('button', 'Далее');

    expect(getScreenTitle()).toBe('Вопрос 2 из 10');
  });

  it('ends as finished with the score, the duration and a review', async () => {
    const services = await startTwoQuestionQuiz();
    const firstQuestion = await answerCorrectly();
    await pressButton('Далее');
    services.clock.advanceSeconds(75);
    const secondQuestion = await answerWrongly();

    await pressButton('Результаты');

    expect(getVisibleText()).toContain('1 из 2 Штрафы Завершён · 1 мин 15 с');
    expect(listRowTexts()).toEqual([
      expect.stringContaining(`Верно ${firstQuestion.explanation}`),
      expect.stringContaining(`Неверно ${secondQuestion.explanation}`),
    ]);
    expect(listStoredAttempts(services)).toEqual([{ state: 'finished', correct: 1, answerCount: 2 }]);
  });

  it('keeps an answer whose write failed for a retry', async () => {
    const services = await startTwoQuestionQuiz(true);
    services.database.setWritesFailing(true);
    await answerCorrectly();
    expect(screen.getByText(/^Не удалось сохранить/)).toBeOnTheScreen();
    await waitSeconds(services.clock, 31);

    services.database.setWritesFailing(false);
    await pressButton('Сохранить ответ ещё раз');

    expect(screen.getByText('Верно')).toBeOnTheScreen();
    expect(listStoredAttempts(services)).toEqual([{ state: 'inProgress', correct: 1, answerCount: 1 }]);
  });
});

describe('timed mode', () => {
  it('keeps a right answer at second 28 right while the explanation is read', async () => {
    const services = await startTwoQuestionQuiz(true);
    await waitSeconds(services.clock, 28);

    await answerCorrectly();
    await waitSeconds(services.clock, 40);

    expect(screen.getByText('Верно')).toBeOnTheScreen();
    expect(getTimerLabel()).toBe('Осталось секунд: 2');
    expect(listStoredAttempts(services)).toEqual([{ state: 'inProgress', correct: 1, answerCount: 1 }]);
  });

  it('gives the next question a full 30 seconds', async () => {
    const { clock } = await startTwoQuestionQuiz(true);
    await waitSeconds(clock, 28);
    await answerCorrectly();
    await waitSeconds(clock, 10);

    await pressButton('Далее');

    expect(getTimerLabel()).toBe('Осталось секунд: 30');
    await waitSeconds(clock, 29);
    expect(getTimerLabel()).toBe('Осталось секунд: 1');
  });

  it('counts time in the background', async () => {
    const { clock } = await startTwoQuestionQuiz(true);

    clock.advanceSeconds(20);
    await advanceTimers(200);

    expect(getTimerLabel()).toBe('Осталось секунд: 10');
  });

  it('expires only the shown question during a long time in the background', async () => {
    const services = await startTwoQuestionQuiz(true);

    services.clock.advanceSeconds(600);
    await advanceTimers(1000);

    expect(getScreenTitle()).toBe('Вопрос 2 из 2');
    expect(listStoredAttempts(services)).toEqual([{ state: 'inProgress', correct: 0, answerCount: 1 }]);
  });

  it('counts a right answer after the limit as a timeout, even before the timer ticks', async () => {
    const services = await startTwoQuestionQuiz(true);

    services.clock.advanceSeconds(31);
    await answerCorrectly();

    expect(listStoredAttempts(services)).toEqual([{ state: 'inProgress', correct: 0, answerCount: 1 }]);
  });

  it('ends as timedOut on the results when the last question expires', async () => {
    const services = await startTwoQuestionQuiz(true);
    await answerCorrectly();
    await pressButton('Далее');

    await waitSeconds(services.clock, 30);
    await flushUpdates();

    expect(getScreenTitle()).toBe('Результат');
    expect(listStoredAttempts(services)).toEqual([{ state: 'timedOut', correct: 1, answerCount: 2 }]);
  });

  it('ends as finished when only an earlier question expired', async () => {
    const services = await startTwoQuestionQuiz(true);
    await waitSeconds(services.clock, 30);

    await answerCorrectly();

    expect(listStoredAttempts(services)).toEqual([{ state: 'finished', correct: 1, answerCount: 2 }]);
  });
});

describe('leaving', () => {
  it('asks first, and the quiz goes on after «Продолжить»', async () => {
    const services = await startTwoQuestionQuiz();

    await goBack();
    await pressButton('Продолжить');

    expect(listHeadings()).not.toContain('Прервать тест?');
    expect(getScreenTitle()).toBe('Вопрос 1 из 2');
    expect(listStoredAttempts(services)).toEqual([{ state: 'inProgress', correct: 0, answerCount: 0 }]);
  });

  it('abandons the attempt with its answers', async () => {
    const services = await startTwoQuestionQuiz();
    await answerCorrectly();

    await goBack();
    await pressButton('Прервать');

    expect(getScreenTitle()).toBe('Тесты');
    expect(listStoredAttempts(services)).toEqual([{ state: 'abandoned', correct: 1, answerCount: 1 }]);
  });

  it('keeps an answer that is still being written', async () => {
    const services = await startTwoQuestionQuiz();
    const resumeWrites = services.database.suspendWrites();
    await answerCorrectly();

    await goBack();
    await pressButton('Прервать');
    resumeWrites();
    await flushUpdates();

    expect(listStoredAttempts(services)).toEqual([{ state: 'abandoned', correct: 1, answerCount: 1 }]);
  });

  it('is possible when the write fails', async () => {
    const { database } = await startTwoQuestionQuiz();
    database.setWritesFailing(true);

    await goBack();
    await pressButton('Прервать');

    expect(getScreenTitle()).toBe('Тесты');
  });

  it('is not what opening the provision from an explanation does', async () => {
    const services = await startTwoQuestionQuiz(true);
    await answerCorrectly();

    await pressControl('link', 'п. 2.7 ПДД РФ');
    expect(getScreenTitle()).toBe('ПДД 2.7');
    await goBack();

    expect(screen.getByText('Верно')).toBeOnTheScreen();
    expect(listStoredAttempts(services)).toEqual([{ state: 'inProgress', correct: 1, answerCount: 1 }]);
  });

  it('by a killed app abandons the attempt at the next launch', async () => {
    const services = await startTwoQuestionQuiz();
    await answerCorrectly();

    await relaunchApp(services, content);

    expect(listStoredAttempts(services)).toEqual([{ state: 'abandoned', correct: 1, answerCount: 1 }]);
  });
});

describe('«Работа над ошибками»', () => {
  const attempts = [
    createStoredAttempt({
      id: 'first',
      answers: [createQuizAnswer(fineQuestions[0], false), createQuizAnswer(fineQuestions[1], true)],
    }),
    createStoredAttempt({
      id: 'second',
      answers: [createQuizAnswer(fineQuestions[0], true), createQuizAnswer(fineQuestions[1], false)],
    }),
  ];

  it('draws only the questions last answered wrongly', async () => {
    await openQuizzes({ attempts });

    await pressButton('Работа над ошибками');

    expect(listHeadings()).toEqual(['Вопрос 1 из 1', fineQuestions[1].text]);
  });

  it('starts one attempt on a double tap', async () => {
    const services = await openQuizzes({ attempts });

    await pressTwice('button', 'Работа над ошибками');

    expect(listStoredAttempts(services)).toHaveLength(attempts.length + 1);
  });

  it('disappears once the mistakes are corrected', async () => {
    await openQuizzes({ attempts });
    await pressButton('Работа над ошибками');
    await answerCorrectly();
    await pressButton('Результаты');

    await pressButton('Новый тест');

    expect(getScreenTitle()).toBe('Тесты');
    expect(screen.queryByText('Работа над ошибками')).toBeNull();
  });
});

describe('history', () => {
  it('says what to do when it is empty', async () => {
    await openHistory({});

    expect(screen.getByText(/^Попыток пока нет/)).toBeOnTheScreen();
  });

  it('leaves an abandoned attempt out of the best score', async () => {
    await openHistory({
      attempts: [
        createStoredAttempt({ id: 'finished', correct: 5 }),
        createStoredAttempt({ id: 'timedOut', correct: 6, state: 'timedOut' }),
        createStoredAttempt({ id: 'abandoned', correct: 9, state: 'abandoned' }),
      ],
    });

    expect(getVisibleText()).toContain('Лучший результат 6 из 10');
    expect(listRowTexts()[0]).toContain('9 из 10 · Прерван');
  });

  it('shows the accuracy by category', async () => {
    const answers = [
      createQuizAnswer(fineQuestions[0], true),
      createQuizAnswer(fineQuestions[1], false),
      createQuizAnswer(signQuestion, true),
    ];

    await openHistory({ attempts: [createStoredAttempt({ answers })] });

    expect(getVisibleText()).toContain('Штрафы 50 % · 1 из 2 Знаки 100 % · 1 из 1 Правила ещё нет ответов');
  });
});

describe('after a content update removes a question', () => {
  const attempts = [
    createStoredAttempt({
      answers: [createQuizAnswer(createQuestion(99), false), createQuizAnswer(fineQuestions[0], true)],
    }),
  ];

  it('the attempt opens with its other answers', async () => {
    await openHistory({ attempts });

    await pressRow(listRows()[0]!);

    expect(listRowTexts()).toEqual([
      'Вопрос 1 Нет в действующей редакции. Ваш ответ был неверным.',
      expect.stringContaining(fineQuestions[0].text),
    ]);
  });

  it('it is not offered as a mistake', async () => {
    await openQuizzes({ attempts });

    expect(screen.queryByText('Работа над ошибками')).toBeNull();
  });
});
