import { drawMandatoryCircle, drawMandatoryEndCircle, drawSpeedDigits } from '../frames/circle';
import { drawInsetSign } from '../frames/inset';
import { drawWhiteSign } from '../frames/rectangle';
import { drawArrow, drawCurvedArrow, drawRoundaboutArrows, HEADINGS } from '../pictograms/arrows';
import { drawBicycle } from '../pictograms/cycles';
import { drawDangerousGoodsTruck } from '../pictograms/frontVehicles';
import { drawPedestrian } from '../pictograms/people';
import { COLORS, type Drawing, drawRectangle, mirrorShape, rotateShape, translateShape } from '../svg';

const { black, white } = COLORS;
const CENTER = 100;
const ARROW_STYLE = { color: white, shaftWidth: 19, headWidth: 51, headLength: 44 };

const STRAIGHT = drawArrow([CENTER, 194], [CENTER, 28], ARROW_STYLE);
const RIGHT = drawCurvedArrow('M62 189V110Q62 87 85 87H129', [129, 87], HEADINGS.right, ARROW_STYLE);
const LEFT = mirrorShape(RIGHT, CENTER);
const STRAIGHT_OR_RIGHT =
  drawArrow([87, 194], [87, 22], ARROW_STYLE) +
  drawCurvedArrow('M87 140V122Q87 100 109 100H129', [129, 100], HEADINGS.right, ARROW_STYLE);
const RIGHT_FORK = drawCurvedArrow('M100 194V110Q100 87 123 87H135', [135, 87], HEADINGS.right, ARROW_STYLE);
const KEEP_RIGHT = drawArrow([33.5, 33.5], [151, 151], ARROW_STYLE);
const PASS_ON_RIGHT = drawArrow([107, 68], [169, 130], ARROW_STYLE);
const ROUNDABOUT = rotateShape(
  drawRoundaboutArrows(56, 60, { ...ARROW_STYLE, shaftWidth: 18, headWidth: 57, headLength: 47 }),
  -43,
);

const BICYCLE = drawBicycle(white);
const PEDESTRIAN = drawPedestrian(white);
const CYCLE_PATH = translateShape(BICYCLE, CENTER, 98, 1.44);
const SHARED_PATH = translateShape(PEDESTRIAN, 101, 59, 0.88) + translateShape(BICYCLE, CENTER, 144, 0.94);
const MINIMUM_SPEED = drawSpeedDigits(50, white);

function drawDividedPath(bicycleSide: 'left' | 'right'): string {
  const direction = bicycleSide === 'left' ? -1 : 1;
  const bicycle = translateShape(BICYCLE, CENTER + direction * 47, CENTER, 0.82);
  const pedestrian = translateShape(PEDESTRIAN, CENTER - direction * 39, 86, 0.89);
  return drawRectangle(97, 6, 6, 188, white) + bicycle + pedestrian;
}

function drawDangerousGoodsRouteSign(arrow: string): Drawing {
  const disc = drawInsetSign(drawMandatoryCircle(arrow), CENTER, 226, 46.5);
  const truck = translateShape(drawDangerousGoodsTruck(black), CENTER, 97, 1.18);
  return drawWhiteSign(200, 300, truck + disc);
}

export const MANDATORY_SIGNS: Record<string, Drawing> = {
  'sign:4.1.1': drawMandatoryCircle(STRAIGHT),
  'sign:4.1.2': drawMandatoryCircle(RIGHT),
  'sign:4.1.3': drawMandatoryCircle(LEFT),
  'sign:4.1.4': drawMandatoryCircle(STRAIGHT_OR_RIGHT),
  'sign:4.1.5': drawMandatoryCircle(mirrorShape(STRAIGHT_OR_RIGHT, CENTER)),
  'sign:4.1.6': drawMandatoryCircle(RIGHT_FORK + mirrorShape(RIGHT_FORK, CENTER)),
  'sign:4.2.1': drawMandatoryCircle(KEEP_RIGHT),
  'sign:4.2.2': drawMandatoryCircle(mirrorShape(KEEP_RIGHT, CENTER)),
  'sign:4.2.3': drawMandatoryCircle(PASS_ON_RIGHT + mirrorShape(PASS_ON_RIGHT, CENTER)),
  'sign:4.3': drawMandatoryCircle(translateShape(ROUNDABOUT, CENTER, CENTER)),
  'sign:4.4.1': drawMandatoryCircle(CYCLE_PATH),
  'sign:4.4.2': drawMandatoryEndCircle(CYCLE_PATH),
  'sign:4.5.1': drawMandatoryCircle(translateShape(mirrorShape(PEDESTRIAN), 98, 97.5, 1.25)),
  'sign:4.5.2': drawMandatoryCircle(SHARED_PATH),
  'sign:4.5.3': drawMandatoryEndCircle(SHARED_PATH),
  'sign:4.5.4': drawMandatoryCircle(drawDividedPath('left')),
  'sign:4.5.5': drawMandatoryCircle(drawDividedPath('right')),
  'sign:4.5.6': drawMandatoryEndCircle(drawDividedPath('left')),
  'sign:4.5.7': drawMandatoryEndCircle(drawDividedPath('right')),
  'sign:4.6': drawMandatoryCircle(MINIMUM_SPEED),
  'sign:4.7': drawMandatoryEndCircle(MINIMUM_SPEED),
  'sign:4.8.1': drawDangerousGoodsRouteSign(STRAIGHT),
  'sign:4.8.2': drawDangerousGoodsRouteSign(RIGHT),
  'sign:4.8.3': drawDangerousGoodsRouteSign(LEFT),
};
