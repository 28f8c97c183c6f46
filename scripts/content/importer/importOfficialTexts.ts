import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { AuthoredSource } from '../loadAuthoredContent';
import { parseArticles, parseItems, parseOrder, parseStandard } from './parseActs';
import { parseCode } from './parseCode';
import { parseFaults, parseRules } from './parseRules';
import { parseMarkings, parseSigns } from './parseSigns';
import { readParagraphs, type Paragraph } from './readParagraphs';
import type { OfficialProvisions } from './splitBlocks';

export type Layout = AuthoredSource['layout'];

/** Provisions by source id. */
export type OfficialTexts = Map<string, OfficialProvisions>;

const PARSERS: Record<Layout, (paragraphs: Paragraph[]) => OfficialProvisions> = {
  code: parseCode,
  rules: parseRules,
  faults: parseFaults,
  signs: parseSigns,
  markings: parseMarkings,
  items: parseItems,
  order: parseOrder,
  articles: parseArticles,
  standard: parseStandard,
};

export function parseOfficialText(source: string, layout: Layout): OfficialProvisions {
  return PARSERS[layout](readParagraphs(source));
}

/** Returns null when `directory` does not exist. A source whose file is missing has no entry. */
export function importOfficialTexts(directory: string, sources: AuthoredSource[]): OfficialTexts | null {
  if (!existsSync(directory)) return null;
  const officialTexts: OfficialTexts = new Map();
  for (const { id, layout } of sources) {
    const filePath = path.join(directory, `${id}.txt`);
    if (existsSync(filePath))
      officialTexts.set(id, parseOfficialText(readFileSync(filePath, 'utf8'), layout));
  }
  return officialTexts;
}
