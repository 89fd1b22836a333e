import {
  getFirstVisibleMinute,
  getSlotMinute,
  getWeekIndex,
  getWeekStartDate,
  layOutDay,
} from './weekLayout';

function createSession(time, durationMinutes = 60) {
  return { startsAt: `2027-01-11T${time}`, durationMinutes };
}

function listColumns(...sessions) {
  return layOutDay(sessions).map(({ columnIndex, columnCount }) => `${columnIndex + 1}/${columnCount}`);
}

test('consecutive sessions each take the full width', () => {
  expect(listColumns(createSession('16:00'), createSession('17:00'))).toEqual(['1/1', '1/1']);
});

test('overlapping sessions sit side by side without narrowing a later one', () => {
  expect(listColumns(createSession('16:00'), createSession('16:30'), createSession('19:00'))).toEqual([
    '1/2',
    '2/2',
    '1/1',
  ]);
});

test('a column is reused once its session has ended', () => {
  expect(listColumns(createSession('16:00', 180), createSession('16:00'), createSession('17:00'))).toEqual([
    '1/2',
    '2/2',
    '2/2',
  ]);
});

test('a block ends at midnight at the latest', () => {
  expect(layOutDay([createSession('23:30')])).toMatchObject([{ startMinute: 1410, endMinute: 1440 }]);
});

test('the grid opens on the first lesson if all are visible from there', () => {
  expect(getFirstVisibleMinute([createSession('17:00'), createSession('15:30')])).toBe(930);
});

test('one early lesson does not hide the evening ones', () => {
  expect(
    getFirstVisibleMinute([createSession('08:00'), createSession('17:00'), createSession('18:00')]),
  ).toBe(1020);
});

test.each([
  [629, 600],
  [630, 630],
  [1440, 1410],
])('minute %d is in the slot that starts at minute %d', (minute, expected) => {
  expect(getSlotMinute(minute)).toBe(expected);
});

describe.each(['Europe/Madrid', 'America/Santiago', 'Asia/Tokyo'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2027-03-28', 1, '2027-03-22'],
    ['2027-03-29', 1, '2027-03-29'],
    ['2027-04-04', 0, '2027-04-04'],
    ['2027-09-05', 0, '2027-09-05'],
    ['2027-09-05', 6, '2027-09-04'],
    ['2027-10-31', 1, '2027-10-25'],
  ])('the week of %s with first weekday %d starts on %s', (date, firstWeekday, expected) => {
    expect(getWeekStartDate(getWeekIndex(date, firstWeekday), firstWeekday)).toBe(expected);
  });
});
