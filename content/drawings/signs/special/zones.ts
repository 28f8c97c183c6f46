import { drawInsetSign, drawInsetSpeedLimit } from '../../frames/inset';
import { addEndStripe, drawBorderedSign, drawRectangleSign, drawWhiteSign } from '../../frames/rectangle';
import { drawLabel, drawPeriod } from '../../lettering';
import { drawCarFront, drawCarRear } from '../../pictograms/frontVehicles';
import { drawParkingLetter } from '../../pictograms/informationSymbols';
import { drawEmissionClass, drawHolidayStar } from '../../pictograms/plateSymbols';
import { drawBicycleZoneScene } from '../../pictograms/scenery';
import { drawBusSide, drawLowTruckSide } from '../../pictograms/sideVehicles';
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

const { black, blue, gray, white } = COLORS;

const HEIGHT = 300;

/** `symbol` turns gray on the end sign of the zone; `footer` keeps its colours. Both are centred on x = 0. */
interface Zone {
  symbol: string;
  footer?: string;
  /** The wider sign with a double border that the emission zones use. */
  isWide?: boolean;
}

const TITLE = drawLabel('ЗОНА', 0, 35, { color: black, height: 29, scaleX: 0.94, letterSpacingEm: 0.06 });

function getWidth({ isWide }: Zone): number {
  return isWide ? 226 : 200;
}

function recolorToGray(shape: string): string {
  return shape.replace(/#[0-9A-F]{6}/g, (color) => (color === white ? white : gray));
}

function drawZoneStart(zone: Zone, overlay = ''): Drawing {
  const width = getWidth(zone);
  const content = translateShape(TITLE + zone.symbol + (zone.footer ?? ''), width / 2, 0) + overlay;
  return zone.isWide
    ? drawBorderedSign(width, HEIGHT, white, content)
    : drawWhiteSign(width, HEIGHT, content);
}

function drawZoneEnd(zone: Zone): Drawing {
  const stripes = repeatShape(5, (index) =>
    strokePath(`M0 ${229 + 15 * index}l${getWidth(zone)} -226`, black, 4.8, 'round'),
  );
  return drawZoneStart({ ...zone, symbol: recolorToGray(zone.symbol) }, stripes);
}

const EMISSION_CLASS = translateShape(drawEmissionClass(5), 0, 116, 0.66);

const NO_PARKING_ZONE: Zone = {
  symbol: drawInsetSign(PROHIBITORY_SIGNS['sign:3.28']!, 0, 154, 75),
  footer: drawPeriod('7.00 – 19.00', 0, 268, { color: black, height: 20, scaleX: 0.92 }),
};

const PARKING_ZONE: Zone = {
  symbol: drawRectangle(-74, 66, 148, 146, blue, 9) + translateShape(drawParkingLetter(white), 6, 139, 1.15),
  footer:
    fillPath('M-80 288V277H-2V270H80V288Z', black) +
    translateShape(rotateShape(drawCarRear(black, white), -11), -5, 248, 0.56),
};

const SPEED_ZONE: Zone = { symbol: drawInsetSpeedLimit(30, 0, 155, 76) };

const PEDESTRIAN_ZONE: Zone = {
  symbol: drawInsetSign(MANDATORY_SIGNS['sign:4.5.1']!, 0, 153, 75),
  footer: translateShape(drawHolidayStar(), 0, 262, 0.52),
};

const EMISSION_ZONE: Zone = {
  symbol: EMISSION_CLASS + translateShape(drawCarFront(black, white), 0, 223, 1.05),
  isWide: true,
};

const TRUCK_WITH_MASS =
  drawLowTruckSide(black, white) + drawLabel('8 т', 17.5, -10, { color: white, height: 16 });

const VEHICLE_TYPE_EMISSION_ZONE: Zone = {
  symbol:
    EMISSION_CLASS +
    translateShape(TRUCK_WITH_MASS, -3, 194, 1.04) +
    translateShape(drawBusSide(black, white), -3, 259, 0.97),
  isWide: true,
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
  'sign:5.40': addEndStripe(BICYCLE_ZONE),
};
