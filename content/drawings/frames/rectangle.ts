import { clipShape, COLORS, type Drawing, drawRectangle, strokePath } from '../svg';

const CORNER_RADIUS = 19;
const FIELD_INSET = 11;
const STANDARD_EDGE = { outlineWidth: 4, fieldInset: FIELD_INSET };
const NARROW_EDGE = { outlineWidth: 2.4, fieldInset: 7 };
const NARROW_SIGN_MAX_HEIGHT = 160;
const PLATE_BORDER_WIDTH = 4;
const END_STRIPE_WIDTH = 30;

/** Returns the path data of a rectangle with rounded corners. */
export function buildRoundedRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const [right, bottom] = [x + width, y + height];
  const arc = `A${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y} H${right - radius} ${arc} ${right} ${y + radius} V${bottom - radius} ${arc} ${right - radius} ${bottom} ` +
    `H${x + radius} ${arc} ${x} ${bottom - radius} V${y + radius} ${arc} ${x + radius} ${y} Z`
  );
}

function buildInsetPath(width: number, height: number, inset: number): string {
  return buildRoundedRectanglePath(
    inset,
    inset,
    width - 2 * inset,
    height - 2 * inset,
    CORNER_RADIUS - inset,
  );
}

function fillInset(width: number, height: number, inset: number, color: string): string {
  return drawRectangle(inset, inset, width - 2 * inset, height - 2 * inset, color, CORNER_RADIUS - inset);
}

/** A `fieldColor` sign with a white edge and a dark outline. Edge widths suit a longer side of 300. */
export function drawRectangleSign(
  width: number,
  height: number,
  fieldColor: string,
  content: string,
): Drawing {
  const { outlineWidth, fieldInset } = height > NARROW_SIGN_MAX_HEIGHT ? STANDARD_EDGE : NARROW_EDGE;
  // The clip extends into the white edge, so that white content joins the edge without an antialiasing seam.
  const body =
    fillInset(width, height, 0, COLORS.black) +
    fillInset(width, height, outlineWidth, COLORS.white) +
    fillInset(width, height, fieldInset, fieldColor) +
    clipShape(content, buildInsetPath(width, height, fieldInset - 0.75));
  return { width, height, body };
}

/** A blue sign of 300 by 300. */
export function drawSquareSign(content: string): Drawing {
  return drawRectangleSign(300, 300, COLORS.blue, content);
}

/** A blue sign of 200 by 300 with a white panel. `symbol` has its origin at the centre of the 156 by 156 panel. */
export function drawPanelSign(symbol: string, caption = ''): Drawing {
  const panel = drawRectangle(22, 53, 156, 156, COLORS.white, 13);
  return drawRectangleSign(
    200,
    300,
    COLORS.blue,
    `${panel}<g transform="translate(100 131)">${symbol}</g>${caption}`,
  );
}

/** A white sign or plate with a black border. */
export function drawWhiteSign(width: number, height: number, content: string): Drawing {
  const body =
    fillInset(width, height, 0, COLORS.black) +
    fillInset(width, height, PLATE_BORDER_WIDTH, COLORS.white) +
    clipShape(content, buildInsetPath(width, height, PLATE_BORDER_WIDTH - 1));
  return { width, height, body };
}

/** A `fieldColor` sign with a black border inside its white edge. */
export function drawBorderedSign(
  width: number,
  height: number,
  fieldColor: string,
  content: string,
): Drawing {
  const body =
    fillInset(width, height, 0, COLORS.black) +
    fillInset(width, height, 2, COLORS.white) +
    fillInset(width, height, 5.5, COLORS.black) +
    fillInset(width, height, 8.5, fieldColor) +
    clipShape(content, buildInsetPath(width, height, 7.5));
  return { width, height, body };
}

/** Returns `sign` crossed by the red corner-to-corner stripe that ends its effect. */
export function addEndStripe(sign: Drawing, stripeWidth = END_STRIPE_WIDTH): Drawing {
  const { width, height } = sign;
  const diagonal = `M${FIELD_INSET} ${height - FIELD_INSET} L${width - FIELD_INSET} ${FIELD_INSET}`;
  const stripe = strokePath(diagonal, COLORS.red, stripeWidth, 'round');
  return { ...sign, body: sign.body + clipShape(stripe, buildInsetPath(width, height, FIELD_INSET)) };
}
