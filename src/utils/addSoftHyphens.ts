const LONG_WORD = /[а-яё]{12,}/gi;
/** A vowel before one consonant and a vowel always ends a syllable. The word keeps three letters on its last line. */
const SYLLABLE_END = /([а-яё][аеёиоуыэюя])(?=[бвгджзклмнпрстфхцчшщ][аеёиоуыэюя][а-яё])/gi;

/** Lets a word that is wider than a narrow tile break with a hyphen. */
export function addSoftHyphens(text: string): string {
  return text.replace(LONG_WORD, (word) => word.replace(SYLLABLE_END, '$1\u00AD'));
}
