import { BEACONS } from './illustrations/beacons';
import { GESTURE_PLANS } from './illustrations/gesturePlans';
import { GESTURES } from './illustrations/gestures';
import { IDENTIFICATION_MARKS } from './illustrations/identificationMarks';
import { LICENCE_CATEGORIES } from './illustrations/licenceCategories';
import { MARKINGS } from './markings';
import { INFORMATION_SIGNS } from './signs/information';
import { MANDATORY_SIGNS } from './signs/mandatory';
import { PLATES } from './signs/plates';
import { PRIORITY_SIGNS } from './signs/priority';
import { PROHIBITORY_SIGNS } from './signs/prohibitory';
import { SERVICE_SIGNS } from './signs/service';
import { SPECIAL_SIGNS } from './signs/special';
import { WARNING_SIGNS } from './signs/warning';
import type { Drawing } from './svg';

/** The picture of every sign and marking, keyed by id (`sign:5.1`, `marking:1.1`). */
export const SIGN_DRAWINGS: Record<string, Drawing> = {
  ...WARNING_SIGNS,
  ...PRIORITY_SIGNS,
  ...PROHIBITORY_SIGNS,
  ...MANDATORY_SIGNS,
  ...SPECIAL_SIGNS,
  ...INFORMATION_SIGNS,
  ...SERVICE_SIGNS,
  ...PLATES,
  ...MARKINGS,
};

/** Pictures that are not signs or markings, keyed by illustration id. */
export const ILLUSTRATIONS: Record<string, Drawing> = {
  ...GESTURES,
  ...GESTURE_PLANS,
  ...IDENTIFICATION_MARKS,
  ...BEACONS,
  ...LICENCE_CATEGORIES,
};
