import { drawBorderedSign, drawRectangleSign, drawSquareSign } from '../../frames/rectangle';
import { drawDistance, drawLabel, type LabelStyle } from '../../lettering';
import { drawAirplane } from '../../pictograms/airplane';
import { type ArrowStyle, drawArrow, drawCurvedArrow, HEADINGS } from '../../pictograms/arrows';
import { drawTruckSide } from '../../pictograms/sideVehicles';
import {
  buildRoundedRectanglePath,
  COLORS,
  type Drawing,
  drawRectangle,
  fillRoundedPath,
  mirrorShape,
  strokePath,
  translateShape,
} from '../../svg';

const { black, blue, green, white } = COLORS;

const TRUCK_ARROW: ArrowStyle = { color: white, shaftWidth: 20, headWidth: 50 };
const TRUCK = translateShape(drawTruckSide(white, blue), 198, 54, 1.22);
const TRUCK_GOING_LEFT = drawArrow([99, 53], [25, 53], TRUCK_ARROW) + TRUCK;

/** A route number in a white outline. */
function drawRouteBadge(
  routeNumber: string,
  centerX: number,
  centerY: number,
  width: number,
  height: number,
): string {
  const outline = buildRoundedRectanglePath(centerX - width / 2, centerY - height / 2, width, height, 5);
  return (
    strokePath(outline, white, 2.2) +
    drawLabel(routeNumber, centerX, centerY, { color: white, height: height * 0.58, scaleX: 0.8 })
  );
}

function drawJunctionDiagram(): Drawing {
  const arrow: ArrowStyle = { color: white, shaftWidth: 11 };
  const name: LabelStyle = { color: white, height: 19, anchor: 'start' };
  const parts = [
    drawArrow([36, 196], [36, 19], arrow),
    drawArrow([36, 144], [91, 106], arrow),
    drawRouteBadge('М1', 92, 38, 48, 30),
    drawLabel('МОСКВА', 128, 38, name),
    drawRouteBadge('А141', 137, 94, 72, 30),
    drawLabel('СМОЛЕНСК', 101, 129, name),
    drawDistance(800, 150, 170, { color: white, height: 15 }),
  ];
  return drawRectangleSign(300, 196, blue, parts.join(''));
}

function drawAdvanceDirection(): Drawing {
  const names = ['КОЛОМНА', 'РЯЗАНЬ', 'САМАРА'].map((name, index) =>
    drawLabel(name, 99, 37 + 36 * index, { color: white, height: 24, anchor: 'start', scaleX: 0.83 }),
  );
  const arrow = drawArrow([56, 123], [56, 64], { color: white, shaftWidth: 15 });
  return drawRectangleSign(300, 146, blue, drawRouteBadge('М5', 56, 38, 62, 38) + arrow + names.join(''));
}

function drawBlockRoute(): Drawing {
  const streets = strokePath('M118 0V300M0 165H300M118 75H225M225 0V165', white, 47);
  const route = drawCurvedArrow(
    'M118 300V93Q118 77 134 77H207Q223 77 223 93V152Q223 168 207 168H65',
    [65, 168],
    HEADINGS.left,
    { color: black, shaftWidth: 19, headWidth: 48 },
  );
  return drawSquareSign(streets + route);
}

function drawDirectionBoard(): Drawing {
  const arrow: ArrowStyle = { color: black, shaftWidth: 12, headWidth: 29 };
  const name: LabelStyle = { color: white, height: 21, anchor: 'start', scaleX: 0.83 };
  const parts = [
    strokePath('M0 65H300M0 121H300', black, 2.5),
    drawArrow([39, 57], [39, 17], arrow),
    drawRectangle(66, 17, 220, 40, blue, 5),
    drawLabel('Н. НОВГОРОД', 74, 37, name),
    drawArrow([60, 93], [18, 93], arrow),
    drawRectangle(66, 73, 156, 40, blue, 5),
    drawLabel('СУЗДАЛЬ', 74, 93, name),
    drawLabel('ЦЕНТР', 226, 149, { ...name, color: black, anchor: 'end' }),
    drawArrow([240, 149], [282, 149], arrow),
  ];
  return drawBorderedSign(300, 186, white, parts.join(''));
}

function drawPointerBoard(): Drawing {
  const outlinePath = 'M8 8H240L292 45L240 82H8Z';
  const name: LabelStyle = { color: white, height: 15.5, anchor: 'start', scaleX: 0.82 };
  const parts = [
    fillRoundedPath(outlinePath, black, 8),
    fillRoundedPath(outlinePath, white, 5.5),
    fillRoundedPath('M12 12H236L264 45L236 78H12Z', green, 4),
    translateShape(drawAirplane(white), 29, 45, 0.34),
    drawLabel('ШЕРЕМЕТЬЕВО', 56, 32, name),
    drawLabel('SHEREMETYEVO', 56, 58, name),
    drawLabel('3', 238, 45, { color: white, height: 20 }),
  ];
  return { width: 300, height: 90, body: parts.join('') };
}

function drawDistanceBoard(): Drawing {
  const destinations = [
    { name: 'ЗЕЛЕНОГРАД', distanceKilometers: 23 },
    { name: 'ТВЕРЬ', distanceKilometers: 132 },
    { name: 'С.-ПЕТЕРБУРГ', distanceKilometers: 679 },
  ];
  const style: LabelStyle = { color: white, height: 19.5 };
  const rows = destinations.map(({ name, distanceKilometers }, index) => {
    const y = 30 + 31 * index;
    return (
      drawLabel(name, 19, y, { ...style, anchor: 'start' }) +
      drawLabel(String(distanceKilometers), 281, y, { ...style, anchor: 'end' })
    );
  });
  return drawRectangleSign(300, 122, blue, rows.join(''));
}

function drawRouteDirection(): Drawing {
  const arrow = drawArrow([91, 55], [21, 55], { color: white, shaftWidth: 16, headWidth: 44 });
  const routeNumber = drawLabel('М55', 198, 55, { color: white, height: 46 });
  return drawRectangleSign(300, 110, blue, arrow + strokePath('M104 0V110', white, 4.6) + routeNumber);
}

/** Signs 6.9.1 to 6.15.3: directions, names, distances and route numbers. */
export const DIRECTION_SIGNS: Record<string, Drawing> = {
  'sign:6.9.1': drawJunctionDiagram(),
  'sign:6.9.2': drawAdvanceDirection(),
  'sign:6.9.3': drawBlockRoute(),
  'sign:6.10.1': drawDirectionBoard(),
  'sign:6.10.2': drawPointerBoard(),
  'sign:6.11': drawRectangleSign(
    300,
    106,
    blue,
    drawLabel('р. НАРА', 150, 52, { color: white, height: 43, scaleX: 0.92 }),
  ),
  'sign:6.12': drawDistanceBoard(),
  'sign:6.13': drawRectangleSign(
    300,
    200,
    blue,
    drawLabel('1205', 151, 101, { color: white, height: 63, scaleX: 0.88 }),
    'wideEdge',
  ),
  'sign:6.14.1': drawRectangleSign(300, 156, blue, drawLabel('А108', 150, 78, { color: white, height: 68 })),
  'sign:6.14.2': drawRouteDirection(),
  'sign:6.15.1': drawRectangleSign(300, 106, blue, drawArrow([53, 106], [53, 24], TRUCK_ARROW) + TRUCK),
  'sign:6.15.2': drawRectangleSign(300, 106, blue, mirrorShape(TRUCK_GOING_LEFT, 150)),
  'sign:6.15.3': drawRectangleSign(300, 106, blue, TRUCK_GOING_LEFT),
};
