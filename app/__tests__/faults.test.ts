import { screen } from '@testing-library/react-native';

import { bundledContent } from '../../src/data/bundledContent';
import { MIGRATIONS } from '../../src/services/database/migrations';
import {
  createChecklist,
  createChecklistItem,
  createContent,
  createQuestion,
} from '../../test/factories/content';
import {
  createChecklistAnswer,
  createQuizAnswer,
  createStoredAttempt,
  createStoredRun,
} from '../../test/factories/userData';
import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { readSchemaFixture } from '../../test/fixtures/readSchemaFixture';
import { launchApp, renderApp } from '../../test/renderApp';
import { goBack, openTab, pressButton, pressControl, pressFirstButton } from '../../test/support/actions';
import { openFirstHit, startQuiz } from '../../test/support/flows';
import { listRows, listRowTexts, pressRow } from '../../test/support/lists';
import { getScreenTitle, getVisibleText } from '../../test/support/queries';
import { swipeLeft } from '../../test/support/swipeLeft';

const SAVE_ERROR = /^Не удалось сохранить/;
const DELETE_ERROR = /^Не удалось удалить/;
const UNAVAILABLE_MESSAGE = /^Сохранение недоступно/;

const item = createChecklistItem(1);
const question = createQuestion(1);
const content = createContent({ checklists: [createChecklist([item])], questions: [question] });
const storedData = {
  favoriteIds: ['sign:3.27'],
  runs: [createStoredRun({ answers: [createChecklistAnswer(item)] })],
  attempts: [createStoredAttempt({ answers: [createQuizAnswer(question, true)] })],
};

async function openQuizHistory() {
  await pressButton('Тесты');
  await pressButton('История');
}

describe('when every write fails', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await createFakeServices(storedData);
    services.database.setWritesFailing(true);
    services.keyValueStore.isWriteFailing = true;
    await launchApp(services, content);
  });

  it('a page opens without an error, though the visit cannot be recorded', async () => {
    await openFirstHit('знак 2.4');

    expect(getScreenTitle()).toBe('Знак 2.4');
    expect(getVisibleText()).not.toContain('Не удалось');
  });

  it('the star stays empty', async () => {
    await openFirstHit('знак 2.4');

    await pressButton('Добавить в избранное');

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Добавить в избранное' })).not.toBeSelected();
  });

  it('a swiped favorite stays, and can be swiped again later', async () => {
    await openTab('Избранное');

    await swipeLeft('favorite-sign:3.27');
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(listRows()).toHaveLength(1);

    services.database.setWritesFailing(false);
    await swipeLeft('favorite-sign:3.27');
    expect(listRows()).toHaveLength(0);
  });

  it('the theme stays as it was', async () => {
    await openTab('Настройки');

    await pressControl('radio', 'Тёмная');

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Системная' })).toBeChecked();
  });

  it('clearing the data reports the failure and keeps the favorites', async () => {
    await openTab('Настройки');

    await pressButton('Удалить мои данные');
    await pressButton('Удалить');

    expect(screen.getByText(DELETE_ERROR)).toBeOnTheScreen();
    await openTab('Избранное');
    expect(listRows()).toHaveLength(1);
  });

  it.each([
    { record: 'run', openList: () => pressButton('Чек-листы') },
    { record: 'attempt', openList: openQuizHistory },
  ])('a deleted $record stays in its list', async ({ openList }) => {
    await openList();

    await pressFirstButton(/^Удалить:/);
    await pressButton('Удалить');

    expect(screen.getByText(DELETE_ERROR)).toBeOnTheScreen();
    expect(listRows()).toHaveLength(1);
  });

  it('a quiz says that it cannot start, and starts on a later retry', async () => {
    await startQuiz();
    expect(screen.getByText(/^Не удалось начать тест/)).toBeOnTheScreen();

    services.database.setWritesFailing(false);
    await pressButton('Повторить');

    expect(getScreenTitle()).toBe('Вопрос 1 из 1');
  });
});

describe('when the database cannot open', () => {
  beforeEach(async () => {
    const services = await createFakeServices();
    services.openDatabase.mockRejectedValue(new Error('file is not a database'));
    await launchApp(services, content);
  });

  it('Home says that saving is unavailable, and the reference works', async () => {
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();

    await openFirstHit('12.8');

    expect(getVisibleText()).toContain('Штраф 45 000 ₽');
  });

  it('the star explains why it stays empty', async () => {
    await openFirstHit('знак 2.4');

    await pressButton('Добавить в избранное');

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  });

  it.each(['Избранное', 'Чек-листы', 'Тесты'])('«%s» says so and leads back to Home', async (tile) => {
    await pressButton(tile);
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();

    await pressButton('На главную');

    expect(getScreenTitle()).toBe('Постовой');
  });
});

it('offers a retry when a read fails', async () => {
  const { database } = await renderApp({ content, ...storedData });
  database.setReadsFailing(true);
  await pressButton('Чек-листы');
  expect(screen.getByText('Не удалось открыть записи')).toBeOnTheScreen();

  database.setReadsFailing(false);
  await pressButton('Повторить');

  expect(listRows()).toHaveLength(1);
});

it('leaves a database from a newer version untouched, whatever the user does', async () => {
  const databaseSql = `${readSchemaFixture(MIGRATIONS.length)} PRAGMA user_version = ${MIGRATIONS.length + 1};`;
  const services = await createFakeServices({ databaseSql });
  const contentsBefore = services.database.dumpContents();

  await launchApp(services, content);
  expect(screen.getByText(/в более новой версии/)).toBeOnTheScreen();
  await openFirstHit('знак 2.4');
  await pressButton('Добавить в избранное');
  await goBack();
  await openTab('Настройки');
  await pressButton('Удалить мои данные');
  await pressButton('Удалить');

  expect(services.database.dumpContents()).toEqual(contentsBefore);
});

describe('corrupt stored data', () => {
  async function launchWithAnswers(table: string, answersJson: string) {
    const services = await createFakeServices(storedData);
    await services.database.runAsync(`UPDATE ${table} SET answers = ?`, [answersJson]);
    await launchApp(services, content);
  }

  it('in the settings and the recent sections gives the defaults', async () => {
    await renderApp({ content, storedValues: { settings: '{"theme":', recentIds: '{"0":null}' } });

    await openTab('Поиск');
    expect(getVisibleText()).not.toContain('Недавние разделы');
    await openTab('Настройки');
    expect(screen.getByRole('radio', { name: 'Системная' })).toBeChecked();
  });

  it('in one checklist answer is reported and hides no other answer', async () => {
    await launchWithAnswers('checklist_runs', JSON.stringify([{ itemId: 7 }, createChecklistAnswer(item)]));
    await pressButton('Чек-листы');

    await pressRow(listRows()[0]!);

    expect(getVisibleText()).toContain('Часть отметок не удалось прочитать. В порядке: 1');
  });

  it.each(['[{"questionId"', '{"a":{"b":1}}', '["text", null, 5, []]'])(
    'in quiz answers, %s, keeps the history and the score',
    async (answersJson) => {
      await launchWithAnswers('quiz_attempts', answersJson);
      await openQuizHistory();

      await pressRow(listRows()[0]!);

      expect(screen.getByText('1 из 10')).toBeOnTheScreen();
      expect(screen.getByText(/^Часть ответов не удалось прочитать/)).toBeOnTheScreen();
    },
  );
});

it('shows a recovery screen after a render error, and returns to Home with the data intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const signs = bundledContent.signs.map((sign) => ({ ...sign, sourceId: 'missing-source' }));
  await renderApp({ content: createContent({ signs }), ...storedData });
  await openTab('Избранное');

  await pressRow(listRows()[0]!);
  expect(getScreenTitle()).toBe('Что-то пошло не так');
  await pressButton('На главную');

  expect(getScreenTitle()).toBe('Постовой');
  await openTab('Избранное');
  expect(listRowTexts()).toEqual([expect.stringContaining('Знак 3.27')]);
});
