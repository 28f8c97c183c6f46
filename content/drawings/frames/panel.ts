import { COLORS, type Drawing, drawRectangle, translateShape } from '../svg';
import { drawRectangleSign } from './rectangle';

/** A blue sign of 200 by 300 with a white panel. `symbol` has its origin at the centre of the 162 by 162 panel. */
export function drawPanelSign(symbol: string, caption = ''): Drawing {
  const panel = drawRectangle(19, 51, 162, 162, COLORS.white, 13) + translateShape(symbol, 100, 132);
  return drawRectangleSign(200, 300, COLORS.blue, panel + caption);
}
