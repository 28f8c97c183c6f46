import { fillPath, fillRoundedPath, scaleShape } from '../svg';

/** Seen from above, flying to the right, with its wing root at the origin; 103 long and 119 across the wings. */
export function drawAirplane(color: string): string {
  const wing = fillRoundedPath('M17 4L-27 59H-35L-8 14Q-5 8 -10 4Z', color, 0.5);
  const tailplane = fillRoundedPath('M-26 3L-37 16H-43L-37 3Z', color, 0.5);
  const fuselage = fillPath('M-38 -3.5L-10 -5H52C62 -5 62 5 52 5H-10L-38 3.5Z', color);
  return fuselage + wing + tailplane + scaleShape(wing + tailplane, 1, -1);
}
