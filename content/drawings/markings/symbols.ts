import { drawLabel } from '../lettering';
import { type ArrowStyle, drawArrow, drawCurvedArrow } from '../pictograms/arrows';
import { drawBicycle } from '../pictograms/cycles';
import { drawCarFront, drawElectricCar } from '../pictograms/frontVehicles';
import { drawPedestrian, drawWheelchair } from '../pictograms/people';
import { drawBicycleZoneScene } from '../pictograms/scenery';
import {
  buildEllipsePath,
  buildRoundedRectanglePath,
  COLORS,
  type Drawing,
  drawRectangle,
  drawRing,
  fillPath,
  strokeDashedPath,
  strokePath,
  translateShape,
} from '../svg';
import { drawAsphaltPatch, drawOnBothSides, drawPavement, PATCH_CENTER, SCENERY_COLORS } from './patch';

const { asphalt, red, white } = COLORS;

const LANE_ARROW: ArrowStyle = { color: white, shaftWidth: 13, headWidth: 42, headLength: 70 };
const TURN_ARROW: ArrowStyle = { ...LANE_ARROW, headWidth: 58, headLength: 36 };

const LANE_EDGES = drawOnBothSides(strokePath('M34 0V300', SCENERY_COLORS.otherMarking, 8));
const PLATE_OUTLINE = strokePath(buildRoundedRectanglePath(26, 62, 248, 176, 18), white, 9);

function centerShape(shape: string, scale: number): string {
  return translateShape(shape, PATCH_CENTER, PATCH_CENTER, scale);
}

/** Lettering stretched along the road, as it is painted. */
function drawRoadText(text: string, scaleX: number): string {
  return drawLabel(text, PATCH_CENTER, PATCH_CENTER, { color: white, height: 160, scaleX });
}

function drawLaneArrows(): string {
  return [
    strokePath('M140 0V300', SCENERY_COLORS.otherMarking, 8),
    drawCurvedArrow('M98 262V140Q98 108 62 98', [62, 98], -74, TURN_ARROW),
    drawArrow([188, 262], [188, 36], LANE_ARROW),
    drawCurvedArrow('M188 214Q188 180 236 166', [236, 166], 74, TURN_ARROW),
  ].join('');
}

function drawMergeArrow(): string {
  const arrow = fillPath(
    'M208 272C208 200 204 150 182 108L202 92L138 54L146 134L164 120C180 154 180 210 176 272Z',
    white,
  );
  const narrowing = drawPavement('M214 -10C214 50 272 70 272 150V310H320V-10Z');
  return strokeDashedPath('M104 12V300', SCENERY_COLORS.otherMarking, 8, 75, 25) + narrowing + arrow;
}

function drawNarrowingWarning(): string {
  const triangle = strokePath('M150 48L266 248H34Z', white, 15, 'round');
  return triangle + strokePath('M131 222V138M175 222V192L161 170V138', white, 14);
}

function drawCameraOutline(): string {
  const lens = buildEllipsePath(150, 172, 58, 80) + buildEllipsePath(150, 172, 39, 61);
  return strokePath(`M72 28H228V272H72ZM92 48H132V82H92Z${lens}`, white, 8);
}

function drawBicycleZone(): string {
  const outline = strokePath(buildRoundedRectanglePath(8, 8, 210, 284, 12), white, 5);
  return translateShape(outline + drawBicycleZoneScene(white, asphalt), 48, 15, 0.9);
}

/** Horizontal markings made of arrows, lettering and sign symbols. */
export const SYMBOL_MARKINGS: Record<string, Drawing> = {
  'marking:1.18': drawAsphaltPatch(drawLaneArrows()),
  'marking:1.19': drawAsphaltPatch(drawMergeArrow()),
  'marking:1.20': drawAsphaltPatch(LANE_EDGES, fillPath('M88 38H212L150 272Z M110 68H190L150 220Z', white)),
  'marking:1.21': drawAsphaltPatch(drawRoadText('СТОП', 0.33)),
  'marking:1.22': drawAsphaltPatch(drawRoadText('М 27', 0.38)),
  'marking:1.23.1': drawAsphaltPatch(
    LANE_EDGES,
    fillPath('M92 260L136 40H164L208 260H182L173 210H127L118 260Z M132 180H168L150 82Z', white),
  ),
  'marking:1.23.2': drawAsphaltPatch(centerShape(drawPedestrian(white), 2.2)),
  'marking:1.23.3': drawAsphaltPatch(centerShape(drawBicycle(white), 2.4)),
  'marking:1.24.1': drawAsphaltPatch(drawNarrowingWarning()),
  'marking:1.24.2': drawAsphaltPatch(
    drawRing(150, 150, 106, white, 16),
    drawLabel('50', 150, 150, { color: white, height: 92, scaleX: 0.8 }),
  ),
  'marking:1.24.3': drawAsphaltPatch(PLATE_OUTLINE, centerShape(drawWheelchair(white), 1.35)),
  'marking:1.24.4': drawAsphaltPatch(drawCameraOutline()),
  'marking:1.24.5': drawAsphaltPatch(PLATE_OUTLINE, centerShape(drawElectricCar(white, asphalt), 1.5)),
  'marking:1.24.6': drawAsphaltPatch(drawBicycleZone()),
  'marking:1.24.7': drawAsphaltPatch(
    drawRectangle(26, 62, 248, 176, red, 18),
    PLATE_OUTLINE,
    centerShape(drawCarFront(white, red), 1.3),
  ),
};
