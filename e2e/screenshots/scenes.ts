import type { Page } from 'playwright-core';

import {
  answerQuestions,
  fillField,
  openResult,
  pickDate,
  scrollList,
  tapControl,
  typeQuery,
} from '../support/actions';
import type { PageOptions } from '../support/startPreview';

export interface Scene {
  options?: PageOptions;
  /** Starts on Home of a fresh install and calls `capture` in each state. */
  run(page: Page, capture: (name: string) => Promise<void>): Promise<void>;
}

const tapBack = (page: Page) => tapControl(page, 'Назад');
const tapTab = (page: Page, name: string) => tapControl(page, name, 'tab');

export const SCENES: Record<string, Scene> = {
  search: {
    async run(page, capture) {
      await capture('home');
      await tapTab(page, 'Поиск');
      await capture('start');
      for (const [name, query] of Object.entries({
        words: 'обгон',
        corrected: 'njybhjdrf',
        nothing: 'фывфывфыв',
      })) {
        await typeQuery(page, query);
        await capture(name);
      }
      await openResult(page, 'кирпич', /Знак 3\.1/);
      await tapBack(page);
      await typeQuery(page, '');
      await capture('recents');
    },
  },
  codes: {
    async run(page, capture) {
      await tapControl(page, 'Кодексы');
      await capture('list');
      await tapControl(page, 'УК РФ', 'radio');
      await tapControl(page, /^264\.1/);
      await capture('criminal');
      await scrollList(page, 900);
      await capture('criminal-elements');
      await tapBack(page);
      await tapBack(page);
      await openResult(page, '12.8', /^12\.8 ч\. 1/);
      await capture('article');
      await tapControl(page, 'Примечание');
      await capture('note');
      await tapBack(page);
      await openResult(page, '12.23 ч3', /^12\.23 ч\. 3/);
      await capture('subjects');
      await tapBack(page);
      await openResult(page, 'ст 27.12', /^27\.12 /);
      await capture('procedural');
    },
  },
  rules: {
    async run(page, capture) {
      await tapControl(page, /^ПДД/);
      await capture('sections');
      await tapControl(page, /^1 Общие/);
      await capture('section');
      await tapControl(page, /^1\.2 /);
      await capture('glossary');
      await tapBack(page);
      await typeQuery(page, 'фывфывфыв');
      await capture('no-match');
      await tapBack(page);
      await openResult(page, '8.11', /^8\.11 /);
      await capture('clause');
      await tapBack(page);
      await openResult(page, '13.11(1)', /^13\.11\(1\)/);
      await capture('clause-with-signs');
    },
  },
  signs: {
    async run(page, capture) {
      await tapControl(page, /^Знаки/);
      await tapControl(page, 'Запрещающие');
      await capture('grid');
      await tapControl(page, /^Разметка$/);
      await capture('markings');
      await typeQuery(page, '3.27');
      await capture('other-groups');
      await tapControl(page, /^3\.27/);
      await capture('sign');
      await scrollList(page, 700);
      await capture('sign-details');
    },
  },
  fines: {
    async run(page, capture) {
      await tapTab(page, 'Штрафы');
      await capture('table');
      await tapControl(page, 'Сортировка: Лишение');
      await capture('sorted');
      await tapControl(page, 'Фильтры');
      await tapControl(page, /^Арест$/);
      await tapControl(page, /^Юрлица$/);
      await capture('filters');
      await tapControl(page, 'Показать:');
      await capture('no-match');
    },
  },
  calculator: {
    options: { preparePage: (page) => page.clock.setFixedTime('2026-03-05T12:00:00') },
    async run(page, capture) {
      await tapControl(page, 'Калькулятор');
      await capture('empty');
      await fillField(page, 'Сумма', '5 000');
      await pickDate(page, 'Постановление', '2026-03-01');
      await capture('discount');
      await scrollList(page, 900);
      await capture('non-payment');
      await tapControl(page, 'Статья:');
      await typeQuery(page, '12.8');
      await capture('part-picker');
      await tapControl(page, /^12\.8 ч\. 1/);
      await pickDate(page, 'Постановление', '2025-06-02');
      await capture('overdue');
      await pickDate(page, 'Дата нарушения', '2025-05-20');
      await scrollList(page, 2000);
      await capture('limitation');
      await pickDate(page, 'Копия получена', '2025-05-30');
      await fillField(page, 'Сумма', '5000,50');
      await capture('errors');
    },
  },
  guides: {
    async run(page, capture) {
      await tapControl(page, 'Скорость');
      await tapControl(page, 'Далее');
      await capture('speed-errors');
      await tapControl(page, /^60$/);
      await fillField(page, 'Измерено', '107');
      await tapControl(page, 'Далее');
      await capture('question');
      await tapControl(page, /^Сотрудник/);
      await tapControl(page, /^Нет/);
      await capture('result');
      await scrollList(page, 900);
      await capture('steps');
    },
  },
  topics: {
    async run(page, capture) {
      await tapControl(page, /^Темы/);
      await capture('list');
      for (const [name, title] of Object.entries({
        gestures: /регулировщика/,
        speed: /скорост/i,
        categories: /Категории/,
      })) {
        await tapControl(page, title);
        await capture(name);
        await scrollList(page, 750);
        await capture(`${name}-body`);
        await tapBack(page);
      }
    },
  },
  library: {
    async run(page, capture) {
      await tapControl(page, 'Библиотека');
      await capture('list');
      await tapControl(page, /Приказ № 264/);
      await capture('reader');
      await tapControl(page, 'Содержание');
      await capture('contents');
      await tapControl(page, 'Закрыть');
      await tapControl(page, 'Найти в документе');
      await typeQuery(page, '818');
      await capture('find');
      await tapBack(page);
      await tapBack(page);
      await openResult(page, 'размер выбоины гост', /ГОСТ Р 50597/);
      await scrollList(page, 300);
      await capture('table');
    },
  },
  checklists: {
    async run(page, capture) {
      await tapControl(page, 'Чек-листы');
      await capture('empty');
      await tapControl(page, 'Проверка водителя');
      await page.getByRole('checkbox').first().click();
      await page
        .getByRole('button', { name: /^Подсказка/ })
        .nth(1)
        .click();
      await capture('run');
      await page
        .getByRole('button', { name: /^Нарушение:/ })
        .nth(1)
        .click();
      await page
        .getByRole('button', { name: /^Добавить заметку/ })
        .nth(3)
        .click();
      await fillField(page, 'Заметка', 'Со слов водителя, документы остались дома');
      await capture('violation');
      await tapBack(page);
      await capture('in-progress');
      await tapControl(page, 'Продолжить');
      await tapControl(page, /^Завершить$/);
      await capture('finish-dialog');
      await tapControl(page, 'Да, завершить');
      await capture('summary');
    },
  },
  quizzes: {
    async run(page, capture) {
      await tapControl(page, 'Тесты');
      await tapControl(page, 'История');
      await capture('no-history');
      await tapBack(page);
      await tapControl(page, /^Знаки$/);
      await tapControl(page, 'На время', 'switch');
      await capture('setup');
      await tapControl(page, 'Начать тест');
      await capture('question');
      await page.getByRole('radio').first().click();
      await capture('answered');
      await tapControl(page, 'Далее');
      await answerQuestions(page, 9);
      await capture('result');
      await tapControl(page, 'Новый тест');
      await tapControl(page, 'История');
      await capture('history');
    },
  },
  settings: {
    async run(page, capture) {
      await tapTab(page, 'Избранное');
      await capture('no-favorites');
      await tapTab(page, 'Главная');
      for (const [query, row] of [
        ['12.6', /^12\.6/],
        ['знак 3.27', /Знак 3\.27/],
        ['пдд 10.2', /^10\.2/],
      ] as const) {
        await openResult(page, query, row);
        await tapControl(page, 'Добавить в избранное');
        await tapBack(page);
      }
      await tapTab(page, 'Избранное');
      await capture('favorites');
      await tapTab(page, 'Настройки');
      await capture('form');
      await tapControl(page, 'Удалить мои данные');
      await capture('clear-dialog');
      await tapControl(page, 'Отмена');
      await tapControl(page, 'Источники и редакции');
      await page.context().setOffline(true);
      await tapControl(page, /^КоАП РФ/);
      await capture('sources-offline');
    },
  },
  faults: {
    options: {
      query: 'storage=unavailable',
      preparePage: (page) => page.clock.setFixedTime('2028-01-10T12:00:00'),
    },
    async run(page, capture) {
      await capture('stale-and-no-storage');
      await tapTab(page, 'Избранное');
      await capture('no-storage');
    },
  },
};
