import { createTestLocalization, createWorkflowContext } from '../../tests/support/context';
import { createClass, createStudent, listClassSessions } from '../../tests/support/records';
import { toLocalDateTime } from '../core/dates';
import { savePlan, setPlanDone } from '../db/plans/savePlan';
import { saveReminderLead } from '../db/reminders/saveReminderLead';
import { plans, unexportedChanges } from '../db/schema';
import { cancelSession } from '../db/sessions/cancelSession';
import { createReminderSync } from './syncReminders';

let context, syncReminders;

beforeEach(async () => {
  context = await createWorkflowContext();
  syncReminders = createReminderSync();
});

afterEach(() => jest.restoreAllMocks());

const listTimes = () => context.phone.scheduledNotifications.map(({ date }) => toLocalDateTime(date));
const listTitles = () => context.phone.scheduledNotifications.map(({ title }) => title);
const getNotificationId = () => context.db.select().from(plans).get().notificationId;

function createPlan(title = 'Quiz') {
  return savePlan(context, { title, dueDate: '2027-01-12', dueTime: '10:00', hasReminder: true });
}

test('a weekly class gets 14 days of reminders and a renewal', async () => {
  createClass(context);
  await syncReminders(context);
  expect(listTimes()).toEqual([
    '2027-01-11T16:30',
    '2027-01-13T16:30',
    '2027-01-18T16:30',
    '2027-01-20T16:30',
    '2027-01-24T16:30',
  ]);
});

test('a session reminder gives the time and location but no student', async () => {
  const classId = createClass(context, { location: 'Room 2', studentIds: [createStudent(context)] });
  await syncReminders(context);
  expect(context.phone.scheduledNotifications[0]).toMatchObject({
    title: 'Maths',
    body: 'Today · 17:00–18:00 · Room 2',
    data: { kind: 'session', id: listClassSessions(context, classId)[0].id },
  });
});

test('70 sessions in 14 days schedule 60 notifications, the last a renewal', async () => {
  for (const startTime of ['13:00', '14:00', '15:00', '16:00', '17:00'])
    createClass(context, { startTime, weekdays: [0, 1, 2, 3, 4, 5, 6], endDate: '2027-01-24' });
  await syncReminders(context);
  expect(listTitles()).toEqual([...Array(59).fill('Maths'), 'Open Chalkbook to keep your reminders']);
});

test('a cancelled session has no reminder', async () => {
  const classId = createClass(context, { endDate: '2027-01-13' });
  cancelSession(context, listClassSessions(context, classId)[0].id);
  await syncReminders(context);
  expect(listTimes()).toEqual(['2027-01-13T16:30']);
});

test('a new lead time moves the reminders', async () => {
  createPlan();
  await syncReminders(context);
  saveReminderLead(context, 120);
  await syncReminders(context);
  expect(listTimes()).toEqual(['2027-01-12T08:00']);
});

test('another language rewrites the text', async () => {
  createPlan();
  await syncReminders(context);
  await syncReminders({ ...context, ...createTestLocalization({ language: 'es' }) });
  expect(context.phone.scheduledNotifications).toMatchObject([{ body: 'Hoy · 10:00' }]);
});

test('a plan stores its notification id', async () => {
  createPlan();
  await syncReminders(context);
  expect(getNotificationId()).toBe('notification-1');
});

test('a completed plan loses its reminder', async () => {
  const planId = createPlan();
  await syncReminders(context);
  setPlanDone(context, planId, true);
  await syncReminders(context);
  expect(listTitles()).toEqual([]);
});

test('a completed plan loses its notification id', async () => {
  const planId = createPlan();
  await syncReminders(context);
  setPlanDone(context, planId, true);
  await syncReminders(context);
  expect(getNotificationId()).toBeNull();
});

test('storing notification ids is not an unexported change', async () => {
  createPlan();
  context.db.delete(unexportedChanges).run();
  await syncReminders(context);
  expect(context.db.select().from(unexportedChanges).all()).toEqual([]);
});

test('nothing is scheduled while the permission is denied', async () => {
  context.phone.notificationPermission = 'denied';
  createPlan();
  await syncReminders(context);
  expect(listTitles()).toEqual([]);
});

test('an unchanged schedule is not applied again', async () => {
  const schedule = jest.spyOn(context.device.notifications, 'schedule');
  createPlan();
  await syncReminders(context);
  createStudent(context);
  await syncReminders(context);
  expect(schedule).toHaveBeenCalledTimes(1);
});

test('granting exact alarms applies the schedule again', async () => {
  const schedule = jest.spyOn(context.device.notifications, 'schedule');
  context.phone.canScheduleExactly = false;
  createPlan();
  await syncReminders(context);
  context.phone.canScheduleExactly = true;
  await syncReminders(context);
  expect(schedule).toHaveBeenCalledTimes(2);
});

test('an edit during a run leaves exactly the latest schedule', async () => {
  const { notifications } = context.device;
  const { schedule } = notifications;
  const planId = createPlan('Old');
  let secondRun;
  jest.spyOn(notifications, 'schedule').mockImplementationOnce(async (notification) => {
    setPlanDone(context, planId, true);
    createPlan('New');
    secondRun = syncReminders(context);
    await new Promise((resolve) => setImmediate(resolve));
    return schedule(notification);
  });

  await syncReminders(context);
  await secondRun;

  expect(listTitles()).toEqual(['New']);
});

test('the call after a failed run applies the schedule', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest
    .spyOn(context.device.notifications, 'schedule')
    .mockRejectedValueOnce(new Error('Alarm limit reached'));
  createPlan();
  await syncReminders(context);
  await syncReminders(context);
  expect(listTitles()).toEqual(['Quiz']);
});
