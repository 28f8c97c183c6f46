import { COLORS, type Drawing, drawRectangle, translateShape } from '../svg';

const WIDTH = 200;
const HEIGHT = 300;
const CORNER_RADIUS = 15;

function fillInset(inset: number, color: string): string {
  return drawRectangle(inset, inset, WIDTH - 2 * inset, HEIGHT - 2 * inset, color, CORNER_RADIUS - inset);
}

/**
 * A blue sign of 200 by 300, with a narrower edge and a larger panel than `drawPanelSign`.
 * `symbol` has its origin at the centre of the 162 by 162 panel.
 */
export function drawServiceSign(symbol: string, caption = ''): Drawing {
  const field = fillInset(0, COLORS.black) + fillInset(2.4, COLORS.white) + fillInset(7, COLORS.blue);
  const panel = drawRectangle(19, 51, 162, 162, COLORS.white, 13);
  return { width: WIDTH, height: HEIGHT, body: field + panel + translateShape(symbol, 100, 132) + caption };
}
