import { screen } from '@testing-library/react-native';

import { createContentWithMeta, SPEC_PARAMS } from '../factories/content';
import { renderApp } from '../renderApp';
import { pickDate, pressButton, pressFirstButton, typeText } from '../support/actions';
import { openFirstHit } from '../support/flows';
import { getVisibleText } from '../support/queries';

async function enterFineOfFirstMarch() {
  await pressButton('Калькулятор');
  await typeText('Сумма, ₽', '5000');
  await pickDate('Постановление', '2026-03-01');
  await pickDate('Копия получена', '2026-03-01');
}

it('5. gives the discount and the deadlines of the specification with its parameters', async () => {
  await renderApp({
    now: '2026-03-05T12:00',
    content: createContentWithMeta({ rulesetParams: SPEC_PARAMS }),
  });

  await enterFineOfFirstMarch();

  const text = getVisibleText();
  expect(text).toContain('Со скидкой 25 % 3 750 ₽');
  expect(text).toContain('Скидка до 21 марта');
  expect(text).toContain('Вступает в силу 12 марта');
  expect(text).toContain('Оплатить до 11 мая');
});

it('5. gives a 30-day discount and moves payment off a day off with the bundled parameters', async () => {
  await renderApp({ now: '2026-03-05T12:00' });

  await enterFineOfFirstMarch();

  const text = getVisibleText();
  expect(text).toContain('Со скидкой 25 % 3 750 ₽');
  expect(text).toContain('Скидка до 31 марта');
  expect(text).toContain('Вступает в силу 12 марта');
  expect(text).toContain('Оплатить до 12 мая');
  expect(text).toContain('11 мая — нерабочий день');
});

it('6. says that the discount does not apply to a part that excludes it, and hides its fields', async () => {
  await renderApp();
  await openFirstHit('12.8');

  await pressFirstButton('Рассчитать штраф');

  expect(screen.getByLabelText('Сумма, ₽')).toHaveDisplayValue('45 000');
  expect(screen.getByText('Скидка не применяется')).toBeOnTheScreen();
  expect(getVisibleText()).not.toMatch(/Со скидкой|Скидка до/);
});

it('7. shows the minimum of 1 000 ₽ as the non-payment fine for 300 ₽', async () => {
  await renderApp();
  await pressButton('Калькулятор');

  await typeText('Сумма, ₽', '300');

  expect(getVisibleText()).toContain('Новый штраф 1 000 ₽ минимальный размер');
});
