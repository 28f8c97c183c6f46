// Round signs shown inside a larger sign, without their own white edge and outline.
import { drawLabel } from '../pictograms/lettering';
import { clipShape, COLORS, type Drawing, translateShape } from '../svg';
import { drawProhibitoryCircle } from './circle';

const FACE_RADIUS = 93;
const FACE_OUTLINE = `M${-FACE_RADIUS} 0a${FACE_RADIUS} ${FACE_RADIUS} 0 1 0 ${2 * FACE_RADIUS} 0a${FACE_RADIUS} ${FACE_RADIUS} 0 1 0 ${-2 * FACE_RADIUS} 0Z`;

/** Draws the coloured face of `roundSign` with the given centre and `radius`. */
export function drawInsetSign(roundSign: Drawing, centerX: number, centerY: number, radius: number): string {
  const centered = translateShape(roundSign.body, -roundSign.width / 2, -roundSign.height / 2);
  return translateShape(clipShape(centered, FACE_OUTLINE), centerX, centerY, radius / FACE_RADIUS);
}

export function drawInsetSpeedLimit(speed: number, centerX: number, centerY: number, radius: number): string {
  const digits = drawLabel(String(speed), 100, 100, {
    color: COLORS.black,
    height: 70,
    scaleX: speed < 100 ? 0.8 : 0.66,
  });
  return drawInsetSign(drawProhibitoryCircle(digits), centerX, centerY, radius);
}
