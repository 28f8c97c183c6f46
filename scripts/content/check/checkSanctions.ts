import type { Penalty, Sanction } from '../../../src/types/penalties';
import type { ContentError } from '../contentError';
import { getPartId, TRAFFIC_CHAPTER } from '../ids';
import type { Project } from '../loadProject';
import type { CheckResult } from './checkResult';
import { parseSanction } from './parseSanction';

const SOLE_TRADER_NOTE =
  /без образования юридического лица, несут административную ответственность как юридические/;

function describePenalty({ kind, ...fields }: Penalty): string {
  // The confiscated item is in our own words.
  const entries = Object.entries(fields).filter(([name, value]) => value && name !== 'item');
  return [kind, ...entries.map(([name, value]) => `${name}=${value}`).sort()].join(' ');
}

/** One line a subject. Two sanctions that mean the same have the same line, in whatever order they are written. */
function describeSanctions(sanctions: Sanction[]): string[] {
  return sanctions.map(({ subject, alternatives }) => {
    const descriptions = alternatives.map(
      ({ penalties, condition }) =>
        penalties.map(describePenalty).sort().join(' and ') + (condition ? ` if ${condition}` : ''),
    );
    return `${subject}: ${descriptions.sort().join(' or ')}`;
  });
}

/** Our `sanctions` may spell out that an owner can be a company, or that a note equates sole traders with one. */
function listImpliedSanctions(sanctions: Sanction[], articleText: string): Sanction[] {
  return sanctions.flatMap((sanction): Sanction[] => {
    if (sanction.subject === 'owner') return [{ ...sanction, subject: 'legalEntity' }];
    const coversSoleTraders = sanction.subject === 'legalEntity' && SOLE_TRADER_NOTE.test(articleText);
    return coversSoleTraders ? [{ ...sanction, subject: 'soleTrader' }] : [];
  });
}

/** A sanction that names no subject may be written for citizens when the offence itself names them. */
function narrowSubject(sanction: Sanction, partText: string, ourSanctions: Sanction[]): Sanction {
  const isNarrowed = /граждан/.test(partText) && ourSanctions.some(({ subject }) => subject === 'citizen');
  return sanction.subject === 'unspecified' && isNarrowed ? { ...sanction, subject: 'citizen' } : sanction;
}

/** Compares each part's `sanctions` with its official sanction: subjects, alternatives, conditions and bounds. */
export function checkSanctions({ authored, wordings }: Project): CheckResult {
  const errors: ContentError[] = [];
  let trafficPartCount = 0;
  let otherPartCount = 0;
  for (const article of authored.articles) {
    const articleText = wordings.get(`${article.code}:${article.number}`)?.text ?? '';
    for (const part of article.parts) {
      const id = getPartId(article, part.label);
      const wording = wordings.get(id);
      if (!wording) continue;
      const officialSanctions = parseSanction(wording.text).map((sanction) =>
        narrowSubject(sanction, wording.text, part.sanctions),
      );
      const expected = describeSanctions(officialSanctions);
      const allowed = [
        ...expected,
        ...describeSanctions(listImpliedSanctions(officialSanctions, articleText)),
      ];
      const actual = describeSanctions(part.sanctions);
      const differences = [
        ...expected.filter((line) => !actual.includes(line)).map((line) => `the law has "${line}"`),
        ...actual.filter((line) => !allowed.includes(line)).map((line) => `we have "${line}"`),
      ];
      if (differences.length > 0)
        errors.push({ file: article.file, id, field: 'sanctions', message: differences.join('; ') });
      if (expected.length === 0) continue;
      if (article.code === 'admin' && article.chapter === TRAFFIC_CHAPTER) trafficPartCount += 1;
      else otherPartCount += 1;
    }
  }
  return { summary: `${trafficPartCount} parts of chapter 12 and ${otherPartCount} other parts`, errors };
}
