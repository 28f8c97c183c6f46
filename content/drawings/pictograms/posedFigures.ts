// People built from a `Pose`. Each faces left, is centred on the origin and fits a 100 by 100 box.
import { buildEllipsePath, fillPath, fillRoundedPath, rotateShape, strokePath } from '../svg';

/** Limbs are centre lines and `torso` is an outline, all as path data. */
interface Pose {
  head: { x: number; y: number; radiusX: number; radiusY: number; tiltDegrees: number };
  torso: string;
  nearArm: string;
  farArm: string;
  nearLeg: string;
  farLeg: string;
  armWidth: number;
  legWidth: number;
}

const TORSO_ROUNDING = 1.5;
const FAR_LIMB_GAP = 1.7;

function drawFigure(pose: Pose, color: string, background: string): string {
  const drawNearSide = (fill: string, margin: number) =>
    fillRoundedPath(pose.torso, fill, TORSO_ROUNDING + margin) +
    strokePath(pose.nearArm, fill, pose.armWidth + 2 * margin, 'round') +
    strokePath(pose.nearLeg, fill, pose.legWidth + 2 * margin, 'round');
  const farSide =
    strokePath(pose.farArm, color, pose.armWidth, 'round') +
    strokePath(pose.farLeg, color, pose.legWidth, 'round');
  const { x, y, radiusX, radiusY, tiltDegrees } = pose.head;
  const head = rotateShape(fillPath(buildEllipsePath(x, y, radiusX, radiusY), color), tiltDegrees, x, y);
  return farSide + drawNearSide(background, FAR_LIMB_GAP) + drawNearSide(color, 0) + head;
}

const STAIRS_UPPER_BODY = {
  head: { x: -2.5, y: -42, radiusX: 7.4, radiusY: 8.6, tiltDegrees: 45 },
  torso: 'M-5 -26.5L3 -31.5L4.5 -29L6.3 -4.5L-1.5 -3Z',
  nearArm: 'M3.3 -29.6L18 -20.5L20 -6',
  armWidth: 6.8,
  legWidth: 8.4,
};

export function drawDescendingPedestrian(color: string, background: string): string {
  const limbs = { farArm: 'M-4 -17L-18 -2', nearLeg: 'M3.6 -4.3L-9.5 16L3.5 37', farLeg: 'M-7 19L-17 46' };
  return drawFigure({ ...STAIRS_UPPER_BODY, ...limbs }, color, background);
}

export function drawClimbingPedestrian(color: string, background: string): string {
  const limbs = { farArm: 'M-4 -17.5L-20 -9.5', nearLeg: 'M3.6 -4.8L-19 7V28', farLeg: 'M1.5 -2L8 37' };
  return drawFigure({ ...STAIRS_UPPER_BODY, ...limbs }, color, background);
}

export function drawRunner(color: string, background: string): string {
  const pose: Pose = {
    head: { x: -18, y: -39.5, radiusX: 8.2, radiusY: 11, tiltDegrees: 18 },
    torso: 'M-14 -23L-9 -30.2H-4L7.9 -0.8L0 2Z',
    nearArm: 'M-7.5 -27.5H13.5L25 -14',
    farArm: 'M-11 -20L-22 0.5L-35 -8',
    nearLeg: 'M5 0.5L-17.5 15.5V45.3',
    farLeg: 'M2.5 3L13.5 26.5L36 11.5',
    armWidth: 8.4,
    legWidth: 9.4,
  };
  return drawFigure(pose, color, background);
}
