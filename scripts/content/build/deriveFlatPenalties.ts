import { listPenalties } from '../../../src/domain/fines/sanctions';
import type { Sanction, Subject } from '../../../src/types/penalties';
import type { Part } from '../../../src/types/provisions';

type FlatPenalties = Pick<
  Part,
  Extract<keyof Part, `fine${string}` | `deprivationMonths${string}` | 'arrestDaysMax'>
>;

const CITIZEN_SUBJECTS: Subject[] = ['unspecified', 'citizen', 'driver', 'owner'];

function findMin(values: number[]): number | undefined {
  return values.length > 0 ? Math.min(...values) : undefined;
}

function findMax(values: number[]): number | undefined {
  return values.length > 0 ? Math.max(...values) : undefined;
}

/** The spec's flat fields: the bounds over all alternatives, including the conditional ones. */
export function deriveFlatPenalties(sanctions: Sanction[]): FlatPenalties {
  const listFineBounds = (subjects: Subject[]) =>
    listPenalties(sanctions.filter(({ subject }) => subjects.includes(subject))).flatMap((penalty) =>
      penalty.kind === 'fine' ? [penalty.minRubles, penalty.maxRubles] : [],
    );
  const penalties = listPenalties(sanctions);
  const deprivations = penalties.flatMap((penalty) => (penalty.kind === 'deprivation' ? [penalty] : []));
  return {
    fineCitizenMin: findMin(listFineBounds(CITIZEN_SUBJECTS)),
    fineCitizenMax: findMax(listFineBounds(CITIZEN_SUBJECTS)),
    fineOfficialMin: findMin(listFineBounds(['official'])),
    fineOfficialMax: findMax(listFineBounds(['official'])),
    fineLegalMin: findMin(listFineBounds(['legalEntity'])),
    fineLegalMax: findMax(listFineBounds(['legalEntity'])),
    deprivationMonthsMin: findMin(deprivations.flatMap(({ minMonths }) => minMonths ?? [])),
    deprivationMonthsMax: findMax(deprivations.map(({ maxMonths }) => maxMonths)),
    arrestDaysMax: findMax(
      penalties.flatMap((penalty) => (penalty.kind === 'arrest' ? [penalty.maxDays] : [])),
    ),
  };
}
