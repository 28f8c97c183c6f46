// Symbols that a warning sign and a special sign share. Each is centred on x = 0 and stands on y = 0.
import { COLORS, fillPath, mirrorShape, translateShape } from '../svg';
import { drawPedestrian } from './people';

/** 126 wide and 25 high. */
export function drawSpeedHump(): string {
  return fillPath('M-63 0V-6.5H-45C-30 -6.5 -26 -25 0 -25S30 -6.5 45 -6.5H63V0Z', COLORS.black);
}

/** A pedestrian who walks to the left over three stripes; 110 wide and 107 high. */
export function drawCrossingPedestrian(): string {
  const sideStripe = fillPath('M-55 0L-43.5 -16H-33L-39 0Z', COLORS.black);
  const stripes = sideStripe + mirrorShape(sideStripe) + fillPath('M-7 0L-5 -16H5L7 0Z', COLORS.black);
  return stripes + translateShape(drawPedestrian(COLORS.black), 1.5, -56, 1.02);
}
