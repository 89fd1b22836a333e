import { createTestContext } from '../../../tests/support/context';
import {
  attendSessions,
  createEnrolledStudent,
  getInvoiceInput,
  summarizeInvoices,
} from '../../../tests/support/lessons';
import { createDraftInvoice, createTemplate, sellTestPackage } from '../../../tests/support/records';
import { MAX_AMOUNT } from '../../core/money';
import { withConfirmation } from '../context';
import { getRemainingSessionCount } from '../packages/packageUsage';
import { attendances } from '../schema';
import { correctInvoice } from './correctInvoice';
import { findOpenDraft } from './drafts';
import { getEditedInvoice, previewLessonCoverage } from './invoiceForm';
import { issueInvoice } from './issueInvoice';
import { saveInvoice } from './saveInvoice';
import { deleteDraft } from './voidInvoice';

let context;
let lessons;
let studentId;

beforeEach(() => {
  context = createTestContext();
  lessons = createEnrolledStudent(context);
  ({ studentId } = lessons);
});

function sellTwice(secondPrice) {
  const templateId = createTemplate(context);
  sellTestPackage(context, studentId, { templateId });
  return sellTestPackage(context, studentId, { templateId, price: secondPrice });
}

test('a discount never takes the total below zero', () => {
  createDraftInvoice(context, studentId, 50_000, { discountAmount: 80_000 });

  expect(summarizeInvoices(context, studentId)).toEqual([['draft', 0]]);
});

test('a total above the maximum is rejected', () => {
  const lines = [{ kind: 'custom', description: 'Tuition', quantity: 2, unitPrice: MAX_AMOUNT }];

  expect(() => saveInvoice(context, { studentId, lines })).toThrow('totalTooLarge');
});

test('a due date before the issue date is rejected', () => {
  expect(() => createDraftInvoice(context, studentId, 50_000, { dueDate: '2027-01-10' })).toThrow(
    'dueBeforeIssue',
  );
});

test('equal package lines merge', () => {
  const invoiceId = sellTwice(300_000);

  expect(getInvoiceInput(context, invoiceId)).toMatchObject({
    totalAmount: 600_000,
    lines: [{ quantity: 2, sessionCount: 10 }],
  });
});

test('saving merged lines again credits no more sessions', () => {
  saveInvoice(context, getInvoiceInput(context, sellTwice(300_000)));

  expect(getRemainingSessionCount(context, studentId)).toBe(20);
});

test('package lines at different prices stay apart', () => {
  const invoiceId = sellTwice(270_000);

  expect(getInvoiceInput(context, invoiceId)).toMatchObject({
    totalAmount: 570_000,
    lines: [{ quantity: 1 }, { quantity: 1 }],
  });
});

test('lowering the quantity revokes the least used package', () => {
  const input = getInvoiceInput(context, sellTwice(300_000));
  attendSessions(context, lessons, 3);

  saveInvoice(context, { ...input, lines: [{ ...input.lines[0], quantity: 1 }] });

  expect(getRemainingSessionCount(context, studentId)).toBe(7);
});

describe('with three sessions of a package used', () => {
  let invoiceId;

  beforeEach(() => {
    invoiceId = sellTestPackage(context, studentId);
    attendSessions(context, lessons, 3);
  });

  test('removing its line asks for confirmation', () => {
    expect(() => saveInvoice(context, { id: invoiceId, studentId, lines: [] })).toThrow('lessonsRebilled');
  });

  test('removing its line charges the lessons', () => {
    saveInvoice(withConfirmation(context), { id: invoiceId, studentId, lines: [] });

    expect(summarizeInvoices(context, studentId)).toEqual([['draft', 105_000]]);
    expect(getRemainingSessionCount(context, studentId)).toBe(0);
  });

  test('deleting its draft moves the lessons to another package', () => {
    saveInvoice(context, {
      studentId,
      lines: [{ kind: 'package', description: 'Five', quantity: 1, unitPrice: 150_000, sessionCount: 5 }],
    });

    deleteDraft(withConfirmation(context), invoiceId);

    expect(getRemainingSessionCount(context, studentId)).toBe(2);
  });

  test('correcting its price keeps the sessions left', () => {
    issueInvoice(context, invoiceId);
    const input = getInvoiceInput(context, invoiceId);

    correctInvoice(context, { ...input, lines: [{ ...input.lines[0], unitPrice: 280_000 }] });

    expect(summarizeInvoices(context, studentId)).toEqual([
      ['void', 300_000],
      ['issued', 280_000],
    ]);
    expect(getRemainingSessionCount(context, studentId)).toBe(7);
  });

  test('a correction with no line left only voids', () => {
    issueInvoice(context, invoiceId);

    correctInvoice(withConfirmation(context), { id: invoiceId, lines: [] });

    expect(summarizeInvoices(context, studentId)).toEqual([
      ['void', 300_000],
      ['draft', 105_000],
    ]);
  });
});

test.each([
  [true, 300_000, 7],
  [false, 405_000, 10],
])(
  'a sale over a draft of 105 (covering: %s) totals %d and leaves %d sessions',
  (coversChargedLessons, total, sessionCount) => {
    attendSessions(context, lessons, 3);

    sellTestPackage(context, studentId, { coversChargedLessons });

    expect(summarizeInvoices(context, studentId)).toEqual([['draft', total]]);
    expect(getRemainingSessionCount(context, studentId)).toBe(sessionCount);
  },
);

test('a prepaid single session is not charged again', () => {
  saveInvoice(context, {
    studentId,
    lines: [
      {
        kind: 'prepaid_session',
        description: 'Maths',
        classId: lessons.classId,
        quantity: 1,
        unitPrice: 35_000,
      },
    ],
  });

  attendSessions(context, lessons, 1);

  expect(summarizeInvoices(context, studentId)).toEqual([['draft', 35_000]]);
});

test('removing a charge line waives the lesson', () => {
  attendSessions(context, lessons, 1);

  saveInvoice(withConfirmation(context), { id: findOpenDraft(context, studentId).id, studentId, lines: [] });

  expect(context.db.select().from(attendances).all()).toMatchObject([{ billingSource: 'waiver' }]);
});

test('deleting a draft names the amount that it waives', () => {
  attendSessions(context, lessons, 2);
  const consequences = expect.arrayContaining([
    { code: 'chargesWaived', values: { count: 2, amount: 70_000 } },
  ]);

  expect(() => deleteDraft(context, findOpenDraft(context, studentId).id)).toThrow(
    expect.objectContaining({ consequences }),
  );
});

test('creating an invoice for a student opens their draft with charges', () => {
  attendSessions(context, lessons, 2);

  expect(getEditedInvoice(context, { studentId }).invoice.totalAmount).toBe(70_000);
});

describe('a single session added after its lesson was charged', () => {
  function getInputWithPrepaidLine() {
    attendSessions(context, lessons, 1);
    const input = getInvoiceInput(context, findOpenDraft(context, studentId).id);
    const line = {
      kind: 'prepaid_session',
      description: 'Maths',
      quantity: 1,
      unitPrice: 35_000,
      classId: lessons.classId,
    };
    return { ...input, lines: [...input.lines, line] };
  }

  test('it covers the lesson', () => {
    saveInvoice(context, getInputWithPrepaidLine());

    expect(summarizeInvoices(context, studentId)).toEqual([['draft', 35_000]]);
  });

  test('the preview offers to cover the lesson', () => {
    expect(previewLessonCoverage(context, getInputWithPrepaidLine())).toEqual({
      lessonCount: 1,
      amount: 35_000,
    });
  });
});
