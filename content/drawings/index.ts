import type { Drawing } from './svg';

/** The picture of every sign and marking, keyed by id (`sign:5.1`, `marking:1.1`). */
export const SIGN_DRAWINGS: Record<string, Drawing> = {};

/** Pictures that are not signs or markings, keyed by illustration id. */
export const ILLUSTRATIONS: Record<string, Drawing> = {};
