import { screen } from '@testing-library/react-native';

import { createContent, getClause, getPart, getSign } from '../../../../test/factories/content';
import { renderApp } from '../../../../test/renderApp';
import { goBack, pressButton, pressControl, typeQuery } from '../../../../test/support/actions';
import { openFirstHit } from '../../../../test/support/flows';
import { listRowTexts, openRow, scrollToText } from '../../../../test/support/lists';
import {
  getScreenTitle,
  getVisibleText,
  listHeadings,
  normalizeSpaces,
} from '../../../../test/support/queries';
import { bundledContent } from '../../../data/bundledContent';
import type { RuleClause } from '../../../types/provisions';

const { sections, clauses } = bundledContent;

async function openChangedClause(overrides: Partial<RuleClause>) {
  const content = createContent({
    clauses: clauses.map((clause) => (clause.id === 'clause:2.7' ? { ...clause, ...overrides } : clause)),
  });
  const services = await renderApp({ content });
  await openFirstHit('пдд 2.7');
  return services;
}

async function openSection(sectionNumber: number) {
  await renderApp();
  await pressButton('ПДД');
  await openRow(sections[sectionNumber - 1]!.title);
}

it('lists the 26 sections, then the admission provisions and the list of faults', async () => {
  await renderApp();
  await pressButton('ПДД');

  const rowIndexes = [];
  for (const { id, num, title } of sections) {
    rowIndexes.push((await scrollToText(id === `section:${num}` ? `${num} ${title}` : title)).props.index);
  }

  expect(rowIndexes).toEqual([...Array(28).keys()]);
});

it('opens a clause through its section', async () => {
  await openSection(10);

  await openRow(`10.2 ${getClause('clause:10.2').title}`);

  expect(getScreenTitle()).toBe('ПДД 10.2');
});

describe('the filter of a section', () => {
  it('finds a clause by number', async () => {
    await openSection(13);

    await typeQuery('13.11.1');

    expect(listRowTexts()[0]).toContain('13.11(1)');
  });

  it('finds by word within the section only', async () => {
    await openSection(10);

    await typeQuery('буксировка');

    expect(listRowTexts()).toContainEqual(expect.stringMatching(/^10\.4 /));
    expect(listRowTexts().filter((text) => !text.startsWith('10.'))).toEqual([]);
  });

  it('offers the whole section back when nothing matches', async () => {
    await openSection(10);
    await typeQuery('щщщъъъ');

    await pressButton('Показать всё');

    expect(listRowTexts()).toHaveLength(clauses.filter(({ sectionNum }) => sectionNum === 10).length);
  });
});

describe('a clause', () => {
  it('pages to the next section without growing the back stack', async () => {
    await renderApp();
    await openFirstHit('пдд 2.7');

    await pressButton('Следующий пункт: 3.1');
    expect(getScreenTitle()).toBe('ПДД 3.1');
    await pressButton('Предыдущий пункт: 2.7');
    await goBack();

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('пдд 2.7');
  });

  it('has no next clause at the end of the Rules', async () => {
    const lastClause = clauses.filter(({ sectionNum }) => sectionNum === 26).at(-1)!;
    await renderApp();

    await openFirstHit(`пдд ${lastClause.number}`);

    expect(screen.getByRole('button', { name: /^Предыдущий пункт/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Следующий пункт/ })).toBeNull();
  });

  it('shows what a breach costs and opens that part', async () => {
    await renderApp();
    await openFirstHit('пдд 2.1.2');
    const { title } = getPart('admin:12.6:0');
    expect(listHeadings()).toContain('Ответственность');
    expect(getVisibleText()).toContain(`${title} 1 500 ₽`);

    await pressButton(title);

    expect(getScreenTitle()).toBe('Статья 12.6');
  });

  it.each([
    { text: 'Смотрите пункт 8.5 Правил.', link: /8\.5/, title: 'ПДД 8.5' },
    { text: 'Смотрите знак 3.27.', link: /3\.27/, title: 'Знак 3.27' },
    { text: 'Смотрите разметку 1.1.', link: /1\.1/, title: 'Разметка 1.1' },
  ])('opens $title from a reference in its text', async ({ text, link, title }) => {
    await openChangedClause({ summary: text, text });

    await pressControl('link', link);

    expect(getScreenTitle()).toBe(title);
  });

  it('shows the signs that it names as pictures', async () => {
    await openChangedClause({ refs: ['clause:8.5', 'sign:3.27'] });

    expect(screen.getAllByTestId('image-plate')).toHaveLength(1);
    expect(screen.getByRole('button', { name: `3.27 ${getSign('sign:3.27').name}` })).toBeOnTheScreen();
  });

  it('copies the official text under its citation', async () => {
    const { clipboard } = await openChangedClause({ text: 'Учебный текст.' });

    await pressButton('Копировать');

    expect(clipboard.text).toBe('п. 2.7 ПДД РФ\nУчебный текст.');
  });

  it('marks a copied summary as a summary', async () => {
    const { clipboard } = await openChangedClause({ text: 'Учебный текст.', summary: 'Пересказ.' });

    await pressControl('radio', 'Изложение');
    await pressButton('Копировать');

    expect(clipboard.text).toBe('п. 2.7 ПДД РФ (изложение)\nПересказ.');
  });

  it('offers no official text when the build has none', async () => {
    await openChangedClause({ text: null, summary: 'Пересказ.' });

    expect(getVisibleText()).toContain('Изложение Пересказ.');
    expect(screen.queryByText('Официальный текст')).toBeNull();
  });
});

describe('the glossary', () => {
  const { terms } = getClause('clause:1.2');
  const lastTerm = terms.at(-1)!;

  it('shows each term of clause 1.2 as its own row', async () => {
    await renderApp();

    await openFirstHit('пдд 1.2');

    expect(listRowTexts().slice(0, 3)).toEqual(
      terms.slice(0, 3).map(({ name }) => expect.stringContaining(name)),
    );
  });

  it('filters the terms', async () => {
    await renderApp();
    await openFirstHit('пдд 1.2');

    await typeQuery('обгон');

    expect(listHeadings()[1]).toBe('Обгон');
  });

  it('opens at the term that search found', async () => {
    await renderApp();
    await typeQuery(lastTerm.name);
    await pressButton(/^ПДД \d+$/);

    await openRow(`термин ${lastTerm.name}`);

    expect(getScreenTitle()).toBe('ПДД 1.2');
    expect(listHeadings()).toContain(normalizeSpaces(lastTerm.name));
  });
});
