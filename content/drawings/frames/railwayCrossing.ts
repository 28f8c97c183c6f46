import { COLORS, type Drawing, fillPath, mirrorShape, strokePath, translateShape } from '../svg';
import { drawBorderedSign } from './rectangle';

const CROSS_WIDTH = 200;
const CROSS_HEIGHT = 129;
const CROSS =
  'M0 -10L73 -52.2L85.5 -49.3L81.8 -37.2L17.3 0L81.8 37.2L85.5 49.3L73 52.2L0 10L-73 52.2L-85.5 49.3L-81.8 37.2L-17.3 0L-81.8 -37.2L-85.5 -49.3L-73 -52.2Z';
const HALF_CROSS = 'M0 -10L81.8 37.2L85.5 49.3L73 52.2L0 10L-73 52.2L-85.5 49.3L-81.8 37.2Z';
const POST_WIDTH = 102;
const POST_HEIGHT = 200;
const STRIPE_PITCH = 39;

/** Surrounds the white `fieldPath` with a red border, a white edge and a dark outline. */
function drawBoard(fieldPath: string): string {
  const border =
    strokePath(fieldPath, COLORS.black, 23) +
    strokePath(fieldPath, COLORS.white, 17.5) +
    strokePath(fieldPath, COLORS.red, 14.5);
  return border + fillPath(fieldPath, COLORS.white);
}

export function drawSingleTrackCross(): Drawing {
  const body = translateShape(drawBoard(CROSS), CROSS_WIDTH / 2, CROSS_HEIGHT / 2);
  return { width: CROSS_WIDTH, height: CROSS_HEIGHT, body };
}

export function drawMultipleTrackCross(): Drawing {
  const body = drawSingleTrackCross().body + translateShape(drawBoard(HALF_CROSS), CROSS_WIDTH / 2, 148);
  return { width: CROSS_WIDTH, height: 213, body };
}

/** A countdown plate for the `roadside` of the road. Its stripes slope down toward the carriageway. */
export function drawApproachPlate(stripeCount: number, roadside: 'left' | 'right'): Drawing {
  const firstY = POST_HEIGHT / 2 - ((stripeCount - 1) * STRIPE_PITCH) / 2;
  const stripes = Array.from({ length: stripeCount }, (_, index) =>
    fillPath(`M0 ${firstY + index * STRIPE_PITCH + 19}l102 -59v21l-102 59Z`, COLORS.red),
  ).join('');
  const content = roadside === 'right' ? stripes : mirrorShape(stripes, POST_WIDTH / 2);
  return drawBorderedSign(POST_WIDTH, POST_HEIGHT, COLORS.white, content);
}
