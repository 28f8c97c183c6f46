import type { Drawing } from '../../svg';
import { CONDITION_PLATES } from './conditions';
import { DISTANCE_PLATES } from './distances';
import { PARKING_PLATES } from './parking';
import { TIME_PLATES } from './times';
import { VEHICLE_PLATES } from './vehicles';

/** Group 8: supplementary plates. */
export const PLATES: Record<string, Drawing> = {
  ...DISTANCE_PLATES,
  ...VEHICLE_PLATES,
  ...TIME_PLATES,
  ...PARKING_PLATES,
  ...CONDITION_PLATES,
};
