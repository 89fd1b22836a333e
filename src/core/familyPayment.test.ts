import { getShareOutcome, splitFamilyPayment } from './familyPayment';

const DEBTS = [
  { studentId: 'ana', issueDate: '2027-01-10', amount: 50_000 },
  { studentId: 'luis', issueDate: '2027-01-05', amount: 70_000 },
  { studentId: 'ana', issueDate: '2027-01-01', amount: 20_000 },
];

function getShares(amount, debts, creditStudentId = 'ana') {
  const { shares } = splitFamilyPayment(amount, { debts, drafts: [] }, creditStudentId);
  return Object.fromEntries(shares.map((share) => [share.studentId, share.amount]));
}

test('the oldest debts are paid first, whichever sibling owes them', () => {
  expect(getShares(100_000, DEBTS)).toEqual({ ana: 30_000, luis: 70_000 });
});

test('a sibling whom the payment does not reach has no share', () => {
  expect(getShares(15_000, DEBTS, 'luis')).toEqual({ ana: 15_000 });
});

test('an opening debt precedes every invoice', () => {
  const debts = [...DEBTS, { studentId: 'eva', issueDate: null, amount: 10_000 }];

  expect(getShares(10_000, debts)).toEqual({ eva: 10_000 });
});

test('the excess goes to the chosen sibling', () => {
  expect(splitFamilyPayment(150_000, { debts: DEBTS, drafts: [] }, 'luis')).toEqual({
    shares: [
      { studentId: 'ana', invoiceId: null, amount: 70_000 },
      { studentId: 'luis', invoiceId: null, amount: 80_000 },
    ],
    excessAmount: 10_000,
  });
});

test('the previewed balance includes the draft that a share issues', () => {
  const drafts = [{ studentId: 'ana', invoiceId: 'draft', totalAmount: 300_000, amount: 300_000 }];
  const { shares } = splitFamilyPayment(100_000, { debts: [], drafts }, 'ana');

  expect(getShareOutcome({ id: 'ana', balance: 0 }, shares, drafts)).toEqual({
    amount: 100_000,
    balance: -200_000,
    issuesDraft: true,
  });
});
