import { TextInput, type TextInputProps } from 'react-native';

import { useAppTheme } from '../../styles/theme';

export function AppTextInput({ className = '', ...props }: TextInputProps) {
  const { tokens, dark } = useAppTheme();
  return (
    <TextInput
      placeholderTextColor={tokens.secondary}
      cursorColor={tokens.accent}
      keyboardAppearance={dark ? 'dark' : 'light'}
      className={`min-w-0 text-primary ${className}`}
      {...props}
    />
  );
}
