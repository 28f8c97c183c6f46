import { STOP_TERM_ID, type Vocabulary } from '../indexing/Vocabulary';
import { foldText } from '../text/foldText';
import { stemWord } from '../text/stemWord';
import { NEGATION_STEM, STOP_WORDS } from '../text/stopWords';
import { isCitationKeyword } from './parseCitationQuery';

const MAX_QUERY_LENGTH = 200;

function createLetterMap(sourceLetters: string, targetLetters: string): Map<string, string> {
  return new Map([...sourceLetters].map((letter, index) => [letter, targetLetters.charAt(index)]));
}

const KEYBOARD_LETTERS = createLetterMap(
  'qwertyuiop[]asdfghjkl;\'zxcvbnm,.`{}:"<>~',
  'йцукенгшщзхъфывапролджэячсмитьбюехъжэбюе',
);
const LOOKALIKE_LETTERS = createLetterMap('abcehkmoptxyë', 'авсенкмортхуе');

/** A run of letters and of the punctuation keys that carry Russian letters. */
const KEY_RUN_PATTERN = /[a-zëа-я[\];',.`{}:"<>~]+/g;

function replaceLetters(text: string, letters: Map<string, string>): string {
  return [...text].map((letter) => letters.get(letter) ?? letter).join('');
}

export interface NormalizedQuery {
  text: string;
  /** True when the layout or the spelling was changed, beyond case and look-alike letters. */
  isCorrected: boolean;
}

/** Joins two neighbors that spell one known word: «евро протокол», «штраф стоянка». */
function joinSplitWords(vocabulary: Vocabulary, text: string): string {
  const { termIds } = vocabulary.words;
  return text.replace(/([а-я]+)[ -](?=([а-я]{3,}))/g, (match, head: string, tail: string) => {
    if (STOP_WORDS.has(head) || stemWord(head) === NEGATION_STEM) return match;
    const termId = vocabulary.findTermId(head + tail);
    const isNewTerm =
      termId !== undefined && termId !== STOP_TERM_ID && termId !== vocabulary.findTermId(head);
    // Two real words are joined only into a form that the content has: «двух сторон» stays apart.
    const isPlausible = termIds.has(head + tail) || !termIds.has(head) || !termIds.has(tail);
    return isNewTerm && isPlausible && !STOP_WORDS.has(tail) ? head : match;
  });
}

/** Folds `query` and rewrites in Cyrillic what was typed in the Latin layout or with Latin look-alike letters. */
export function normalizeQuery(vocabulary: Vocabulary, query: string): NormalizedQuery {
  // After composition, the remaining combining marks are stress accents.
  const composedQuery = query.slice(0, MAX_QUERY_LENGTH).normalize('NFC');
  const foldedQuery = foldText(composedQuery.replace(/[\u0300-\u036f\u00ad\u200b]/g, ''));
  const hasCyrillic = /[а-я]/.test(foldedQuery);
  const isKnown = (word: string) => isCitationKeyword(word) || vocabulary.findTermId(word) !== undefined;

  let isLayoutCorrected = false;
  const cyrillicQuery = foldedQuery.replace(KEY_RUN_PATTERN, (run) => {
    if (!/[a-zë]/.test(run)) return run;
    if (/[а-я]/.test(run)) return replaceLetters(run, LOOKALIKE_LETTERS);

    // A final "." or "," is either a letter («ю», «б») or punctuation.
    const bareRun = run.replace(/^[^a-z]+|[^a-z]+$/g, '');
    const retypedRun = replaceLetters(run, KEYBOARD_LETTERS);
    const retypedBareRun = replaceLetters(bareRun, KEYBOARD_LETTERS);
    const knownRetyping = isKnown(retypedRun)
      ? retypedRun
      : isKnown(retypedBareRun) && run.replace(bareRun, retypedBareRun);

    if (hasCyrillic || !knownRetyping) {
      const lookalikeWord = replaceLetters(bareRun, LOOKALIKE_LETTERS);
      if (/^[а-я]+$/.test(lookalikeWord) && isKnown(lookalikeWord))
        return run.replace(bareRun, lookalikeWord);
      if (vocabulary.words.termIds.has(run) && (hasCyrillic || run.length > 1)) return run;
    }
    isLayoutCorrected = true;
    return knownRetyping || retypedRun;
  });
  // «вьезд» and «подьем» have the soft sign in place of the hard one.
  const spelledQuery = cyrillicQuery.replace(/(^| )(в|с|об|от|под|раз|пред)ь(?=[ея])/g, '$1$2ъ');
  const text = joinSplitWords(vocabulary, spelledQuery);
  return { text, isCorrected: isLayoutCorrected || text !== cyrillicQuery };
}
