import { View } from 'react-native';

import type { Wording, WordingMode } from '../../types/provisions';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import type { LinkContext } from './LinkedText';
import { RichText } from './RichText';

export const WORDING_NAMES = { official: 'Официальный текст', summary: 'Изложение' };

function WordingLabel({ mode }: { mode: WordingMode }) {
  return (
    <AppText size="caption" weight="strong" tone="secondary">
      {WORDING_NAMES[mode]}
    </AppText>
  );
}

interface WordingSwitchProps {
  mode: WordingMode;
  /** Absent when the official text is not bundled, which leaves only the label. */
  onChange?: (mode: WordingMode) => void;
}

export function WordingSwitch({ mode, onChange }: WordingSwitchProps) {
  if (!onChange) return <WordingLabel mode={mode} />;
  const options = (['official', 'summary'] as const).map((value) => ({ value, label: WORDING_NAMES[value] }));
  return <SegmentedControl label="Вид текста" options={options} selectedValue={mode} onSelect={onChange} />;
}

/** The official text or our summary, always under the label that says which it is. */
export function WordingText({
  wording,
  mode,
  ...linkContext
}: LinkContext & { wording: Wording; mode: WordingMode }) {
  const officialText = mode === 'official' ? wording.text : null;
  return (
    <View className="gap-1">
      <WordingLabel mode={officialText === null ? 'summary' : 'official'} />
      <RichText text={officialText ?? wording.summary} {...linkContext} />
    </View>
  );
}
