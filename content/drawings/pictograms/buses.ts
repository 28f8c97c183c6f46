// Bus views of the lane signs, centred on the origin in a 100 by 100 box.
import { drawCircle, drawRectangle, fillPath, mirrorShape } from '../svg';
import { drawWheel, fillRoundedPath } from './parts';

/** 80 wide and 100 high. */
export function drawBusRear(color: string, background: string): string {
  const body = fillPath('M-40 -36Q-40 -50 -26 -50H26Q40 -50 40 -36V27Q40 32 35 32H-35Q-40 32 -40 27Z', color);
  const window = fillPath(
    'M-34 -35Q-34 -44 -25 -44H25Q34 -44 34 -35V-18Q34 -14 30 -14H-30Q-34 -14 -34 -18Z',
    background,
  );
  const wheel = fillPath('M25 36H37V44A6 6 0 0 1 25 44Z', color);
  return body + window + wheel + mirrorShape(wheel);
}

/** 80 wide and 100 high. */
export function drawBusFront(color: string, background: string): string {
  const lamp = drawCircle(27, 13, 6, background);
  return drawBusRear(color, background) + lamp + mirrorShape(lamp);
}

/** The front half of a bus that faces left, cut off at the right edge of the box; 80 high. */
export function drawBusFrontHalf(color: string, background: string): string {
  const body = fillPath('M50 -40H-27Q-34 -40 -37 -34L-50 -12V17Q-50 25 -42 25H50Z', color);
  const windscreen = fillRoundedPath('M-38.5 -15.5L-29.5 -31.5H-19.5V-15.5Z', background, 3);
  const windows =
    drawRectangle(-10, -34.5, 31, 22, background, 4) +
    fillPath('M50 -34.5H32Q28 -34.5 28 -30.5V-16.5Q28 -12.5 32 -12.5H50Z', background);
  return body + windscreen + windows + drawWheel(-20, 25, 15, color, background);
}
