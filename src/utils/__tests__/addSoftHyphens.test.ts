import { addSoftHyphens } from '../addSoftHyphens';

it('marks the syllables of a long word only', () => {
  expect(addSoftHyphens('Железнодорожный переезд').replaceAll('\u00AD', '-')).toBe(
    'Же-лезно-до-рожный переезд',
  );
});
