import { COLORS, type Drawing, translateShape } from '../svg';
import { drawRectangleSign } from './rectangle';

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
  return drawRectangleSign(
    width,
    height,
    fieldColor,
    translateShape(content, width / 2, height / 2),
    'thickBorder',
  );
}
