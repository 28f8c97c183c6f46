export const LIGHT_COLORS = {
  page: '#FFFFFF',
  surface: '#F4F4F4',
  bar: '#EEEEEE',
  border: '#DADADA',
  outline: '#767676',
  primary: '#313131',
  secondary: '#5C5C5C',
  button: '#3A3A3A',
  onButton: '#FFFFFF',
  accent: '#75591F',
  fine: '#75591F',
  fineTint: '#FAEEBA',
  danger: '#B4232E',
  dangerTint: '#FFE7E7',
  success: '#2F6B20',
  successTint: '#E8F8E8',
  plate: '#FFFFFF',
  backdrop: '#00000080',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

export const DARK_COLORS: Colors = {
  page: '#2C2C2C',
  surface: '#3A3A3A',
  bar: '#3A3A3A',
  border: '#525252',
  outline: '#909090',
  primary: '#E8E8E8',
  secondary: '#B8B8B8',
  button: '#C9A86B',
  onButton: '#2C2C2C',
  accent: '#D4B77F',
  fine: '#FFC45C',
  fineTint: '#4A3F1E',
  danger: '#FF9AA0',
  dangerTint: '#4D2B2E',
  success: '#8FCB7B',
  successTint: '#2A3F26',
  plate: '#FFFFFF',
  backdrop: '#000000A6',
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heavy: 'Inter_700Bold',
};

/** As a `style`, cancels the line height that a text size class sets on a phone. */
export const NATURAL_LINE_HEIGHT = { lineHeight: undefined };

export const GUTTER = 16;
export const CARD_RADIUS = 12;
export const SHEET_RADIUS = 25;
