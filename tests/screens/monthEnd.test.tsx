import { screen } from '@testing-library/react-native';

import { linkSiblings } from '../../src/db/families/linkSiblings';
import { openTab, renderApp, tap } from '../support/app';
import { createWorkflowContext } from '../support/context';
import { attendSessions, createEnrolledStudent } from '../support/lessons';
import { createMonthlyStudent } from '../support/monthlyFees';
import { listStudentInvoices } from '../support/records';

describe('month-end billing', () => {
  /** Kim is first in the queue, then the two Ortega siblings together. */
  async function startSending() {
    const context = await createWorkflowContext();
    const studentIds = ['Kim Minjun', 'Lucía Ortega', 'Pablo Ortega'].map(
      (name) => createMonthlyStudent(context, { name }).studentId,
    );
    linkSiblings(context, studentIds.slice(1), 'Ortega');
    await renderApp(context);
    await openTab('Invoices');
    await tap('Send drafts');
    await tap('Add 3 monthly fees');
    await tap('Start sending');
    return {
      listStatuses: () =>
        studentIds.flatMap((id) => listStudentInvoices(context, id)).map(({ status }) => status),
    };
  }

  test('a confirmed share issues only the drafts of its family', async () => {
    const { listStatuses } = await startSending();

    await tap('Share');
    await tap('Yes, sent');

    expect(listStatuses()).toEqual(['issued', 'draft', 'draft']);
  });

  test('one share issues the drafts of all siblings', async () => {
    const { listStatuses } = await startSending();
    await tap('Skip');

    await tap('Share');
    await tap('Yes, sent');

    expect(listStatuses().slice(1)).toEqual(['issued', 'issued']);
  });

  test('a skipped family keeps its draft', async () => {
    const { listStatuses } = await startSending();

    await tap('Skip');

    expect(listStatuses()[0]).toBe('draft');
  });

  test('the review stops at the month after the current one', async () => {
    const context = await createWorkflowContext();
    await renderApp(context);
    await openTab('Invoices');
    await tap('Send drafts');

    for (let tapCount = 0; tapCount < 3; tapCount++) await tap('Next month');

    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  });

  test('a draft opened from the review has only the lessons of that month', async () => {
    const context = await createWorkflowContext();
    attendSessions(context, createEnrolledStudent(context, { startDate: '2026-12-28' }), 3);
    await renderApp(context);
    await openTab('Invoices');
    await tap('Send drafts');

    await tap(/Ana Ruiz/);

    expect(await screen.findByText('2 × €35.00 · 28, 30 Dec')).toBeOnTheScreen();
  });

  test('an unconfirmed share stays on the same family', async () => {
    await startSending();

    await tap('Share');
    await tap('Not yet');

    expect(screen.getByText('Family 1 of 2')).toBeOnTheScreen();
  });

  test('sending resumes with the families that are left', async () => {
    await startSending();
    await tap('Share');
    await tap('Yes, sent');
    await tap('Stop for now');
    await tap('Back');

    await tap('Send drafts');
    await tap('Continue sending');

    expect(screen.getByText('Family 1 of 1')).toBeOnTheScreen();
  });
});
