// Symbols of prohibitory signs, centred on the origin.
import { COLORS, drawCircle, fillPath, strokePath } from '../svg';

/** A bulb horn with its bell on the left; 100 wide and 54 high. */
export function drawHorn(color: string): string {
  const bell = fillPath(
    'M-45 -27C-41 -15 -34 -11 -24 -11V-6.5C-34 -6.5 -41 -2 -45 10Q-54.5 -8.5 -45 -27Z',
    color,
  );
  const tube = strokePath('M-26 -8.75H6A16.4 16.4 0 0 1 6 24H-22A9.5 9.5 0 0 1 -22 5H34', color, 4.5);
  return bell + tube + drawCircle(40.5, 5, 9.5, color);
}

/** A burst that rises from its base at y = 33; 100 wide and 66 high. */
export function drawExplosion(): string {
  const burst = fillPath(
    'M-25 33L-50 6L-24 13L-39 -18L-17 -9L-9 -33L10 -11L35 -29L25 9L50 -3L20 33Z',
    COLORS.orange,
  );
  const core = fillPath('M-10 25L-17 4L-9 8L-9.5 -6L-2 4L6 -7V7L13 2L5 25L-2 22Z', COLORS.red);
  return burst + core;
}
