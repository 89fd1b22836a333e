import { addMinutes, parseLocalDateTime, toLocalDateTime } from './dates';
import { buildReminderSchedule } from './reminders';

function buildSchedule({ now = '2027-01-11T12:00', leadMinutes = 30, startTimes = [], plans = [] }) {
  const sessions = startTimes.map((startsAt) => ({ startsAt }));
  return buildReminderSchedule({ leadMinutes, sessions, plans }, parseLocalDateTime(now));
}

function describeSchedule(sources) {
  return buildSchedule(sources).map(({ kind, timeMs }) => `${kind} ${toLocalDateTime(new Date(timeMs))}`);
}

function listHourlyStartTimes(count) {
  return Array.from({ length: count }, (_, index) => addMinutes('2027-01-12T00:00', index * 60));
}

test('a session reminder precedes the start by the lead', () => {
  expect(describeSchedule({ startTimes: ['2027-01-11T17:00'] })).toEqual(['session 2027-01-11T16:30']);
});

test('a timed plan uses the same lead', () => {
  const plans = [{ dueDate: '2027-01-12', dueTime: '00:10' }];
  expect(describeSchedule({ plans })).toEqual(['plan 2027-01-11T23:40']);
});

test('a plan without a time is announced at 09:00 on its date', () => {
  const plans = [{ dueDate: '2027-01-12', dueTime: null }];
  expect(describeSchedule({ plans })).toEqual(['plan 2027-01-12T09:00']);
});

test('a reminder that is not in the future is skipped', () => {
  expect(describeSchedule({ startTimes: ['2027-01-11T12:10', '2027-01-11T12:30'] })).toEqual([]);
});

test('a plan beyond 14 days is scheduled', () => {
  const plans = [{ dueDate: '2027-06-01', dueTime: '10:00' }];
  expect(describeSchedule({ plans })).toEqual(['plan 2027-06-01T09:30']);
});

test('a session beyond 14 days gets a renewal one day before its reminder', () => {
  expect(describeSchedule({ startTimes: ['2027-01-25T12:00', '2027-01-27T17:00'] })).toEqual([
    'session 2027-01-25T11:30',
    'renewal 2027-01-26T16:30',
  ]);
});

test('a renewal is scheduled even if no session lies within 14 days', () => {
  expect(describeSchedule({ startTimes: ['2027-03-01T17:00'] })).toEqual(['renewal 2027-02-28T16:30']);
});

test('exactly 60 sessions need no renewal', () => {
  const kinds = buildSchedule({ startTimes: listHourlyStartTimes(60) }).map(({ kind }) => kind);
  expect(kinds).toEqual(Array(60).fill('session'));
});

test('70 sessions schedule the soonest 59 and a final renewal', () => {
  const schedule = describeSchedule({ startTimes: listHourlyStartTimes(70) });

  expect(schedule.slice(58)).toEqual(['session 2027-01-14T09:30', 'renewal 2027-01-14T09:31']);
});

test('above the limit, plans compete with sessions by time', () => {
  const plans = ['2027-01-12', '2027-01-13', '2027-01-20'].map((dueDate) => ({ dueDate, dueTime: null }));

  const schedule = describeSchedule({ startTimes: listHourlyStartTimes(70), plans });

  expect(schedule.filter((entry) => entry.startsWith('plan'))).toEqual([
    'plan 2027-01-12T09:00',
    'plan 2027-01-13T09:00',
  ]);
});

describe('time zones', () => {
  function listInstants(sources) {
    return buildSchedule(sources).map(({ timeMs }) => new Date(timeMs).toISOString());
  }

  test.each([
    ['Europe/Madrid', '2027-03-22', '2027-03-29', ['2027-03-22T15:30:00.000Z', '2027-03-29T14:30:00.000Z']],
    [
      'America/Santiago',
      '2027-03-29',
      '2027-04-05',
      ['2027-03-29T19:30:00.000Z', '2027-04-05T20:30:00.000Z'],
    ],
    ['Asia/Tokyo', '2027-03-22', '2027-03-29', ['2027-03-22T07:30:00.000Z', '2027-03-29T07:30:00.000Z']],
  ])(
    'a weekly 17:00 session in %s is announced at 16:30 local time',
    (timeZone, firstDate, secondDate, expected) => {
      setTimeZone(timeZone);
      const startTimes = [`${firstDate}T17:00`, `${secondDate}T17:00`];
      expect(listInstants({ now: `${firstDate}T08:00`, startTimes })).toEqual(expected);
    },
  );

  test('the lead keeps its length across the skipped hour', () => {
    setTimeZone('Europe/Madrid');
    expect(describeSchedule({ now: '2027-03-27T12:00', startTimes: ['2027-03-28T03:10'] })).toEqual([
      'session 2027-03-28T01:40',
    ]);
  });
});
