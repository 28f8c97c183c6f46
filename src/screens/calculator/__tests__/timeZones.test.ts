/** @jest-environment ./test/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import { pickDate, pressButton, typeText } from '../../../../test/support/actions';
import { getVisibleText } from '../../../../test/support/queries';

declare function setTimeZone(timeZone: string): void;

async function enterFine(now: string, decisionDate: string) {
  await renderApp({ now });
  await pressButton('Калькулятор');
  await typeText('Сумма, ₽', '5000');
  await pickDate('Постановление', decisionDate);
}

it('accepts today at 00:30 in Vladivostok, when it is still yesterday in UTC', async () => {
  setTimeZone('Asia/Vladivostok');

  await enterFine('2026-02-28T14:30:00Z', '2026-03-01');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getVisibleText()).toContain('осталось 30 дней');
});

it('rejects the same date at the same instant in Moscow', async () => {
  setTimeZone('Europe/Moscow');

  await enterFine('2026-02-28T14:30:00Z', '2026-03-01');

  expect(screen.getByRole('alert')).toHaveTextContent('Дата не может быть в будущем');
});

it.each([
  ['Pacific/Kiritimati', -840],
  ['Europe/Kaliningrad', -120],
  ['America/Los_Angeles', 480],
  ['Pacific/Pago_Pago', 660],
])('gives the same dates in %s', async (timeZone, offsetMinutes) => {
  setTimeZone(timeZone);
  expect(new Date('2026-03-01T12:00').getTimezoneOffset()).toBe(offsetMinutes);

  await enterFine('2026-03-01T23:30', '2026-03-01');

  const text = getVisibleText();
  expect(text).toContain('Постановление 01.03.2026');
  expect(text).toContain('до 31 марта 2026 · осталось 30 дней');
  expect(text).toContain('Вступает в силу 12 марта');
  expect(text).toContain('Оплатить до 12 мая');
});
