// Vehicles facing left, centred on the origin and 100 wide.
import {
  drawCircle,
  drawRectangle,
  drawRing,
  fillPath,
  fillRoundedPath,
  mirrorShape,
  strokePath,
  translateShape,
} from '../svg';
import { drawWheel } from './wheel';

/** 52 high. */
export function drawCarSide(color: string, background: string): string {
  const body = fillRoundedPath('M-48 10V1Q-48 -2 -44 -3L-18 -7L-4 -24H31L48 -4L46 12L41 14H-44Z', color, 2);
  const window = fillRoundedPath('M-13 -7.5L-2.5 -21H28L32 -7.5Z', background, 1.3);
  const wheels = [-34, 30].map((x) => drawWheel(x, 16, 10, color, background));
  return body + window + wheels.join('');
}

/** 60 high with the default `boxTop`. The cargo box spans x from -15 to 50 and y from `boxTop` to 9.5. */
export function drawTruckSide(color: string, background: string, boxTop = -30): string {
  const cargoBox = fillPath(`M-15 9.5V${boxTop + 5}q0 -5 5 -5H45q5 0 5 5V9.5Z`, color);
  const cab = fillPath(
    'M-50 17V1L-41 -13Q-39.5 -15 -37 -15H-22Q-18 -15 -18 -11V12.5H50V21.5H-45.5Q-50 21.5 -50 17Z',
    color,
  );
  const window = fillRoundedPath('M-42.5 -2L-37 -10.5H-24.5V-2Z', background, 1.6);
  const wheels = [-30, 30].map((x) => drawWheel(x, 21.5, 8.5, color, background));
  return cargoBox + cab + window + wheels.join('');
}

/** The truck with the lower cargo box of plates and zone signs; 52 high. The box is centred on (17.5, -10). */
export function drawLowTruckSide(color: string, background: string): string {
  return translateShape(drawTruckSide(color, background, -22), 0, -4);
}

/** 48 high. */
export function drawBusSide(color: string, background: string): string {
  const body = fillRoundedPath('M-47 11.5V-7L-38.5 -21H42L47 -7V11.5Z', color, 3);
  const windows = fillRoundedPath(
    'M-42 -9L-36 -19H-30.5V-9ZM-22 -19H-8V-9H-22ZM0.5 -19H14.5V-9H0.5ZM23 -19H36.5L39.5 -9H23Z',
    background,
    2,
  );
  const wheels = [-31, 27].map((x) => drawWheel(x, 15, 9, color, background));
  return body + windows + wheels.join('');
}

/** 72 high. */
export function drawTramSide(color: string, background: string): string {
  const pantograph = strokePath('M0 -35V-31L15 -18L8 -11H-8L-15 -18L0 -31', color, 2, 'round');
  const body = fillRoundedPath('M-46 25.5V12L-38.5 -4H38.5L46 12V25.5Z', color, 4);
  const endWindow = fillRoundedPath('M32.5 -3H38.5L43.5 7.5H32.5Z', background, 1.5);
  const windows = [-29, -9, 11].map((x) => drawRectangle(x, -4.5, 18, 13.5, background, 2));
  const skirtGap = strokePath('M-30 23H30', background, 1.2);
  const wheelPositions = [-32, -20.5, 20.5, 32];
  const arches = wheelPositions.map((x) => drawCircle(x, 30, 7.6, background));
  const wheels = wheelPositions.map((x) => drawCircle(x, 30, 6, color));
  return [
    pantograph,
    body,
    endWindow,
    mirrorShape(endWindow),
    ...windows,
    skirtGap,
    ...arches,
    ...wheels,
  ].join('');
}

/** 74 high. */
export function drawTractor(color: string, background: string): string {
  const body = fillPath(
    'M-42 19V-6.5Q-42 -11.5 -37 -11.5H-1L7.5 -34Q8.7 -37 12 -37H34.5Q39.5 -37 39.5 -32V-11.5L42 -6.5L32 19Z',
    color,
  );
  const window = fillRoundedPath('M8 -13.5L14 -30H30V-13.5Z', background, 2);
  const exhaust = drawRectangle(-19.5, -32, 5, 22, color);
  const wheels = drawWheel(-37, 24, 13, color, background) + drawWheel(32, 19, 18, color, background);
  return body + window + exhaust + wheels;
}

/** 44 high. */
export function drawTrailer(color: string, background: string): string {
  const drawbar = drawRectangle(-50, 7, 40, 4, color);
  return drawbar + drawRectangle(-17, -22, 67, 33, color) + drawWheel(11, 12, 10, color, background);
}

/** A steam locomotive with its smoke; 78 wide and 100 high. */
export function drawLocomotive(color: string, background: string): string {
  const smoke =
    fillPath(
      'M-27 -1C-26 -10 -21 -15 -14.5 -17C-14 -22 -11 -26 -6 -27L4 -16C2 -10 -3 -7.5 -9 -7.5S-18.5 -5 -19.5 -1Z',
      color,
    ) +
    drawCircle(3.5, -26.5, 10.5, color) +
    drawCircle(3.5, -42.3, 7.7, color);
  const boiler = fillPath('M-30 10.5H-27V1H-19.5V10.5H14.5V29.5H-30Q-38.5 20 -30 10.5Z', color);
  const cab = fillPath('M16.5 2H38.5V7H36V29.5H16.5ZM21.5 7H30V16H21.5Z', color);
  const chassis = fillPath('M-32.5 31.5H36V42H-26V44.5H-38.5V35H-32.5Z', color);
  const wheels = [-19.5, -1, 17.5].map(
    (x) =>
      drawCircle(x, 42.3, 7, background) + drawRing(x, 42.3, 7, color, 1.4) + drawCircle(x, 42.3, 2.8, color),
  );
  return smoke + boiler + cab + chassis + wheels.join('');
}
