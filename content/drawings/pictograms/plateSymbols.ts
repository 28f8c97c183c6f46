// Symbols of the supplementary plates, in the coordinates of a 268 by 134 plate with its centre at the origin.
import { drawLabel } from '../lettering';
import {
  buildEllipsePath,
  COLORS,
  drawCircle,
  drawRectangle,
  drawRing,
  fillPath,
  mirrorShape,
  repeatShape,
  rotateShape,
  strokePath,
  translateShape,
} from '../svg';
import { drawPlug } from './serviceSymbols';
import { drawCarSide } from './sideVehicles';
import { drawWheel } from './wheel';

const { black, green, red, white } = COLORS;

/** Black plate lettering centred on (`x`, `centerY`). `height` is that of a capital letter. */
export function drawPlateText(
  text: string,
  x: number,
  centerY: number,
  height: number,
  scaleX = 0.8,
): string {
  return drawLabel(text, x, centerY, { color: black, height, scaleX });
}

/** The six-rayed star of weekends and holidays; 100 high. */
export function drawHolidayStar(): string {
  const ray = fillPath('M-4 0L-13 -48Q0 -52 13 -48L4 0Z', red);
  return repeatShape(6, (index) => rotateShape(ray, 60 * index));
}

/** The number of an emission class in a green oval; 210 wide and 110 high. */
export function drawEmissionClass(emissionClass: number): string {
  const oval = fillPath(buildEllipsePath(0, 0, 105, 55) + buildEllipsePath(0, 0, 91, 43), green);
  return oval + drawPlateText(String(emissionClass), 0, 0, 60, 0.95);
}

/** The crossed hammers of working days; 102 high. */
export function drawCrossedHammers(): string {
  const upright = fillPath('M-6 58V-42H-21V-64H9L27 -52V-45L6 -42V58Z', black);
  const hammer = translateShape(rotateShape(upright, 45), 0, 4);
  return hammer + mirrorShape(hammer);
}

export function drawExhaustingCar(): string {
  const puffs = [
    [-28, 17, 13],
    [7, 11, 25],
    [54, 5, 38],
  ] as const;
  const outline = puffs.map(([x, y, radius]) => drawCircle(x, y, radius + 3, black)).join('');
  const smoke = puffs.map(([x, y, radius]) => drawCircle(x, y, radius, white)).join('');
  const tailpipe = strokePath('M-64 27H-41', black, 3.5);
  return translateShape(drawCarSide(black, white), -125, 12, 1.35) + outline + smoke + tailpipe;
}

export function drawCoins(): string {
  const drawCoin = (value: string, x: number, radius: number, textX: number, textHeight: number) =>
    drawCircle(x, 0, radius, white) +
    drawRing(x, 0, radius, black, 2.6) +
    drawLabel(value, textX, 0, { color: black, height: textHeight, letterSpacingEm: 0.01 });
  return drawCoin('20', 59, 50, 61, 48) + drawCoin('15', -23, 39, -20, 41) + drawCoin('10', -82, 33, -82, 33);
}

export function drawInspectionRamp(): string {
  const deck = strokePath('M-134 41L-76 13H76L134 41', black, 9);
  const supports = strokePath('M-71 13V67M71 13V67', black, 12);
  return deck + supports + translateShape(drawCarSide(black, white), 2, -18, 1.02);
}

export function drawDarkGlasses(): string {
  const lenses = [-67, 25].map((x) => drawRing(x, 10, 26.5, black, 2.6) + drawCircle(x, 10, 23, black));
  const bridge = strokePath('M-41 9Q-21 1 -1 9', black, 3);
  const hinges = strokePath('M-95 8V15M54 8V15', black, 5, 'round');
  const temples = strokePath(
    'M-95 8L-57 -31C-50 -37 -42 -31 -46 -22M54 9L95 -31C102 -37 109 -31 105 -22',
    black,
    3.2,
    'round',
  );
  return temples + lenses.join('') + bridge + hinges;
}

export function drawRainCloud(): string {
  const cloud = strokePath(
    'M-50 -7C-56 -22 -76 -14 -72 0C-68 14 -30 17 4 17C44 17 68 6 68 -18C68 -56 -4 -60 -10 -11C-10 -40 -48 -38 -50 -7Z',
    black,
    5.5,
    'round',
  );
  const drops = repeatShape(5, (index) =>
    fillPath(`M${-59 + 25 * index} ${index % 2 === 0 ? 24 : 32}h7l-8 18h-7Z`, black),
  );
  return cloud + drops;
}

export function drawTowTruck(): string {
  const truck = drawRectangle(-134, -8, 79, 29, black) + drawWheel(-80, 23, 12.5, black, white);
  const crane =
    strokePath('M-66 -8V-46', black, 7, 'round') +
    strokePath('M-112 -7L-66 -41L-22 8.5H4', black, 4.5, 'round');
  const car = translateShape(rotateShape(drawCarSide(black, white), 20), 40, -10.5, 1.3);
  return truck + car + crane + strokePath('M-134 37H134', black, 3.5);
}

export function drawChargingCable(): string {
  const cable = strokePath('M-107 22C-74 24 -76 -23 -43 -23C-22 -23 -16 -2 12 -2', black, 11);
  return cable + translateShape(drawPlug(), 60, -2);
}
