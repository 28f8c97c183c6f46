import {
  buildEllipsePath,
  clipShape,
  COLORS,
  type Drawing,
  drawRectangle,
  fillPath,
  mirrorShape,
  repeatShape,
  strokePath,
  translateShape,
} from '../svg';
import { drawOnBothSides, drawPatch, PATCH_CENTER, PATCH_SIZE, SCENERY_COLORS } from './patch';

const { asphalt, black, white } = COLORS;
const { concrete, concreteShadow, grass, pavement, sky } = SCENERY_COLORS;

function drawScene(...parts: string[]): Drawing {
  return drawPatch(sky, parts);
}

function drawGround(horizonY: number, color: string): string {
  return drawRectangle(0, horizonY, PATCH_SIZE, PATCH_SIZE - horizonY, color);
}

/** A white surface in `outlinePath` with the black `pattern` clipped to it. */
function drawPaintedSurface(outlinePath: string, pattern: string): string {
  return (
    fillPath(outlinePath, white) +
    clipShape(pattern, outlinePath) +
    strokePath(outlinePath, black, 3, 'round')
  );
}

/** A bridge pier centred on `centerX`. `drawStripe` draws one stripe around (0, `y`). */
function drawPier(centerX: number, drawStripe: (y: number) => string): string {
  const deck = drawRectangle(0, 0, PATCH_SIZE, 34, concreteShadow);
  const column = drawRectangle(-62, 34, 124, 44, concrete) + drawRectangle(-74, 258, 148, 20, concrete, 3);
  const face = drawPaintedSurface(
    'M-61 70H61V258H-61Z',
    repeatShape(6, (index) => drawStripe(20 + 62 * index)),
  );
  return deck + translateShape(column + face, centerX, 0);
}

/** A pier left of the carriageway. Its stripes descend towards the road. */
function drawRoadsidePier(): string {
  const verge = fillPath('M0 226H180L214 300H0Z', grass);
  return (
    drawGround(226, asphalt) + verge + drawPier(112, (y) => strokePath(`M-80 ${y - 80}l160 160`, black, 22))
  );
}

function drawMedianPier(): string {
  const median = fillPath('M84 226H216L246 300H54Z', grass);
  return (
    drawGround(226, asphalt) +
    median +
    drawPier(PATCH_CENTER, (y) => strokePath(`M-80 ${y + 60}l80 -80l80 80`, black, 22))
  );
}

function drawOverpass(): string {
  const road = drawGround(214, grass) + fillPath('M122 214H178L256 300H44Z', asphalt);
  const structure =
    drawRectangle(0, 40, PATCH_SIZE, 90, concrete) +
    drawOnBothSides(drawRectangle(0, 130, 34, 140, concreteShadow));
  const stripes = repeatShape(4, (index) => drawRectangle(24 + 72 * index, 76, 36, 54, black));
  return road + structure + drawPaintedSurface('M24 76H276V130H24Z', stripes);
}

function drawBollard(): string {
  const island = fillPath(buildEllipsePath(150, 250, 112, 32), pavement);
  const bands = repeatShape(3, (index) =>
    fillPath(`M92 ${52 + 66 * index}a58 15 0 0 0 116 0v33a58 15 0 0 1 -116 0Z`, black),
  );
  const top = drawPaintedSurface('M92 52a58 15 0 0 0 116 0a58 15 0 0 0 -116 0Z', '');
  return (
    drawGround(190, asphalt) + island + drawPaintedSurface('M92 52V250a58 15 0 0 0 116 0V52Z', bands) + top
  );
}

/** Posts on the right verge. The band of each descends towards the road. */
function drawMarkerPosts(): string {
  const post = drawPaintedSurface(
    'M-27 0V-188A27 27 0 0 1 27 -188V0Z',
    fillPath('M-27 -132L27 -166V-116L-27 -82Z', black),
  );
  const road = drawGround(130, grass) + fillPath('M0 130H24L176 300H0Z', asphalt);
  return (
    road +
    translateShape(post, 76, 164, 0.32) +
    translateShape(post, 132, 206, 0.58) +
    translateShape(post, 226, 272)
  );
}

/** Projects a point of the barrier. `distance` runs from 0 (near) to 1 (far), `height` from 0 (ground) to 1 (top). */
function projectBarrierPoint(distance: number, height: number): string {
  const scale = 1 / (1 + 1.5 * distance);
  return `${520 - 530 * scale} ${128 + (146 - 200 * height) * scale}`;
}

function buildBarrierPath(nearDistance: number, farDistance: number, bottom: number, top: number): string {
  const corners = [
    projectBarrierPoint(nearDistance, bottom),
    projectBarrierPoint(nearDistance, top),
    projectBarrierPoint(farDistance, top),
    projectBarrierPoint(farDistance, bottom),
  ];
  return `M${corners.join('L')}Z`;
}

const BEAM_BOTTOM = 0.46;

function drawBarrier(pattern: string): string {
  const road = fillPath(
    `M${projectBarrierPoint(0, -0.08)}L${projectBarrierPoint(1, -0.08)}V300H-10Z`,
    asphalt,
  );
  const posts = repeatShape(4, (index) => {
    const distance = 0.07 + 0.24 * index;
    return fillPath(buildBarrierPath(distance, distance + 0.03, 0, 0.5), concreteShadow);
  });
  return (
    drawGround(128, grass) +
    road +
    posts +
    drawPaintedSurface(buildBarrierPath(0, 1, BEAM_BOTTOM, 1), pattern)
  );
}

function drawBarrierBlocks(): string {
  return repeatShape(4, (index) => {
    const distance = 0.06 + 0.27 * index;
    return fillPath(buildBarrierPath(distance, distance + 0.18, BEAM_BOTTOM, 1), black);
  });
}

/** The rounded nose of a raised island with a striped kerb. */
function drawIslandKerb(): string {
  const nearEdge = 'M-10 112L104 186C160 222 280 206 280 162';
  const top = fillPath(`${nearEdge}C280 146 262 136 236 128L40 72H-10Z`, concrete);
  const lawn = fillPath('M-10 98L120 174C166 200 250 190 250 163C250 152 238 146 220 140L16 78H-10Z', grass);
  const blockEdges = [
    [16, 44],
    [78, 122],
    [176, 228],
    [264, 282],
  ] as const;
  const blocks = blockEdges.map(([left, right]) => drawRectangle(left, 100, right - left, 170, black));
  const kerb = drawPaintedSurface(`${nearEdge}V204C280 252 160 270 104 230L-10 142Z`, blocks.join(''));
  return drawGround(72, asphalt) + top + lawn + kerb;
}

export const VERTICAL_MARKINGS: Record<string, Drawing> = {
  'marking:2.1.1': drawScene(drawRoadsidePier()),
  'marking:2.1.2': drawScene(drawMedianPier()),
  'marking:2.1.3': drawScene(mirrorShape(drawRoadsidePier(), PATCH_CENTER)),
  'marking:2.2': drawScene(drawOverpass()),
  'marking:2.3': drawScene(drawBollard()),
  'marking:2.4': drawScene(drawMarkerPosts()),
  'marking:2.5': drawScene(drawBarrier(drawBarrierBlocks())),
  'marking:2.6': drawScene(drawBarrier(fillPath(buildBarrierPath(0, 1, 0.64, 0.82), black))),
  'marking:2.7': drawScene(drawIslandKerb()),
};
