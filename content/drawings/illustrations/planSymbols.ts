// Road users and arrows as seen from above.
import { drawCurvedArrow, type Point } from '../pictograms/arrows';
import { drawPedestrian } from '../pictograms/people';
import {
  COLORS,
  drawCircle,
  drawRectangle,
  fillPath,
  mirrorShape,
  strokeDashedPath,
  strokePath,
  translateShape,
} from '../svg';
import { drawOfficerWithArmUp } from './gestures';
import { drawArm, HAND_WITH_BATON, OPEN_HAND } from './officerParts';
import { PALETTE } from './palette';

const { red, white, yellow } = COLORS;
const { graphite, permitted, skin, uniform, vest } = PALETTE;

export type ControllerPose = 'armsOut' | 'armForward' | 'armUp';

/** The arguments of `drawCurvedArrow`. */
export type Route = readonly [shaftPath: string, headBase: Point, heading: number];

/** Heads up, with the middle of its front bumper at the origin; 42 by 82. */
export function drawCarTop(): string {
  const body = fillPath('M-21 18Q-21 0 0 0T21 18V68Q21 82 8 82H-8Q-21 82 -21 68Z', uniform);
  const windows = fillPath(
    'M-16 26Q0 18 16 26L13 38Q0 35 -13 38ZM-13 62Q0 65 13 62L15 71Q0 76 -15 71Z',
    white,
  );
  const side =
    fillPath('M18 32V64L15.5 59V41Z', white) +
    drawRectangle(19, 27, 7, 4.5, uniform, 2) +
    strokePath('M10 4.5Q15 6 17 10', white, 3, 'round');
  return body + windows + side + mirrorShape(side);
}

/** Heads up, with the middle of its front at the origin; 38 by 126. */
export function drawTramTop(): string {
  const body = fillPath('M-19 20Q-19 0 -7 0H7Q19 0 19 20V106Q19 126 7 126H-7Q-19 126 -19 106Z', yellow);
  const windscreen = fillPath('M-14 18Q-13 6 -5 6H5Q13 6 14 18Q0 14 -14 18Z', graphite);
  const sideWindows = strokeDashedPath('M-16 24V108M16 24V108', graphite, 3, 13, 4);
  const roof = drawRectangle(-11.5, 22, 23, 88, white, 4);
  const pantograph = strokePath('M0 34L9 50L0 66L-9 50ZM-14 50H14', graphite, 2.6, 'round');
  return (
    body + windscreen + sideWindows + roof + pantograph + drawRectangle(-7, 76, 14, 24, PALETTE.steel, 2)
  );
}

export function drawCarArrow(route: Route): string {
  return drawCurvedArrow(...route, { color: permitted, shaftWidth: 10, headWidth: 28, headLength: 22 });
}

/** A hollow arrow, whose two edges resemble rails. */
export function drawTramArrow(route: Route): string {
  return (
    drawCurvedArrow(...route, { color: permitted, shaftWidth: 16, headWidth: 38, headLength: 29 }) +
    drawCurvedArrow(...route, { color: white, shaftWidth: 7, headWidth: 7, headLength: 8 })
  );
}

/** A dotted arrow with two heads, along the x axis. */
export function drawPedestrianArrow(halfLength: number): string {
  const head = fillPath(`M${halfLength} 0l-20 -13v26Z`, permitted);
  const dots = `<g stroke-dasharray="0 14">${strokePath(`M0 0H${halfLength - 24}`, permitted, 9, 'round')}</g>`;
  return head + dots + mirrorShape(head + dots);
}

export function drawPedestrianBadge(mayCross: boolean): string {
  const color = mayCross ? permitted : red;
  const disc = drawCircle(0, 0, 25, white) + drawCircle(0, 0, 22.5, color);
  if (mayCross) return disc + translateShape(drawPedestrian(white), 0, -1, 0.35);
  const pedestrian = translateShape(drawPedestrian(graphite), 0, -0.5, 0.32);
  return disc + drawCircle(0, 0, 18.5, white) + pedestrian + strokePath('M-15 -15L15 15', red, 3.5);
}

/**
 * Faces the bottom of the drawing, so the right arm is on the left, and stands on a disc that points the same way.
 * A raised arm is not visible from above, so that pose is drawn from the front.
 */
export function drawControllerTop(pose: ControllerPose): string {
  if (pose === 'armUp')
    return drawCircle(0, 0, 112, white) + translateShape(drawOfficerWithArmUp(), 4, -107, 0.355);
  const disc = fillPath('M0 76L-38 35A52 52 0 1 1 38 35Z', white);
  const arms =
    pose === 'armsOut'
      ? mirrorShape(drawArm(50, 0, 0, HAND_WITH_BATON)) + drawArm(50, 0, 0, OPEN_HAND)
      : drawArm(-78, 0, 90, HAND_WITH_BATON);
  const shoulders = drawRectangle(-42, -14, 84, 28, uniform, 14) + drawRectangle(-31, -20, 62, 38, vest, 14);
  const face = drawCircle(0, 20, 15, skin) + fillPath('M-5 33L0 42L5 33Z', skin);
  const cap =
    fillPath('M-17 4Q-17 27 0 27T17 4Z', graphite) +
    drawCircle(0, 1, 18, red) +
    drawCircle(0, -3, 19, uniform);
  return disc + translateShape(arms, 0, 0, 0.43) + shoulders + face + cap;
}
