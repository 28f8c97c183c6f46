import { findHighlights } from '../findHighlights';
import { searchContent } from '../searchContent';
import { bundledIndex } from './searchFixtures';

function listHighlightedWords(query: string, text: string): string[] {
  const { highlightTerms } = searchContent(bundledIndex, query);
  return findHighlights(text, highlightTerms).map(({ start, end }) => text.slice(start, end));
}

describe('findHighlights', () => {
  it('highlights whole words in any form, in text order', () => {
    expect(listHighlightedWords('перекресток обгон', 'Обгоны на Перекрёстках')).toEqual([
      'Обгоны',
      'Перекрёстках',
    ]);
  });

  it('highlights the word that a prefix completes to', () => {
    expect(listHighlightedWords('тонир', 'Тонировка стёкол')).toEqual(['Тонировка']);
  });

  it('highlights a synonym of several words only where they are adjacent', () => {
    expect(listHighlightedWords('европротокол', 'ДТП: извещение о ДТП')).toEqual(['извещение', 'ДТП']);
  });

  it('does not highlight the words of a question', () => {
    expect(listHighlightedWords('какой штраф за ремень', 'Какой штраф за ремень')).toEqual(['ремень']);
  });

  it('highlights a whole number, and not a longer one', () => {
    expect(listHighlightedWords('п 13.11.1', '13.11(1), 13.11 и 113.11.1')).toEqual(['13.11(1)']);
  });
});
