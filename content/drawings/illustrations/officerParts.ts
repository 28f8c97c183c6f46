// Parts shared by every view of the traffic controller.
import {
  COLORS,
  drawRectangle,
  fillPath,
  repeatShape,
  rotateShape,
  strokePath,
  translateShape,
} from '../svg';
import { PALETTE } from './palette';

const { black } = COLORS;
const { reflector, skin, skinShade, uniform } = PALETTE;

// The arm points along the x axis from the shoulder joint at the origin, and the hands from the wrist.
const SLEEVE_LENGTH = 132;

export const OPEN_HAND =
  fillPath('M-2 -7Q6 -9 10 -13L17 -17Q22 -18 20 -13L16 -8L32 -6Q38 -4 37 0Q36 5 30 6L14 9Q5 9 -2 7Z', skin) +
  strokePath('M23 -2H34M23 2.4H33', skinShade, 1, 'round');

export const HAND_WITH_BATON =
  strokePath('M10 0H36', black, 8, 'round') +
  drawRectangle(28, -7.5, 80, 15, black, 5) +
  repeatShape(3, (index) => drawRectangle(39 + 24 * index, -5.7, 12, 11.4, reflector)) +
  fillPath('M-2 -7Q6 -11 14 -11H19Q26 -10 26 -3V4Q25 11 18 11H12Q5 10 -2 7Z', skin) +
  strokePath('M12 -4H23M13 3V9M18.5 3V9', skinShade, 1.2, 'round');

/** An arm from the shoulder joint at (`x`, `y`). It points right at 0 degrees and down at 90. */
export function drawArm(
  x: number,
  y: number,
  degrees: number,
  hand: string,
  color: string = uniform,
): string {
  const sleeve = fillPath(
    `M0 -17Q36 -17 68 -14L${SLEEVE_LENGTH} -11V11L68 14Q36 17 0 17A17 17 0 0 1 0 -17Z`,
    color,
  );
  const cuffBands = fillPath('M100 -12.5l7 0.3v24.4l-7 0.3ZM112 -12l7 0.4v23.2l-7 0.4Z', reflector);
  const outline = strokePath('M96 -12L124 -10.7M96 12L124 10.7', color, 1.4);
  return translateShape(
    rotateShape(translateShape(hand, SLEEVE_LENGTH, 0) + sleeve + cuffBands + outline, degrees),
    x,
    y,
  );
}
