// Each pictogram is centred on the origin and fits a 100 by 100 box.
import { drawCircle, drawRectangle, fillPath, rotateShape, strokePath, translateShape } from '../svg';

/** Draws an egg-shaped head. A positive `tiltDegrees` turns the chin to the left. */
function drawHead(x: number, y: number, scale: number, tiltDegrees: number, color: string): string {
  const outline = fillPath(
    'M0 -10C5 -10 8 -6 8 -1.5C8 4 4.5 10 0 10S-8 4 -8 -1.5C-8 -6 -5 -10 0 -10Z',
    color,
  );
  return translateShape(rotateShape(outline, tiltDegrees), x, y, scale);
}

/** Walks to the left; 56 wide and 100 high. */
export function drawPedestrian(color: string): string {
  const farArm = fillPath('M-10 -13.5V-3L-19 6A3.7 3.7 0 0 1 -24.3 0.8Z', color);
  const farLeg = fillPath('M7 7.5L27.4 43A4.6 4.6 0 0 1 19.4 47.6L0.3 14.2Z', color);
  const nearArm =
    'M1 -30.7Q2.8 -31.7 4.6 -30.7L22 -20.7Q24 -19.5 24 -17V1A3.8 3.8 0 0 1 16.4 1V-15.3L8.4 -20';
  const nearLeg =
    'V0.5Q8.4 2.5 7 3.9L-13 23.5L-18.8 46.5A4.6 4.6 0 0 1 -27.8 44.3L-21.8 20.3Q-21.4 18.5 -20 17L-7.5 2.5';
  const chest = 'V-23.5Q-7.5 -25.8 -5.5 -27Z';
  return farArm + farLeg + fillPath(nearArm + nearLeg + chest, color) + drawHead(-1, -41, 1.02, 50, color);
}

/** Runs to the left with one arm raised; 75 wide and 100 high. */
export function drawPlayingChild(color: string): string {
  const farArm = fillPath(
    'M-33.5 2.5L-30.3 8L-39.5 13.4Q-42 14.8 -43.5 12.3L-49.5 2A3.3 3.3 0 0 1 -43.8 -1.3L-39.6 6Z',
    color,
  );
  const farLeg = fillPath(
    'M-13.5 16.5L-7.8 26.5H0.5A3.75 3.75 0 0 1 0.5 34H-10.5Q-12.3 34 -13.3 32.4L-20 20.5Z',
    color,
  );
  const raisedArm = 'M-30 -2L-15.4 -28.2A3.3 3.3 0 0 1 -9.6 -25L-20.5 -5';
  const nearLeg =
    'L-13 8Q-11 12 -14.5 14L-25.5 20.5L-37 40.5A4 4 0 0 1 -44 36.5L-32 16.3Q-31.2 15 -30 14.3L-24.5 11';
  const chest = 'L-30 1.5Q-31 -0.2 -30 -2Z';
  const child =
    farArm + farLeg + fillPath(raisedArm + nearLeg + chest, color) + drawHead(-33.5, -15.5, 0.88, 22, color);
  return translateShape(child, 31, -8.5, 1.38);
}

function drawOlderChild(color: string): string {
  const farArm = fillPath(
    'M5 -15.5L9 -8.5L2.5 2.8Q0.8 5.4 -2 3.8L-12.7 -2.5A3.6 3.6 0 0 1 -9.1 -8.8L-1.7 -4.4Z',
    color,
  );
  const farLeg = fillPath('M29 6.5L35 16.5L46 10L50 17L35 25.7Q32 27.4 30.3 24.5L22 10.5Z', color);
  const nearArm = 'M7 -20.5L10.5 -25.5Q11.5 -27 13.5 -27H24L28.5 -19.5H19';
  const nearLeg = 'L29 -2Q31 2.5 27 5L8 15.8V38.3A4.3 4.3 0 0 1 -0.6 38.3V13Q-0.6 10.5 1.5 9.3L17 0.3';
  const chest = 'L7 -17Q6 -18.8 7 -20.5Z';
  return farArm + farLeg + fillPath(nearArm + nearLeg + chest, color) + drawHead(3.5, -33, 1, 25, color);
}

/** Two children running to the left; 100 wide and 86 high. */
export function drawChildren(color: string, background: string): string {
  const youngerChild = translateShape(drawPlayingChild(color), -22.5, 6.2, 0.725);
  const gapBehindLeg = drawRectangle(-3, 25, 9, 10, background);
  return youngerChild + gapBehindLeg + drawOlderChild(color);
}

/** Digs a heap on the right; 100 wide and 88 high. */
export function drawRoadWorker(color: string): string {
  const farLeg = fillPath('M-36.5 5L-26.5 11L-25.5 17L-39 41.6A4.7 4.7 0 0 1 -47.2 37L-35 16Z', color);
  const rearArm = 'M-24.5 -22H-33L-42 -6A4.2 4.2 0 0 1 -49.4 -10L-39 -28.2Q-37.8 -30.3 -35.5 -30.3H-20';
  const frontArm = 'Q-18 -30.3 -16.5 -28.8L-10.5 -22.8Q-9.3 -21.6 -8.8 -19.5L0.5 12Q1.5 17 -3.8 18';
  const nearLeg = 'V39.3A4.7 4.7 0 0 1 -13.2 39.3V15.7L-34.5 3.5Q-38 1.3 -36 -2.2Z';
  const gapUnderArm = 'M-15.5 -13L-22.5 -0.5L-9.5 7Z';
  const torso = fillPath(rearArm + frontArm + nearLeg + gapUnderArm, color);
  const shovel = strokePath('M-45 -10L25 29', color, 3.4);
  const heap = fillPath('M-2.5 44C3 35 10 33 16 30S27 20 31.5 12.5L50 44Z', color);
  return farLeg + torso + shovel + heap + drawHead(-6, -33.5, 1.07, -25, color);
}

/** Faces right; 86 wide and 100 high. */
export function drawWheelchair(color: string): string {
  const head = drawCircle(-19, -41, 9, color);
  const body = strokePath('M-18.5 -36L-14.5 4H14.5L27.5 31L41 25', color, 7.6);
  const arm = strokePath('M-16 -11H8', color, 6.4);
  const wheel = strokePath('M-22.5 -9.5A29.5 29.5 0 1 0 17.5 25', color, 5.6);
  return head + body + arm + wheel;
}
