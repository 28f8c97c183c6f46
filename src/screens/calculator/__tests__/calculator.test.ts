import { screen, within } from '@testing-library/react-native';

import { createContentWithMeta, getPart, SPEC_PARAMS } from '../../../../test/factories/content';
import { renderApp } from '../../../../test/renderApp';
import {
  pickDate,
  pressButton,
  pressControl,
  pressElement,
  typeQuery,
  typeText,
} from '../../../../test/support/actions';
import { openFirstHit } from '../../../../test/support/flows';
import { openRow, scrollToText } from '../../../../test/support/lists';
import { getScreenTitle, getVisibleText, normalizeSpaces } from '../../../../test/support/queries';

const AMOUNT_LABEL = 'Сумма, ₽';

async function enterFine(decisionDate: string, options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp({ now: `${decisionDate}T12:00`, ...options });
  await pressButton('Калькулятор');
  await typeText(AMOUNT_LABEL, '5000');
  await pickDate('Постановление', decisionDate);
  return services;
}

async function pickPart(query: string, partId: string) {
  await pressButton(/^Статья:/);
  await typeQuery(query);
  await openRow(getPart(partId).title);
}

async function calculateFromArticle(articleNumber: string, partLabel: string) {
  await renderApp();
  await openFirstHit(`ч. ${partLabel} ст. ${articleNumber}`);
  const card = within(await scrollToText(`Часть ${partLabel} `));
  await pressElement(card.getByRole('button', { name: 'Рассчитать штраф' }));
}

describe('the amount', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Калькулятор');
  });

  it('shows neither an error nor a result before it is typed', () => {
    expect(screen.queryByRole('alert')).toBeNull();
    expect(getVisibleText()).not.toContain('Оплатить до');
  });

  it.each([
    ['5 000 ₽', '3 750 ₽'],
    ['750', '562,50 ₽'],
  ])('"%s" gives %s with the discount', async (amount, discountedAmount) => {
    await typeText(AMOUNT_LABEL, amount);

    expect(getVisibleText()).toContain(`Со скидкой 25 % ${discountedAmount}`);
  });

  it.each([
    ['5000,50', /целое число/],
    ['0', /меньше 1 ₽/],
    ['-5', /меньше 1 ₽/],
    ['1e3', /только цифрами/],
    ['10 000 001', /больше 10 000 000 ₽/],
    ['', /Введите сумму штрафа/],
  ])('"%s" replaces the result with an error that names the cause', async (amount, message) => {
    await typeText(AMOUNT_LABEL, '5000');

    await typeText(AMOUNT_LABEL, amount);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getVisibleText()).not.toContain('Оплатить до');
  });
});

describe('the dates', () => {
  it('let the receipt date follow the decision date', async () => {
    await enterFine('2026-02-10', { now: '2026-03-01T12:00' });

    expect(getVisibleText()).toContain('Копия получена 10.02.2026');
  });

  it('keep a receipt date that the user chose', async () => {
    await enterFine('2026-02-10', { now: '2026-03-01T12:00' });
    await pickDate('Копия получена', '2026-02-16');

    await pickDate('Постановление', '2026-02-12');

    expect(getVisibleText()).toContain('Копия получена 16.02.2026');
    expect(getVisibleText()).toContain('Обжаловать до 26 февраля');
  });

  it.each([
    ['Постановление', '2026-03-02', 'Дата не может быть в будущем'],
    ['Копия получена', '2026-02-28', 'Копию нельзя получить раньше постановления'],
    ['Дата нарушения', '2026-03-02', 'Нарушение не может быть позже постановления'],
  ])('reject «%s» on %s', async (field, date, message) => {
    await enterFine('2026-03-01');

    await pickDate(field, date);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getVisibleText()).not.toContain('Оплатить до');
  });

  it('move the appeal term of a copy received on 2026-11-04 and give the reason', async () => {
    await enterFine('2026-11-04');

    expect(getVisibleText()).toContain('Обжаловать до 16 ноября');
    expect(getVisibleText()).toContain('14 ноября — нерабочий день');
    expect(getVisibleText()).toContain('Вступает в силу 17 ноября');
  });

  it('name the year of a deadline in the next year', async () => {
    await enterFine('2025-12-30');

    expect(getVisibleText()).toContain('Обжаловать до 12 января 2026');
  });

  it('come with the caveat that there is no appeal, and with none about the calendar', async () => {
    await enterFine('2026-03-01');

    expect(getVisibleText()).toContain('если постановление не обжаловано');
    expect(getVisibleText()).not.toContain('переносы выходных неизвестны');
  });

  it('warn that moved days off are unknown when payment falls after 2027', async () => {
    await enterFine('2027-11-15');

    expect(getVisibleText()).toContain('переносы выходных неизвестны');
  });

  it('link to the article behind them', async () => {
    await enterFine('2026-03-01');

    await pressControl('link', 'ч. 1 ст. 30.3 КоАП РФ');

    expect(getScreenTitle()).toBe('Статья 30.3');
  });
});

it.each([
  ['2026-03-30', 'Со скидкой 25 % 3 750 ₽ до 31 марта 2026 · остался 1 день'],
  ['2026-03-31', 'Со скидкой 25 % 3 750 ₽ до 31 марта 2026 · сегодня последний день'],
  ['2026-04-01', 'К оплате 5 000 ₽ до 12 мая 2026 · остался 41 день'],
  ['2026-05-13', 'Штраф просрочен 5 000 ₽ с 13 мая 2026'],
])('shows the state on %s of a fine issued on 1 March', async (today, state) => {
  await enterFine('2026-03-01', { now: `${today}T12:00` });

  expect(getVisibleText()).toContain(state);
});

describe('the discount rules before 2025', () => {
  it('replace the figure for an old decision', async () => {
    await enterFine('2024-12-31', { now: '2025-01-10T12:00' });

    expect(getVisibleText()).toContain('До 01.01.2025 действовали другие правила скидки');
    expect(getVisibleText()).not.toContain('3 750');
  });

  it('replace the figure for an old offence with a new decision', async () => {
    await enterFine('2025-01-10');

    await pickDate('Дата нарушения', '2024-12-31');

    expect(getVisibleText()).toContain('действовали другие правила скидки');
    expect(getVisibleText()).not.toContain('3 750');
  });
});

describe('the switches', () => {
  it('remove arrest for a fine recorded by camera', async () => {
    await enterFine('2026-03-01');
    expect(getVisibleText()).toContain('арест до 15 суток');

    await pressControl('switch', 'Зафиксировано камерой');

    expect(getVisibleText()).not.toContain('арест до');
    expect(getVisibleText()).toContain('обязательные работы до 50 часов');
  });

  it('put the decision on a foreign vehicle into effect on the day of issue', async () => {
    await enterFine('2026-03-02');

    await pressControl('switch', 'ТС с иностранными номерами');

    expect(getVisibleText()).toContain('Вступает в силу 2 марта');
    expect(getVisibleText()).toContain('Оплатить до 4 мая до выезда ТС из России');
  });

  it('stop applying to a part outside chapter 12', async () => {
    await enterFine('2026-03-01');
    await pressControl('switch', 'Зафиксировано камерой');

    await pickPart('ч. 1 ст. 19.22', 'admin:19.22:1');

    expect(screen.queryByRole('switch')).toBeNull();
    expect(getVisibleText()).toContain('арест до 15 суток');
  });
});

describe('the part', () => {
  it('comes from «Рассчитать штраф» with its lowest fine', async () => {
    await calculateFromArticle('12.9', '3');

    expect(getVisibleText()).toContain('Статья 12.9 ч. 3');
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('1 500');
  });

  it('brings no threat of arrest when only a camera can give its fine', async () => {
    await calculateFromArticle('12.9', '7');

    expect(screen.getByRole('switch', { name: 'Зафиксировано камерой' })).toBeChecked();
    expect(getVisibleText()).not.toContain('арест до');
  });

  it('turns the camera switch on when it is picked and only a camera can give its fine', async () => {
    await enterFine('2026-03-01');

    await pickPart('ч. 5 ст. 12.15', 'admin:12.15:5');

    expect(screen.getByRole('switch', { name: 'Зафиксировано камерой' })).toBeChecked();
  });

  it('is picked from a searchable list and keeps the typed amount', async () => {
    await enterFine('2026-03-01');

    await pickPart('12.8', 'admin:12.8:2');

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('5000');
    expect(screen.getByText('Скидка не применяется')).toBeOnTheScreen();
  });

  it('stops excluding the discount once it is cleared', async () => {
    await enterFine('2026-03-01');
    await pickPart('12.8', 'admin:12.8:2');

    await pressButton('Очистить: Статья');

    expect(getVisibleText()).toContain('Со скидкой 25 % 3 750 ₽');
  });

  it('gives both limitation dates when the police or a judge may hear it', async () => {
    await calculateFromArticle('12.9', '4');

    await pickDate('Дата нарушения', '2026-02-01');

    expect(getVisibleText()).toContain('Если дело ведёт ГИБДД 1 апреля');
    expect(getVisibleText()).toContain('Если дело ведёт суд 1 мая');
  });
});

it('takes every number, also in labels, from rulesetParams', async () => {
  const rulesetParams = {
    ...SPEC_PARAMS,
    discountPercent: 40,
    discountDays: 7,
    appealDays: 3,
    paymentDays: 14,
    nonPaymentMultiplier: 4,
    nonPaymentArrestDays: 9,
    nonPaymentWorkHours: 70,
  };

  await enterFine('2026-03-01', { content: createContentWithMeta({ rulesetParams }) });

  const text = getVisibleText();
  expect(text).toContain('Со скидкой 40 % 3 000 ₽');
  expect(text).toContain('Обжаловать до 4 марта 3 дня');
  expect(text).toContain('Скидка до 8 марта 7 дней');
  expect(text).toContain('Оплатить до 19 марта 14 дней');
  expect(text).toContain('20 000 ₽ 4-кратный размер');
  expect(text).toContain('арест до 9 суток, или обязательные работы до 70 часов');
});

it('copies the inputs and the result', async () => {
  const { clipboard } = await enterFine('2026-03-01');

  await pressButton('Копировать расчёт');

  const text = normalizeSpaces(clipboard.text);
  expect(text).toContain('Штраф 5 000 ₽ Постановление от 01.03.2026, копия получена 01.03.2026');
  expect(text).toContain('3 750 ₽');
  expect(text).toContain('Оплатить до: 12 мая 2026');
  expect(text).toContain('штраф 10 000 ₽');
});

it('turns the camera switch off again when the part that implied it is replaced', async () => {
  await calculateFromArticle('12.9', '7');

  await pickPart('12.7 ч1', 'admin:12.7:1');

  expect(screen.getByRole('switch', { name: 'Зафиксировано камерой' })).not.toBeChecked();
});

it('warns of a decision issued after the limitation period', async () => {
  await enterFine('2026-04-02');
  await pickPart('12.9 ч2', 'admin:12.9:2');

  await pickDate('Дата нарушения', '2026-02-01');

  expect(getVisibleText()).toContain('Постановление вынесено после срока давности: он истёк 1 апреля 2026');
});

it('accepts a decision issued on the last day of the limitation period', async () => {
  await enterFine('2026-04-01');
  await pickPart('12.9 ч2', 'admin:12.9:2');

  await pickDate('Дата нарушения', '2026-02-01');

  expect(getVisibleText()).not.toContain('после срока давности');
});

it('threatens no new penalty for a fine that can no longer be enforced', async () => {
  await enterFine('2023-03-01', { now: '2027-01-10T12:00' });

  expect(getVisibleText()).toContain('Срок исполнения истёк');
  expect(getVisibleText()).not.toContain('Если не оплатить');
});

it('shows the note that lifts the liability of the chosen part', async () => {
  await calculateFromArticle('12.21.1', '1');

  expect(getVisibleText()).toContain(normalizeSpaces(getPart('admin:12.21.1:1').exemption!));
});
