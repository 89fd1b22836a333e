import { dateRangeSchema, getCalendarRange, getPresetRange, shiftRange, splitRange } from './periods';

const createRange = (startDate, endDate) => ({ startDate, endDate });

test.each([
  ['month', '2028-02-01', '2028-02-29'],
  ['quarter', '2028-01-01', '2028-03-31'],
  ['year', '2028-01-01', '2028-12-31'],
])('the %s of 15 February 2028 runs from %s to %s', (unit, startDate, endDate) => {
  expect(getCalendarRange(unit, '2028-02-15')).toEqual({ startDate, endDate });
});

test('a range of whole months shifts by months', () => {
  expect(shiftRange(createRange('2027-03-01', '2027-03-31'), -1)).toEqual(
    createRange('2027-02-01', '2027-02-28'),
  );
});

test('any other range shifts by its day count', () => {
  expect(shiftRange(createRange('2027-01-05', '2027-01-14'), -1)).toEqual(
    createRange('2026-12-26', '2027-01-04'),
  );
});

test('weeks are cut at both ends of the range', () => {
  expect(splitRange(createRange('2027-01-01', '2027-01-12'), 'week', 1)).toEqual([
    createRange('2027-01-01', '2027-01-03'),
    createRange('2027-01-04', '2027-01-10'),
    createRange('2027-01-11', '2027-01-12'),
  ]);
});

test('the last six months include the current one', () => {
  expect(getPresetRange('lastSixMonths', '2027-01-11')).toEqual(createRange('2026-08-01', '2027-01-31'));
});

test('a range that ends before it starts is invalid', () => {
  expect(dateRangeSchema.safeParse(createRange('2027-01-02', '2027-01-01')).error.issues).toMatchObject([
    { message: 'endBeforeStart', path: ['endDate'] },
  ]);
});
