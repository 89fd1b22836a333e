import { act, screen } from '@testing-library/react-native';

import { listAbsences } from '../../src/db/absences/listAbsences';
import { issueInvoice } from '../../src/db/invoices/issueInvoice';
import { expenses } from '../../src/db/schema';
import { getSession } from '../../src/db/sessions/getSession';
import { getRoster } from '../../src/db/sessions/roster';
import { getTeacher } from '../../src/db/teachers/getTeacher';
import { saveTeacher } from '../../src/db/teachers/saveTeacher';
import { fillField, openTab, renderApp, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';
import {
  createClass,
  createStudent,
  listClassSessions,
  listStudentInvoices,
  markStudent,
} from '../support/records';

/** Daniel's 90-minute Maths lesson with Ana and Ben, in progress. */
async function createLesson() {
  const context = await createWorkflowContext({ now: '2027-01-11T17:20' });
  const teacherId = saveTeacher(context, { name: 'Daniel Reyes' });
  const anaId = createStudent(context);
  const benId = createStudent(context, { name: 'Ben Cole' });
  const classId = createClass(context, { teacherId, durationMinutes: 90, studentIds: [anaId, benId] });
  const [sessionId, nextSessionId] = listClassSessions(context, classId).map(({ id }) => id);
  return { context, teacherId, anaId, sessionId, nextSessionId };
}

async function openLesson(context) {
  await renderApp(context);
  await tap(/^Open$/);
}

async function openTeacher(context) {
  await renderApp(context);
  await openTab('More');
  await tap(/Teachers/);
  await tap(/Daniel Reyes/);
}

function getSavedMarks(context, sessionId) {
  return Object.fromEntries(
    getRoster(context, sessionId).map(({ studentName, mark }) => [studentName, mark]),
  );
}

describe('session detail', () => {
  test('"All present" fills only the unmarked students', async () => {
    const { context, sessionId } = await createLesson();
    await openLesson(context);

    await tap('Excused: Ben Cole', 'radio');
    await tap('All present');
    await tap('Save');

    expect(getSavedMarks(context, sessionId)).toEqual({
      'Ana Ruiz': 'present',
      'Ben Cole': 'absent_excused',
    });
  });

  async function clearSavedMark() {
    const lesson = await createLesson();
    markStudent(lesson.context, lesson.sessionId, lesson.anaId);
    await openLesson(lesson.context);
    await tap('Present: Ana Ruiz', 'radio');
    await tap('Save');
    return lesson;
  }

  test('tapping the selected mark clears it', async () => {
    const { context, sessionId } = await clearSavedMark();

    expect(getSavedMarks(context, sessionId)['Ana Ruiz']).toBeNull();
  });

  test('clearing a mark reports the reversed charge', async () => {
    await clearSavedMark();

    expect(await screen.findByText('Saved · €35 no longer charged')).toBeOnTheScreen();
  });

  test('leaving with an unsaved mark asks first', async () => {
    await openLesson((await createLesson()).context);
    await tap('Late: Ana Ruiz', 'radio');

    await tap('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a make-up for a no-show first asks to excuse the student', async () => {
    const { context, sessionId } = await createLesson();
    await openLesson(context);
    await tap('No-show: Ana Ruiz', 'radio');

    await tap('Schedule make-up: Ana Ruiz');
    await tap('Mark as excused');

    expect(await screen.findByText('New make-up')).toBeOnTheScreen();
    expect(getSavedMarks(context, sessionId)['Ana Ruiz']).toBe('absent_excused');
  });

  test('excusing an invoiced lesson offers to share the replacement invoice', async () => {
    const { context, anaId, sessionId, nextSessionId } = await createLesson();
    for (const id of [sessionId, nextSessionId]) markStudent(context, id, anaId);
    issueInvoice(context, listStudentInvoices(context, anaId)[0].id);
    await openLesson(context);

    await tap('Excused: Ana Ruiz', 'radio');
    await tap('Save');
    await tap('Continue');

    expect(await screen.findByText('Send the corrected invoice?')).toBeOnTheScreen();
    expect(screen.getByText(/^INV-0002 · Ana Ruiz/)).toBeOnTheScreen();
  });

  test('a shared summary includes what was typed but not yet saved', async () => {
    const { context } = await createLesson();
    await openLesson(context);
    await fillField('Topic', 'Fractions');

    await tap('Share summary');
    await tap('Share text');

    expect(context.phone.sharedTexts).toEqual([expect.stringContaining('Topic: Fractions')]);
  });

  test('a second copy of the screen does not revert the saved topic', async () => {
    const { context, sessionId } = await createLesson();
    await openLesson(context);
    await fillField('Homework', 'Page 12');
    await act(() =>
      context.phone.notificationTapListeners.forEach((listener) =>
        listener({ kind: 'session', id: sessionId }),
      ),
    );
    await fillField('Topic', 'Fractions');
    await tap('Save');

    await tap('Save');

    expect(getSession(context, sessionId)).toMatchObject({ topic: 'Fractions', homework: 'Page 12' });
  });

  test('the same mark is saved again after a cancellation cleared it', async () => {
    const { context, sessionId } = await createLesson();
    await openLesson(context);
    await tap('Present: Ana Ruiz', 'radio');
    await tap('Share summary');
    await tap('Close');
    await tap('More actions');
    await tap(/Cancel session/);
    await tap(/Cancel session/);
    await tap('Reinstate session');

    await tap('Present: Ana Ruiz', 'radio');
    await tap('Save');

    expect(getSavedMarks(context, sessionId)['Ana Ruiz']).toBe('present');
  });

  test('a cancellation can be undone', async () => {
    const { context, sessionId } = await createLesson();
    await openLesson(context);
    await tap('More actions');
    await tap(/Cancel session/);
    expect(getSession(context, sessionId).status).toBe('cancelled');

    await tap('Undo');

    expect(getSession(context, sessionId).status).toBe('scheduled');
  });
});

test('waiving an absence can be undone', async () => {
  const { context } = await createLesson();
  const listStates = () => listAbsences(context, { limit: 10 }).items.map(({ state }) => state);
  await openLesson(context);
  await tap('Excused: Ana Ruiz', 'radio');
  await tap('Schedule make-up: Ana Ruiz');
  await tap('No make-up needed');
  expect(listStates()).toEqual(['waived']);

  await tap('Undo');

  expect(listStates()).toEqual(['open']);
});

describe('teacher detail', () => {
  test("a month's pay at a typed rate is recorded as an expense", async () => {
    const { context, sessionId, anaId } = await createLesson();
    markStudent(context, sessionId, anaId);
    await openTeacher(context);
    await tap('Edit');
    await tap('Add a pay rate');
    await fillField('Pay rate', '18,50');
    await tap('Save');

    await tap(/January 2027.*1 session · 1\.5 h.*€27\.75/);
    await tap('Record expense');

    expect(await screen.findByText('Recorded')).toBeOnTheScreen();
    expect(context.db.select().from(expenses).all()).toMatchObject([
      { amount: 27_750, category: 'Teacher pay' },
    ]);
  });

  test('deleting a teacher who has taught offers archiving instead', async () => {
    const { context, teacherId, sessionId, anaId } = await createLesson();
    markStudent(context, sessionId, anaId);
    await openTeacher(context);

    await tap('More actions');
    await tap(/Delete/);
    await tap('Archive');

    expect(getTeacher(context, teacherId).isArchived).toBe(true);
  });
});
