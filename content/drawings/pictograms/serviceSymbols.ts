// Symbols of the service signs, in the coordinates of the 162 by 162 panel with its centre at the origin.
import {
  COLORS,
  drawCircle,
  drawRectangle,
  fillPath,
  fillRoundedPath,
  mirrorShape,
  repeatShape,
  scaleShape,
  strokePath,
  translateShape,
} from '../svg';
import { drawCarRear } from './frontVehicles';
import { drawFirTree } from './scenery';

const { black, red, white } = COLORS;

/** A cross with equal arms, centred on the origin. */
export function drawCross(size: number, barWidth: number, color: string): string {
  return strokePath(`M${-size / 2} 0H${size / 2}M0 ${-size / 2}V${size / 2}`, color, barWidth);
}

export function drawBed(): string {
  const posts = fillPath('M-68 32V-36A6 6 0 0 1 -56 -36V32ZM56 32V-24A6 6 0 0 1 68 -24V32Z', black);
  const pillow = fillPath('M-48 -8V-12Q-48 -19 -41 -19H-19Q-12 -19 -12 -12V-8Z', black);
  return posts + drawRectangle(-60, -5, 120, 19, black) + pillow;
}

export function drawFuelPump(): string {
  const cabinet = fillPath('M0 62V-54Q0 -61 7 -61H54Q61 -61 61 -54V62Z', black);
  const hose = strokePath(
    'M-3 -50Q-16 -52 -16 -38V-28Q-16 -23 -20 -18L-53 22C-68 42 -50 62 -31 60C-18 58 -10 49 -10 36V-2Q-10 -10 -3 -10',
    black,
    5,
  );
  return cabinet + drawRectangle(9, -49, 43, 37, white, 5) + hose;
}

export function drawWrench(): string {
  const fixedJaw = fillPath('M-33 -52Q-26 -67 -8 -67H21V-49H-33Z', black);
  const slide = drawRectangle(-7, -50, 15, 14, black);
  const slidingJaw = 'M-33 -39H21V-31H15C17 -22 15 -17 10 -11Q8 -8 9 -2';
  const handle = 'L12.5 62A12.5 12.5 0 0 1 -12.5 62L-9 -2Q-8 -8 -11 -13L-15 -26Q-28 -27 -33 -39Z';
  return fixedJaw + slide + fillPath(slidingJaw + handle, black);
}

export function drawCarWash(): string {
  const showerHead = fillPath('M-24 -43Q-23 -55 -8 -56L-6 -67H6L8 -56Q23 -55 24 -43Z', black);
  const jets = strokePath('M21 -40L60 68M12 -40L19 -7', black, 2.6);
  const centerJet = strokePath('M0 -40V-7', black, 2.6);
  const car = translateShape(drawCarRear(black, white), 0, 33, 0.78);
  return translateShape(showerHead + jets + mirrorShape(jets) + centerJet + car, -2, 0);
}

/** Upright and centred on the origin, with the earpiece and the mouthpiece facing left; 146 high. */
export function drawHandset(): string {
  const upperGrip = fillPath('M-22 -70C6 -84 23 -48 23 0.5H-5C-5 -14 -5 -26 -7 -35Q-8.5 -41 -12 -41Z', black);
  const earpiece = fillRoundedPath('M-26 -65.5L-17.2 -41.5L-25.5 -38.5L-34 -62Z', black, 2.5);
  return upperGrip + earpiece + scaleShape(upperGrip + earpiece, 1, -1);
}

export function drawCutlery(): string {
  const tines = strokePath('M-37.5 -65V-36M-25 -65V-36M-12.5 -65V-36', black, 5.5, 'round');
  const fork = fillPath(
    'M-40.25 -38H-9.75V-30Q-10 -21 -19 -17V62A6 6 0 0 1 -31 62V-17Q-40 -21 -40.25 -30Z',
    black,
  );
  const knife = fillPath('M37 -56V62A6.5 6.5 0 0 1 24 62V13Q12 11 12 0V-52C12 -72 37 -72 37 -56Z', black);
  return tines + fork + knife;
}

export function drawWaterTap(): string {
  const spout = strokePath('M-33 25V17C-33 -4 -18 -15 2 -15H64', black, 18);
  const valve = drawCircle(19, -15, 15.5, black) + drawRectangle(7, -35, 24, 12, black, 3);
  const handle = strokePath('M0 -55H38', black, 11, 'round') + drawRectangle(14, -52, 10, 20, black);
  const flange = fillPath('M68 -37Q61 -36 61 -27V-3Q61 6 68 7Z', black);
  const water = strokePath('M-39 28L-44 68M-33 28V68M-27 28L-22 68', black, 2.6);
  return spout + valve + handle + flange + water;
}

export function drawTent(): string {
  const poles = strokePath('M-15 -51L12 -4M15 -51L-12 -4', black, 6);
  const canvas = fillPath('M0 -31L49 54H25L0 9L-25 54H-49Z', black);
  return poles + canvas + drawRectangle(-68, 52, 136, 6, black);
}

export function drawRestArea(): string {
  const bench =
    strokePath('M-66 39H-40', black, 5, 'round') + strokePath('M-59 39L-64 61M-47 39L-42 61', black, 4);
  return translateShape(drawFirTree(black), 17, 1.5, 1.19) + bench;
}

export function drawSwimmer(): string {
  const face = 'M-9 -4V-11Q-21 -9 -21 -17L-22 -27L-27 -29L-22 -40C-23 -56 -12 -64 3 -64';
  const nape = 'C20 -64 30 -53 29 -36Q28 -24 19 -14V-6';
  const shoulders = 'Q22 0 32 2Q42 5 42 24H-42Q-41 5 -30 2Q-14 0 -9 -4Z';
  const wave = `M-68 0${repeatShape(3, () => 'c8 0 14 12 22.7 12s14.7 -12 22.7 -12')}`;
  const clearance = fillPath(`${wave}V30H-68Z`, white);
  const waves = repeatShape(2, (index) => translateShape(strokePath(wave, black, 9), 0, 24 + 20 * index));
  return fillPath(face + nape + shoulders, black) + translateShape(clearance, 0, 12) + waves;
}

export function drawFireExtinguisher(): string {
  const cylinder = fillPath('M-18 62V-33Q-18 -42 -9 -42H10Q19 -42 19 -33V62Z', red);
  const valve = drawRectangle(-5, -62, 11, 22, red) + drawRectangle(-10, -68, 23, 9, red, 4.5);
  const nozzle = strokePath('M-4 -64L-32 -49V-36', red, 5, 'round');
  return cylinder + valve + nozzle;
}

/** A plug with its pins to the right, centred on the origin; 100 wide and 66 high. */
export function drawPlug(): string {
  const collar = drawRectangle(-50, -24, 10, 48, black);
  const housing = fillPath('M-42 -11L-19 -33H18V33H-19L-42 11Z', black);
  return collar + housing + strokePath('M16 -17H45M16 17H45', black, 11, 'round');
}
