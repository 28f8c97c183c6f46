// Each case puts the penalty on screen with one query and a tap on the first row, or with one guide.
import { fillField, openFirstResult, tapControl } from './support/actions';
import { testInBrowser } from './support/testInBrowser';
import { waitForVisibleText } from './support/viewport';

const SEARCH_CASES = [
  {
    situation: 'driving 47 km/h over the limit',
    query: 'превышение на 47',
    screenTitle: 'Статья 12.9',
    card: /Часть 3 \D+41–60 км\/ч Штраф 1 500–2 250 ₽/,
  },
  {
    situation: 'tinted windows',
    query: 'тонировка',
    screenTitle: 'Статья 12.5',
    card: /Часть 3\.1 \D+ Штраф 500 ₽/,
  },
  {
    situation: 'driving with no insurance',
    query: 'нет страховки',
    screenTitle: 'Статья 12.37',
    card: /Часть 2 \D+ Штраф 800 ₽/,
  },
  {
    situation: 'refusing the medical examination',
    query: 'отказ от медосвидетельствования',
    screenTitle: 'Статья 12.26',
    card: /Часть 1 \D+ Штраф 45 000 ₽ и Лишение прав 18–24 мес/,
  },
  {
    situation: 'carrying a child with no seat',
    query: 'ребенок без кресла',
    screenTitle: 'Статья 12.23',
    card: /Часть 3 \D+ Штраф 5 000 ₽/,
  },
  {
    situation: 'an unpaid fine',
    query: 'неоплаченный штраф',
    screenTitle: 'Статья 20.25',
    card: /Часть 1 .+ не менее 1 000 ₽ или Арест до 15 суток или Обязательные работы до 50 ч/,
  },
  {
    situation: 'driving while deprived of the licence',
    query: 'лишенный за рулем',
    screenTitle: 'Статья 12.7',
    card: /Часть 2 \D+ Штраф 30 000 ₽ или Арест до 15 суток или Обязательные работы 100–200 ч/,
  },
];

const GUIDE_CASES = [
  {
    name: 'the child guide shows the penalty for a school bus without a beacon',
    guide: /^Ребёнок$/,
    answers: [/^В автобусе/, /^Да/, /^Автобус без ремней/],
    expectedText: /ч\. 4 ст\. 12\.23 КоАП РФ \D+ Штраф 3 000 ₽/,
  },
  {
    name: 'the accident guide shows the penalty for blocking the road after a minor accident',
    guide: /^ДТП$/,
    answers: [/^Водитель уехал или не выполнил/, /^Не выставил знак/],
    expectedText: /ч\. 1 ст\. 12\.27 КоАП РФ \D+ Штраф 1 000 ₽/,
  },
  {
    name: 'the accident guide shows that a minor accident can be settled without the police',
    guide: /^ДТП$/,
    answers: [/^Повреждено только имущество/, /^Да/, /^Да/, /^Нет/, /^Нет/],
    expectedText: 'Европротокол: выплата до 100 000 ₽',
  },
];

for (const { situation, query, screenTitle, card } of SEARCH_CASES) {
  testInBrowser(`the first result shows the penalty for ${situation}`, async (page) => {
    await openFirstResult(page, query);

    await waitForVisibleText(page, screenTitle, card);
  });
}

for (const { name, guide, answers, expectedText } of GUIDE_CASES) {
  testInBrowser(name, async (page) => {
    await tapControl(page, guide);
    for (const answer of answers) await tapControl(page, answer);

    await waitForVisibleText(page, expectedText);
  });
}

testInBrowser('the speed guide shows the penalty for 107 km/h under a limit of 60', async (page) => {
  await tapControl(page, /^Скорость$/);
  await tapControl(page, /^60$/);
  await fillField(page, 'Измерено', '107');
  await tapControl(page, 'Далее');
  await tapControl(page, /^Сотрудник/);
  await tapControl(page, /^Нет/);

  await waitForVisibleText(page, /ч\. 3 ст\. 12\.9 КоАП РФ \D+41–60 км\/ч Штраф 1 500–2 250 ₽/);
});

testInBrowser('"12.8" on Home opens the article at its penalty with one tap', async (page) => {
  await openFirstResult(page, '12.8');

  await waitForVisibleText(page, 'Статья 12.8', /Часть 1 \D+ Штраф 45 000 ₽ и Лишение прав 18–24 мес/);
});
