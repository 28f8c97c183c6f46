import type { Alternative, Penalty, Sanction } from '../types/penalties';

/**
 * Separates the additional penalty that every alternative ends with, such as the ban that follows each criminal
 * penalty, so that a screen shows it once.
 */
export function splitSharedPenalty({ alternatives }: Sanction): {
  alternatives: Alternative[];
  sharedPenalty?: Penalty;
} {
  const additionalPenalties = alternatives.map(({ penalties }) => penalties.slice(1));
  const [sharedPenalty, ...otherPenalties] = additionalPenalties[0] ?? [];
  const isShared =
    alternatives.length > 1 &&
    otherPenalties.length === 0 &&
    new Set(additionalPenalties.map((penalties) => JSON.stringify(penalties))).size === 1;
  if (!sharedPenalty || !isShared) return { alternatives };

  const mainAlternatives = alternatives.map((alternative) => ({
    ...alternative,
    penalties: alternative.penalties.slice(0, 1),
  }));
  return { alternatives: mainAlternatives, sharedPenalty };
}
