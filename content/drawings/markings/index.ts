import type { Drawing } from '../svg';
import { LINE_MARKINGS } from './lines';
import { SYMBOL_MARKINGS } from './symbols';
import { VERTICAL_MARKINGS } from './vertical';

export const MARKINGS: Record<string, Drawing> = {
  ...LINE_MARKINGS,
  ...SYMBOL_MARKINGS,
  ...VERTICAL_MARKINGS,
};
