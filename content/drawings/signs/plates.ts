import type { Drawing } from '../svg';
import { CONDITION_PLATES } from './plates/conditions';
import { DISTANCE_PLATES } from './plates/distances';
import { PARKING_PLATES } from './plates/parking';
import { TIME_PLATES } from './plates/times';
import { VEHICLE_PLATES } from './plates/vehicles';

/** Group 8: supplementary plates. */
export const PLATES: Record<string, Drawing> = {
  ...DISTANCE_PLATES,
  ...VEHICLE_PLATES,
  ...TIME_PLATES,
  ...PARKING_PLATES,
  ...CONDITION_PLATES,
};
