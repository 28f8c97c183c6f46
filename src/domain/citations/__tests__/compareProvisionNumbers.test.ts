import { compareProvisionNumbers } from '../compareProvisionNumbers';

it.each([
  [['12.2', '12.9', '12.10', '12.21', '12.21.1']],
  [['13.11', '13.11(1)', '13.12']],
  [['10', '10(1)', '10.2', '10(3)', '11']],
  [['1.3', '1.3-1', '1.4']],
  [['8.5', 'Б.1', 'Б.2']],
  [['10.4', 'примечания']],
])('sorts by segment: %j', (expected) => {
  expect([...expected].reverse().sort(compareProvisionNumbers)).toEqual(expected);
});
