import type { RulesetParams } from '../../types/meta';
import type { Penalty, Sanction, SanctionCondition } from '../../types/penalties';

export function listPenalties(sanctions: Sanction[]): Penalty[] {
  return sanctions.flatMap((sanction) =>
    sanction.alternatives.flatMap((alternative) => alternative.penalties),
  );
}

/** Returns undefined when no sanction has a fine in rubles. */
export function getLowestFine(sanctions: Sanction[]): number | undefined {
  const amounts = listPenalties(sanctions).flatMap((penalty) =>
    penalty.kind === 'fine' ? [penalty.minRubles] : [],
  );
  return amounts.length > 0 ? Math.min(...amounts) : undefined;
}

/** True when the sanctions have a fine, and only for an offence recorded by camera. */
export function isFineCameraOnly(sanctions: Sanction[]): boolean {
  const fineAlternatives = sanctions
    .flatMap(({ alternatives }) => alternatives)
    .filter(({ penalties }) => penalties.some(({ kind }) => kind === 'fine'));
  return fineAlternatives.length > 0 && fineAlternatives.every(({ condition }) => condition === 'camera');
}

function narrowSanction(
  sanction: Sanction,
  condition: SanctionCondition | 'notCamera',
  rulesetParams: RulesetParams,
): Sanction {
  const { alternatives } = sanction;
  if (condition === 'notCamera') {
    return {
      ...sanction,
      alternatives: alternatives.filter((alternative) => alternative.condition !== 'camera'),
    };
  }
  if (condition === 'cannotBeArrested') {
    const withoutArrest = alternatives.filter(({ penalties }) =>
      penalties.every(({ kind }) => kind !== 'arrest'),
    );
    return { ...sanction, alternatives: withoutArrest };
  }
  // A camera-recorded offence always gets the lowest fine (article 4.1, part 3.1).
  const rubles = getLowestFine([sanction]) ?? rulesetParams.cameraDefaultFineRubles;
  return {
    ...sanction,
    alternatives: [{ condition, penalties: [{ kind: 'fine', minRubles: rubles, maxRubles: rubles }] }],
  };
}

/** Keeps only the penalties that can be imposed under `condition`. */
export function narrowSanctions(
  sanctions: Sanction[],
  condition: SanctionCondition | 'notCamera' | undefined,
  rulesetParams: RulesetParams,
): Sanction[] {
  return condition
    ? sanctions.map((sanction) => narrowSanction(sanction, condition, rulesetParams))
    : sanctions;
}
