import {
  addEndStripe,
  drawPanelSign,
  drawRectangleSign,
  drawSquareSign,
  drawWhiteSign,
} from '../../frames/rectangle';
import { drawPlayingChild } from '../../pictograms/figures';
import { drawCarFront } from '../../pictograms/frontVehicles';
import { drawLabel } from '../../pictograms/lettering';
import { fillRoundedPath } from '../../pictograms/parts';
import { drawPedestrian } from '../../pictograms/people';
import { drawSkyline } from '../../pictograms/scenery';
import { drawBusSide, drawTramSide } from '../../pictograms/sideVehicles';
import {
  COLORS,
  drawCircle,
  type Drawing,
  drawRectangle,
  fillPath,
  mirrorShape,
  repeatShape,
  strokePath,
  translateShape,
} from '../../svg';

const { black, blue, red, white } = COLORS;

const WHITE_TRIANGLE = fillRoundedPath('M150 27L272 235H28Z', white, 4);
const SPEED_BUMP = fillPath('M53 209V200H78C98 200 112 172 150 172S202 200 222 200H247V209Z', black);
const TOWN_NAME = drawLabel('ЛИПЕЦК', 150, 47, { color: black, height: 43, scaleX: 0.93 });
const TOWN_SKYLINE = translateShape(drawSkyline(black), 150, 48, 2.62);
const VILLAGE_NAME = drawLabel('ОРЛОВО', 150, 50, { color: white, height: 41, scaleX: 0.92 });
const NAME_END_STRIPE = strokePath('M66 110L236 -10', red, 17);

function drawTaxi(): string {
  const roofSign = fillPath('M-13 -13L-10 -21H10L13 -13Z', black);
  const caption = drawLabel('такси', 0, -53, { color: black, height: 25, scaleX: 0.95 });
  return caption + translateShape(drawCarFront(black, white), 0, 22, 0.78) + roofSign;
}

function drawPedestrianCrossing(): string {
  const outerStripe = fillPath('M79 209H97L85 233H61Z', black);
  const stripes = outerStripe + mirrorShape(outerStripe, 150) + fillPath('M143 209H157L161 233H139Z', black);
  return WHITE_TRIANGLE + stripes + translateShape(drawPedestrian(black, white), 151, 144, 1.62);
}

function drawApartmentBlock(): string {
  const windows = repeatShape(3, (row) =>
    repeatShape(2, (column) => drawRectangle(150 + 33 * column, 1 + 37 * row, 19, 24, white)),
  );
  return strokePath('M134 0V121H200', white, 6) + windows;
}

const RESIDENTIAL_AREA = drawRectangleSign(
  200,
  300,
  blue,
  drawApartmentBlock() +
    translateShape(drawCarFront(white, blue), 72, 64, 0.64) +
    translateShape(drawPedestrian(white, blue), 59, 184, 1.16) +
    translateShape(drawPlayingChild(white, blue), 153, 238, 0.84) +
    drawCircle(106, 270, 9.5, white),
);

function drawSkylineEnd(): Drawing {
  const diagonal = 'M14 83L286 13';
  return drawWhiteSign(
    300,
    96,
    TOWN_SKYLINE + strokePath(diagonal, white, 16) + strokePath(diagonal, red, 11, 'round'),
  );
}

/** Signs 5.16 to 5.26: stops, crossings, residential areas and settlements. */
export const PLACE_SIGNS: Record<string, Drawing> = {
  'sign:5.16': drawPanelSign(translateShape(drawBusSide(black, white), 0, 0, 1.32)),
  'sign:5.17': drawPanelSign(translateShape(drawTramSide(black, white), 0, -5, 1.32)),
  'sign:5.18': drawPanelSign(drawTaxi()),
  'sign:5.19.1': drawSquareSign(drawPedestrianCrossing()),
  'sign:5.19.2': drawSquareSign(mirrorShape(drawPedestrianCrossing(), 150)),
  'sign:5.20': drawSquareSign(WHITE_TRIANGLE + SPEED_BUMP),
  'sign:5.21': RESIDENTIAL_AREA,
  'sign:5.22': addEndStripe(RESIDENTIAL_AREA, 24),
  'sign:5.23.1': drawWhiteSign(300, 96, TOWN_NAME),
  'sign:5.23.2': drawWhiteSign(300, 96, TOWN_SKYLINE),
  'sign:5.24.1': drawWhiteSign(300, 96, TOWN_NAME + NAME_END_STRIPE),
  'sign:5.24.2': drawSkylineEnd(),
  'sign:5.25': drawRectangleSign(300, 100, blue, VILLAGE_NAME),
  'sign:5.26': drawRectangleSign(300, 100, blue, VILLAGE_NAME + NAME_END_STRIPE),
};
