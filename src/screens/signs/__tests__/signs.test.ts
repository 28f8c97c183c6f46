import { screen } from '@testing-library/react-native';

import { catalog, getClause, getPart, getSign } from '../../../../test/factories/content';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, typeQuery } from '../../../../test/support/actions';
import { openFirstHit } from '../../../../test/support/flows';
import { listRows, listRowTexts, openRow } from '../../../../test/support/lists';
import {
  getFirstParagraph,
  getScreenTitle,
  getVisibleText,
  listHeadings,
} from '../../../../test/support/queries';
import { bundledContent } from '../../../data/bundledContent';

const OTHER_GROUPS_NOTICE = /^В этой группе совпадений нет/;

async function openGrid() {
  await renderApp();
  await pressButton('Знаки');
}

it('has an image for each of the 360 signs and markings', () => {
  expect(bundledContent.signs.filter(({ id }) => catalog.getImage(id) !== undefined)).toHaveLength(360);
});

it('shows each of the nine groups from its chip', async () => {
  const firstNumbersByChip = {
    Приоритета: '2.1',
    Запрещающие: '3.1',
    Предписывающие: '4.1.1',
    'Особых предписаний': '5.1',
    Информационные: '6.1',
    Сервиса: '7.1',
    Таблички: '8.1.1',
    Разметка: '1.1',
    Предупреждающие: '1.1',
  };
  await openGrid();

  for (const [chip, number] of Object.entries(firstNumbersByChip)) {
    await pressButton(chip);
    const { name } = getSign(`${chip === 'Разметка' ? 'marking' : 'sign'}:${number}`);
    expect(listRowTexts()[0]).toBe(`${number} ${name}`);
  }
});

it('mounts only a window of a large group', async () => {
  await openGrid();

  await pressButton('Таблички');

  expect(listRows().length).toBeGreaterThan(9);
  expect(listRows().length).toBeLessThan(73);
});

describe('search in the grid', () => {
  it('stays within the group when the group has matches', async () => {
    await openGrid();

    await typeQuery('пешеходный переход');

    expect(listRowTexts()[0]).toBe('1.22 Пешеходный переход');
    expect(getVisibleText()).not.toContain('5.19.1');
    expect(screen.queryByText(OTHER_GROUPS_NOTICE)).toBeNull();
  });

  it('offers matches from other groups when the group has none', async () => {
    await openGrid();

    await typeQuery('3.27');

    expect(screen.getByText(OTHER_GROUPS_NOTICE)).toBeOnTheScreen();
    await openRow('3.27');
    expect(getScreenTitle()).toBe('Знак 3.27');
  });

  it('says when no sign matches', async () => {
    await openGrid();

    await typeQuery('щщщъъъ');

    expect(screen.getByText(/^Такого знака нет/)).toBeOnTheScreen();
  });
});

describe('a sign', () => {
  const sign = getSign('sign:3.27');

  beforeEach(async () => {
    await renderApp();
    await openFirstHit('знак 3.27');
  });

  it('shows its image, meaning, zone and exceptions', () => {
    expect(screen.getByLabelText(`Знак 3.27: ${sign.name}`)).toBeOnTheScreen();
    expect(getVisibleText()).toContain(getFirstParagraph(sign.meaning));
    expect(listHeadings()).toEqual(expect.arrayContaining(['Зона действия', 'Исключения']));
  });

  it('leads in one tap to the part that punishes its breach', async () => {
    await pressButton(getPart('admin:12.16:4').title);

    expect(getScreenTitle()).toBe('Статья 12.16');
    expect(screen.getByRole('button', { name: 'ч. 4', selected: true })).toBeOnTheScreen();
  });

  it('leads to a related clause', async () => {
    await pressButton(getClause('clause:12.4').title);

    expect(getScreenTitle()).toBe('ПДД 12.4');
  });
});
