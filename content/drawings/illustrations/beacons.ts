import {
  COLORS,
  drawCircle,
  type Drawing,
  drawRectangle,
  fillPath,
  repeatShape,
  rotateShape,
  strokePath,
  translateShape,
} from '../svg';
import { PALETTE } from './palette';

const SIZE = 240;
const RAY_STEP_DEGREES = 36;

interface LensColors {
  lens: string;
  edge: string;
  glow: string;
  rays: string;
}

const BLUE: LensColors = { lens: '#1670E6', edge: '#0A4BA6', glow: '#8CC0FF', rays: '#1670E6' };
const RED: LensColors = { lens: COLORS.red, edge: '#A81010', glow: '#FF9C94', rays: COLORS.red };
const YELLOW: LensColors = { lens: '#FFB400', edge: '#D98600', glow: '#FFE58F', rays: '#F2A100' };
const MOON_WHITE: LensColors = { lens: '#F3F7FC', edge: '#7F8FA3', glow: '#D8E4F3', rays: '#9FB0C5' };

/** A beacon with its lamp at the origin, and a ray at each multiple of `RAY_STEP_DEGREES` in `raySteps`. */
function drawBeacon({ lens, edge, glow, rays }: LensColors, raySteps: number[]): string {
  const domePath = 'M-52 56L-46 -16C-44 -44 -26 -56 0 -56S44 -44 46 -16L52 56Z';
  const dome = fillPath(domePath, lens) + strokePath(domePath, edge, 4, 'round');
  const ribs = repeatShape(2, (index) => strokePath(`M-49 ${34 + 10 * index}H49`, edge, 2));
  const lamp = drawCircle(0, -2, 26, glow) + drawCircle(0, -2, 14, COLORS.white);
  const highlight = strokePath('M-35 -18Q-33 -38 -16 -44', glow, 5, 'round');
  const base =
    drawRectangle(-59, 54, 118, 16, PALETTE.steel, 4) + drawRectangle(-66, 66, 132, 20, PALETTE.graphite, 6);
  const light = raySteps.map((step) =>
    rotateShape(strokePath('M0 -76V-102', rays, 9, 'round'), RAY_STEP_DEGREES * step),
  );
  return dome + ribs + lamp + highlight + base + light.join('');
}

function drawSingleBeacon(colors: LensColors): Drawing {
  return {
    width: SIZE,
    height: SIZE,
    body: translateShape(drawBeacon(colors, [-2, -1, 0, 1, 2]), SIZE / 2, 130),
  };
}

function drawBlueAndRedBeacons(): Drawing {
  const pair =
    translateShape(drawBeacon(BLUE, [-2, -1, 0]), -60, 0) + translateShape(drawBeacon(RED, [0, 1, 2]), 60, 0);
  return { width: SIZE, height: SIZE, body: translateShape(pair, SIZE / 2, 128, 0.72) };
}

export const BEACONS: Record<string, Drawing> = {
  'illustration:beacon-blue': drawSingleBeacon(BLUE),
  'illustration:beacon-blue-red': drawBlueAndRedBeacons(),
  'illustration:beacon-yellow': drawSingleBeacon(YELLOW),
  'illustration:beacon-white': drawSingleBeacon(MOON_WHITE),
};
