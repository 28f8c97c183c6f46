import { screen } from '@testing-library/react-native';

import { getGuide } from '../../../../test/factories/content';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressFirstButton, typeText } from '../../../../test/support/actions';
import { mockBackButton } from '../../../../test/support/mockBackButton';
import { getVisibleText, listHeadings, normalizeSpaces } from '../../../../test/support/queries';
import { bundledContent } from '../../../data/bundledContent';
import type { GuideChoiceNode, GuideResultNode } from '../../../types/guidance';

const speedingGuide = getGuide('guide:speeding');

async function enterSpeeds(limit: string, measured: string) {
  await typeText('Разрешено, км/ч', limit);
  await typeText('Измерено, км/ч', measured);
  await pressButton('Далее');
}

async function openSpeedingGuide(limit: string, measured: string) {
  await renderApp();
  await pressButton(speedingGuide.shortTitle);
  await enterSpeeds(limit, measured);
}

const answerByOfficer = () => pressButton(/^Сотрудник/);
const answerByCamera = () => pressButton(/^Автоматическая камера/);

it.each(bundledContent.guides.filter(({ nodes, start }) => nodes[start]?.type === 'choice'))(
  'leads from Home through $id to a result',
  async ({ shortTitle, nodes, start }) => {
    await renderApp();
    await pressButton(shortTitle);

    let node = nodes[start]!;
    while (node.type === 'choice') {
      const option: GuideChoiceNode['options'][number] = node.options[0]!;
      await pressFirstButton(option.label);
      node = nodes[option.next]!;
    }

    expect(listHeadings()).toContain(normalizeSpaces((node as GuideResultNode).title));
  },
);

it('finds no offence at exactly 20 km/h over', async () => {
  await openSpeedingGuide('60', '80');

  expect(screen.getByText('Состава нет')).toBeOnTheScreen();
});

it('ends 47 km/h over at the penalty card of part 3', async () => {
  await openSpeedingGuide('60', '107');

  await answerByOfficer();
  await pressButton(/^Нет/);

  expect(listHeadings()).toContain('ч. 3 ст. 12.9 КоАП РФ');
  expect(getVisibleText()).toContain('Штраф 1 500–2 250 ₽');
});

it('narrows a camera case to the lowest fine and carries the camera into the calculator', async () => {
  await openSpeedingGuide('60', '125');
  await answerByCamera();
  await pressButton(/^Нет/);
  expect(getVisibleText()).toContain('Штраф 3 000 ₽ если зафиксировано камерой');
  expect(screen.queryByText('Лишение прав')).toBeNull();

  await pressButton('Рассчитать штраф');

  expect(screen.getByLabelText('Сумма, ₽')).toHaveDisplayValue('3 000');
  expect(screen.getByRole('switch', { name: 'Зафиксировано камерой' })).toBeChecked();
});

it('shows an error beside each invalid speed and stays on the question', async () => {
  await openSpeedingGuide('', '9000');

  expect(screen.getAllByRole('alert')).toHaveLength(2);
  expect(listHeadings()).not.toContain('Ваши ответы');
});

it('fills in the limit from a preset', async () => {
  await renderApp();
  await pressButton(speedingGuide.shortTitle);

  await pressButton('60');

  expect(screen.getByLabelText('Разрешено, км/ч')).toHaveDisplayValue('60');
});

it('drops the later answers when an earlier one is changed', async () => {
  await openSpeedingGuide('60', '107');
  await answerByOfficer();
  await pressButton(/^Нет/);

  await pressFirstButton(/^Изменить ответ/);
  await enterSpeeds('60', '85');

  expect(screen.getAllByRole('button', { name: /^Изменить ответ/ })).toHaveLength(1);
  await answerByOfficer();
  expect(listHeadings()).toContain('ч. 2 ст. 12.9 КоАП РФ');
});

it('starts over with empty speeds', async () => {
  await openSpeedingGuide('60', '80');

  await pressButton('Начать заново');

  expect(screen.getByLabelText('Измерено, км/ч')).toHaveDisplayValue('');
  expect(screen.queryByRole('alert')).toBeNull();
});

it('returns to the previous question on the Android back button', async () => {
  const pressBackButton = mockBackButton();
  await openSpeedingGuide('60', '107');

  await pressBackButton();

  expect(screen.getByLabelText('Измерено, км/ч')).toHaveDisplayValue('107');
});

it('gives a repeated camera case to the police, with no criminal escalation', async () => {
  await openSpeedingGuide('60', '135');
  await answerByCamera();
  await pressFirstButton(/^Да/);

  expect(getVisibleText()).toContain('Рассматривает ГИБДД Давность 60 дней Скидка');
  expect(screen.queryByRole('button', { name: /^Повторно: УК/ })).toBeNull();
});

it('returns to the previous question with the back arrow', async () => {
  await openSpeedingGuide('60', '107');

  await pressButton('Назад');

  expect(screen.getByLabelText('Измерено, км/ч')).toHaveDisplayValue('107');
});
