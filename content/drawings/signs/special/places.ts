import { drawPanelSign } from '../../frames/panel';
import { addEndStripe, drawRectangleSign, drawSquareSign, drawWhiteSign } from '../../frames/rectangle';
import { drawLabel } from '../../lettering';
import { drawCarFront, drawTaxi } from '../../pictograms/frontVehicles';
import { drawPedestrian, drawPlayingChild } from '../../pictograms/people';
import { drawCrossingPedestrian, drawSpeedHump } from '../../pictograms/roadFeatures';
import { drawCrossedSkyline, drawSkyline } from '../../pictograms/scenery';
import { drawBusSide, drawTramSide } from '../../pictograms/sideVehicles';
import {
  COLORS,
  drawCircle,
  type Drawing,
  drawRectangle,
  fillRoundedPath,
  mirrorShape,
  repeatShape,
  strokePath,
  translateShape,
} from '../../svg';

const { black, blue, red, white } = COLORS;

const WHITE_TRIANGLE = fillRoundedPath('M150 27L272 235H28Z', white, 4);
const SPEED_HUMP = translateShape(drawSpeedHump(), 150, 209, 1.54);
const TOWN_NAME = drawLabel('ЛИПЕЦК', 149, 48, { color: black, height: 43, scaleX: 0.91 });
const TOWN_SKYLINE = translateShape(drawSkyline(black), 150, 48, 2.62);
const TOWN_SKYLINE_END = translateShape(drawCrossedSkyline('M-52 13.4L52 -13.4', 4.2), 150, 48, 2.62);
const VILLAGE_NAME = drawLabel('ОРЛОВО', 150, 50, { color: white, height: 41, scaleX: 0.92 });
const NAME_END_STRIPE = strokePath('M66 110L236 -10', red, 17);

const TAXI_RANK =
  drawLabel('такси', 0, -53, { color: black, height: 25, scaleX: 0.95 }) +
  translateShape(drawTaxi(black, white), 0, 19, 0.78);

const PEDESTRIAN_CROSSING = WHITE_TRIANGLE + translateShape(drawCrossingPedestrian(), 149, 234, 1.6);

function drawApartmentBlock(): string {
  const windows = repeatShape(3, (row) =>
    repeatShape(2, (column) => drawRectangle(151 + 33 * column, 1 + 38 * row, 19, 25, white)),
  );
  return strokePath('M135 0V122H200', white, 6) + windows;
}

const RESIDENTIAL_AREA = drawRectangleSign(
  200,
  300,
  blue,
  drawApartmentBlock() +
    translateShape(drawCarFront(white, blue), 72, 65, 0.64) +
    translateShape(mirrorShape(drawPedestrian(white)), 58, 185, 1.17) +
    translateShape(drawPlayingChild(white), 153, 238, 0.82) +
    drawCircle(106, 270, 9.5, white),
);

/** Signs 5.16 to 5.26: stops, crossings, residential areas and settlements. */
export const PLACE_SIGNS: Record<string, Drawing> = {
  'sign:5.16': drawPanelSign(translateShape(drawBusSide(black, white), 0, 0, 1.32)),
  'sign:5.17': drawPanelSign(translateShape(drawTramSide(black, white), 0, -5, 1.32)),
  'sign:5.18': drawPanelSign(TAXI_RANK),
  'sign:5.19.1': drawSquareSign(PEDESTRIAN_CROSSING),
  'sign:5.19.2': drawSquareSign(mirrorShape(PEDESTRIAN_CROSSING, 150)),
  'sign:5.20': drawSquareSign(WHITE_TRIANGLE + SPEED_HUMP),
  'sign:5.21': RESIDENTIAL_AREA,
  'sign:5.22': addEndStripe(RESIDENTIAL_AREA),
  'sign:5.23.1': drawWhiteSign(300, 96, TOWN_NAME),
  'sign:5.23.2': drawWhiteSign(300, 96, TOWN_SKYLINE),
  'sign:5.24.1': drawWhiteSign(300, 96, TOWN_NAME + NAME_END_STRIPE),
  'sign:5.24.2': drawWhiteSign(300, 96, TOWN_SKYLINE_END),
  'sign:5.25': drawRectangleSign(300, 100, blue, VILLAGE_NAME),
  'sign:5.26': drawRectangleSign(300, 100, blue, VILLAGE_NAME + NAME_END_STRIPE),
};
