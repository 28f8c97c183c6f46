import type { Drawing } from '../../svg';
import { DETOUR_SIGNS } from './detours';
import { DIRECTION_SIGNS } from './directions';
import { FACILITY_SIGNS } from './facilities';

/** Group 6: information signs. */
export const INFORMATION_SIGNS: Record<string, Drawing> = {
  ...FACILITY_SIGNS,
  ...DIRECTION_SIGNS,
  ...DETOUR_SIGNS,
};
