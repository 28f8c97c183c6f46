// The categories and subcategories of article 25 of law 196-FZ.
import { drawText } from '../lettering';
import {
  drawBoxTrailer,
  drawCityBus,
  drawHeavyTruck,
  drawQuadricycle,
  drawTrolleybus,
} from '../pictograms/categoryVehicles';
import { drawMoped, drawMotorcycle } from '../pictograms/cycles';
import { drawBusSide, drawCarSide, drawTramSide, drawTruckSide } from '../pictograms/sideVehicles';
import { COLORS, type Drawing, translateShape } from '../svg';
import { PALETTE } from './palette';

const WIDTH = 240;
const HEIGHT = 180;
const GROUND_Y = 172;

const { white } = COLORS;
const { graphite } = PALETTE;

/** `body` is centred on x = 0 and stands on y = 0. */
interface Vehicle {
  body: string;
  length: number;
}

/** Stands a sign pictogram of the given `height` on y = 0. */
function standOnGround(pictogram: string, height: number): Vehicle {
  return { body: translateShape(pictogram, 0, -height / 2), length: 100 };
}

function addTrailer(vehicle: Vehicle, boxLength: number, height: number, axleCount: 1 | 2): Vehicle {
  const trailerLength = boxLength + 10;
  const trailer = translateShape(
    drawBoxTrailer(boxLength, height, axleCount, graphite, white),
    vehicle.length / 2,
    0,
  );
  return {
    body: translateShape(trailer + vehicle.body, -trailerLength / 2, 0),
    length: vehicle.length + trailerLength,
  };
}

function drawCategory(letters: string, vehicle: Vehicle, drawnLength: number): Drawing {
  const pictogram = translateShape(vehicle.body, WIDTH / 2, GROUND_Y, drawnLength / vehicle.length);
  return { width: WIDTH, height: HEIGHT, body: pictogram + drawText(letters, WIDTH / 2, 52, 60, graphite) };
}

const MOTORCYCLE = standOnGround(drawMotorcycle(graphite, white), 54);
const MOPED = standOnGround(drawMoped(graphite, white), 62);
const CAR = standOnGround(drawCarSide(graphite, white), 52);
const LIGHT_TRUCK = standOnGround(drawTruckSide(graphite, white), 60);
const MINIBUS = standOnGround(drawBusSide(graphite, white), 48);
const TRAM = standOnGround(drawTramSide(graphite, white), 72);
const QUADRICYCLE = { body: drawQuadricycle(graphite, white), length: 100 };
const HEAVY_TRUCK = { body: drawHeavyTruck(graphite, white), length: 130 };
const BUS = { body: drawCityBus(graphite, white), length: 150 };
const TROLLEYBUS = { body: drawTrolleybus(graphite, white), length: 150 };

export const LICENCE_CATEGORIES: Record<string, Drawing> = {
  'illustration:category-a': drawCategory('A', MOTORCYCLE, 190),
  'illustration:category-a1': drawCategory('A1', MOTORCYCLE, 140),
  'illustration:category-b': drawCategory('B', CAR, 180),
  'illustration:category-b1': drawCategory('B1', QUADRICYCLE, 126),
  'illustration:category-be': drawCategory('BE', addTrailer(CAR, 62, 52, 1), 230),
  'illustration:category-c': drawCategory('C', HEAVY_TRUCK, 204),
  'illustration:category-c1': drawCategory('C1', LIGHT_TRUCK, 156),
  'illustration:category-ce': drawCategory('CE', addTrailer(HEAVY_TRUCK, 72, 66, 2), 232),
  'illustration:category-c1e': drawCategory('C1E', addTrailer(LIGHT_TRUCK, 58, 54, 1), 220),
  'illustration:category-d': drawCategory('D', BUS, 228),
  'illustration:category-d1': drawCategory('D1', MINIBUS, 170),
  'illustration:category-de': drawCategory('DE', addTrailer(BUS, 48, 44, 1), 234),
  'illustration:category-d1e': drawCategory('D1E', addTrailer(MINIBUS, 52, 42, 1), 226),
  'illustration:category-m': drawCategory('M', MOPED, 140),
  'illustration:category-tm': drawCategory('Tm', TRAM, 152),
  'illustration:category-tb': drawCategory('Tb', TROLLEYBUS, 196),
};
