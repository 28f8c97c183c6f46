import { drawRectangle, fillPath, mirrorShape, strokePath, translateShape } from '../svg';
import { drawBicycle } from './cycles';
import { drawPlayingChild } from './figures';
import { drawCarFront } from './frontVehicles';
import { drawPedestrian } from './people';

/** Two carriageways under a bridge, in the coordinates of a 200 by 300 sign. */
export function drawMotorway(color: string): string {
  const leftHalf = fillPath('M17 291L65 108H95L88 291Z M74 78L88 9H96.5L95 78Z M34 97H54L47 120H34Z', color);
  return leftHalf + mirrorShape(leftHalf, 100) + drawRectangle(9, 87, 182, 12, color);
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

/** Centred on the origin; 64 wide and 100 high. */
export function drawFirTree(color: string): string {
  const leftHalf = fillPath(
    'M0.4 -50Q-5 -33 -16 -22L-8 -22Q-13 -6 -25 5L-13 5Q-19 23 -32 36L-5 35V50H0.4Z',
    color,
  );
  return leftHalf + mirrorShape(leftHalf);
}

/** The symbols of a bicycle zone, in the coordinates of a 226 by 300 sign. */
export function drawBicycleZoneScene(color: string, background: string): string {
  return [
    strokePath('M157 9V111H217', color, 3),
    translateShape(drawFirTree(color), 187, 61, 0.64),
    translateShape(drawPlayingChild(color, background), 64, 72, 0.5),
    translateShape(drawPedestrian(color, background), 112, 64, 0.64),
    translateShape(drawCarFront(color, background), 95, 148, 0.6),
    translateShape(drawBicycle(color, background), 110, 235, 1.32),
  ].join('');
}
