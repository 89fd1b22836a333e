import { screen } from '@testing-library/react-native';

import { withConfirmation } from '../../src/db/context';
import { getInvoice, listInvoiceLines } from '../../src/db/invoices/getInvoice';
import { deleteStudent } from '../../src/db/students/deleteStudent';
import { fillField, openTab, renderApp, tap } from '../support/app';
import { createWorkflowContext, readFileText } from '../support/context';
import { attendSessions, createEnrolledStudent } from '../support/lessons';
import {
  createClass,
  createDraftInvoice,
  createIssuedInvoice,
  createPayment,
  createStudent,
  createTemplate,
  getBalance,
  listStudentInvoices,
} from '../support/records';

async function openInvoice(context) {
  await renderApp(context);
  await openTab('Invoices');
  await tap(/Ana Ruiz/);
}

async function chooseAction(name) {
  await tap('More actions');
  await tap(new RegExp(name));
}

describe('sending a draft', () => {
  async function openDraft(phoneOverrides) {
    const context = await createWorkflowContext(phoneOverrides);
    const invoiceId = createDraftInvoice(context, createStudent(context), 100_000);
    await openInvoice(context);
    return { context, getStatus: () => getInvoice(context, invoiceId).status };
  }

  test.each([
    ['Yes, sent', 'issued'],
    ['Not yet', 'draft'],
  ])('answering "%s" after a share leaves the status %s', async (answer, expected) => {
    const { getStatus } = await openDraft();

    await tap('Share PDF');
    await tap(answer);

    expect(getStatus()).toBe(expected);
  });

  describe('a failed share', () => {
    let getStatus;
    let warn;

    beforeEach(async () => {
      const draft = await openDraft();
      getStatus = draft.getStatus;
      draft.context.device.shareSheet.shareFile = () => Promise.reject(new Error('No activity found'));
      warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
      await tap('Share PDF');
    });

    afterEach(() => warn.mockRestore());

    test('shows an error instead of asking whether it was sent', async () => {
      expect(await screen.findByText('That could not be shared. Nothing was sent.')).toBeOnTheScreen();
      expect(screen.queryByText('Did you send it?')).toBeNull();
    });

    test('leaves a draft', () => {
      expect(getStatus()).toBe('draft');
    });
  });

  test.each([
    ['completed', 'issued'],
    ['cancelled', 'draft'],
  ])('a %s print leaves the status %s', async (printOutcome, expected) => {
    const { getStatus } = await openDraft({ printOutcome });

    await chooseAction('Print');

    expect(getStatus()).toBe(expected);
  });

  test('a print without an outcome asks whether it was sent', async () => {
    await openDraft({ printOutcome: 'unknown' });

    await chooseAction('Print');

    expect(await screen.findByText('Did you send it?')).toBeOnTheScreen();
  });

  test('the payment form says that saving issues the draft', async () => {
    await openDraft();

    await tap('Record payment');

    expect(await screen.findByText(/Saving marks this draft as sent/)).toBeOnTheScreen();
  });
});

describe('the invoice editor', () => {
  test('a single session on a new invoice takes the name and price of its class', async () => {
    const context = await createWorkflowContext();
    const studentId = createStudent(context);
    createClass(context);
    await renderApp(context);
    await openTab('Invoices');
    await tap('New invoice');
    await tap('Student: Choose');
    await tap(/Ana Ruiz/, 'radio');

    await tap('Add a line');
    await tap(/Single session/);
    await tap('Class: Choose');
    await tap(/Maths/, 'radio');
    await tap(/^Add$/);
    await tap('Save');

    expect(listInvoiceLines(context, listStudentInvoices(context, studentId)[0].id)).toMatchObject([
      { kind: 'prepaid_session', description: 'Maths', unitPrice: 35_000 },
    ]);
  });

  test('removing a line lowers the saved total', async () => {
    const context = await createWorkflowContext();
    const invoiceId = createDraftInvoice(context, createStudent(context), 100_000);
    await openInvoice(context);
    await tap('Edit');

    await tap(/Tuition/);
    await tap('Remove line');
    await tap('Save');

    expect(getInvoice(context, invoiceId).totalAmount).toBe(0);
  });

  describe('on a draft with three charged lessons', () => {
    beforeEach(async () => {
      const context = await createWorkflowContext();
      attendSessions(context, createEnrolledStudent(context, { startDate: '2027-01-04' }), 3);
      createTemplate(context, { price: 280_000 });
      await openInvoice(context);
      await tap('Edit');
      await tap('Add a line');
    });

    async function addPackageLine() {
      await tap(/Its sessions can be used at once/);
      await tap('Package: Choose');
      await tap(/10 sessions/, 'radio');
      await tap(/^Add$/);
    }

    test('the live total leaves out the lessons that a new package covers', async () => {
      await addPackageLine();

      expect(screen.getByText('Total').parent).toHaveTextContent('Total€280.00');
    });

    test('declining the coverage keeps the charges in the live total', async () => {
      await addPackageLine();

      await tap('Cover lessons not yet invoiced', 'switch');

      expect(screen.getByText('Total').parent).toHaveTextContent('Total€385.00');
    });

    test('a single session offers the coverage without mentioning a package', async () => {
      await tap(/Single session/);
      await tap('Class: Choose');
      await tap(/Maths/, 'radio');

      await tap(/^Add$/);

      expect(await screen.findByRole('switch', { name: /Cover lessons/ })).not.toHaveTextContent(/package/);
    });
  });

  test('a correction keeps the dates of the original', async () => {
    const context = await createWorkflowContext();
    const studentId = createStudent(context);
    const dates = { issueDate: '2027-01-02', dueDate: '2027-01-05' };
    createIssuedInvoice(context, studentId, 300_000, dates);
    await openInvoice(context);
    await chooseAction('Correct invoice');
    await fillField('Discount', '20');

    await tap('Save');

    expect(listStudentInvoices(context, studentId)[1]).toMatchObject(dates);
  });

  test('a correction offers to share the replacement', async () => {
    const context = await createWorkflowContext();
    createIssuedInvoice(context, createStudent(context), 300_000);
    await openInvoice(context);
    await chooseAction('Correct invoice');
    await fillField('Discount', '20');

    await tap('Save');
    await screen.findByText('Send the corrected invoice?');
    await tap('Share PDF');

    expect(readFileText(context.phone, context.phone.sharedUris[0])).toContain(
      'This invoice replaces INV-0001.',
    );
  });
});

test('a payment asks for its student before its amount', async () => {
  const context = await createWorkflowContext();
  createClass(context, { studentIds: [createStudent(context)] });
  await renderApp(context);

  await tap(/^Add$/);
  await tap(/payment/i);

  expect(await screen.findByRole('button', { name: /^Student/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test("a payment on a deleted student's invoice cannot be opened", async () => {
  const context = await createWorkflowContext();
  const studentId = createStudent(context);
  const invoiceId = createIssuedInvoice(context, studentId, 100_000);
  createPayment(context, studentId, 100_000, { invoiceId });
  deleteStudent(withConfirmation(context), studentId);

  await openInvoice(context);

  expect(screen.getByText(/Cash/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Cash/ })).toBeNull();
});

test('deleting a payment makes its amount owed again', async () => {
  const context = await createWorkflowContext();
  const studentId = createStudent(context);
  const invoiceId = createIssuedInvoice(context, studentId, 100_000);
  createPayment(context, studentId, 100_000, { invoiceId });
  await openInvoice(context);

  await tap(/Payment.*Cash/);
  await tap('Delete');
  await tap('Delete');

  expect(getBalance(context, studentId)).toBe(-100_000);
});
