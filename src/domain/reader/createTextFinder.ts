import type { TextRange } from '../../types/catalog';

export const MIN_FIND_LENGTH = 2;

const EQUIVALENT_CHARACTERS = ['её', '-–—', '"«»“”'];

function createCharacterPattern(character: string): string {
  if (character === ' ') return '\\s+';
  const equivalents = EQUIVALENT_CHARACTERS.find((characters) => characters.includes(character));
  return equivalents ? `[${equivalents}]` : character.replace(/[.*+?^${}()|[\]\\]/, '\\$&');
}

/** Returns a function that finds `query` literally, ignoring case, ё, spacing and the kind of dash or quote. */
export function createTextFinder(query: string): (text: string) => TextRange[] {
  const phrase = query.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
  if (phrase.length < MIN_FIND_LENGTH) return () => [];

  const pattern = new RegExp([...phrase].map(createCharacterPattern).join(''), 'gi');
  return (text) =>
    [...text.matchAll(pattern)].map((match) => ({ start: match.index, end: match.index + match[0].length }));
}
