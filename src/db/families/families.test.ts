import { createTestContext } from '../../../tests/support/context';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createPayment,
  createStudent,
  getBalance,
  listStudentInvoices,
  sellTestPackage,
} from '../../../tests/support/records';
import { families } from '../schema';
import { getStudent } from '../students/getStudent';
import { listStudents } from '../students/listStudents';
import { saveOpeningPosition } from '../students/openingPosition';
import { getFamily } from './getFamily';
import { createSibling, linkSiblings, unlinkSibling } from './linkSiblings';
import { listSiblingOptions } from './listSiblingOptions';
import { saveFamilyPayment } from './saveFamilyPayment';

let context, anaId, luisId, familyId;

beforeEach(() => {
  context = createTestContext();
  anaId = createStudent(context, { name: 'Ana', guardianName: 'Elena Ruiz', phone: '600 00 00 01' });
  luisId = createStudent(context, { name: 'Luis' });
  familyId = linkSiblings(context, [luisId, anaId]);
});

function listMemberNames() {
  return getFamily(context, familyId).members.map(({ name }) => name);
}

function payAsFamily(amount, creditStudentId = anaId) {
  return saveFamilyPayment(context, {
    familyId,
    amount,
    creditStudentId,
    date: '2027-01-11',
    method: 'cash',
  });
}

describe('linking', () => {
  test('a new family is named after the first guardian', () => {
    expect(getFamily(context, familyId).name).toBe('Elena Ruiz');
  });

  test('linking the same siblings again keeps their family', () => {
    expect(linkSiblings(context, [anaId, luisId], 'Other')).toBe(familyId);
  });

  test('linking members of two families merges the families', () => {
    const evaId = createStudent(context, { name: 'Eva' });
    linkSiblings(context, [evaId, createStudent(context, { name: 'Teo' })]);

    linkSiblings(context, [anaId, evaId]);

    expect(listMemberNames()).toEqual(['Ana', 'Eva', 'Luis', 'Teo']);
    expect(context.db.select().from(families).all()).toHaveLength(1);
  });

  test('a student cannot be their own sibling', () => {
    expect(() => linkSiblings(context, [anaId, anaId])).toThrow('siblingRequired');
  });

  test('only students outside the family are offered as siblings', () => {
    createStudent(context, { name: 'Eva' });

    expect(listSiblingOptions(context, anaId)).toMatchObject([{ name: 'Eva' }]);
  });

  test('a sibling created on the spot shares the guardian and phone', () => {
    createSibling(context, anaId, 'Eva');

    const [{ id }] = listStudents(context, 'active', 'eva');
    expect(getStudent(context, id)).toMatchObject({
      familyId,
      guardianName: 'Elena Ruiz',
      phone: '600 00 00 01',
    });
  });

  test('unlinking one of three keeps the other two linked', () => {
    createSibling(context, anaId, 'Eva');

    unlinkSibling(context, anaId);

    expect(listMemberNames()).toEqual(['Eva', 'Luis']);
  });

  test('unlinking one of two dissolves the family', () => {
    unlinkSibling(context, anaId);

    expect(getStudent(context, luisId).familyId).toBeNull();
  });
});

describe('sums', () => {
  test('balances of −60 and +20 make a family balance of −40', () => {
    createIssuedInvoice(context, anaId, 60_000);
    createPayment(context, luisId, 20_000);

    expect(getFamily(context, familyId)).toMatchObject({
      balance: -40_000,
      members: [{ balance: -60_000 }, { balance: 20_000 }],
    });
  });

  test('the sessions left are summed', () => {
    sellTestPackage(context, anaId);
    sellTestPackage(context, luisId, { sessionCount: 5 });

    expect(getFamily(context, familyId).remainingSessionCount).toBe(15);
  });

  test('drafts count as not yet invoiced, and not as debt', () => {
    createDraftInvoice(context, anaId, 35_000);
    createDraftInvoice(context, luisId, 70_000);

    expect(getFamily(context, familyId)).toMatchObject({ uninvoicedAmount: 105_000, balance: 0, debts: [] });
  });
});

describe('one payment', () => {
  beforeEach(() => {
    createIssuedInvoice(context, anaId, 50_000, { issueDate: '2027-01-08' });
    createIssuedInvoice(context, luisId, 70_000, { issueDate: '2027-01-04' });
  });

  test('it settles the oldest invoice of the family first', () => {
    payAsFamily(100_000);

    expect(listStudentInvoices(context, luisId)).toMatchObject([{ status: 'paid' }]);
    expect(listStudentInvoices(context, anaId)).toMatchObject([
      { status: 'partially_paid', paidAmount: 30_000 },
    ]);
  });

  test('it settles an opening debt before any invoice', () => {
    saveOpeningPosition(context, { studentId: anaId, amount: 40_000 });

    payAsFamily(40_000);

    expect([getBalance(context, anaId), getBalance(context, luisId)]).toEqual([-50_000, -70_000]);
  });

  test('its excess becomes the credit of the chosen sibling', () => {
    payAsFamily(130_000, luisId);

    expect([getBalance(context, anaId), getBalance(context, luisId)]).toEqual([0, 10_000]);
  });

  test('its excess cannot go to a student outside the family', () => {
    expect(() => payAsFamily(130_000, createStudent(context))).toThrow('recordNotFound');
  });
});

describe('a family payment with drafts', () => {
  const listStatuses = (studentId) => listStudentInvoices(context, studentId).map(({ status }) => status);

  beforeEach(() => {
    sellTestPackage(context, anaId);
    sellTestPackage(context, luisId);
  });

  test('it pays the draft of each sibling', () => {
    payAsFamily(600_000);

    expect([listStatuses(anaId), listStatuses(luisId)]).toEqual([['paid'], ['paid']]);
  });

  test('it pays an issued invoice first, and leaves a draft that it does not reach', () => {
    createIssuedInvoice(context, luisId, 50_000);

    payAsFamily(150_000);

    expect([listStatuses(anaId), listStatuses(luisId)]).toEqual([['partially_paid'], ['draft', 'paid']]);
  });

  test('the suggested amount is the drafts less existing credit', () => {
    createPayment(context, anaId, 40_000);

    expect(getFamily(context, familyId).suggestedPaymentAmount).toBe(560_000);
  });

  test('the suggested amount excludes drafts while something is owed', () => {
    createIssuedInvoice(context, luisId, 50_000);

    expect(getFamily(context, familyId).suggestedPaymentAmount).toBe(50_000);
  });
});
