import { screen } from '@testing-library/react-native';

import { createChecklist, createChecklistItem, createContent } from '../../../../test/factories/content';
import { createChecklistAnswer, createStoredRun, createTimestamp } from '../../../../test/factories/userData';
import type { DeviceState } from '../../../../test/fakes/createFakeServices';
import { relaunchApp, renderApp } from '../../../../test/renderApp';
import {
  flushUpdates,
  goBack,
  pressButton,
  pressControl,
  pressFirstButton,
  typeText,
} from '../../../../test/support/actions';
import { listRows, listRowTexts, pressRow } from '../../../../test/support/lists';
import {
  getScreenTitle,
  getVisibleText,
  listHeadings,
  normalizeSpaces,
} from '../../../../test/support/queries';

const items = [
  createChecklistItem(1),
  createChecklistItem(2, ['admin:12.6:0', 'admin:12.8:1']),
  createChecklistItem(3),
  createChecklistItem(4),
] as const;
const template = createChecklist([...items]);
const content = createContent({ checklists: [template] });

const NOTE_LABEL = 'Заметка: Проверка 1';
const SAVE_ERROR = /^Не удалось сохранить/;

const getCheckbox = (itemNumber: number) => screen.getByRole('checkbox', { name: `Проверка ${itemNumber}` });
const tickItem = (itemNumber: number) => pressControl('checkbox', `Проверка ${itemNumber}`);

async function openChecklists(state: DeviceState = {}) {
  const services = await renderApp({ content, ...state });
  await pressButton('Чек-листы');
  return services;
}

async function startRun() {
  const services = await openChecklists();
  await pressButton(template.title);
  return services;
}

async function typeNote(note: string) {
  await pressButton('Добавить заметку: Проверка 1');
  await typeText(NOTE_LABEL, note);
}

async function reopenRunAfterKill(services: Awaited<ReturnType<typeof renderApp>>) {
  await relaunchApp(services, content);
  await pressButton('Чек-листы');
  await pressRow(listRows()[0]!);
}

async function finishIncompleteRun() {
  await pressButton('Завершить');
  await pressButton('Да, завершить');
}

describe('a run', () => {
  it('is not stored until something is marked', async () => {
    await startRun();

    await goBack();

    expect(screen.getByText(/^Проверок пока нет/)).toBeOnTheScreen();
  });

  it('shows in the list as soon as the user goes back', async () => {
    await startRun();
    await tickItem(1);

    await goBack();

    expect(listRowTexts()).toEqual([expect.stringContaining('Не завершена · отмечено 1')]);
  });

  it('clears a tick on a second tap', async () => {
    await startRun();

    await tickItem(1);
    await tickItem(1);

    expect(getCheckbox(1)).not.toBeChecked();
  });

  it('shows the parts and penalties of a violation', async () => {
    await startRun();

    await pressButton('Нарушение: Проверка 2');

    expect(getVisibleText(screen.getAllByRole('radio')[0])).toMatch(/^ст\. 12\.6 КоАП РФ .* 1 500 ₽$/);
  });

  it('opens the legal basis of an item', async () => {
    await startRun();

    await pressButton('Подсказка и основание: Проверка 1');
    await pressControl('link', 'п. 2.1.1 ПДД РФ');

    expect(getScreenTitle()).toBe('ПДД 2.1.1');
  });

  it('limits a note to 500 characters', async () => {
    await startRun();

    await typeNote('я'.repeat(500));

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveProp('maxLength', 500);
    expect(screen.getByText('Не больше 500 знаков')).toBeOnTheScreen();
  });

  it('can be started anew beside one in progress', async () => {
    await openChecklists({
      runs: [createStoredRun({ state: 'inProgress', answers: [createChecklistAnswer(items[0])] })],
    });

    await pressButton('Начать новую проверку');
    await tickItem(3);

    expect(getCheckbox(1)).not.toBeChecked();
    await goBack();
    expect(listRows()).toHaveLength(2);
  });
});

describe('nothing is lost', () => {
  it('among fast ticks and keystrokes during a slow write', async () => {
    const services = await startRun();
    await typeNote('А');
    const resumeWrites = services.database.suspendWrites();

    for (const [index, note] of ['А0', 'А00', 'А001'].entries()) {
      await tickItem(index + 1);
      await typeText(NOTE_LABEL, note);
    }
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('А001');
    resumeWrites();
    await flushUpdates();

    await reopenRunAfterKill(services);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('А001');
  });

  it('when the user leaves during a slow write', async () => {
    const { database } = await startRun();
    const resumeWrites = database.suspendWrites();
    await tickItem(1);
    await tickItem(2);

    await goBack();
    resumeWrites();
    await flushUpdates();

    expect(listRowTexts()).toEqual([expect.stringContaining('отмечено 2')]);
  });

  it.each([
    ['quotes', `"двойные" и 'одинарные' «ёлочки» \\" \\n`],
    ['SQL', `'; DROP TABLE checklist_runs; --`],
    ['markup', '<b>жирный</b> &amp; <script>x</script> **ст. 12.8**'],
    ['emoji', '🚓👮‍♀️ 🇷🇺'],
    ['whitespace', '  две\n\tстроки \n'],
    ['a split surrogate pair and a null character', 'до\u0000после \uD83D'],
  ])('from a note with %s', async (_kind, note) => {
    const services = await startRun();
    await typeNote(note);

    await reopenRunAfterKill(services);

    expect(screen.getByLabelText(NOTE_LABEL).props.value).toBe(note);
  });
});

describe('a failed write', () => {
  it('shows an error and keeps the earlier ticks', async () => {
    const { database } = await startRun();
    await tickItem(1);
    database.setWritesFailing(true);

    await tickItem(2);

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([getCheckbox(1)]);
  });

  it('keeps the typed note and saves it with the next write', async () => {
    const services = await startRun();
    services.database.setWritesFailing(true);
    await typeNote('Номер А001АА');
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Номер А001АА');

    services.database.setWritesFailing(false);
    await tickItem(3);

    await reopenRunAfterKill(services);
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Номер А001АА');
  });

  it('of a note makes leaving ask first', async () => {
    const { database } = await startRun();
    database.setWritesFailing(true);
    await typeNote('Номер А001АА');

    await goBack();
    expect(listHeadings()).toContain('Заметка не сохранена');
    await pressButton('Выйти');

    expect(getScreenTitle()).toBe('Чек-листы');
  });

  it('of a note does not stop the run from finishing with it', async () => {
    const { database } = await startRun();
    database.setWritesFailing(true);
    await typeNote('Номер А001АА');
    database.setWritesFailing(false);

    await finishIncompleteRun();

    expect(getScreenTitle()).toBe('Итог проверки');
    expect(screen.getByText('Номер А001АА')).toBeOnTheScreen();
  });

  it('on «Завершить» leaves the run open', async () => {
    const { database } = await startRun();
    await tickItem(1);
    database.setWritesFailing(true);

    await finishIncompleteRun();

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(getScreenTitle()).toBe(template.title);
  });
});

describe('«Завершить»', () => {
  it('records the state and the time without a question when every item is marked', async () => {
    const { database, clock } = await startRun();
    for (const itemNumber of [1, 2, 3]) await tickItem(itemNumber);
    await pressButton('Не применимо: Проверка 4');
    clock.advanceSeconds(600);

    await pressButton('Завершить');

    expect(database.selectRows('SELECT state, finished_at FROM checklist_runs')).toEqual([
      { state: 'finished', finished_at: clock.getNow().toISOString() },
    ]);
  });

  it('opens the summary with the chosen part of a violation', async () => {
    await startRun();
    await tickItem(1);
    await pressButton('Нарушение: Проверка 2');
    await pressControl('radio', 'ч. 1 ст. 12.8 КоАП РФ');

    await finishIncompleteRun();

    expect(listHeadings()).toEqual(['Итог проверки', 'Нарушения: 1', 'В порядке: 1', 'Не проверено: 2']);
    expect(getVisibleText()).toMatch(/Нарушена проверка 2 12\.8 ч\. 1 .*45 000 ₽/);
  });
});

describe('past runs', () => {
  const violation = createChecklistAnswer(items[1], {
    finding: 'violation',
    partId: 'admin:12.6:0',
    note: 'Пассажир сзади',
  });
  const runs = [
    createStoredRun({ id: 'older', startedAt: createTimestamp('2026-02-10') }),
    createStoredRun({ id: 'newer', answers: [violation] }),
  ];

  it('copy their violations, articles and notes', async () => {
    const { clipboard } = await openChecklists({ runs });
    await pressRow(listRows()[0]!);

    await pressButton('Копировать итог');

    expect(normalizeSpaces(clipboard.text)).toMatch(
      /20 февраля 2026, 12:00 .*Нарушена проверка 2 ст\. 12\.6 КоАП РФ .*штраф 1 500 ₽ Заметка: Пассажир сзади/,
    );
  });

  it('are deleted after confirmation', async () => {
    await openChecklists({ runs });

    await pressFirstButton(/^Удалить:/);
    await pressButton('Удалить');

    expect(listRowTexts()).toEqual([expect.stringContaining('10 февраля 2026')]);
  });

  it('stay when the deletion is cancelled', async () => {
    await openChecklists({ runs });

    await pressFirstButton(/^Удалить:/);
    await pressButton('Отмена');

    expect(listRows()).toHaveLength(2);
  });
});

describe('after a content update removes an item', () => {
  const answers = [
    createChecklistAnswer(createChecklistItem(9), { note: 'Старая заметка' }),
    createChecklistAnswer(items[0]),
  ];

  it.each(['inProgress', 'finished'] as const)('a run that is %s opens with its answer', async (state) => {
    await openChecklists({ runs: [createStoredRun({ state, answers })] });

    await pressRow(listRows()[0]!);

    expect(getVisibleText()).toContain('Проверка 9 Нет в действующей редакции Старая заметка');
  });

  it('a run names a part that is gone too', async () => {
    const violation = createChecklistAnswer(items[1], { finding: 'violation', partId: 'admin:12.99:1' });
    await openChecklists({ runs: [createStoredRun({ answers: [violation] })] });

    await pressRow(listRows()[0]!);

    expect(screen.getByText('КоАП 12.99: этой части нет в действующей редакции')).toBeOnTheScreen();
  });
});
