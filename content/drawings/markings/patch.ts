// Shared parts of the marking pictures. The viewer drives from the bottom of the patch to the top.
import {
  buildRoundedRectanglePath,
  clipShape,
  COLORS,
  type Drawing,
  drawRectangle,
  fillPath,
  mirrorShape,
  strokePath,
} from '../svg';

export const PATCH_SIZE = 300;
export const PATCH_CENTER = PATCH_SIZE / 2;
export const LINE_WIDTH = 12;

/** Muted colours of the surroundings, so that only the marking itself is bright. */
export const SCENERY_COLORS = {
  pavement: '#9BA0A6',
  kerb: '#C3C7CC',
  shoulder: '#7F8A6B',
  otherMarking: '#8A8F95',
  sky: '#D9E6F1',
  grass: '#A6BE94',
  concrete: '#AEB3B9',
  concreteShadow: '#8D939A',
} as const;

const PATCH_OUTLINE = buildRoundedRectanglePath(0, 0, PATCH_SIZE, PATCH_SIZE, 28);

/** A rounded square of `background` with `parts` clipped to it. */
export function drawPatch(background: string, parts: string[]): Drawing {
  const content = drawRectangle(0, 0, PATCH_SIZE, PATCH_SIZE, background) + parts.join('');
  return { width: PATCH_SIZE, height: PATCH_SIZE, body: clipShape(content, PATCH_OUTLINE) };
}

export function drawAsphaltPatch(...parts: string[]): Drawing {
  return drawPatch(COLORS.asphalt, parts);
}

/** A pavement in the closed outline `pathData`, edged by a kerb. */
export function drawPavement(pathData: string): string {
  return fillPath(pathData, SCENERY_COLORS.pavement) + strokePath(pathData, SCENERY_COLORS.kerb, 7);
}

/** A pavement from `kerbX` to the right edge of the patch. */
export function drawRightPavement(kerbX: number): string {
  return drawPavement(`M${kerbX} -10H310V310H${kerbX}Z`);
}

/** Adds the reflection of `shape` in the centre line of the patch. */
export function drawOnBothSides(shape: string): string {
  return shape + mirrorShape(shape, PATCH_CENTER);
}
