import { getEditDistance } from '../text/getEditDistance';

export interface LexiconEntry {
  text: string;
  termId: number;
  /** One bit per distinct letter of `text`. */
  letterMask: number;
}

function getLetterMask(text: string): number {
  let letterMask = 0;
  for (let offset = 0; offset < text.length; offset += 1) letterMask |= 1 << (text.charCodeAt(offset) % 32);
  return letterMask;
}

function hasAtMostBits(mask: number, bitCount: number): boolean {
  let remainingBits = mask;
  for (let count = 0; count < bitCount; count += 1) remainingBits &= remainingBits - 1;
  return remainingBits === 0;
}

function appendToBucket<Key>(buckets: Map<Key, LexiconEntry[]>, key: Key, entry: LexiconEntry): void {
  const bucket = buckets.get(key);
  if (bucket) bucket.push(entry);
  else buckets.set(key, [entry]);
}

/** Maps strings to term ids, with lookup by prefix and by edit distance. */
export class Lexicon {
  readonly termIds = new Map<string, number>();
  private readonly entriesByInitial = new Map<string, LexiconEntry[]>();
  private readonly entriesByLength = new Map<number, LexiconEntry[]>();

  addEntry(text: string, termId: number): void {
    const entry = { text, termId, letterMask: getLetterMask(text) };
    this.termIds.set(text, termId);
    appendToBucket(this.entriesByInitial, text.charAt(0), entry);
    appendToBucket(this.entriesByLength, text.length, entry);
  }

  findByPrefix(prefix: string): LexiconEntry[] {
    return (this.entriesByInitial.get(prefix.charAt(0)) ?? []).filter(({ text }) => text.startsWith(prefix));
  }

  findSimilar(text: string, maxDistance: number): { entry: LexiconEntry; distance: number }[] {
    const letterMask = getLetterMask(text);
    const matches = [];
    for (let length = text.length - maxDistance; length <= text.length + maxDistance; length += 1) {
      for (const entry of this.entriesByLength.get(length) ?? []) {
        // An edit adds at most one letter and removes at most one, which rules out most entries cheaply.
        if (!hasAtMostBits(entry.letterMask & ~letterMask, maxDistance)) continue;
        if (!hasAtMostBits(letterMask & ~entry.letterMask, maxDistance)) continue;
        const distance = getEditDistance(text, entry.text, maxDistance);
        if (distance <= maxDistance) matches.push({ entry, distance });
      }
    }
    return matches;
  }
}
