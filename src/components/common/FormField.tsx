import type { ReactNode } from 'react';
import { Pressable, View, type TextInputProps } from 'react-native';

import { useIsNarrow } from '../../styles/useTextWidth';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface FieldProps {
  label: string;
  error?: string;
}

function FieldFrame({ error, children }: { error?: string; children: ReactNode }) {
  return (
    <View className="gap-1">
      <View
        className={`min-h-[59px] flex-row items-center rounded-card border ${error ? 'border-danger' : 'border-outline'}`}
      >
        {children}
      </View>
      {error && (
        <AppText role="alert" size="caption" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

export function TextField({ label, error, ...inputProps }: FieldProps & TextInputProps) {
  return (
    <FieldFrame error={error}>
      <View className="flex-1">
        <AppText size="caption" tone="secondary" className="pointer-events-none px-3 pt-2" aria-hidden>
          {label}
        </AppText>
        <AppTextInput
          aria-label={label}
          className="-mt-5 px-3 pb-2 pt-5 font-strong text-heading"
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}

interface PickerFieldProps extends FieldProps {
  value?: string;
  placeholder?: string;
  icon: string;
  onPress: () => void;
  /** Makes the value optional. */
  onClear?: () => void;
}

export function PickerField({ label, error, value, placeholder, icon, onPress, onClear }: PickerFieldProps) {
  const hasRoomForIcon = !useIsNarrow();
  const canClear = value !== undefined && onClear !== undefined;
  return (
    <FieldFrame error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={onPress}
        className={`flex-1 flex-row items-center py-2 pl-3 active:opacity-60 ${canClear ? '' : 'pr-2.5'}`}
      >
        <View className="flex-1">
          <AppText size="caption" tone="secondary">
            {label}
          </AppText>
          <AppText
            size="heading"
            weight={value ? 'strong' : 'regular'}
            tone={value ? 'primary' : 'secondary'}
          >
            {value ?? placeholder}
          </AppText>
        </View>
        {!canClear && hasRoomForIcon && <Icon name={icon} size={20} color="secondary" />}
      </Pressable>
      {canClear && (
        <IconButton icon="close" size={20} color="secondary" label={`Очистить: ${label}`} onPress={onClear} />
      )}
    </FieldFrame>
  );
}
