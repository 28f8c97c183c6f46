// Round signs shown inside a larger sign, without their own white edge and outline.
import { drawLabel } from '../lettering';
import { buildEllipsePath, clipShape, COLORS, type Drawing, translateShape } from '../svg';
import { drawProhibitoryCircle, FACE_RADIUS } from './circle';

const FACE_OUTLINE = buildEllipsePath(0, 0, FACE_RADIUS);

/** Draws the coloured face of `roundSign` with the given centre and `radius`. */
export function drawInsetSign(roundSign: Drawing, centerX: number, centerY: number, radius: number): string {
  const centered = translateShape(roundSign.body, -roundSign.width / 2, -roundSign.height / 2);
  return translateShape(clipShape(centered, FACE_OUTLINE), centerX, centerY, radius / FACE_RADIUS);
}

export function drawInsetSpeedLimit(speed: number, centerX: number, centerY: number, radius: number): string {
  const digits = drawLabel(String(speed), 100, 100, {
    color: COLORS.black,
    height: 70,
    scaleX: speed < 100 ? 0.88 : 0.74,
    letterSpacingEm: 0.02,
  });
  return drawInsetSign(drawProhibitoryCircle(digits), centerX, centerY, radius);
}
