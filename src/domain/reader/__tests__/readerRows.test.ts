import { getAct } from '../../../../test/factories/content';
import type { ActSection } from '../../../types/provisions';
import { createReaderRows, getRowText } from '../readerRows';

const section: ActSection = {
  id: 'act:order-264:1',
  number: '1',
  title: 'Заголовок',
  notice: 'Изменён',
  summary: 'Пересказ.',
  text: 'Первый абзац.\nА | Б\n1 | 2',
  searchTerms: [],
};

function listRowTexts(mode: 'official' | 'summary', overrides: Partial<ActSection> = {}) {
  return createReaderRows({ ...getAct('act:order-264'), sections: [{ ...section, ...overrides }] }, mode).map(
    getRowText,
  );
}

it('makes a searchable row of the title with its notice, of each paragraph and of each table', () => {
  expect(listRowTexts('official')).toEqual(['Заголовок\nИзменён', 'Первый абзац.', 'А\nБ\n1\n2']);
});

it('uses the summary in summary mode', () => {
  expect(listRowTexts('summary').slice(1)).toEqual(['Пересказ.']);
});

it('falls back to the summary where the official text is not bundled', () => {
  expect(listRowTexts('official', { text: null }).slice(1)).toEqual(['Пересказ.']);
});
