import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useAppTheme } from '../../styles/theme';
import type { ColorRole } from '../../styles/tokens';

interface IconProps {
  /** A Material Community icon name. */
  name: string;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 24, color = 'primary' }: IconProps) {
  const { tokens } = useAppTheme();
  const glyphName = name as keyof typeof MaterialCommunityIcons.glyphMap;
  return <MaterialCommunityIcons name={glyphName} size={size} color={tokens[color]} aria-hidden />;
}
