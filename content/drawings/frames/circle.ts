// Round signs are 200 by 200, and their symbols use the same coordinates.
import { drawText } from '../lettering';
import {
  buildEllipsePath,
  clipShape,
  COLORS,
  drawCircle,
  type Drawing,
  drawRectangle,
  drawRing,
  mirrorShape,
  repeatShape,
  rotateShape,
  strokePath,
} from '../svg';

const SIZE = 200;
const CENTER = SIZE / 2;
export const FACE_RADIUS = 93;
const FIELD_RADIUS = 76;
const SLASH_WIDTH = 12;
const SLASH_MARGIN = 2;

/** Keeps the part of `symbol` within `radius` of the centre. */
function clipToRadius(symbol: string, radius: number): string {
  return clipShape(symbol, buildEllipsePath(CENTER, CENTER, radius));
}

function drawRoundPlate(face: string): Drawing {
  const plate =
    drawCircle(CENTER, CENTER, CENTER, COLORS.black) + drawCircle(CENTER, CENTER, 97.2, COLORS.white);
  return { width: SIZE, height: SIZE, body: plate + face };
}

function drawRedBorder(): string {
  return drawRing(CENTER, CENTER, (FACE_RADIUS + FIELD_RADIUS) / 2, COLORS.red, FACE_RADIUS - FIELD_RADIUS);
}

/** A bar through the centre, from the upper left to the lower right. */
function drawDiagonal(halfLength: number, width: number, color: string): string {
  const bar = drawRectangle(CENTER - halfLength, CENTER - width / 2, 2 * halfLength, width, color);
  return rotateShape(bar, 45, CENTER, CENTER);
}

const SLASH = drawDiagonal(FIELD_RADIUS + 4, SLASH_WIDTH, COLORS.red);
const SLASH_BACKING = drawDiagonal(FIELD_RADIUS, SLASH_WIDTH + 2 * SLASH_MARGIN, COLORS.white);

/** A red ring, which covers the edge of `symbol` beyond radius 76. */
export function drawProhibitoryCircle(symbol: string): Drawing {
  return drawRoundPlate(clipToRadius(symbol, FIELD_RADIUS + 1) + drawRedBorder());
}

/** A red ring with one red diagonal over `symbol`. */
export function drawSlashedCircle(symbol: string): Drawing {
  return drawProhibitoryCircle(symbol + SLASH_BACKING + SLASH);
}

/** A red ring with two red diagonals over `symbol`. */
export function drawCrossedCircle(symbol: string): Drawing {
  const backing = SLASH_BACKING + mirrorShape(SLASH_BACKING, CENTER);
  return drawProhibitoryCircle(symbol + backing + SLASH + mirrorShape(SLASH, CENTER));
}

/** A disc of `color` with a white edge. */
export function drawSolidCircle(symbol: string, color: string): Drawing {
  return drawRoundPlate(
    drawCircle(CENTER, CENTER, FACE_RADIUS, color) + clipToRadius(symbol, FACE_RADIUS + 1),
  );
}

export function drawMandatoryCircle(symbol: string): Drawing {
  return drawSolidCircle(symbol, COLORS.blue);
}

/** A blue disc with a red diagonal that cancels `symbol`. */
export function drawMandatoryEndCircle(symbol: string): Drawing {
  const stripe = mirrorShape(drawDiagonal(FACE_RADIUS, 18, COLORS.red), CENTER);
  return drawMandatoryCircle(symbol + clipToRadius(stripe, FACE_RADIUS));
}

/** Five black lines `pitch` apart through (100, 100), from the lower left to the upper right. */
export function drawCancellationStripes(halfLength: number, pitch: number): string {
  const stripes = repeatShape(5, (index) =>
    strokePath(
      `M${CENTER - halfLength} ${CENTER + (index - 2) * pitch}h${2 * halfLength}`,
      COLORS.black,
      pitch / 2,
    ),
  );
  return rotateShape(stripes, -45, CENTER, CENTER);
}

/** A white disc with black stripes that cancel `symbol`. */
export function drawRestrictionEndCircle(symbol: string): Drawing {
  return drawRoundPlate(
    symbol + drawCancellationStripes(96, 6) + drawRing(CENTER, CENTER, 96.8, COLORS.black, 6.2),
  );
}

/** The digits of a two-digit `speed`, sized to fill a round sign. */
export function drawSpeedDigits(speed: number, color: string): string {
  return drawText(String(speed), CENTER, 134, 94, color, 0.88);
}
