// Landscapes and street scenes.
import { COLORS, drawRectangle, fillPath, mirrorShape, strokePath, translateShape } from '../svg';
import { drawBicycle } from './cycles';
import { drawCarFront } from './frontVehicles';
import { drawPedestrian, drawPlayingChild } from './people';

/** Two carriageways under a bridge, in the coordinates of a 200 by 300 sign. */
export function drawMotorway(color: string): string {
  const leftHalf = fillPath(
    'M15 294L65 108H95L88 294Z M74 78L88.5 6H96.5L95 78Z M34 97H54L47 120H34Z',
    color,
  );
  return leftHalf + mirrorShape(leftHalf, 100) + drawRectangle(6, 87, 188, 12, color);
}

/** The silhouette of a settlement, centred on the origin; 100 wide and 27 high. */
export function drawSkyline(color: string): string {
  const cottage = 'V2L-41.5 -1L-33 2V6H-31';
  const church = 'V2L-23 -13.5L-15.5 2V6H-13.5';
  const hall = 'V2.5L-8.5 0H-3V-1H3V0H8.5L13.5 2.5V6H15.5';
  const house = 'V1.5L25 -3L34.5 1.5V6H36.5';
  const tower = 'V-7.5L43.5 -9.5L50 -7.5V13.5';
  return fillPath(`M-50 13.5${cottage}${church}${hall}${house}${tower}Z`, color);
}

/** `drawSkyline` crossed out by a red stripe along `stripePath`. */
export function drawCrossedSkyline(stripePath: string, stripeWidth: number): string {
  return (
    drawSkyline(COLORS.black) +
    strokePath(stripePath, COLORS.white, 1.5 * stripeWidth) +
    strokePath(stripePath, COLORS.red, stripeWidth, 'round')
  );
}

/** A leaning fir, centred on the origin; 72 wide and 100 high. */
export function drawFirTree(color: string): string {
  const rightBoughs = 'M-22 -50Q-14 -39 -3 -34L-10 -31Q0 -13 18 -5L3 0Q18 19 36 27Q21 36 5 36V50H-10V36';
  const leftBoughs = 'Q-24 36 -36 31Q-23 21 -18 5L-33 6Q-22 -9 -20 -24L-28 -25Q-22 -37 -22 -50Z';
  return fillPath(rightBoughs + leftBoughs, color);
}

/** The symbols of a bicycle zone, in the coordinates of a 226 by 300 sign. */
export function drawBicycleZoneScene(color: string, background: string): string {
  return [
    strokePath('M158 7V112H219', color, 3),
    translateShape(drawFirTree(color), 189, 62, 0.6),
    translateShape(drawPlayingChild(color), 66, 73, 0.47),
    translateShape(drawPedestrian(color), 112, 66, 0.62),
    translateShape(drawCarFront(color, background), 95, 150, 0.6),
    translateShape(drawBicycle(color), 110, 235, 1.34),
  ].join('');
}
