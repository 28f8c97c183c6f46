import type { TextRange } from '../../types/catalog';
import { foldText } from './text/foldText';
import { stemWord } from './text/stemWord';
import { STOP_WORDS } from './text/stopWords';

const TOKEN_PATTERN = /\d+(?:[.,]\d+|\(\d+\))*|[а-яa-z][а-яa-z0-9]*/g;

interface Token extends TextRange {
  /** The stem of a word, or the segments of a number joined with spaces. */
  term: string;
}

function scanTokens(text: string): Token[] {
  return [...foldText(text).matchAll(TOKEN_PATTERN)].flatMap(({ 0: word, index: start }) => {
    if (STOP_WORDS.has(word)) return [];
    const term = /^\d/.test(word) ? word.replace(/\D+/g, ' ').trim() : stemWord(word);
    return [{ start, end: start + word.length, term }];
  });
}

/** Finds the whole words and numbers of `text` that match `highlightTerms`, sorted and not overlapping. */
export function findHighlights(text: string, highlightTerms: string[]): TextRange[] {
  if (highlightTerms.length === 0) return [];

  const terms = new Set(highlightTerms);
  const maxTokenCount = Math.max(...highlightTerms.map((term) => term.split(' ').length));
  const tokens = scanTokens(text);
  const isHighlighted = tokens.map(() => false);
  tokens.forEach((_, start) => {
    for (let end = start + 1; end <= Math.min(start + maxTokenCount, tokens.length); end += 1) {
      const sequence = tokens.slice(start, end).map((token) => token.term);
      if (terms.has(sequence.join(' '))) isHighlighted.fill(true, start, end);
    }
  });
  return tokens.filter((_, index) => isHighlighted[index]).map(({ start, end }) => ({ start, end }));
}
