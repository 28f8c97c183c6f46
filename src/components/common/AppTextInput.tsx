import { TextInput, type TextInputProps } from 'react-native';

import { useAppTheme } from '../../styles/theme';
import { NATURAL_LINE_HEIGHT } from '../../styles/tokens';

export function AppTextInput({ className = '', ...props }: TextInputProps) {
  const { tokens, dark } = useAppTheme();
  return (
    <TextInput
      placeholderTextColor={tokens.secondary}
      cursorColor={tokens.accent}
      keyboardAppearance={dark ? 'dark' : 'light'}
      className={`min-w-0 text-primary ${className}`}
      // With a line height, iOS draws a single-line input off centre and cuts off long text.
      style={props.multiline ? undefined : NATURAL_LINE_HEIGHT}
      {...props}
    />
  );
}
