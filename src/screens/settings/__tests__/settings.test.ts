import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createContentWithMeta } from '../../../../test/factories/content';
import { createStoredAttempt, createStoredRun } from '../../../../test/factories/userData';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { launchApp, relaunchApp, renderApp } from '../../../../test/renderApp';
import { flushUpdates, openTab, pressButton, pressControl } from '../../../../test/support/actions';
import { listRows, pressRow } from '../../../../test/support/lists';
import { loadNativeStyles } from '../../../../test/support/nativeStyles';
import { getVisibleText } from '../../../../test/support/queries';
import { bundledContent } from '../../../data/bundledContent';
import { DARK_COLORS, LIGHT_COLORS } from '../../../styles/tokens';
import { formatNumericDate } from '../../../utils/dates';

const DARK_SETTINGS = JSON.stringify({ theme: 'dark', textSize: 'large' });

const getOption = (name: string) => screen.getByRole('radio', { name });

function mockSystemScheme(scheme: 'light' | 'dark') {
  jest.requireMock('react-native/Libraries/Utilities/useColorScheme').default.mockReturnValue(scheme);
}

afterEach(() => mockSystemScheme('light'));

describe('the theme', () => {
  it('follows a dark system by default', async () => {
    mockSystemScheme('dark');

    const { systemUi } = await renderApp();

    expect(systemUi.setBackgroundColor.mock.calls).toEqual([[DARK_COLORS.page]]);
  });

  it('stays light on a dark system when the user chose light', async () => {
    mockSystemScheme('dark');

    const { systemUi } = await renderApp({ storedValues: { settings: '{"theme":"light"}' } });

    expect(systemUi.setBackgroundColor.mock.calls).toEqual([[LIGHT_COLORS.page]]);
  });

  it('is the saved one from the first frame of the next launch', async () => {
    const services = await renderApp();
    await openTab('Настройки');
    await pressControl('radio', 'Тёмная');
    services.systemUi.setBackgroundColor.mockClear();

    await relaunchApp(services);

    expect(services.systemUi.setBackgroundColor.mock.calls).toEqual([[DARK_COLORS.page]]);
  });

  it('is awaited: nothing renders until the settings are read', async () => {
    const services = await createFakeServices();
    jest.spyOn(services.keyValueStore, 'getItem').mockReturnValue(new Promise(() => {}));

    await launchApp(services);

    expect(getVisibleText()).toBe('');
  });
});

it('enlarges the reading text with the text size setting', async () => {
  const getSampleSize = () =>
    StyleSheet.flatten(screen.getByText(/^Так выглядит текст/).props.style).fontSize;
  loadNativeStyles();
  await renderApp();
  await openTab('Настройки');
  const defaultSize = getSampleSize();

  await pressControl('radio', '135 %');

  expect(getSampleSize() / defaultSize).toBeCloseTo(1.35, 1);
});

it('keeps both of two settings changed before the first write ends', async () => {
  const services = await renderApp();
  await openTab('Настройки');

  fireEvent.press(getOption('Тёмная'));
  fireEvent.press(getOption('120 %'));
  await flushUpdates();

  expect(services.keyValueStore.values.get('settings')).toBe(DARK_SETTINGS);
  expect(getOption('Тёмная')).toBeChecked();
});

it('shows the content version and says that summaries are not official text', async () => {
  await renderApp({ content: createContentWithMeta({ version: '2030.1', publishedAt: '2030-05-04' }) });

  await openTab('Настройки');

  expect(getVisibleText()).toContain('Версия 2030.1 от 4 мая 2030');
  expect(getVisibleText()).toContain('не официальный текст');
});

it('lists a source with its edition and opens its link', async () => {
  const source = bundledContent.meta.sources[0]!;
  const { linkOpener } = await renderApp();
  await openTab('Настройки');
  await pressButton('Источники и редакции');

  await pressRow(listRows()[0]!);

  expect(getVisibleText(listRows()[0])).toContain(`Редакция от ${formatNumericDate(source.edition!)}`);
  expect(linkOpener.requestedUrls).toEqual([source.sourceUrl]);
});

describe('«Удалить мои данные»', () => {
  async function requestClearing() {
    const services = await renderApp({
      favoriteIds: ['sign:3.27'],
      runs: [createStoredRun()],
      attempts: [createStoredAttempt()],
      storedValues: { settings: DARK_SETTINGS, recentIds: '["sign:3.27"]' },
    });
    await openTab('Настройки');
    await pressButton('Удалить мои данные');
    return services;
  }

  it('empties the three tables', async () => {
    const { database } = await requestClearing();

    await pressButton('Удалить');

    expect(database.dumpContents().tables).toEqual({ favorites: [], checklist_runs: [], quiz_attempts: [] });
    await openTab('Избранное');
    expect(screen.getByText(/^Нажмите на звёздочку/)).toBeOnTheScreen();
  });

  it('resets the settings and the recent sections for good', async () => {
    const services = await requestClearing();

    await pressButton('Удалить');
    await relaunchApp(services);

    await openTab('Поиск');
    expect(getVisibleText()).not.toContain('Недавние разделы');
    await openTab('Настройки');
    expect(getOption('Системная')).toBeChecked();
    expect(getOption('100 %')).toBeChecked();
  });

  it('deletes nothing when cancelled', async () => {
    const { database } = await requestClearing();

    await pressButton('Отмена');

    expect(Object.values(database.dumpContents().tables).map((rows) => rows.length)).toEqual([1, 1, 1]);
    expect(getOption('Тёмная')).toBeChecked();
  });

  it('deletes nothing when the last of its deletions fails', async () => {
    const { database } = await requestClearing();
    await database.execAsync(
      "CREATE TRIGGER reject_delete BEFORE DELETE ON quiz_attempts BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );
    const contentsBefore = database.dumpContents();

    await pressButton('Удалить');

    expect(screen.getByText(/^Не удалось удалить/)).toBeOnTheScreen();
    expect(database.dumpContents()).toEqual(contentsBefore);
    expect(getOption('Тёмная')).toBeChecked();
  });

  it('does not report full success when the settings cannot be reset', async () => {
    const { keyValueStore } = await requestClearing();
    keyValueStore.isWriteFailing = true;

    await pressButton('Удалить');

    expect(screen.getByText(/сбросить не удалось/)).toBeOnTheScreen();
  });
});
