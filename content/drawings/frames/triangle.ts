import { clipShape, COLORS, type Drawing, fillPath, fillRoundedPath, rotateShape } from '../svg';

const WIDTH = 200;
const HEIGHT = 178;
const CORNER_CENTERS = 'M100 14L186 164H14Z';
const FIELD = 'M100 23L179 159.6H21Z';

/** A red-bordered triangle, 200 by 178. `symbol` is clipped to the field, whose base is at y = 159.6. */
export function drawWarningTriangle(symbol: string, fieldColor: string = COLORS.white): Drawing {
  const border =
    fillRoundedPath(CORNER_CENTERS, COLORS.black, 14) +
    fillRoundedPath(CORNER_CENTERS, COLORS.white, 11.8) +
    fillRoundedPath(CORNER_CENTERS, COLORS.red, 9.2);
  return {
    width: WIDTH,
    height: HEIGHT,
    body: border + fillPath(FIELD, fieldColor) + clipShape(symbol, FIELD),
  };
}

/** The empty triangle with its apex down. */
export function drawInvertedTriangle(): Drawing {
  const triangle = drawWarningTriangle('');
  return { ...triangle, body: rotateShape(triangle.body, 180, WIDTH / 2, HEIGHT / 2) };
}
