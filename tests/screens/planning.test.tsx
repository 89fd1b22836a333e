import { act, screen, waitFor } from '@testing-library/react-native';

import { toLocalDateTime } from '../../src/core/dates';
import { listPlans } from '../../src/db/plans/listPlans';
import { savePlan } from '../../src/db/plans/savePlan';
import { getRoster } from '../../src/db/sessions/roster';
import { fillField, openTab, pickDateTime, renderApp, simulateBackgroundPeriod, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';
import { createMonthlyStudent } from '../support/monthlyFees';
import {
  createClass,
  createStudent,
  listClassSessions,
  markStudent,
  sellTestPackage,
} from '../support/records';

const DAY_MS = 86_400_000;

/** Ana and Ben in Maths, on Mondays and Wednesdays at 17:00. */
async function createGroupClass(phoneOverrides = {}, classFields = {}) {
  const context = await createWorkflowContext(phoneOverrides);
  const [anaId, benId] = ['Ana', 'Ben'].map((name) => createStudent(context, { name }));
  const classId = createClass(context, { studentIds: [anaId, benId], ...classFields });
  const sessionId = listClassSessions(context, classId)[0].id;
  const getMarks = () =>
    Object.fromEntries(getRoster(context, sessionId).map(({ studentName, mark }) => [studentName, mark]));
  return { context, anaId, sessionId, getMarks };
}

function listReminderTimes({ phone }) {
  return phone.scheduledNotifications.map(({ date }) => toLocalDateTime(date));
}

describe('Dashboard', () => {
  test('All present is not offered before the session begins', async () => {
    const { context } = await createGroupClass({ now: '2027-01-11T16:59' });
    await renderApp(context);

    await screen.findByText('Next · 17:00–18:00');

    expect(screen.queryByRole('button', { name: 'All present' })).toBeNull();
  });

  test('All present reports its deductions and charges', async () => {
    const { context, anaId } = await createGroupClass({ now: '2027-01-11T17:05' });
    sellTestPackage(context, anaId);
    await renderApp(context);

    await tap('All present');

    expect(await screen.findByText('2 marked present · 1 from a package · €35 to invoice')).toBeOnTheScreen();
  });

  test('Undo clears only the marks that the tap made', async () => {
    const { context, anaId, sessionId, getMarks } = await createGroupClass({ now: '2027-01-11T17:05' });
    markStudent(context, sessionId, anaId, 'absent_excused');
    await renderApp(context);
    await tap('Others present');

    await tap('Undo');

    expect(getMarks()).toEqual({ Ana: 'absent_excused', Ben: null });
  });

  test('returning on the next day lists the unmarked session', async () => {
    const { context } = await createGroupClass();
    await renderApp(context);

    await simulateBackgroundPeriod(context, DAY_MS);

    expect(await screen.findByText('Maths is not marked')).toBeOnTheScreen();
  });

  test('more than three items of one kind are one row that opens their list', async () => {
    const { context } = await createGroupClass({}, { startDate: '2026-12-28' });
    await renderApp(context);

    await tap(/4 sessions are not marked/);

    expect(await screen.findAllByText('Maths is not marked')).toHaveLength(4);
  });

  test('an unbilled month opens its review, however late it is', async () => {
    const context = await createWorkflowContext({ now: '2027-01-28T12:00' });
    createMonthlyStudent(context, { startDate: '2026-12-07' });
    await renderApp(context);

    await tap(/December is ready to bill/);

    expect(await screen.findByText('December 2026')).toBeOnTheScreen();
  });

  test('an exhausted package can be dismissed', async () => {
    const { context, anaId, sessionId } = await createGroupClass();
    sellTestPackage(context, anaId, { sessionCount: 1 });
    markStudent(context, sessionId, anaId);
    await renderApp(context);
    await tap('See all');

    await tap('Dismiss the notice for Ana');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });
});

describe('Planner', () => {
  test('checking a plan completes it', async () => {
    const context = await createWorkflowContext();
    savePlan(context, { title: 'Quiz', dueDate: '2027-01-11' });
    await renderApp(context);

    await tap('Done: Quiz', 'checkbox');

    expect(listPlans(context, 'done', 1).items).toMatchObject([{ title: 'Quiz' }]);
  });

  test('deleting an edited plan closes the editor without a discard question', async () => {
    const context = await createWorkflowContext();
    savePlan(context, { title: 'Quiz', dueDate: '2027-01-11' });
    await renderApp(context);
    await tap('Quiz');
    await fillField('Title', 'Exam');

    await tap('Delete plan');
    await tap(/^Delete$/);

    expect(await screen.findByText('A fresh notebook')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('a plan with a reminder asks for the permission and is scheduled', async () => {
    const context = await createWorkflowContext({ notificationPermission: 'undetermined' });
    await renderApp(context);
    await openTab('More');
    await tap(/Planner/);
    await tap('New plan');
    await fillField('Title', 'Quiz');
    await pickDateTime(context, 'Date', '2027-01-12T12:00');

    await tap('Remind me', 'switch');
    await tap('Save');

    await waitFor(() => expect(listReminderTimes(context)).toEqual(['2027-01-12T09:00']));
  });

  test('accepting the Dashboard’s invitation schedules session reminders', async () => {
    const { context } = await createGroupClass(
      { notificationPermission: 'undetermined' },
      { endDate: '2027-01-11' },
    );
    await renderApp(context);

    await tap('Turn on reminders');

    await waitFor(() => expect(listReminderTimes(context)).toEqual(['2027-01-11T16:30']));
  });

  test('a permission granted in the system settings applies on foreground', async () => {
    const { context } = await createGroupClass(
      { notificationPermission: 'denied' },
      { endDate: '2027-01-11' },
    );
    await renderApp(context);
    context.phone.notificationPermission = 'granted';

    await simulateBackgroundPeriod(context, 10_000);

    await waitFor(() => expect(listReminderTimes(context)).toEqual(['2027-01-11T16:30']));
  });

  test('the denial banner opens the system settings', async () => {
    const context = await createWorkflowContext({ notificationPermission: 'denied' });
    await renderApp(context);
    await openTab('More');
    await tap(/Settings/);

    await tap('Open phone settings');

    expect(context.phone.openedUrls).toEqual(['app-settings:']);
  });

  test('tapping a session reminder opens its attendance', async () => {
    const { context } = await createGroupClass();
    await renderApp(context);
    await waitFor(() => expect(context.phone.scheduledNotifications).toHaveLength(5));
    const [{ data }] = context.phone.scheduledNotifications;

    await act(() => context.phone.notificationTapListeners.forEach((listener) => listener(data)));

    expect(await screen.findByText('Attendance')).toBeOnTheScreen();
  });

  test('a reminder tapped over an open sheet opens its record once the sheet closes', async () => {
    const { context, sessionId } = await createGroupClass();
    await renderApp(context);
    await tap('Add');
    const data = { kind: 'session', id: sessionId };
    await act(() => context.phone.notificationTapListeners.forEach((listener) => listener(data)));
    expect(screen.queryByText('Attendance', { includeHiddenElements: true })).toBeNull();

    await tap('Close');

    expect(await screen.findByText('Attendance')).toBeOnTheScreen();
  });

  test('a plan reminder that launched the app opens its plan', async () => {
    const context = await createWorkflowContext();
    const planId = savePlan(context, { title: 'Quiz' });
    jest.spyOn(context.device.notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
      listener({ kind: 'plan', id: planId });
      return () => undefined;
    });

    await renderApp(context);

    expect(await screen.findByDisplayValue('Quiz')).toBeOnTheScreen();
  });
});
