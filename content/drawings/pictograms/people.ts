// Each pictogram is centred on the origin and fits a 100 by 100 box.
import { drawCircle, fillPath, rotateShape, strokePath, translateShape } from '../svg';
import { fillRoundedPath } from './parts';

/** Draws an egg-shaped head. A positive `tiltDegrees` turns the chin to the left. */
function drawHead(x: number, y: number, scale: number, tiltDegrees: number, color: string): string {
  const outline = fillPath(
    'M0 -10C5 -10 8 -6 8 -1.5C8 4 4.5 10 0 10S-8 4 -8 -1.5C-8 -6 -5 -10 0 -10Z',
    color,
  );
  return translateShape(rotateShape(outline, tiltDegrees), x, y, scale);
}

/** Walks to the left; 56 wide and 100 high. */
export function drawPedestrian(color: string, background: string): string {
  const farArm = strokePath('M-8 -10L-21.5 3.5', color, 7.5, 'round');
  const farLeg = strokePath('M2 8L23.5 45.4', color, 9.2, 'round');
  const gaps = strokePath('M-8.5 -20V2M11 3L-4 18', background, 3.6);
  const torso = fillRoundedPath('M-6 -24.5L2.5 -29.5L7 -27V1.5L-14 22.5L-20.5 18L-6 2Z', color, 1.5);
  const nearArm = strokePath('M3 -27L20 -17.5V1', color, 7.5, 'round');
  const nearLeg = strokePath('M0 3L-17.5 20.5L-23.4 45.4', color, 9.2, 'round');
  return farArm + farLeg + gaps + torso + nearArm + nearLeg + drawHead(-1, -41, 1.02, 50, color);
}

function drawYoungerChild(color: string, background: string): string {
  const farArm = strokePath('M-30 4L-40.5 10.5L-46.5 0', color, 6.6, 'round');
  const farLeg = strokePath('M-18 16L-9.5 30.5H-6', color, 7.4, 'round');
  const gaps = strokePath('M-34 -1L-26 12M-9 13L-24 22.5', background, 4.6);
  const torso = fillRoundedPath('M-29.5 -1L-24 -9.5L-21 -5L-13.5 8.5L-14.5 13L-23 14Z', color, 1.2);
  const raisedArm = strokePath('M-25.5 -3L-12.5 -26.5', color, 6.6, 'round');
  const nearLeg = strokePath('M-17 10.5L-28 17.5L-40.5 38.5', color, 8, 'round');
  return farArm + farLeg + gaps + torso + raisedArm + nearLeg + drawHead(-33.5, -15.5, 0.88, 22, color);
}

function drawOlderChild(color: string, background: string): string {
  const farArm = strokePath('M8 -15L-0.5 0.5L-13.5 -7.5', color, 7.2, 'round');
  const farLeg = strokePath('M24 5L33.5 22L45.5 15', color, 8.2, 'round');
  const gaps = strokePath('M5 -20L16 -1M32 2.5L17 11.5', background, 5);
  const torso = fillRoundedPath('M7.5 -19L13 -25.5L19 -19L28.5 -1.5L27 3.5L17.5 1Z', color, 1.4);
  const nearArm = strokePath('M14 -23.3H22.5L28.5 -14', color, 7, 'round');
  const nearLeg = strokePath('M24.5 0.5L3.5 13V38.3', color, 8.6, 'round');
  return farArm + farLeg + gaps + torso + nearArm + nearLeg + drawHead(3.5, -33, 1, 25, color);
}

/** Two children running to the left; 100 wide and 86 high. */
export function drawChildren(color: string, background: string): string {
  return drawYoungerChild(color, background) + drawOlderChild(color, background);
}

/** Digs a heap on the right; 100 wide and 88 high. */
export function drawRoadWorker(color: string, background: string): string {
  const farLeg = strokePath('M-32 5L-30 17L-43 39.3', color, 9.4, 'round');
  const gap = strokePath('M-40 1.5L-20 13', background, 4.6);
  const torso = fillRoundedPath('M-22 -22L-17.5 -28.5L-10.5 -21L-24 2L-33 4.5L-35.5 0Z', color, 1.6);
  const nearLeg = strokePath('M-31 0L-8.5 13V39.3', color, 9.4, 'round');
  const rearArm = strokePath('M-20 -26H-35L-45.5 -8', color, 8.4, 'round');
  const frontArm = strokePath('M-13 -19.5L-3.5 13', color, 8.4, 'round');
  const shovel = strokePath('M-45 -10L25 29', color, 3.4);
  const heap = fillPath('M-2.5 44C3 35 10 33 16 30S27 20 31.5 12.5L50 44Z', color);
  const head = drawHead(-6, -33.5, 1.07, -25, color);
  return farLeg + gap + torso + nearLeg + rearArm + frontArm + shovel + heap + head;
}

/** Faces right; 86 wide and 100 high. */
export function drawWheelchair(color: string, _background: string): string {
  const head = drawCircle(-19, -41, 9, color);
  const body = strokePath('M-18.5 -36L-14.5 4H14.5L27.5 31L41 25', color, 7.6);
  const arm = strokePath('M-16 -11H8', color, 6.4);
  const wheel = strokePath('M-22.5 -9.5A29.5 29.5 0 1 0 17.5 25', color, 5.6);
  return head + body + arm + wheel;
}
