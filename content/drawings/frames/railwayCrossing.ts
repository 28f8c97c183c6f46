import { COLORS, type Drawing, fillPath, mirrorShape, strokePath, translateShape } from '../svg';
import { drawBorderedSign } from './rectangle';

const CROSS_WIDTH = 200;
const CROSS_HEIGHT = 130;
const CROSS =
  'M0 -8L73.5 -50.5L83.5 -48L80.5 -38.5L14 0L80.5 38.5L83.5 48L73.5 50.5L0 8L-73.5 50.5L-83.5 48L-80.5 38.5L-14 0L-80.5 -38.5L-83.5 -48L-73.5 -50.5Z';
const HALF_CROSS = 'M0 -8L80.5 38.5L83.5 48L73.5 50.5L0 8L-73.5 50.5L-83.5 48L-80.5 38.5Z';
const POST_WIDTH = 120;
const POST_HEIGHT = 238;
const STRIPE_PITCH = 46;

/** Surrounds the white `fieldPath` with a red border, a white edge and a dark outline. */
function drawBoard(fieldPath: string): string {
  const border =
    strokePath(fieldPath, COLORS.black, 26) +
    strokePath(fieldPath, COLORS.white, 20.5) +
    strokePath(fieldPath, COLORS.red, 15.5);
  return border + fillPath(fieldPath, COLORS.white);
}

export function drawSingleTrackCross(): Drawing {
  const body = translateShape(drawBoard(CROSS), CROSS_WIDTH / 2, CROSS_HEIGHT / 2);
  return { width: CROSS_WIDTH, height: CROSS_HEIGHT, body };
}

export function drawMultipleTrackCross(): Drawing {
  const body = drawSingleTrackCross().body + translateShape(drawBoard(HALF_CROSS), CROSS_WIDTH / 2, 141);
  return { width: CROSS_WIDTH, height: 206, body };
}

/** A countdown plate for the `roadside` of the road. Its stripes slope down toward the carriageway. */
export function drawApproachPlate(stripeCount: number, roadside: 'left' | 'right'): Drawing {
  const firstY = POST_HEIGHT / 2 - ((stripeCount - 1) * STRIPE_PITCH) / 2;
  const stripes = Array.from({ length: stripeCount }, (_, index) =>
    fillPath(`M8.5 ${firstY + index * STRIPE_PITCH + 18}l103 -60v24l-103 60Z`, COLORS.red),
  ).join('');
  const content = roadside === 'right' ? stripes : mirrorShape(stripes, POST_WIDTH / 2);
  return drawBorderedSign(POST_WIDTH, POST_HEIGHT, COLORS.white, content);
}
