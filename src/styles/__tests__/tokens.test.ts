import { getContrastRatio } from '../../../test/support/getContrastRatio';
import { DARK_COLORS, LIGHT_COLORS, type ColorRole } from '../tokens';

type RolesByBackground = Partial<Record<ColorRole, ColorRole[]>>;

const TEXT_ROLES: RolesByBackground = {
  page: ['primary', 'secondary', 'accent', 'fine', 'danger', 'success'],
  surface: ['primary', 'secondary', 'accent', 'danger', 'success'],
  bar: ['primary', 'secondary', 'accent'],
  button: ['onButton'],
  primary: ['page'],
  fineTint: ['fine', 'primary', 'accent'],
  dangerTint: ['danger', 'primary'],
  successTint: ['success', 'primary'],
};

/** Field outlines, selected controls and progress bars. */
const GRAPHIC_ROLES: RolesByBackground = {
  page: ['outline', 'button'],
  surface: ['button'],
  border: ['accent'],
};

function listPairs(rolesByBackground: RolesByBackground) {
  return Object.entries(rolesByBackground).flatMap(([background, roles]) =>
    roles.map((role) => [role, background as ColorRole] as const),
  );
}

it.each([
  ['#000000', '#FFFFFF', 21],
  ['#FFFFFF', '#767676', 4.54],
  ['#FF0000', '#FFFFFF', 4],
])('measures the published contrast of %s and %s', (firstColor, secondColor, ratio) => {
  expect(getContrastRatio(firstColor, secondColor)).toBeCloseTo(ratio);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette meets WCAG AA', (_name, colors) => {
  it.each(listPairs(TEXT_ROLES))('for %s text on %s', (role, background) => {
    expect(getContrastRatio(colors[role], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(listPairs(GRAPHIC_ROLES))('for %s graphics on %s', (role, background) => {
    expect(getContrastRatio(colors[role], colors[background])).toBeGreaterThanOrEqual(3);
  });
});
