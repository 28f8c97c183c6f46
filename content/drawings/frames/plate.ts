import { clipShape, COLORS, type Drawing, fillPath, translateShape } from '../svg';
import { buildRoundedRectanglePath } from './rectangle';

const CORNER_RADIUS = 19;
const BORDER_WIDTH = 4.75;

type PlateSize = Pick<Drawing, 'width' | 'height'>;

export const PLATE_SIZES = {
  wide: { width: 268, height: 134 },
  twoRow: { width: 268, height: 178 },
  square: { width: 268, height: 268 },
  upright: { width: 134, height: 268 },
} as const;

/** A supplementary plate with a black border. `content` has its origin at the centre of the plate. */
export function drawPlate(
  content: string,
  { width, height }: PlateSize = PLATE_SIZES.wide,
  fieldColor: string = COLORS.white,
): Drawing {
  const buildInsetPath = (inset: number) =>
    buildRoundedRectanglePath(inset, inset, width - 2 * inset, height - 2 * inset, CORNER_RADIUS - inset);
  const field = buildInsetPath(1);
  const body =
    fillPath(field, fieldColor) +
    clipShape(translateShape(content, width / 2, height / 2), field) +
    fillPath(buildInsetPath(0) + buildInsetPath(BORDER_WIDTH), COLORS.black);
  return { width, height, body };
}
