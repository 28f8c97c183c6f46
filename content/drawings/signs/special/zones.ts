import { drawInsetSign, drawInsetSpeedLimit } from '../../frames/inset';
import { addEndStripe, drawRectangleSign, drawWhiteSign } from '../../frames/rectangle';
import { drawCarFront, drawCarRear } from '../../pictograms/frontVehicles';
import { drawLabel } from '../../pictograms/lettering';
import { drawBicycleZoneScene } from '../../pictograms/scenery';
import { drawBusSide, drawTruckSide } from '../../pictograms/sideVehicles';
import { drawParkingLetter } from '../../pictograms/informationSymbols';
import {
  COLORS,
  type Drawing,
  drawRectangle,
  fillPath,
  repeatShape,
  rotateShape,
  strokePath,
  translateShape,
} from '../../svg';
import { MANDATORY_SIGNS } from '../mandatory';
import { PROHIBITORY_SIGNS } from '../prohibitory';

const { black, blue, green, red, white } = COLORS;
const CANCELLED_GRAY = '#808080';

/** `symbol` turns gray on the end sign of the zone; `footer` keeps its colours. */
interface Zone {
  symbol: string;
  footer?: string;
}

const TITLE = drawLabel('ЗОНА', 100, 34, { color: black, height: 30, scaleX: 0.84 });
const END_STRIPES = repeatShape(5, (index) => strokePath(`M-10 ${231 + 17 * index}l220 -238`, black, 5));

function recolorToGray(shape: string): string {
  return shape.replace(/#[0-9A-F]{6}/g, (color) => (color === white ? white : CANCELLED_GRAY));
}

function drawZoneStart({ symbol, footer = '' }: Zone): Drawing {
  return drawWhiteSign(200, 300, TITLE + symbol + footer);
}

function drawZoneEnd({ symbol, footer = '' }: Zone): Drawing {
  return drawWhiteSign(200, 300, TITLE + recolorToGray(symbol) + footer + END_STRIPES);
}

function drawEmissionClass(): string {
  const oval = `<ellipse cx="100" cy="112" rx="68" ry="35" fill="${green}"/><ellipse cx="100" cy="112" rx="55" ry="28" fill="${white}"/>`;
  return oval + drawLabel('5', 100, 112, { color: black, height: 37, scaleX: 0.95 });
}

const NO_PARKING_ZONE: Zone = {
  symbol: drawInsetSign(PROHIBITORY_SIGNS['sign:3.28']!, 100, 152, 74),
  footer: drawLabel('7.00 – 19.00', 100, 261, { color: black, height: 18, scaleX: 0.8 }),
};

const PARKING_ZONE: Zone = {
  symbol: drawRectangle(26, 66, 148, 146, blue, 9) + translateShape(drawParkingLetter(white), 106, 139, 1.15),
  footer:
    fillPath('M20 288V277H98V270H180V288Z', black) +
    translateShape(rotateShape(drawCarRear(black, white), -11), 95, 251, 0.56),
};

const SPEED_ZONE: Zone = { symbol: drawInsetSpeedLimit(30, 100, 155, 76) };

const PEDESTRIAN_ZONE: Zone = {
  symbol: drawInsetSign(MANDATORY_SIGNS['sign:4.5.1']!, 100, 152, 75),
  footer: translateShape(
    repeatShape(6, (index) => rotateShape(fillPath('M-2 1L-6 -25H6L2 1Z', red), 60 * index)),
    100,
    261,
  ),
};

const EMISSION_ZONE: Zone = {
  symbol: drawEmissionClass() + translateShape(drawCarFront(black, white), 100, 220, 1.04),
};

const VEHICLE_TYPE_EMISSION_ZONE: Zone = {
  symbol:
    drawEmissionClass() +
    translateShape(
      drawTruckSide(black, white) + drawLabel('8 т', 17.5, -10, { color: white, height: 18 }),
      100,
      192,
      0.96,
    ) +
    translateShape(drawBusSide(black, white), 100, 258, 0.96),
};

const BICYCLE_ZONE = drawRectangleSign(226, 300, blue, drawBicycleZoneScene(white, blue));

/** Signs 5.27 to 5.40: the start and the end of each zone. */
export const ZONE_SIGNS: Record<string, Drawing> = {
  'sign:5.27': drawZoneStart(NO_PARKING_ZONE),
  'sign:5.28': drawZoneEnd(NO_PARKING_ZONE),
  'sign:5.29': drawZoneStart(PARKING_ZONE),
  'sign:5.30': drawZoneEnd(PARKING_ZONE),
  'sign:5.31': drawZoneStart(SPEED_ZONE),
  'sign:5.32': drawZoneEnd(SPEED_ZONE),
  'sign:5.33': drawZoneStart(PEDESTRIAN_ZONE),
  'sign:5.34': drawZoneEnd(PEDESTRIAN_ZONE),
  'sign:5.35': drawZoneStart(EMISSION_ZONE),
  'sign:5.36': drawZoneEnd(EMISSION_ZONE),
  'sign:5.37': drawZoneStart(VEHICLE_TYPE_EMISSION_ZONE),
  'sign:5.38': drawZoneEnd(VEHICLE_TYPE_EMISSION_ZONE),
  'sign:5.39': BICYCLE_ZONE,
  'sign:5.40': addEndStripe(BICYCLE_ZONE, 24),
};
