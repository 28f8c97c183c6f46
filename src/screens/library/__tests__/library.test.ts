import { screen } from '@testing-library/react-native';

import { catalog, createContent, getAct } from '../../../../test/factories/content';
import { renderApp } from '../../../../test/renderApp';
import { advanceTimers, pressButton, pressControl, typeQuery } from '../../../../test/support/actions';
import { listRows, listRowTexts, openRow } from '../../../../test/support/lists';
import { mockBackButton } from '../../../../test/support/mockBackButton';
import {
  getScreenTitle,
  getVisibleText,
  listHeadings,
  normalizeSpaces,
} from '../../../../test/support/queries';
import { bundledContent } from '../../../data/bundledContent';
import type { ActSection, LegalAct } from '../../../types/provisions';
import { formatNumericDate } from '../../../utils/dates';

const SCROLL_DURATION_MS = 500;

function createSection(number: number): ActSection {
  return {
    id: `act:order-264:${number}`,
    number: String(number),
    title: `Заголовок ${number}`,
    summary: `Пересказ ${number}.`,
    text: number % 20 === 0 ? `Жёлтый маяк ${number}.` : `Текст ${number}.`,
    searchTerms: [],
  };
}

const sections = Array.from({ length: 60 }, (_, index) => createSection(index + 1));
sections[0]!.notice = 'Пункт изменён позднее.';
sections[1]!.text = 'Категория | Скорость\nB | 90';
const longAct: LegalAct = { ...getAct('act:order-264'), sections };
const content = createContent({ acts: [longAct], meta: { ...bundledContent.meta, hasOfficialTexts: true } });

async function openLongAct() {
  const services = await renderApp({ content });
  await pressButton('Библиотека');
  await openRow(longAct.title);
  return services;
}

async function findText(query: string) {
  await pressButton('Найти в документе');
  await typeQuery(query);
  await advanceTimers(SCROLL_DURATION_MS);
}

async function moveToMatch(buttonName: string) {
  await pressButton(buttonName);
  await advanceTimers(SCROLL_DURATION_MS);
}

it('narrows the library to one type by its chip', async () => {
  await renderApp();
  await pressButton('Библиотека');

  await pressButton('Пленумы');

  const plenums = bundledContent.acts.filter(({ type }) => type === 'plenum');
  expect(listRowTexts()).toEqual([
    'Пленумы Верховного Суда',
    ...plenums.map(({ title }) => expect.stringContaining(normalizeSpaces(title))),
  ]);
});

it('opens plenum resolution 20 at the item that holds a phrase from deep inside it', async () => {
  const act = getAct('act:plenum-20');
  const section = act.sections.at(-4)!;
  const phrase = (section.text ?? section.summary).split(/\s+/).slice(10, 20).join(' ');
  await renderApp();
  await typeQuery(phrase);
  await pressButton(/^Акты \d+$/);

  await openRow(section.title);

  expect(getScreenTitle()).toBe(normalizeSpaces(act.citationName));
  expect(listHeadings()).toContain(normalizeSpaces(section.title));
  expect(listHeadings()).not.toContain(normalizeSpaces(act.sections[10]!.title));
});

describe('the reader', () => {
  it('shows the edition and the caveat of the source', async () => {
    const { edition, caveat } = catalog.getSource(longAct.sourceId);

    await openLongAct();

    expect(getVisibleText()).toContain(`редакция от ${formatNumericDate(edition!)}`);
    expect(screen.getByText(caveat!)).toBeOnTheScreen();
  });

  it('mounts only a window of a long act', async () => {
    await openLongAct();

    expect(listHeadings()).toContain('Заголовок 1');
    expect(listRows().length).toBeLessThan(30);
  });

  it('puts the notice of an amendment above the text', async () => {
    await openLongAct();

    expect(getVisibleText()).toContain('Заголовок 1 Пункт изменён позднее. Текст 1.');
  });

  it('splits a table into cells', async () => {
    await openLongAct();

    expect(screen.getByText('90')).toBeOnTheScreen();
    expect(getVisibleText()).not.toContain('|');
  });

  it('switches from the official text to the summaries', async () => {
    await openLongAct();

    await pressControl('radio', 'Изложение');

    expect(getVisibleText()).toContain('Пункт 3 · Изложение Заголовок 3 Пересказ 3.');
  });

  it('jumps to an item from the table of contents', async () => {
    await openLongAct();
    await pressButton('Содержание');

    await pressButton('Заголовок 11');
    await advanceTimers(SCROLL_DURATION_MS);

    expect(getVisibleText()).toContain('Текст 11.');
    expect(listHeadings()).not.toContain('Содержание');
  });
});

describe('find in document', () => {
  it('goes to the first match, ignoring case and ё', async () => {
    await openLongAct();

    await findText('ЖЕЛТЫЙ маяк');

    expect(screen.getByText('Абзац 1 из 3')).toBeOnTheScreen();
    expect(getVisibleText()).toContain('Жёлтый маяк 20.');
  });

  it('goes to the next match', async () => {
    await openLongAct();
    await findText('маяк');

    await moveToMatch('Следующее совпадение');

    expect(screen.getByText('Абзац 2 из 3')).toBeOnTheScreen();
    expect(getVisibleText()).toContain('Жёлтый маяк 40.');
  });

  it('wraps from the first match back to the last', async () => {
    await openLongAct();
    await findText('маяк');

    await moveToMatch('Предыдущее совпадение');

    expect(screen.getByText('Абзац 3 из 3')).toBeOnTheScreen();
    expect(getVisibleText()).toContain('Жёлтый маяк 60.');
  });

  it('treats a pattern as plain text that has no match', async () => {
    await openLongAct();

    await findText('.*(');

    expect(screen.getByText('Совпадений нет')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Следующее совпадение' })).toBeDisabled();
  });

  it('closes on the Android back button and stays in the act', async () => {
    const pressBackButton = mockBackButton();
    await openLongAct();
    await findText('маяк');

    await pressBackButton();

    expect(screen.queryByRole('searchbox')).toBeNull();
    expect(getScreenTitle()).toBe(normalizeSpaces(longAct.citationName));
  });
});
