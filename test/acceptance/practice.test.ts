import { screen } from '@testing-library/react-native';

import { getChecklist } from '../factories/content';
import { createStoredAttempt, createTimestamp } from '../factories/userData';
import { relaunchApp, renderApp } from '../renderApp';
import { goBack, pressButton, pressControl, pressFirstButton, waitSeconds } from '../support/actions';
import { startQuiz } from '../support/flows';
import { listRows, listRowTexts, pressRow } from '../support/lists';
import { getScreenTitle } from '../support/queries';

it('8. resumes the driver checklist with its three ticks after the app is closed', async () => {
  const { title, items } = getChecklist('driver');
  const tickedTexts = items.slice(1, 4).map(({ text }) => text);
  const services = await renderApp();
  await pressButton('Чек-листы');
  await pressButton(title);
  for (const text of tickedTexts) await pressControl('checkbox', text);

  await relaunchApp(services);
  await pressButton('Чек-листы');
  await pressButton(`Продолжить: отмечено 3 из ${items.length}`);

  const tickedBoxes = screen.getAllByRole('checkbox', { checked: true });
  expect(tickedBoxes.map(({ props }) => props.accessibilityLabel)).toEqual(tickedTexts);
  expect(services.database.selectRows('SELECT state FROM checklist_runs')).toEqual([{ state: 'inProgress' }]);
});

it('9. marks an expired question of a timed quiz wrong and advances', async () => {
  const { clock } = await renderApp();
  await startQuiz({ isTimed: true });
  await waitSeconds(clock, 29);
  expect(getScreenTitle()).toBe('Вопрос 1 из 10');

  await waitSeconds(clock, 1);

  expect(getScreenTitle()).toBe('Вопрос 2 из 10');
  await goBack();
  await pressButton('Прервать');
  await pressButton('История');
  await pressRow(listRows()[0]!);
  expect(screen.getByText('0 из 10')).toBeOnTheScreen();
  expect(listRowTexts()).toEqual([expect.stringMatching(/^Вопрос 1 .* Время вышло /)]);
});

it('10. leaves one of two quiz attempts after the other is deleted with confirmation', async () => {
  const { database } = await renderApp({
    attempts: [
      createStoredAttempt({ id: 'older', correct: 4, startedAt: createTimestamp('2026-02-10') }),
      createStoredAttempt({ id: 'newer', correct: 9 }),
    ],
  });
  await pressButton('Тесты');
  await pressButton('История');

  await pressFirstButton(/^Удалить:/);
  await pressButton('Удалить');

  expect(listRowTexts()).toEqual([expect.stringContaining('4 из 10')]);
  expect(database.selectRows('SELECT id FROM quiz_attempts')).toEqual([{ id: 'older' }]);
});
