// Vehicles that only the licence categories need. Each faces left, is centred on x = 0 and stands on y = 0.
import { drawCircle, drawRectangle, fillPath, fillRoundedPath, repeatShape, strokePath } from '../svg';
import { drawWheel } from './wheel';

function drawWheels(positions: number[], radius: number, color: string, background: string): string {
  return positions.map((x) => drawWheel(x, -radius, radius, color, background)).join('');
}

/** A quadricycle with a closed cabin; 100 long. */
export function drawQuadricycle(color: string, background: string): string {
  const body = fillPath(
    'M-50 -12V-24Q-49 -35 -36 -39C-26 -58 -14 -70 8 -70H26C42 -70 50 -44 50 -26V-12Z',
    color,
  );
  const window = fillRoundedPath(
    'M-25 -42C-17 -56 -8 -63 8 -63H14V-42ZM22 -63H25C33 -63 38 -53 40 -42H22Z',
    background,
    1.5,
  );
  const lamp = drawCircle(-42, -30, 3, background);
  return body + window + lamp + drawWheels([-30, 31], 12.5, color, background);
}

/** A three-axle truck; 130 long. */
export function drawHeavyTruck(color: string, background: string): string {
  const cab = fillPath(
    'M-65 -12V-34L-61 -54Q-60 -58 -55 -58H-38Q-35 -58 -35 -55V-18H65V-8H-61Q-65 -8 -65 -12Z',
    color,
  );
  const window = fillRoundedPath('M-59 -38L-56 -51H-42V-38Z', background, 1.6);
  return (
    cab + window + drawRectangle(-32, -66, 97, 45, color, 3) + drawWheels([-46, 24, 46], 9, color, background)
  );
}

/** A full-size bus; 150 long. */
export function drawCityBus(color: string, background: string): string {
  const body = fillPath(
    'M-75 -11V-26L-72 -45Q-71 -50 -65 -50H69Q75 -50 75 -44V-11Q75 -7 71 -7H-71Q-75 -7 -75 -11Z',
    color,
  );
  const windscreen = fillRoundedPath('M-70 -25L-67.5 -43H-56V-28Z', background, 1.5);
  const windows = repeatShape(6, (index) =>
    drawRectangle(-51 + 20.7 * index, -44.5, 17.5, 16, background, 2),
  );
  return body + windscreen + windows + drawWheels([-46, 42], 8.5, color, background);
}

/** `drawCityBus` with its two poles under the wire. */
export function drawTrolleybus(color: string, background: string): string {
  const poles = strokePath('M-6 -55L52 -78M10 -55L68 -78', color, 2.6, 'round');
  const wire = strokePath('M14 -79.5H75', color, 1.6);
  return drawCityBus(color, background) + drawRectangle(-18, -57, 38, 5.5, color, 2) + poles + wire;
}

/** A box trailer with `axleCount` axles, whose drawbar begins at x = 0 instead of being centred. */
export function drawBoxTrailer(
  length: number,
  height: number,
  axleCount: 1 | 2,
  color: string,
  background: string,
): string {
  const boxLeft = 10;
  const axles = axleCount === 1 ? [boxLeft + length / 2] : [boxLeft + 14, boxLeft + length - 14];
  return (
    strokePath(`M-2 -12.5H${boxLeft + 2}`, color, 3) +
    drawRectangle(boxLeft, -height, length, height - 9, color, 3) +
    drawWheels(axles, 8.5, color, background)
  );
}
