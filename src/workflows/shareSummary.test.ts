import { createWorkflowContext, readFileText } from '../../tests/support/context';
import { createClass, createStudent, listClassSessions, sellTestPackage } from '../../tests/support/records';
import { saveAttendance } from '../db/attendance/saveAttendance';
import { getLessonSummary } from '../db/sessions/getLessonSummary';
import { shareSummaryPdf, shareSummaryText } from './shareSummary';

async function createLesson(note = 'Good questions.') {
  const context = await createWorkflowContext();
  const anaId = createStudent(context);
  const benId = createStudent(context, { name: 'Ben Cole' });
  sellTestPackage(context, anaId);
  const [{ id: sessionId }] = listClassSessions(
    context,
    createClass(context, { studentIds: [anaId, benId] }),
  );
  saveAttendance(context, {
    sessionId,
    marks: { [anaId]: 'present', [benId]: 'late' },
    lesson: { topic: 'Fractions', note, homework: 'Page 12' },
  });
  return {
    anaId,
    benId,
    async getSharedText(studentId) {
      await shareSummaryText(context, getLessonSummary(context, sessionId, studentId));
      return context.phone.sharedTexts[0];
    },
    async getSharedHtml(studentId) {
      await shareSummaryPdf(context, getLessonSummary(context, sessionId, studentId));
      return readFileText(context.phone, context.phone.sharedUris[0]);
    },
  };
}

test("a student's summary has the date, mark, sessions left and lesson", async () => {
  const { anaId, getSharedText } = await createLesson();

  expect((await getSharedText(anaId)).split('\n\n')).toEqual([
    expect.stringMatching(/^Lesson summary · Maths\nMon,? 11 Jan 2027 · 17:00–18:00$/),
    'Ana Ruiz\nAttendance: Present\nSessions left: 9',
    'Topic: Fractions\nNote: Good questions.\nHomework: Page 12',
    'Study Room',
  ]);
});

test('a student without a package is not told of sessions left', async () => {
  const { benId, getSharedText } = await createLesson();

  expect(await getSharedText(benId)).toContain('Ben Cole\nAttendance: Late\n\n');
});

test.each(['getSharedText', 'getSharedHtml'])(
  "%s names no classmate in a student's version, even in the note",
  async (getShared) => {
    const lesson = await createLesson('Ana helped Ben.');

    const content = await lesson[getShared](lesson.anaId);

    expect(content).toContain('Ana helped [classmate].');
    expect(content).not.toMatch(/Ben|Cole/);
  },
);

test.each(['getSharedText', 'getSharedHtml'])(
  '%s has no names or marks in the version for the whole class',
  async (getShared) => {
    const lesson = await createLesson();

    const content = await lesson[getShared](null);

    expect(content).toContain('Fractions');
    expect(content).not.toMatch(/Ana|Ben|Present|Late|Sessions left/);
  },
);

test('markup in the note is printed as typed', async () => {
  const { anaId, getSharedHtml } = await createLesson('<b>x</b> & "y"');

  expect(await getSharedHtml(anaId)).toContain('&lt;b&gt;x&lt;/b&gt; &amp; &quot;y&quot;');
});
