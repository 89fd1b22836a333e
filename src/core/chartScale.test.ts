import { getChartScale, listAxisValues } from './chartScale';

test.each([
  ['no data', [0, 0], [0, 1]],
  ['small amounts', [200, 50], [0, 50, 100, 150, 200]],
  ['millions of dong', [12_500_000], [0, 5_000_000, 10_000_000, 15_000_000]],
  ['refunds above payments', [-40, 100], [-50, 0, 50, 100]],
])('the axis for %s has round steps and includes every value', (_, values, expectedAxis) => {
  expect(listAxisValues(getChartScale(values))).toEqual(expectedAxis);
});
