import { useState } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '../../styles/useTextWidth';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  placeholder: string;
  autoFocus?: boolean;
  onChangeText: (value: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ value, placeholder, autoFocus, onChangeText, onSubmit }: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isLargeText = useIsLargeText();
  return (
    <View
      className={`mx-4 mb-2.5 min-h-12 flex-row items-center rounded-card border pl-2.5 ${isFocused ? 'border-accent' : 'border-outline'}`}
    >
      <Icon name="magnify" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        placeholder={isLargeText ? 'Поиск' : placeholder}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="flex-1 py-3 pl-1.5 font-regular text-body"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="secondary"
          label="Очистить"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
