// The app icon: a striped traffic baton with a handle and a wrist loop.
import {
  type Drawing,
  drawRectangle,
  fillPath,
  repeatShape,
  rotateShape,
  strokePath,
  translateShape,
} from './svg';

const SIZE = 1024;
const GRAPHITE = '#2C2C2C';
const GOLD = '#C9A86B';
const WHITE = '#FFFFFF';

// The baton is upright and centred on the origin.
const SHAFT = 'M-68 140V-446Q-68 -490 -24 -490H24Q68 -490 68 -446V140Z';
const SHAFT_OUTLINE_WIDTH = 14;
const STRIPE_LENGTH = 90;

function drawBaton(color: string, stripeColor: string): string {
  const stripes = repeatShape(3, (index) =>
    drawRectangle(-68, -400 + 2 * STRIPE_LENGTH * index, 136, STRIPE_LENGTH, stripeColor),
  );
  const shaft = fillPath(SHAFT, color) + stripes + strokePath(SHAFT, color, SHAFT_OUTLINE_WIDTH, 'round');
  const handle = fillPath(
    'M-75 163H75C75 200 42 196 42 236L48 384Q48 420 14 420H-14Q-48 420 -48 384L-42 236C-42 196 -75 200 -75 163Z',
    color,
  );
  const grooves = repeatShape(3, (index) => drawRectangle(-50, 256 + 42 * index, 100, 11, stripeColor));
  const wristLoop = strokePath(
    'M0 410C0 480 50 500 110 470C190 430 290 320 240 272C190 226 130 330 104 390C84 436 50 480 6 446',
    color,
    17,
    'round',
  );
  return shaft + handle + grooves + wristLoop;
}

function drawIcon(baton: string, scale: number, background = ''): Drawing {
  const diagonal = translateShape(rotateShape(baton, 45), 0, -22);
  return {
    width: SIZE,
    height: SIZE,
    body: background + translateShape(diagonal, SIZE / 2, SIZE / 2, scale),
  };
}

/** The baton in one colour, with the dark stripes transparent. */
function drawStencilBaton(color: string): string {
  const mask = `<mask id="baton" maskUnits="userSpaceOnUse" x="-600" y="-600" width="1200" height="1200">${drawBaton(WHITE, '#000000')}</mask>`;
  return `${mask}<g mask="url(#baton)">${drawRectangle(-600, -600, 1200, 1200, color)}</g>`;
}

const GOLD_BATON = drawBaton(GOLD, GRAPHITE);
/** Keeps the baton inside Android's safe circle, which is 66 dp of the 108 dp layer. */
const SAFE_CIRCLE_SCALE = 0.58;

/** Keyed by file name under `assets/`. */
export const APP_ICONS: Record<string, Drawing> = {
  'icon.png': drawIcon(GOLD_BATON, 0.94, drawRectangle(0, 0, SIZE, SIZE, GRAPHITE)),
  'adaptive-icon.png': drawIcon(GOLD_BATON, SAFE_CIRCLE_SCALE),
  'monochrome-icon.png': drawIcon(drawStencilBaton(WHITE), SAFE_CIRCLE_SCALE),
  'splash-icon.png': drawIcon(GOLD_BATON, 0.86),
};
