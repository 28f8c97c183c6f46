import type { Drawing } from '../../svg';
import { LANE_SIGNS } from './lanes';
import { PLACE_SIGNS } from './places';
import { ROAD_SIGNS } from './roads';
import { ZONE_SIGNS } from './zones';

/** Group 5: signs of special regulations. */
export const SPECIAL_SIGNS: Record<string, Drawing> = {
  ...ROAD_SIGNS,
  ...LANE_SIGNS,
  ...PLACE_SIGNS,
  ...ZONE_SIGNS,
};
