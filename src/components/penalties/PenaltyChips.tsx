import { View } from 'react-native';

import type { Sanction, SanctionCondition, Subject } from '../../types/penalties';
import { describePenalty, SUBJECT_NAMES } from '../../utils/formatPenalty';
import { splitSharedPenalty } from '../../utils/splitSharedPenalty';
import { AppText } from '../common/AppText';
import { TINTED_TONES } from './tones';

const CONDITION_PREFIXES: Record<SanctionCondition, string> = {
  camera: 'с камеры ',
  cannotBeArrested: 'если арест невозможен ',
};
/** A row is read as the driver's penalty unless it names the subject. */
const IMPLIED_SUBJECTS: Subject[] = ['unspecified', 'citizen', 'driver'];

function Connective({ text }: { text: string }) {
  return (
    <AppText size="caption" tone="secondary">
      {text}
    </AppText>
  );
}

/** One subject's penalties on a line or two, for a list row. */
export function PenaltyChips({ sanction }: { sanction: Sanction }) {
  const { alternatives, sharedPenalty } = splitSharedPenalty(sanction);
  const chips = alternatives.flatMap(({ penalties, condition }, alternativeIndex) =>
    penalties.map((penalty, penaltyIndex) => ({
      ...describePenalty(penalty),
      prefix: condition ? CONDITION_PREFIXES[condition] : '',
      conjunction: penaltyIndex > 0 ? 'и' : alternativeIndex > 0 ? 'или' : undefined,
    })),
  );
  if (sharedPenalty) chips.push({ ...describePenalty(sharedPenalty), prefix: '', conjunction: 'и всегда' });

  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {!IMPLIED_SUBJECTS.includes(sanction.subject) && (
        <Connective text={`${SUBJECT_NAMES[sanction.subject]}:`} />
      )}
      {chips.map(({ compact, tone, prefix, conjunction }, index) => (
        <View key={index} className="max-w-full flex-row items-center gap-1.5">
          {conjunction && <Connective text={conjunction} />}
          <View className={`shrink rounded-badge px-2 py-1 ${TINTED_TONES[tone].className}`}>
            <AppText size="caption" weight="strong" tone={TINTED_TONES[tone].textTone}>
              {prefix + compact}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
