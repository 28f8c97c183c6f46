import { drawChevronBoard } from '../frames/chevronBoard';
import { drawApproachPlate, drawMultipleTrackCross, drawSingleTrackCross } from '../frames/railwayCrossing';
import { drawWarningTriangle } from '../frames/triangle';
import { drawAirplane } from '../pictograms/airplane';
import { drawCow, drawDeer } from '../pictograms/animals';
import { drawArrow, drawRoundaboutArrows } from '../pictograms/arrows';
import { drawBicycle } from '../pictograms/cycles';
import { drawChildren, drawRoadWorker } from '../pictograms/people';
import { drawCrossingPedestrian, drawSpeedHump } from '../pictograms/roadFeatures';
import { drawLocomotive, drawTramSide } from '../pictograms/sideVehicles';
import {
  drawAscent,
  drawBarrierFence,
  drawBoxJunction,
  drawDescent,
  drawDrawbridge,
  drawExclamationMark,
  drawFallingRocks,
  drawLooseGravel,
  drawQuayside,
  drawSkiddingCar,
  drawSoftShoulder,
  drawTrafficLight,
  drawTrafficQueue,
  drawTunnel,
  drawUnevenRoad,
  drawWindsock,
} from '../pictograms/warningSymbols';
import { COLORS, type Drawing, mirrorShape, rotateShape, strokePath, translateShape } from '../svg';

const { black, white, yellow } = COLORS;
const CENTER_X = 100;

const CROSSROADS = strokePath('M70.5 88L129.5 147M129.5 88L70.5 147', black, 16);
const ROUNDABOUT = rotateShape(
  drawRoundaboutArrows(32, 55, { color: black, shaftWidth: 11, headWidth: 33, headLength: 27 }),
  14,
);
const RIGHT_BEND = strokePath('M87 150V114Q87 96 100 84L117 69', black, 16);
const RIGHT_DOUBLE_BEND = strokePath('M67 152V121C67 106 78 102 88 109S111 119 111 101V73', black, 16);
const NARROWING_RIGHT_EDGE = strokePath('M111.5 58V87C111.5 103 128 103 128 121V150', black, 14);
const NARROWING_BOTH_SIDES = NARROWING_RIGHT_EDGE + mirrorShape(NARROWING_RIGHT_EDGE, 101);
const NARROWING_ON_RIGHT = strokePath('M88 58V150', black, 14) + translateShape(NARROWING_RIGHT_EDGE, -2, 0);
const TWO_WAY_STYLE = { color: black, shaftWidth: 16, headWidth: 37, headLength: 33 };
const TWO_WAY_TRAFFIC =
  drawArrow([85, 67], [85, 155], TWO_WAY_STYLE) + drawArrow([117, 152], [117, 64], TWO_WAY_STYLE);

export const WARNING_SIGNS: Record<string, Drawing> = {
  'sign:1.1': drawWarningTriangle(drawBarrierFence()),
  'sign:1.2': drawWarningTriangle(translateShape(drawLocomotive(black, white), 97.5, 98.5, 1.13)),
  'sign:1.3.1': drawSingleTrackCross(),
  'sign:1.3.2': drawMultipleTrackCross(),
  'sign:1.4.1': drawApproachPlate(3, 'right'),
  'sign:1.4.2': drawApproachPlate(2, 'right'),
  'sign:1.4.3': drawApproachPlate(1, 'right'),
  'sign:1.4.4': drawApproachPlate(3, 'left'),
  'sign:1.4.5': drawApproachPlate(2, 'left'),
  'sign:1.4.6': drawApproachPlate(1, 'left'),
  'sign:1.5': drawWarningTriangle(translateShape(drawTramSide(black, white), 101, 113.5, 0.98)),
  'sign:1.6': drawWarningTriangle(CROSSROADS),
  'sign:1.7': drawWarningTriangle(translateShape(ROUNDABOUT, CENTER_X, 114)),
  'sign:1.8': drawWarningTriangle(drawTrafficLight()),
  'sign:1.9': drawWarningTriangle(drawDrawbridge()),
  'sign:1.10': drawWarningTriangle(drawQuayside()),
  'sign:1.11.1': drawWarningTriangle(RIGHT_BEND),
  'sign:1.11.2': drawWarningTriangle(mirrorShape(RIGHT_BEND, CENTER_X)),
  'sign:1.12.1': drawWarningTriangle(RIGHT_DOUBLE_BEND),
  'sign:1.12.2': drawWarningTriangle(mirrorShape(RIGHT_DOUBLE_BEND, CENTER_X)),
  'sign:1.13': drawWarningTriangle(drawDescent('12%')),
  'sign:1.14': drawWarningTriangle(drawAscent('10%')),
  'sign:1.15': drawWarningTriangle(drawSkiddingCar()),
  'sign:1.16': drawWarningTriangle(drawUnevenRoad()),
  'sign:1.17': drawWarningTriangle(translateShape(drawSpeedHump(), CENTER_X, 150)),
  'sign:1.18': drawWarningTriangle(drawLooseGravel()),
  'sign:1.19': drawWarningTriangle(drawSoftShoulder()),
  'sign:1.20.1': drawWarningTriangle(translateShape(NARROWING_BOTH_SIDES, -1, 0)),
  'sign:1.20.2': drawWarningTriangle(NARROWING_ON_RIGHT),
  'sign:1.20.3': drawWarningTriangle(mirrorShape(NARROWING_ON_RIGHT, CENTER_X)),
  'sign:1.21': drawWarningTriangle(TWO_WAY_TRAFFIC),
  'sign:1.22': drawWarningTriangle(translateShape(drawCrossingPedestrian(), 99, 154)),
  'sign:1.23': drawWarningTriangle(translateShape(drawChildren(black, white), 102.5, 107, 0.98)),
  'sign:1.24': drawWarningTriangle(translateShape(drawBicycle(black), CENTER_X, 120, 1.12)),
  'sign:1.25': drawWarningTriangle(translateShape(drawRoadWorker(black), 118, 108.5, 1.03), yellow),
  'sign:1.26': drawWarningTriangle(translateShape(drawCow(black), 107, 117.5, 0.81)),
  'sign:1.27': drawWarningTriangle(translateShape(drawDeer(black), 105, 102, 1.08)),
  'sign:1.28': drawWarningTriangle(drawFallingRocks()),
  'sign:1.29': drawWarningTriangle(drawWindsock()),
  'sign:1.30': drawWarningTriangle(translateShape(rotateShape(drawAirplane(black), 30), 104, 114, 0.98)),
  'sign:1.31': drawWarningTriangle(drawTunnel()),
  'sign:1.32': drawWarningTriangle(drawTrafficQueue()),
  'sign:1.33': drawWarningTriangle(drawExclamationMark()),
  'sign:1.34.1': drawChevronBoard('right'),
  'sign:1.34.2': drawChevronBoard('left'),
  'sign:1.34.3': drawChevronBoard('both'),
  'sign:1.35': drawWarningTriangle(drawBoxJunction()),
};
