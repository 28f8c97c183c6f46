/** Lowercases `text` and replaces «ё» with «е». Character offsets do not change. */
export function foldText(text: string): string {
  return text.toLowerCase().replace(/ё/g, 'е');
}

/** Splits at every separator character, so the result has empty strings and a word's offset can be summed. */
export function splitWords(foldedText: string): string[] {
  return foldedText.split(/[^а-яa-z0-9]/);
}

/** Splits a list of words that is written as one string. */
export function parseWordList(wordList: string): string[] {
  return wordList.trim().split(/\s+/);
}
