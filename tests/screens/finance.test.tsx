import { screen } from '@testing-library/react-native';

import { listExpenses } from '../../src/db/expenses/listExpenses';
import { saveExpense } from '../../src/db/expenses/saveExpense';
import { listStudents } from '../../src/db/students/listStudents';
import { pickAndStoreImage } from '../../src/workflows/images';
import { fillField, openTab, pickDateTime, renderApp, tap } from '../support/app';
import { createWorkflowContext, readFileText } from '../support/context';
import { createPayment, createStudent } from '../support/records';

const RENT = { amount: 50_000, date: '2027-01-05', category: 'Rent' };

const listImages = ({ device, imageDirectory }) => device.files.listNames(imageDirectory);

async function openFromMore(context, name) {
  await renderApp(context);
  await openTab('More');
  await tap(name);
}

describe('expenses', () => {
  async function openNewExpense(overrides = {}) {
    const context = await createWorkflowContext({ pickedImage: new Uint8Array([1, 2, 3]), ...overrides });
    await openFromMore(context, 'Expenses');
    await tap('Add an expense');
    await fillField('Amount', '14,99');
    await tap('Materials', 'radio');
    return context;
  }

  test('after a save the list shows the month of that expense', async () => {
    const context = await openNewExpense();
    await pickDateTime(context, 'Date', '2026-12-20T12:00');

    await tap('Save');

    expect(await screen.findByText('December 2026')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Materials.*€14\.99/ })).toBeOnTheScreen();
  });

  test('a picked receipt is saved with the expense', async () => {
    const context = await openNewExpense();
    await tap('Add a photo');

    await tap('Save');

    const [expense] = listExpenses(context, '2027-01', 40).items;
    expect(listImages(context)).toEqual([expense.receiptFileName]);
  });

  test('discarding an expense deletes its picked receipt', async () => {
    const context = await openNewExpense();
    await tap('Add a photo');
    await screen.findByRole('button', { name: 'View the receipt' });

    await tap('Back');
    await tap('Discard');

    expect(listImages(context)).toEqual([]);
  });

  test('denied photo access is explained', async () => {
    await openNewExpense({ isPhotoAccessGranted: false });

    await tap('Add a photo');

    expect(await screen.findByText(/not allowed to see your photos/)).toBeOnTheScreen();
  });

  test('deleting an edited expense returns to the list', async () => {
    const context = await createWorkflowContext();
    saveExpense(context, RENT);
    await openFromMore(context, 'Expenses');
    await tap(/Rent/);
    await fillField('Note', 'Edited');

    await tap('Delete expense');
    await tap(/^Delete$/);

    expect(await screen.findByText('Nothing spent this month')).toBeOnTheScreen();
  });
});

describe('launch', () => {
  test('a receipt picked after Android destroyed the activity reopens its expense', async () => {
    const context = await createWorkflowContext({ pickedImage: new Uint8Array([1, 2, 3]) });
    const { images } = context.device;
    const pendingUri = await images.pickImage();
    images.getPendingImage = async () => pendingUri;
    await new Promise((notifyPickerOpened) => {
      images.pickImage = () => new Promise(() => notifyPickerOpened());
      void pickAndStoreImage(context, 'receipt', saveExpense(context, RENT));
    });

    await renderApp(context);

    expect(await screen.findByRole('button', { name: 'View the receipt' })).toBeOnTheScreen();
    expect(screen.getByText('Edit expense')).toBeOnTheScreen();
  });

  test('an image that no record refers to is deleted', async () => {
    const context = await createWorkflowContext({ pickedImage: new Uint8Array([1, 2, 3]) });
    await pickAndStoreImage(context, 'receipt');

    await renderApp(context);

    expect(listImages(context)).toEqual([]);
  });
});

describe('statistics', () => {
  test('the previous period shows its own loss', async () => {
    const context = await createWorkflowContext();
    saveExpense(context, { ...RENT, date: '2026-12-05' });
    await openFromMore(context, 'Statistics');

    await tap('Previous period');

    expect(await screen.findByText('December 2026')).toBeOnTheScreen();
    expect(screen.getAllByText('−€50.00')[0]).toBeOnTheScreen();
  });

  test('a custom range that ends before it starts shows an error', async () => {
    const context = await createWorkflowContext();
    await openFromMore(context, 'Statistics');
    await tap('Custom', 'tab');
    await pickDateTime(context, 'To:', '2026-12-01T12:00');

    await tap('Show statistics');

    expect(await screen.findByText('The end cannot be before the start.')).toBeOnTheScreen();
  });

  test('an export covers the period that statistics showed', async () => {
    const context = await createWorkflowContext();
    const studentId = createStudent(context);
    createPayment(context, studentId, 200_000, { date: '2026-12-05' });
    createPayment(context, studentId, 70_000);
    await openFromMore(context, 'Statistics');
    await tap('Previous period');

    await tap('Export to a spreadsheet');
    await tap(/Payments/);

    expect(readFileText(context.phone, context.phone.sharedUris[0]).split('\r\n').slice(1)).toEqual([
      '2026-12-05,Ana Ruiz,Payment,Cash,,200.00,EUR,',
      '',
    ]);
  });
});

describe('student import', () => {
  async function pickStudentList(text, encoding = 'utf8') {
    const context = await createWorkflowContext({
      pickedDocument: { name: 'students.csv', bytes: new Uint8Array(Buffer.from(text, encoding)) },
    });
    createStudent(context, { name: 'Ana Ruiz' });
    await renderApp(context);
    await openTab('Students');
    await tap(context.t('students.list.import'));
    await tap('Choose a file');
    return context;
  }

  test('only the new students are added to the list', async () => {
    await pickStudentList('Name\nAna Ruiz\nBen Ito');

    await tap('Import 1 student');

    expect(await screen.findByText('2 students')).toBeOnTheScreen();
  });

  test('an unreadable row is shown with its reason', async () => {
    await pickStudentList('Name,Email\nBen Ito,ben.example.com');

    await tap('Unreadable (1)', 'tab');

    expect(await screen.findByText('“ben.example.com” is not an email address.')).toBeOnTheScreen();
  });

  test('a column with an unknown header can be mapped', async () => {
    const context = await pickStudentList('Kid,Level\nBen Ito,B2');

    await tap('Change columns');
    await tap('Kid');
    await tap('Full name', 'radio');
    await tap('Done');
    await tap('Import 1 student');

    expect(listStudents(context, 'active', 'ben')).toMatchObject([{ name: 'Ben Ito' }]);
  });

  test('a file that is not UTF-8 says how to save it', async () => {
    await pickStudentList('Nombre\nMuñoz', 'latin1');

    expect(await screen.findByText(/Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
  });
});
