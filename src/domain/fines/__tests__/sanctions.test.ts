import { BUNDLED_PARAMS, getArticle, getPart } from '../../../../test/factories/content';
import { bundledContent } from '../../../data/bundledContent';
import { listTrafficParts } from '../fineTable';
import { getApplicableCircumstances } from '../getApplicableCircumstances';
import { getLowestFine, isFineCameraOnly, listPenalties, narrowSanctions } from '../sanctions';

it.each([
  ['admin:12.9:3', 1500],
  ['admin:12.27:2', undefined],
])('finds the lowest fine of %s to be %s', (partId, rubles) => {
  expect(getLowestFine(getPart(partId).sanctions)).toBe(rubles);
});

it('finds the three parts whose fine only a camera can give', () => {
  const parts = listTrafficParts(bundledContent.articles).filter(({ sanctions }) =>
    isFineCameraOnly(sanctions),
  );

  expect(parts.map(({ id }) => id)).toEqual(['admin:12.9:7', 'admin:12.15:5', 'admin:12.16:3.1']);
});

it.each([
  ['admin:12.9:4', 'camera', { kind: 'fine', minRubles: 3000, maxRubles: 3000 }],
  ['admin:12.10:3', 'camera', { kind: 'fine', minRubles: 5000, maxRubles: 5000 }],
  ['admin:12.9:7', 'notCamera', { kind: 'deprivation', minMonths: 12, maxMonths: 12 }],
  ['admin:12.8:3', 'cannotBeArrested', { kind: 'fine', minRubles: 45_000, maxRubles: 45_000 }],
] as const)('narrows %s under the condition "%s" to one penalty', (partId, condition, penalty) => {
  expect(listPenalties(narrowSanctions(getPart(partId).sanctions, condition, BUNDLED_PARAMS))).toEqual([
    penalty,
  ]);
});

it.each([
  ['admin:12.9', { camera: true, foreignVehicle: true }],
  ['admin:11.23', { camera: false, foreignVehicle: true }],
  ['admin:19.22', { camera: false, foreignVehicle: false }],
])('applies to %s the circumstances %j', (articleId, circumstances) => {
  expect(getApplicableCircumstances(getArticle(articleId))).toEqual(circumstances);
});
