import { listStudentInvoices, markStudent, sellTestPackage } from '../../../tests/support/records';
import { createClassFixture, createMakeup } from '../../../tests/support/schedule';
import { withConfirmation } from '../context';
import { issueInvoice } from '../invoices/issueInvoice';
import { saveInvoice } from '../invoices/saveInvoice';
import { deleteDraft, voidInvoice } from '../invoices/voidInvoice';
import { prepareMonthEnd } from '../monthEnd/prepareMonthEnd';
import { getRemainingSessionCounts } from '../packages/packageUsage';
import { studentRates } from '../schema';
import { getClassDetail } from './getClassDetail';
import { saveStudentRate } from './saveStudentRate';

function createRateFixture() {
  const fixture = createClassFixture();
  const { context, classId, studentId, findSession } = fixture;
  return {
    ...fixture,
    setRate: (mode, amount, startMonth = '2027-01') =>
      saveStudentRate(context, { classId, studentId, mode, amount, startMonth }),
    markPresent: (date) => markStudent(context, findSession(date).id, studentId),
    listTotals: () => listStudentInvoices(context, studentId).map(({ totalAmount }) => totalAmount),
  };
}

test('an own price replaces the class price', () => {
  const { setRate, markPresent, listTotals } = createRateFixture();
  setRate('own_price', 20_000);

  markPresent('2027-01-11');

  expect(listTotals()).toEqual([20_000]);
});

test.each([
  ['free', null],
  ['monthly_fee', 90_000],
])('a mark under %s charges nothing', (mode, amount) => {
  const { setRate, markPresent, listTotals } = createRateFixture();
  setRate(mode, amount);

  markPresent('2027-01-11');

  expect(listTotals()).toEqual([]);
});

test('a mark under a monthly fee deducts nothing from a package', () => {
  const { context, studentId, setRate, markPresent } = createRateFixture();
  sellTestPackage(context, studentId);
  setRate('monthly_fee', 90_000);

  markPresent('2027-01-11');

  expect(getRemainingSessionCounts(context, [studentId]).get(studentId)).toBe(10);
});

test('a new price leaves the charge of an existing mark', () => {
  const { setRate, markPresent, listTotals } = createRateFixture();
  markPresent('2027-01-11');

  setRate('own_price', 20_000);

  expect(listTotals()).toEqual([35_000]);
});

test('a monthly fee starts on the first of its month', () => {
  const { setRate, markPresent, listTotals } = createRateFixture();
  setRate('monthly_fee', 90_000, '2027-02');

  markPresent('2027-01-27');
  markPresent('2027-02-01');

  expect(listTotals()).toEqual([35_000]);
});

test('a monthly fee is refused for a month with a charged mark, naming the earliest valid date', () => {
  const { setRate, markPresent } = createRateFixture();
  markPresent('2027-02-01');

  expect(() => setRate('monthly_fee', 90_000)).toThrow(
    expect.objectContaining({ code: 'monthBilledPerSession', values: { date: '2027-03-01' } }),
  );
});

test('a charged make-up counts for the month of the missed lesson', () => {
  const fixture = createRateFixture();
  markStudent(fixture.context, createMakeup(fixture, '2027-02-05'), fixture.studentId);

  expect(() => fixture.setRate('monthly_fee', 90_000)).toThrow(
    expect.objectContaining({ values: { date: '2027-02-01' } }),
  );
});

test('a price per session is refused for a month with a mark under the fee', () => {
  const { setRate, markPresent } = createRateFixture();
  setRate('monthly_fee', 90_000);
  markPresent('2027-01-11');

  expect(() => setRate('class_price', null)).toThrow('monthBilledByFee');
});

test('a price per session is refused for a month whose fee was billed', () => {
  const { context, setRate } = createRateFixture();
  setRate('monthly_fee', 90_000);
  prepareMonthEnd(context, '2027-01');

  expect(() => setRate('own_price', 20_000)).toThrow('monthBilledByFee');
});

test.each([
  ['line was removed', (context, { id, studentId }) => saveInvoice(context, { id, studentId, lines: [] })],
  ['draft was deleted', (context, { id }) => deleteDraft(context, id)],
  [
    'invoice was voided',
    (context, { id }) => {
      issueInvoice(context, id);
      voidInvoice(context, id);
    },
  ],
])('a month returns to a price per session after its fee %s', (_title, withdrawFee) => {
  const { context, studentId, setRate, markPresent, listTotals } = createRateFixture();
  setRate('monthly_fee', 90_000);
  prepareMonthEnd(context, '2027-01');
  withdrawFee(withConfirmation(context), listStudentInvoices(context, studentId)[0]);

  setRate('own_price', 20_000);
  markPresent('2027-01-11');

  expect(listTotals().at(-1)).toBe(20_000);
});

test('a rate replaces one that was to start later', () => {
  const { context, classId, setRate } = createRateFixture();
  setRate('monthly_fee', 90_000, '2027-03');

  setRate('own_price', 20_000);

  expect(getClassDetail(context, classId, 'upcoming', 1).members).toMatchObject([
    { currentRate: { sessionPrice: 20_000 }, nextRate: undefined },
  ]);
});

test('a monthly fee requires an amount', () => {
  expect(() => createRateFixture().setRate('monthly_fee', null)).toThrow('required: field amount');
});

test('repeating a save changes nothing', () => {
  const { context, setRate } = createRateFixture();
  setRate('own_price', 20_000);
  const expected = context.db.select().from(studentRates).all();

  setRate('own_price', 20_000);

  expect(context.db.select().from(studentRates).all()).toEqual(expected);
});
