// The marks of items 8 and 9 of the admission provisions. Coordinates are the millimetres of their descriptions.
import { drawLabel, drawText } from '../lettering';
import { drawCarFront } from '../pictograms/frontVehicles';
import { drawChildren, drawWheelchair } from '../pictograms/people';
import { drawCross } from '../pictograms/serviceSymbols';
import {
  clipShape,
  COLORS,
  drawCircle,
  type Drawing,
  drawRectangle,
  fillPath,
  fillRoundedPath,
  mirrorShape,
  repeatShape,
  rotateShape,
  strokePath,
  translateShape,
} from '../svg';
import { PALETTE } from './palette';

const { black, blue, orange, red, white, yellow } = COLORS;

const STRIPE_WIDTH = 50;
const TRIANGLE_HEIGHT_RATIO = Math.sqrt(3) / 2;

/** `body` has its origin at the centre of the drawing. */
function drawCentered(width: number, height: number, body: string): Drawing {
  return { width, height, body: translateShape(body, width / 2, height / 2) };
}

function drawPanel(width: number, height: number, color: string, radius = 0): string {
  return drawRectangle(-width / 2, -height / 2, width, height, color, radius);
}

function drawSquareMark(side: number, color: string, symbol: string): Drawing {
  return drawCentered(side, side, drawPanel(side, side, color) + symbol);
}

/** An equilateral triangle with its apex up. `symbol` has its origin at the centroid. */
function drawTriangleMark(
  side: number,
  borderWidth: number,
  borderColor: string,
  fieldColor: string,
  symbol = '',
): Drawing {
  const height = side * TRIANGLE_HEIGHT_RATIO;
  const inradius = height / 3;
  const outline = `M0 ${-2 * inradius}L${side / 2} ${inradius}H${-side / 2}Z`;
  const field = translateShape(fillPath(outline, fieldColor), 0, 0, 1 - borderWidth / inradius);
  return {
    width: side,
    height,
    body: translateShape(fillPath(outline, borderColor) + field + symbol, side / 2, 2 * inradius),
  };
}

/** A square of diagonal red and white stripes, with a grey edge that separates it from a white page. */
function drawStripedSquare(side: number): string {
  const outline = `M${-side / 2} ${-side / 2}h${side}v${side}h${-side}Z`;
  const stripes = repeatShape(5, (index) =>
    translateShape(drawPanel(2 * side, STRIPE_WIDTH, red), 0, 2 * STRIPE_WIDTH * (index - 2)),
  );
  return clipShape(
    fillPath(outline, white) + rotateShape(stripes, -45) + strokePath(outline, PALETTE.steel, 6),
    outline,
  );
}

function drawDeafDriverMark(): Drawing {
  const dots = repeatShape(3, (index) => rotateShape(drawCircle(0, 42, 20, black), 120 * index));
  return drawCentered(160, 160, drawCircle(0, 0, 80, yellow) + dots);
}

function drawSpeedLimitMark(): Drawing {
  const digits = drawLabel('70', 0, 0, { color: black, height: 62, scaleX: 0.82 });
  return drawCentered(160, 160, drawCircle(0, 0, 80, red) + drawCircle(0, 0, 64, white) + digits);
}

/** An example for petrol: the orange plate with its hazard and UN numbers, and the placard of class 3. */
function drawDangerousGoodsMark(): Drawing {
  const plate =
    drawPanel(400, 300, black) +
    drawPanel(370, 270, orange) +
    drawPanel(400, 15, black) +
    drawLabel('33', 0, -71, { color: black, height: 96, scaleX: 0.76 }) +
    drawLabel('1203', 0, 71, { color: black, height: 96, scaleX: 0.76 });
  const flame = fillPath(
    'M-18 -20C-44 -26 -48 -50 -41 -72Q-36 -60 -28 -56C-32 -74 -26 -88 -18 -98Q-17 -86 -10 -80C-10 -98 -6 -112 4 -126' +
      'C4 -106 18 -98 18 -78Q26 -84 27 -96C36 -82 36 -68 31 -55Q39 -59 43 -69C48 -46 40 -26 18 -20' +
      'C26 -30 20 -42 14 -50Q12 -42 8 -40Q8 -56 -1 -66C-2 -54 -10 -48 -9 -38Q-15 -41 -18 -47Q-25 -32 -18 -20Z',
    black,
  );
  const diamond = drawPanel(250, 250, red) + strokePath('M-112 -112H112V112H-112Z', black, 4);
  const placard =
    rotateShape(diamond, 45) +
    flame +
    drawRectangle(-40, -14, 80, 8, black) +
    drawText('3', 0, 118, 76, black);
  return drawCentered(560, 620, translateShape(placard, 0, -132) + translateShape(plate, 0, 180, 0.84));
}

function drawNoviceDriverMark(): Drawing {
  const stem = fillRoundedPath('M-9 -50H9L1 19H-1Z', black, 5);
  return drawSquareMark(150, yellow, stem + drawCircle(0, 43, 12, black));
}

/** Two flashing blue lamps at the front of a car, no higher than its dipped headlamps. */
function drawFederalGuardMark(): Drawing {
  const rays = repeatShape(8, (index) =>
    rotateShape(strokePath('M0 -7.5V-10', '#8CC0FF', 1.4, 'round'), 45 * index),
  );
  const lamp = translateShape(
    rays + drawCircle(0, 0, 5.8, '#2F8BFF') + drawCircle(0, 0, 2.2, '#CFE5FF'),
    13.5,
    8,
  );
  return drawCentered(108, 108, drawCarFront(PALETTE.graphite, white) + lamp + mirrorShape(lamp));
}

function drawTowLinkFlags(): Drawing {
  const flag = (x: number) => translateShape(drawStripedSquare(200), x, 12);
  const eye = strokePath(
    'M0 -94H290C320 -94 330 -120 352 -120A26 26 0 0 1 352 -68C330 -68 320 -94 290 -94',
    black,
    14,
    'round',
  );
  return drawCentered(780, 270, flag(-150) + flag(150) + eye + mirrorShape(eye));
}

export const IDENTIFICATION_MARKS: Record<string, Drawing> = {
  'illustration:mark-children': drawSquareMark(
    250,
    red,
    drawPanel(200, 200, yellow) + translateShape(drawChildren(black, yellow), 0, 0, 1.76),
  ),
  'illustration:mark-deaf-driver': drawDeafDriverMark(),
  'illustration:mark-learner': drawTriangleMark(200, 20, red, white, drawText('У', 0, 31, 73, black, 0.94)),
  'illustration:mark-speed-limit': drawSpeedLimitMark(),
  'illustration:mark-dangerous-goods': drawDangerousGoodsMark(),
  'illustration:mark-oversize': drawCentered(400, 400, drawStripedSquare(400)),
  'illustration:mark-slow-vehicle': drawTriangleMark(360, 46, yellow, red),
  'illustration:mark-long-vehicle': drawCentered(
    1200,
    200,
    drawPanel(1200, 200, red) + drawPanel(1120, 120, yellow),
  ),
  'illustration:mark-novice-driver': drawNoviceDriverMark(),
  'illustration:mark-doctor': drawSquareMark(
    140,
    blue,
    drawCircle(0, 0, 62.5, white) + drawCross(90, 25, red),
  ),
  'illustration:mark-disabled': drawSquareMark(150, yellow, translateShape(drawWheelchair(black), 0, 0, 1.2)),
  'illustration:mark-federal-guard': drawFederalGuardMark(),
  'illustration:mark-tow-link-flags': drawTowLinkFlags(),
};
