import { createDriver } from './support/driver';
import { expect, test } from './support/test';
import {
  addStudentInPicker,
  exportBackup,
  goBack,
  launchFreshInstall,
  restoreBackup,
  resumeAt,
} from './support/tutorActions';

/*
 * February 2027. Maths meets on Mondays and Wednesdays at €22.50, except in the week of the 15th.
 *
 *                          1 Feb    3        5 (make-up)  8        10       22       24
 * Ana (4 sessions for €80) package  package               package  package  22.50    22.50
 * Leo (her brother)        22.50    excused  22.50        22.50    22.50    22.50*   22.50
 * Mia (€110 a month)       fee      fee                   fee      no-show  fee      fee
 *
 * (*) Changed to excused after it was invoiced.
 */

const getButton = (app, name) => app.page.getByRole('button', { name });
const getSharedDocument = (app) => app.page.getByTitle('Document', { exact: true }).contentFrame();

async function completeFirstRun(app) {
  await launchFreshInstall(app, '2027-02-01T09:00');
  await app.tap('Continue');
  await app.fill('Business name', 'Study Room');
  await app.tap('Start my notebook');

  await expect(app.getText('Hello, Study Room')).toBeVisible();
}

async function addSiblings(app) {
  await app.tap('Add a student');
  await app.fill('Name', 'Ana Ruiz');
  await app.fill('Parent or guardian', 'Carmen Ruiz');
  await app.tap('Save');
  await app.tap('Profile', 'tab');
  await app.tap('Link a sibling');
  await addStudentInPicker(app, 'Leo Ruiz');

  await expect(app.getText('Sibling: Leo Ruiz')).toBeVisible();
  await goBack(app);
}

async function createGroupClass(app) {
  await app.tap('Create your first class');
  await app.fill('Name', 'Maths');
  await app.tap('Monday', 'checkbox');
  await app.tap('Wednesday', 'checkbox');
  await app.pickDateTime('Start time', '17:00');
  await app.fill('Price per session', '22.50');
  await app.tap('Students:');
  await app.tap('Ana Ruiz', 'checkbox');
  await app.tap('Leo Ruiz', 'checkbox');
  await addStudentInPicker(app, 'Mia Chen');
  await app.tap('Done');
  await app.tap('Save');
  await app.tap(/Mia Chen.*€22\.50 a session/);
  await app.tap('Change price or monthly fee');
  await app.tap('Monthly fee', 'radio');
  await app.fill('Fee per month', '110');
  await app.tap('Save');

  await expect(getButton(app, /Mia Chen.*€110(\.00)? a month/)).toBeVisible();
  await goBack(app);
}

async function sellPackage(app) {
  await app.openFromMore('Packages');
  await app.tap('New template');
  await app.fill('Name', 'Four lessons');
  await app.fill('Sessions', '4');
  await app.fill('Price', '80');
  await app.tap('Save');
  await expect(getButton(app, 'Four lessons')).toBeVisible();
  await goBack(app);

  await app.openTab('Students');
  await app.tap('Ana Ruiz');
  await app.tap('Sell package');
  await app.tap('Package:');
  await app.tap('Four lessons', 'radio');
  await app.tap('Save');
  await app.tap('Mark as sent');
  await app.tap('Record payment');
  await app.tap('Save');

  await expect(app.getText('Payment of €80 saved')).toBeVisible();
  await goBack(app, 2);
}

async function addDaysOff(app) {
  await app.openFromMore('Days off');
  await app.tap('Add days off');
  await app.pickDateTime('First day', '2027-02-15');
  await app.pickDateTime('Last day', '2027-02-19');
  await app.tap('Save');

  await expect(app.getText('2 sessions cancelled')).toBeVisible();
  await goBack(app);
}

async function markFirstLesson(app) {
  await app.openTab('Dashboard');
  await resumeAt(app, '2027-02-01T17:20');
  await app.tap('All present');

  await expect(app.getText('3 marked present · 1 from a package · €22.50 to invoice')).toBeVisible();
}

async function makeUpAbsence(app) {
  await resumeAt(app, '2027-02-03T17:20');
  await expect(app.getText('Wednesday 3 February')).toBeVisible();
  await app.tap('Open');
  await app.tap('All present');
  await app.tap('Excused: Leo Ruiz', 'radio');
  await app.tap('Save');
  await app.tap('Leo Ruiz needs a make-up');
  await app.pickDateTime('Date', '2027-02-05');
  await app.tap('Schedule');
  await expect(app.getText('Make-up scheduled for Fri 5 Feb')).toBeVisible();

  await resumeAt(app, '2027-02-05T17:20');
  await app.tap('All present');

  await expect(app.getText('1 marked present · €22.50 to invoice')).toBeVisible();
}

async function exhaustPackage(app) {
  await resumeAt(app, '2027-02-10T17:20');
  await app.tap('Maths is not marked');
  await app.tap('Present: Ana Ruiz', 'radio');
  await app.tap('All present');
  await app.tap('Save');
  await expect(getButton(app, 'Ana Ruiz has 1 session left')).toBeVisible();

  await app.tap('Open');
  await app.tap('Late: Ana Ruiz', 'radio');
  await app.tap('Present: Leo Ruiz', 'radio');
  await app.tap('No-show: Mia Chen', 'radio');
  await app.tap('Save');

  await expect(getButton(app, 'Ana Ruiz has no sessions left')).toBeVisible();
}

async function markLastWeek(app) {
  for (const localDateTime of ['2027-02-22T17:20', '2027-02-24T17:20']) {
    await resumeAt(app, localDateTime);
    await app.tap('All present');

    await expect(getButton(app, /Maths.*Present/)).toBeVisible();
    await expect(app.getText('3 marked present · €45 to invoice')).toBeVisible();
  }
}

async function sendInvoices(app) {
  await resumeAt(app, '2027-02-28T10:00');
  await app.openTab('Invoices');
  await app.tap('Send drafts');
  await expect(app.getText('€290.00')).toBeVisible();
  await app.tap('Add 1 monthly fee');
  await app.tap('Start sending');

  await app.tap('Share');
  await expect(getSharedDocument(app).locator('body')).toContainText(
    /INV-0002.*Ana Ruiz.*Amount due\s*€45\.00.*INV-0003.*Leo Ruiz.*Amount due\s*€135\.00/s,
  );
  await app.closeShareSheet();
  await app.tap('Yes, sent');

  await expect(app.getText('Family 2 of 2')).toBeVisible();
  await app.tap('Share');
  await expect(getSharedDocument(app).locator('body')).toContainText(
    /INV-0004.*Mia Chen.*Amount due\s*€110\.00/s,
  );
  await app.closeShareSheet();
  await app.tap('Yes, sent');

  await expect(app.getText('Everything is sent')).toBeVisible();
  await goBack(app);
}

async function correctInvoicedMark(app) {
  await app.openTab('Students');
  await app.tap(/Leo Ruiz.*Owes €135/);
  await app.tap(/22 Feb.*Present/);
  await app.tap('Excused: Leo Ruiz', 'radio');
  await app.tap('Save');
  await expect(app.getText('INV-0003 is voided and replaced')).toBeVisible();
  await app.tap('Continue');
  await expect(app.getText('INV-0005 · Leo Ruiz')).toBeVisible();
  await app.tap('Not now');

  await expect(app.getText('−€112.50')).toBeVisible();
}

async function recordFamilyOverpayment(app) {
  await app.tap('Profile', 'tab');
  await app.tap('Family');
  await expect(app.getText('−€157.50')).toBeVisible();
  await app.tap('Record payment');
  await app.fill('Amount', '170');
  await app.tap('Save');

  await expect(getButton(app, /Ana Ruiz.*€12\.50 credit/)).toBeVisible();
  await expect(getButton(app, /Leo Ruiz.*Paid up/)).toBeVisible();
  await goBack(app, 2);
}

async function recordPartialPayment(app) {
  await app.openTab('Dashboard');
  await app.tap('Mia Chen owes €110');
  await app.tap('Record payment');
  await app.fill('Amount', '60');
  await app.tap('Save');
  await expect(app.getText('Payment of €60 saved')).toBeVisible();
  await goBack(app);

  await expect(getButton(app, 'Mia Chen owes €50')).toBeVisible();
}

async function recordExpenses(app) {
  await app.openFromMore('Expenses');
  for (const [category, amount] of [
    ['Rent', '60'],
    ['Materials', '18.99'],
  ]) {
    await app.tap('Add an expense');
    await app.fill('Amount', amount);
    await app.tap(category, 'radio');
    await app.tap('Save');
  }

  await expect(app.getText('€78.99')).toBeVisible();
  await goBack(app);
}

async function expectStatistics(app) {
  await app.openFromMore('Statistics');

  await expect(app.getText('Income €310')).toBeVisible();
  await expect(app.getText('Expenses €78.99')).toBeVisible();
  await expect(app.getText(/^€231\.01$/)).toBeVisible();
  await expect(app.getText('7 sessions held')).toBeVisible();
  await expect(app.getText('84%')).toBeVisible();
  await goBack(app);
}

async function expectInvoices(app) {
  await app.openTab('Invoices');

  await expect(getButton(app, /Ana Ruiz.*INV-0001.*€80\.00.*Paid/)).toBeVisible();
  await expect(getButton(app, /Ana Ruiz.*INV-0002.*€45\.00.*Paid/)).toBeVisible();
  await expect(getButton(app, /Leo Ruiz.*INV-0003.*€135\.00.*Void/)).toBeVisible();
  await expect(getButton(app, /Mia Chen.*INV-0004.*€50\.00.*Part paid/)).toBeVisible();
  await expect(getButton(app, /Leo Ruiz.*INV-0005.*€112\.50.*Paid/)).toBeVisible();
}

async function expectCreditOnRenewal(app) {
  await app.openTab('Dashboard');
  await app.tap('Ana Ruiz has no sessions left');
  await app.tap('Save');
  await app.tap('Share PDF');

  await expect(getSharedDocument(app).locator('body')).toContainText(/INV-0006.*Amount due\s*€67\.50/s);
}

test('a month of work adds up to the cent and moves to a new phone', async ({ app, browser }) => {
  await test.step('complete the first run', () => completeFirstRun(app));
  await test.step('add two siblings', () => addSiblings(app));
  await test.step('create a group class with a monthly student', () => createGroupClass(app));
  await test.step('sell a package and record its payment', () => sellPackage(app));
  await test.step('take a week off', () => addDaysOff(app));
  await test.step('bill each student of one lesson on their own terms', () => markFirstLesson(app));
  await test.step('make up an excused absence', () => makeUpAbsence(app));
  await test.step('use the last package sessions', () => exhaustPackage(app));
  await test.step('charge the lessons after the package', () => markLastWeek(app));
  await test.step('send one document to each family', () => sendInvoices(app));
  await test.step('correct a mark that was invoiced', () => correctInvoicedMark(app));
  await test.step('keep a family overpayment as credit', () => recordFamilyOverpayment(app));
  await test.step('record part of the monthly fee', () => recordPartialPayment(app));
  await test.step('record the expenses', () => recordExpenses(app));
  await test.step('check the invoices', () => expectInvoices(app));
  await test.step('check the statistics', () => expectStatistics(app));
  const backupFile = await test.step('export a backup', () => exportBackup(app));

  const newPhoneContext = await browser.newContext();
  const newPhone = createDriver(await newPhoneContext.newPage());
  await test.step('restore the backup on a new phone', async () => {
    await launchFreshInstall(newPhone, '2027-02-28T18:00');
    await restoreBackup(newPhone, backupFile);
  });
  await test.step('check the restored invoices', () => expectInvoices(newPhone));
  await test.step('check the restored statistics', () => expectStatistics(newPhone));
  await test.step('apply the restored credit to the next invoice', () => expectCreditOnRenewal(newPhone));
  await newPhoneContext.close();
});
