import type { RulesetParams } from '../../types/meta';
import type { SanctionCondition } from '../../types/penalties';
import type { Part } from '../../types/provisions';
import { isFineCameraOnly, narrowSanctions } from './sanctions';

function assignBody(part: Part, body: 'police' | 'court'): Part {
  if (part.jurisdiction !== 'both') return part;
  const limitation = part.limitation.filter((period) => (period.body ?? body) === body);
  return { ...part, jurisdiction: body, jurisdictionNote: undefined, limitation };
}

/** Returns `part` with only the penalties, body, limitation period and escalation that apply under `condition`. */
export function narrowPart(
  part: Part,
  condition: SanctionCondition | 'notCamera' | undefined,
  rulesetParams: RulesetParams,
): Part {
  const narrowedPart = { ...part, sanctions: narrowSanctions(part.sanctions, condition, rulesetParams) };
  if (condition === 'camera') {
    // A camera case brings only a fine, so it never goes to a judge or leads to a criminal charge.
    return {
      ...assignBody(narrowedPart, 'police'),
      repeat: part.repeat.filter((id) => !id.startsWith('criminal:')),
    };
  }
  // Without the camera such a part leaves only deprivation, which only a judge imposes.
  return condition === 'notCamera' && isFineCameraOnly(part.sanctions)
    ? assignBody(narrowedPart, 'court')
    : narrowedPart;
}
