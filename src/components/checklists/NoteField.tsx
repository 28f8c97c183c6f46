import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';

interface NoteFieldProps {
  label: string;
  initialNote: string;
  maxLength: number;
  onChange: (note: string) => void;
  onFocus: () => void;
}

/** Owns the typed text, so that neither a slow nor a failed write changes what the user sees. */
export function NoteField({ label, initialNote, maxLength, onChange, onFocus }: NoteFieldProps) {
  const [note, setNote] = useState(initialNote);
  const isFull = note.length >= maxLength;

  function changeNote(nextNote: string) {
    setNote(nextNote);
    onChange(nextNote);
  }

  return (
    <View className="gap-1">
      <AppTextInput
        aria-label={label}
        value={note}
        placeholder="Заметка"
        multiline
        autoFocus={initialNote === ''}
        maxLength={maxLength}
        textAlignVertical="top"
        onChangeText={changeNote}
        onFocus={onFocus}
        className="max-h-[160px] min-h-20 rounded-chip border border-outline p-3 font-regular text-body"
      />
      <AppText size="caption" tone={isFull ? 'danger' : 'secondary'} className="text-right">
        {isFull ? `Не больше ${maxLength} знаков` : `${note.length} из ${maxLength}`}
      </AppText>
    </View>
  );
}
