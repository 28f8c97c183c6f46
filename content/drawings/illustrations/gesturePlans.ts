// Who may go where under each signal of clause 6.10, on a crossroads seen from above.
import { drawText } from '../lettering';
import { HEADINGS } from '../pictograms/arrows';
import {
  buildRoundedRectanglePath,
  clipShape,
  COLORS,
  type Drawing,
  drawRectangle,
  repeatShape,
  rotateShape,
  strokePath,
  translateShape,
} from '../svg';
import { PALETTE } from './palette';
import {
  type ControllerPose,
  drawCarArrow,
  drawCarTop,
  drawControllerTop,
  drawPedestrianArrow,
  drawPedestrianBadge,
  drawTramArrow,
  drawTramTop,
  type Route,
} from './planSymbols';

const { red, white } = COLORS;
const { graphite, road, sidewalk, steel } = PALETTE;

type Side = 'chest' | 'back' | 'leftSide' | 'rightSide';

/** What the signal permits on the road that lies on one side of the controller. */
interface Permissions {
  cars: (keyof typeof CAR_ROUTES)[];
  trams: (keyof typeof TRAM_ROUTES)[];
  /** Whether pedestrians may cross this road. */
  mayCross: boolean;
}

const ALL_STOP: Permissions = { cars: [], trams: [], mayCross: false };
const PEDESTRIANS_ONLY: Permissions = { ...ALL_STOP, mayCross: true };
const ALONG_THE_ARMS: Permissions = { cars: ['straight', 'right'], trams: ['straight'], mayCross: false };

const SIGNALS: Record<ControllerPose, Record<Side, Permissions>> = {
  // Pedestrians who come from the controller's sides cross the roads at the chest and at the back.
  armsOut: {
    chest: PEDESTRIANS_ONLY,
    back: PEDESTRIANS_ONLY,
    leftSide: ALONG_THE_ARMS,
    rightSide: ALONG_THE_ARMS,
  },
  armForward: {
    chest: { cars: ['right'], trams: ['right'], mayCross: false },
    back: PEDESTRIANS_ONLY,
    leftSide: { cars: ['straight', 'right', 'left', 'uTurn'], trams: ['left'], mayCross: false },
    rightSide: ALL_STOP,
  },
  armUp: { chest: ALL_STOP, back: ALL_STOP, leftSide: ALL_STOP, rightSide: ALL_STOP },
};

const SIZE = 640;
const MAP_HEIGHT = 560;

// Each road is drawn below the centre, with its traffic heading up on the right, and then rotated to its side.
const ROAD_HALF_WIDTH = 130;
const TRAM_X = 30;
const CAR_X = 98;
const CROSSWALK_Y = 155;
const STOP_LINE_Y = 178;
const VEHICLE_Y = 194;

/** The controller faces the bottom of the drawing, so the left side is on the right. */
const SIDES: { side: Side; degrees: number; labelLines: string[] }[] = [
  { side: 'chest', degrees: 0, labelLines: ['грудь'] },
  { side: 'rightSide', degrees: 90, labelLines: ['правый', 'бок'] },
  { side: 'back', degrees: 180, labelLines: ['спина'] },
  { side: 'leftSide', degrees: 270, labelLines: ['левый', 'бок'] },
];

const CAR_START = `M${CAR_X} ${VEHICLE_Y - 5}`;
const CAR_ROUTES = {
  straight: [`${CAR_START}V24`, [CAR_X, 24], HEADINGS.up],
  right: [`${CAR_START}V126q0 -24 22 -24`, [CAR_X + 22, 102], HEADINGS.right],
  left: [`${CAR_START}V84q0 -26 -26 -26`, [CAR_X - 26, 58], HEADINGS.left],
  uTurn: [`${CAR_START}V112a17 17 0 0 0 -34 0v4`, [CAR_X - 34, 116], HEADINGS.down],
} satisfies Record<string, Route>;

const TRAM_START = `M${TRAM_X} ${VEHICLE_Y - 5}`;
const TRAM_ROUTES = {
  straight: [`${TRAM_START}V96`, [TRAM_X, 96], HEADINGS.up],
  right: [`${TRAM_START}V108q0 -32 32 -32`, [TRAM_X + 32, 76], HEADINGS.right],
  left: [`${TRAM_START}V130q0 -32 -32 -32`, [TRAM_X - 32, 98], HEADINGS.left],
} satisfies Record<string, Route>;

function drawRoad(): string {
  const block = drawRectangle(ROAD_HALF_WIDTH, ROAD_HALF_WIDTH, SIZE, SIZE, sidewalk, 10);
  const rails = [-TRAM_X, TRAM_X].map((x) =>
    strokePath(`M${x - 10} 174V${SIZE}M${x + 10} 174V${SIZE}`, steel, 2.5),
  );
  const zebra = repeatShape(12, (index) =>
    drawRectangle(-121.5 + 21 * index, CROSSWALK_Y - 16, 12, 32, white),
  );
  return block + rails.join('') + zebra;
}

function drawVehicles({ cars, trams }: Permissions): string {
  const isClosed = cars.length === 0 && trams.length === 0;
  return [
    translateShape(drawCarTop(), CAR_X, VEHICLE_Y),
    translateShape(drawTramTop(), TRAM_X, VEHICLE_Y),
    isClosed ? drawRectangle(4, STOP_LINE_Y, ROAD_HALF_WIDTH - 8, 11, red, 2) : '',
    ...cars.map((direction) => drawCarArrow(CAR_ROUTES[direction])),
    ...trams.map((direction) => drawTramArrow(TRAM_ROUTES[direction])),
  ].join('');
}

function drawSideLabel(lines: string[]): string {
  const height = 30 * lines.length + 16;
  const text = lines.map((line, index) =>
    drawText(line, 0, 31 - height / 2 + 30 * index, 30, white, lines.length > 1 ? 0.88 : 1),
  );
  return drawRectangle(-59, -height / 2, 118, height, graphite, 10) + text.join('');
}

function drawApproach(permissions: Permissions, degrees: number, labelLines: string[]): string {
  const placeUpright = (shape: string, x: number, y: number) =>
    translateShape(rotateShape(shape, -degrees), x, y);
  const crossing = permissions.mayCross
    ? translateShape(drawPedestrianArrow(ROAD_HALF_WIDTH), 0, CROSSWALK_Y)
    : '';
  const badge = placeUpright(drawPedestrianBadge(permissions.mayCross), -63, CROSSWALK_Y);
  const label = placeUpright(drawSideLabel(labelLines), -66, labelLines.length > 1 ? 252 : 232);
  return rotateShape(crossing + drawVehicles(permissions) + badge + label, degrees);
}

function drawLegend(): string {
  const sampleRoute: Route = ['M-34 0H12', [12, 0], HEADINGS.right];
  const drawEntry = (sample: string, text: string, x: number, y: number) =>
    translateShape(
      `${sample}<text x="52" y="9" font-family="Inter" font-weight="700" font-size="26" fill="${graphite}">${text}</text>`,
      x,
      y,
    );
  return [
    drawEntry(drawCarArrow(sampleRoute), 'безрельсовые ТС', 44, 22),
    drawEntry(drawTramArrow(sampleRoute), 'трамвай', 44, 59),
    drawEntry(drawPedestrianArrow(42), 'пешеходы', 400, 22),
    drawEntry(drawRectangle(-42, -5.5, 84, 11, red, 2), 'стоять', 400, 59),
  ].join('');
}

function drawPlan(pose: ControllerPose): Drawing {
  const roads = SIDES.map(({ degrees }) => rotateShape(drawRoad(), degrees));
  const approaches = SIDES.map(({ side, degrees, labelLines }) =>
    drawApproach(SIGNALS[pose][side], degrees, labelLines),
  );
  const crossroads = [...roads, ...approaches, drawControllerTop(pose)].join('');
  const map =
    drawRectangle(0, 0, SIZE, MAP_HEIGHT, road) + translateShape(crossroads, SIZE / 2, MAP_HEIGHT / 2);
  const body =
    clipShape(map, buildRoundedRectanglePath(0, 0, SIZE, MAP_HEIGHT, 16)) +
    translateShape(drawLegend(), 0, MAP_HEIGHT);
  return { width: SIZE, height: SIZE, body };
}

export const GESTURE_PLANS: Record<string, Drawing> = {
  'illustration:gesture-arms-out-plan': drawPlan('armsOut'),
  'illustration:gesture-arm-forward-plan': drawPlan('armForward'),
  'illustration:gesture-arm-up-plan': drawPlan('armUp'),
};
