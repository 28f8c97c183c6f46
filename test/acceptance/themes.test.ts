import { screen } from '@testing-library/react-native';

import { bundledContent } from '../../src/data/bundledContent';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/styles/tokens';
import { getAct, getChecklist } from '../factories/content';
import {
  createChecklistAnswer,
  createQuizAnswer,
  createStoredAttempt,
  createStoredRun,
} from '../factories/userData';
import { renderApp } from '../renderApp';
import {
  openTab,
  pressButton,
  pressControl,
  pressFirstButton,
  typeQuery,
  typeText,
} from '../support/actions';
import { openFirstHit, startQuiz } from '../support/flows';
import { getContrastRatio } from '../support/getContrastRatio';
import { listRows, openRow, pressRow } from '../support/lists';
import { getInheritedColor, listTextColors, loadNativeStyles } from '../support/nativeStyles';

const MIN_TEXT_CONTRAST = 4.5;

async function pressButtons(...names: string[]) {
  for (const name of names) await pressButton(name);
}

async function openFirstRow(...buttonNames: string[]) {
  await pressButtons(...buttonNames);
  await pressRow(listRows()[0]!);
}

/** How a user gets from Home to each route of both navigators. */
const OPEN_ROUTE: Record<string, () => Promise<void>> = {
  Home: () => openTab('Главная'),
  Search: () => openTab('Поиск').then(() => typeQuery('опьянение')),
  Fines: () => openTab('Штрафы'),
  Favorites: () => openTab('Избранное'),
  Settings: () => openTab('Настройки'),
  Sources: () => openTab('Настройки').then(() => pressButton('Источники и редакции')),
  Codes: () => pressButton('Кодексы'),
  Article: () => openFirstHit('ст. 12.8'),
  Rules: () => pressButton('ПДД'),
  RuleSection: () => openFirstRow('ПДД'),
  Clause: () => openFirstHit('пдд 2.7'),
  Glossary: () => openFirstHit('пдд 1.2'),
  Signs: () => pressButton('Знаки'),
  Sign: () => openFirstHit('знак 3.27'),
  Topics: () => pressButton('Темы'),
  Topic: () => pressButtons('Темы', bundledContent.topics[0]!.title),
  Guide: () => pressButton(bundledContent.guides[0]!.shortTitle),
  Calculator: () => pressButton('Калькулятор').then(() => typeText('Сумма, ₽', '5000')),
  Library: () => pressButton('Библиотека'),
  Act: () => pressButton('Библиотека').then(() => openRow(getAct('act:order-264').title)),
  Checklists: () => pressButton('Чек-листы'),
  ChecklistRun: () =>
    pressButtons('Чек-листы', getChecklist('bus').title).then(() => pressFirstButton(/^Нарушение:/)),
  ChecklistSummary: () => openFirstRow('Чек-листы'),
  QuizSetup: () => pressButton('Тесты'),
  QuizRun: () => startQuiz({ isTimed: true }),
  QuizHistory: () => pressButtons('Тесты', 'История'),
  QuizResult: () => openFirstRow('Тесты', 'История'),
};

function getNavigatorStates() {
  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;
  return { tabs: navigation.getState(), stack: navigation.getParent().getState() };
}

function getCurrentRouteName(): string {
  const { tabs, stack } = getNavigatorStates();
  const { routes, index } = stack.index > 0 ? stack : tabs;
  return routes[index].name;
}

function renderPopulatedApp(theme: string) {
  const item = getChecklist('driver').items.find(({ partIds }) => partIds.length > 0)!;
  const violation = createChecklistAnswer(item, {
    finding: 'violation',
    partId: item.partIds[0],
    note: 'Заметка',
  });
  const answers = bundledContent.questions
    .slice(0, 2)
    .map((question, index) => createQuizAnswer(question, index === 0));
  return renderApp({
    storedValues: { settings: JSON.stringify({ theme }) },
    favoriteIds: ['sign:3.27', 'admin:12.6', 'admin:12.99'],
    runs: [createStoredRun({ answers: [violation] })],
    attempts: [createStoredAttempt({ answers })],
  });
}

/** The texts that use a colour outside `palette` or miss WCAG AA. */
function listMiscoloredTexts(palette: Record<string, string>) {
  const isToken = (color?: string) => Object.values(palette).includes(color ?? '');
  return listTextColors().filter(
    ({ color, backgroundColor }) =>
      !isToken(color) ||
      !isToken(backgroundColor) ||
      getContrastRatio(color!, backgroundColor!) < MIN_TEXT_CONTRAST,
  );
}

function listPlateColors() {
  return new Set(
    screen.queryAllByTestId('image-plate').map((plate) => getInheritedColor(plate, 'backgroundColor')),
  );
}

beforeEach(loadNativeStyles);

describe('12. the dark theme', () => {
  it('is checked on every route of the navigators', async () => {
    await renderApp();

    const { tabs, stack } = getNavigatorStates();

    expect(['Tabs', ...Object.keys(OPEN_ROUTE)].sort()).toEqual(
      [...stack.routeNames, ...tabs.routeNames].sort(),
    );
  });

  it.each(Object.keys(OPEN_ROUTE))('renders %s in the dark palette with readable text', async (routeName) => {
    await renderPopulatedApp('dark');

    await OPEN_ROUTE[routeName]!();

    expect(getCurrentRouteName()).toBe(routeName);
    expect(listTextColors().map(({ backgroundColor }) => backgroundColor)).toContain(DARK_COLORS.page);
    expect(listMiscoloredTexts(DARK_COLORS)).toEqual([]);
  });

  it.each(['Signs', 'Sign', 'Favorites'])(
    'keeps the sign images of %s on a white plate',
    async (routeName) => {
      await renderPopulatedApp('dark');

      await OPEN_ROUTE[routeName]!();

      expect(listPlateColors()).toEqual(new Set(['#FFFFFF']));
    },
  );

  it('replaces the light palette as soon as it is chosen in Settings', async () => {
    await renderPopulatedApp('light');
    await openTab('Настройки');
    expect(listMiscoloredTexts(LIGHT_COLORS)).toEqual([]);

    await pressControl('radio', 'Тёмная');

    expect(listMiscoloredTexts(DARK_COLORS)).toEqual([]);
    await openTab('Главная');
    expect(listMiscoloredTexts(DARK_COLORS)).toEqual([]);
  });
});
