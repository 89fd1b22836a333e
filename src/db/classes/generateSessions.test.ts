import { createTestContext } from '../../../tests/support/context';
import { createClass, listClassSessions } from '../../../tests/support/records';
import { generateSessions } from './generateSessions';

function listStartTimes(context, classId) {
  return listClassSessions(context, classId).map(({ startsAt }) => startsAt);
}

describe.each(['Europe/Madrid', 'America/Santiago', 'Asia/Tokyo'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('Mondays and Wednesdays give 24 sessions in 12 weeks', () => {
    const context = createTestContext({ now: '2027-01-11T12:00' });

    const startTimes = listStartTimes(context, createClass(context));

    expect([startTimes.length, startTimes[0], startTimes[23]]).toEqual([
      24,
      '2027-01-11T17:00',
      '2027-03-31T17:00',
    ]);
  });

  test('a session keeps its wall-clock time across the European change of 28 March', () => {
    const context = createTestContext({ now: '2027-03-22T08:00' });

    const classId = createClass(context, { weekdays: [1], endDate: '2027-03-29' });

    expect(listStartTimes(context, classId)).toEqual(['2027-03-22T17:00', '2027-03-29T17:00']);
  });

  test.each([
    ['skips', '2027-09-04', '2027-09-06', ['2027-09-04T00:30', '2027-09-05T00:30', '2027-09-06T00:30']],
    ['repeats', '2027-04-03', '2027-04-05', ['2027-04-03T00:30', '2027-04-04T00:30', '2027-04-05T00:30']],
  ])(
    'each day has one session when Chile %s an hour at midnight',
    (_change, startDate, endDate, expected) => {
      const context = createTestContext({ now: `${startDate}T00:10` });

      const classId = createClass(context, { weekdays: [6, 0, 1], startTime: '00:30', endDate });

      expect(listStartTimes(context, classId)).toEqual(expected);
    },
  );

  test('generation after five months leaves 44 past and 24 upcoming sessions, all unmarked', () => {
    const context = createTestContext({ now: '2026-09-07T08:00' });
    const classId = createClass(context);
    context.setNow('2027-02-08T08:00');

    generateSessions(context);

    const unmarkedSessions = listClassSessions(context, classId).filter(
      ({ status }) => status === 'scheduled',
    );
    expect(unmarkedSessions.filter(({ startsAt }) => startsAt < '2027-02-08')).toHaveLength(44);
    expect(unmarkedSessions.filter(({ startsAt }) => startsAt > '2027-02-08')).toHaveLength(24);
  });
});

test('the window of a future class starts on its start date', () => {
  const context = createTestContext();

  const startTimes = listStartTimes(context, createClass(context, { startDate: '2027-06-07' }));

  expect([startTimes.length, startTimes[0]]).toEqual([24, '2027-06-07T17:00']);
});

test.each([
  [true, '2027-01-04T17:00'],
  [false, '2027-01-11T17:00'],
])('a past start date with includesPastSessions %s begins on %s', (includesPastSessions, expected) => {
  const context = createTestContext();

  const classId = createClass(context, { startDate: '2027-01-04', includesPastSessions });

  expect(listStartTimes(context, classId)[0]).toBe(expected);
});

test('a class without weekdays has no sessions', () => {
  const context = createTestContext();

  expect(listStartTimes(context, createClass(context, { weekdays: [] }))).toEqual([]);
});

test('repeating generation changes nothing', () => {
  const context = createTestContext();
  const classId = createClass(context);
  const expected = listClassSessions(context, classId);

  generateSessions(context);

  expect(listClassSessions(context, classId)).toEqual(expected);
});
