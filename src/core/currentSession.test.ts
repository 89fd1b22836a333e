import { findCurrentSession } from './currentSession';

function createSession(startTime, fields = {}) {
  return {
    startsAt: `2027-01-11T${startTime}`,
    durationMinutes: 60,
    status: 'scheduled',
    roster: ['Ana'],
    ...fields,
  };
}

function findStartTime(sessions, time) {
  return findCurrentSession(sessions, `2027-01-11T${time}`)?.startsAt.slice(11) ?? null;
}

test.each([
  ['16:59', null],
  ['17:00', '17:00'],
  ['18:29', '17:00'],
  ['18:30', null],
])('at %s, the current session of an unmarked 17:00–18:00 lesson is %s', (time, expected) => {
  expect(findStartTime([createSession('17:00')], time)).toBe(expected);
});

test('a marked session stops being current at its end', () => {
  expect(findStartTime([createSession('17:00', { status: 'done' })], '18:00')).toBeNull();
});

test('a session in progress takes precedence over one that just ended', () => {
  expect(findStartTime([createSession('16:00'), createSession('17:00')], '17:05')).toBe('17:00');
});

test('marking the current session does not make an overlapping one current', () => {
  expect(findStartTime([createSession('16:30'), createSession('17:00', { status: 'done' })], '17:05')).toBe(
    '17:00',
  );
});

test('a session with students takes precedence over an empty one', () => {
  expect(findStartTime([createSession('16:30'), createSession('17:00', { roster: [] })], '17:05')).toBe(
    '16:30',
  );
});

test('a cancelled session is never current', () => {
  expect(findStartTime([createSession('17:00', { status: 'cancelled' })], '17:05')).toBeNull();
});
