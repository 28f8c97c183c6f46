// Rectangular signs. Their content has its origin at the top left corner.
import {
  buildRoundedRectanglePath,
  clipShape,
  COLORS,
  type Drawing,
  drawRectangle,
  fillPath,
  strokePath,
} from '../svg';

/** The concentric bands around the field of a sign, from the outermost inward. */
interface Frame {
  cornerRadius: number;
  bands: readonly (readonly [color: string, width: number])[];
}

const { black, blue, red, white } = COLORS;

const FRAMES = {
  wideEdge: {
    cornerRadius: 19,
    bands: [
      [black, 4],
      [white, 7],
    ],
  },
  narrowEdge: {
    cornerRadius: 15,
    bands: [
      [black, 2.4],
      [white, 4.6],
    ],
  },
  doubleBorder: {
    cornerRadius: 16,
    bands: [
      [black, 2.4],
      [white, 2.6],
      [black, 3],
    ],
  },
  thinBorder: { cornerRadius: 10, bands: [[black, 3.5]] },
  thickBorder: { cornerRadius: 19, bands: [[black, 4.75]] },
} satisfies Record<string, Frame>;

function buildInsetPath(width: number, height: number, inset: number, cornerRadius: number): string {
  return buildRoundedRectanglePath(inset, inset, width - 2 * inset, height - 2 * inset, cornerRadius - inset);
}

function sumBandWidths(bands: Frame['bands']): number {
  return bands.reduce((sum, [, width]) => sum + width, 0);
}

/** A `fieldColor` sign whose frame covers any `content` outside the field. */
export function drawRectangleSign(
  width: number,
  height: number,
  fieldColor: string,
  content: string,
  frameName: keyof typeof FRAMES = 'narrowEdge',
): Drawing {
  const { cornerRadius, bands }: Frame = FRAMES[frameName];
  const buildPath = (inset: number) => buildInsetPath(width, height, inset, cornerRadius);
  // The field and the inner bands extend under the outermost band, which prevents antialiasing seams.
  const innerOutline = buildPath(1);
  const field = clipShape(drawRectangle(0, 0, width, height, fieldColor) + content, innerOutline);
  const rings = bands.map(([color], index) => {
    const outline = index === 0 ? buildPath(0) : innerOutline;
    return fillPath(outline + buildPath(sumBandWidths(bands.slice(0, index + 1))), color);
  });
  return { width, height, body: field + rings.reverse().join('') };
}

/** A sign of 300 by 300. */
export function drawSquareSign(content: string, fieldColor: string = blue): Drawing {
  return drawRectangleSign(300, 300, fieldColor, content, 'wideEdge');
}

/** A white sign with a single black border. */
export function drawWhiteSign(width: number, height: number, content: string): Drawing {
  return drawRectangleSign(width, height, white, content, 'thinBorder');
}

/** A `fieldColor` sign with a black border inside its white edge. */
export function drawBorderedSign(
  width: number,
  height: number,
  fieldColor: string,
  content: string,
): Drawing {
  return drawRectangleSign(width, height, fieldColor, content, 'doubleBorder');
}

/** Returns `sign` crossed by the red corner-to-corner stripe that ends its effect. */
export function addEndStripe(sign: Drawing): Drawing {
  const { width, height } = sign;
  const isSquare = width === height;
  const { cornerRadius, bands } = isSquare ? FRAMES.wideEdge : FRAMES.narrowEdge;
  const inset = sumBandWidths(bands);
  const stripe = strokePath(
    `M${inset} ${height - inset}L${width - inset} ${inset}`,
    red,
    isSquare ? 32 : 26,
    'round',
  );
  return { ...sign, body: sign.body + clipShape(stripe, buildInsetPath(width, height, inset, cornerRadius)) };
}
