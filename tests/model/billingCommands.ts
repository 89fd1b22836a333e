import { parseStudentCsv } from '../../src/core/studentCsv';
import { importStudents } from '../../src/db/csv/importStudents';
import { deleteExpense, saveExpense } from '../../src/db/expenses/saveExpense';
import { linkSiblings, unlinkSibling } from '../../src/db/families/linkSiblings';
import { saveFamilyPayment } from '../../src/db/families/saveFamilyPayment';
import { correctInvoice } from '../../src/db/invoices/correctInvoice';
import { assignInvoiceNumber, issueInvoice } from '../../src/db/invoices/issueInvoice';
import { saveInvoice, updateIssuedInvoice } from '../../src/db/invoices/saveInvoice';
import { deleteDraft, voidInvoice } from '../../src/db/invoices/voidInvoice';
import { prepareMonthEnd, waiveMonthlyFees } from '../../src/db/monthEnd/prepareMonthEnd';
import { setPackageAlertDismissed } from '../../src/db/packages/packageAlerts';
import { deletePackageTemplate } from '../../src/db/packages/packageTemplates';
import { savePackageExpiry } from '../../src/db/packages/savePackageExpiry';
import { deletePayment, savePayment } from '../../src/db/payments/savePayment';
import { changeCurrency } from '../../src/db/profile/settings';
import {
  classes,
  expenses,
  invoices,
  packageTemplates,
  payments,
  studentPackages,
  students,
  teachers,
} from '../../src/db/schema';
import { saveOpeningPosition } from '../../src/db/students/openingPosition';
import { recordTeacherPay } from '../../src/db/teachers/teacherPay';
import { getInvoiceInput } from '../support/lessons';
import { createTemplate, sellTestPackage } from '../support/records';

function chooseNewLine(chooser) {
  const line = {
    description: 'Item',
    quantity: chooser.chooseOne([1, 2]),
    unitPrice: chooser.chooseAmount(),
  };
  return chooser.chooseOne([
    { ...line, kind: 'custom' },
    { ...line, kind: 'package', sessionCount: 2, templateId: chooser.chooseId(packageTemplates) },
    { ...line, kind: 'prepaid_session', classId: chooser.chooseId(classes) },
  ]);
}

function chooseEditedInvoice(chooser) {
  const input = getInvoiceInput(chooser.context, chooser.chooseId(invoices));
  const editLine = (line) =>
    chooser.chooseOne([
      [line],
      [line],
      [],
      [{ ...line, quantity: 1 }],
      [{ ...line, unitPrice: chooser.chooseAmount() }],
      [{ ...line, sessionCount: 1 }],
    ]);
  const lines = [...input.lines.flatMap(editLine), ...chooser.chooseOne([[], [chooseNewLine(chooser)]])];
  return {
    ...input,
    lines,
    issueDate: null,
    dueDate: null,
    discountAmount: chooser.chooseOne([0, 0, 10_000]),
  };
}

function choosePaymentFields(chooser) {
  return { amount: chooser.chooseAmount(), date: chooser.chooseDate(), method: 'cash' };
}

/** Each entry takes a chooser and returns `[command, ...arguments]`. These change nothing when repeated. */
export const IDEMPOTENT_BILLING_COMMANDS = {
  saveUnchangedDraft: (chooser) => [
    saveInvoice,
    getInvoiceInput(chooser.context, chooser.chooseId(invoices)),
  ],
  assignInvoiceNumber: (chooser) => [assignInvoiceNumber, chooser.chooseId(invoices)],
  issueInvoice: (chooser) => [issueInvoice, chooser.chooseId(invoices)],
  updateIssuedInvoice: (chooser) => [
    updateIssuedInvoice,
    { id: chooser.chooseId(invoices), dueDate: chooser.chooseDate() },
  ],
  voidInvoice: (chooser) => [voidInvoice, chooser.chooseId(invoices)],
  prepareMonthEnd: (chooser) => [prepareMonthEnd, chooser.chooseMonth()],
  waiveMonthlyFees: (chooser) => [waiveMonthlyFees, chooser.chooseMonth()],
  savePackageExpiry: (chooser) => [
    savePackageExpiry,
    { packageId: chooser.chooseId(studentPackages), expiryDate: chooser.chooseDate() },
  ],
  saveOpeningPosition: (chooser) => [
    saveOpeningPosition,
    {
      studentId: chooser.chooseId(students),
      sessionCount: chooser.chooseOne([0, 1, 3]),
      balanceKind: chooser.chooseOne(['debt', 'credit']),
      amount: chooser.chooseAmount(),
    },
  ],
  linkSiblings: (chooser) => [linkSiblings, [chooser.chooseId(students), chooser.chooseId(students)], 'Ruiz'],
  unlinkSibling: (chooser) => [unlinkSibling, chooser.chooseId(students)],
  importStudents: () => [importStudents, parseStudentCsv('Name,Phone\nKim Lee,600000001').students],
  dismissPackageAlert: (chooser) => [setPackageAlertDismissed, chooser.chooseId(students), true],
  changeCurrency: (chooser) => [changeCurrency, chooser.chooseOne(['EUR', 'JPY'])],
};

export const OTHER_BILLING_COMMANDS = {
  sellPackage: (chooser) => [
    sellTestPackage,
    chooser.chooseId(students),
    {
      templateId: chooser.chooseId(packageTemplates),
      sessionCount: chooser.chooseOne([1, 3]),
      price: chooser.chooseAmount(),
      coversChargedLessons: chooser.chooseOne([true, false]),
    },
  ],
  createTemplate: (chooser) => [
    createTemplate,
    {
      validityDays: chooser.chooseOne([null, 7]),
      classIds: chooser.chooseOne([[], [chooser.chooseId(classes)]]),
    },
  ],
  deleteTemplate: (chooser) => [deletePackageTemplate, chooser.chooseId(packageTemplates)],
  createInvoice: (chooser) => [
    saveInvoice,
    { studentId: chooser.chooseId(students), lines: [chooseNewLine(chooser), chooseNewLine(chooser)] },
  ],
  editDraft: (chooser) => [saveInvoice, chooseEditedInvoice(chooser)],
  correctInvoice: (chooser) => [correctInvoice, chooseEditedInvoice(chooser)],
  deleteDraft: (chooser) => [deleteDraft, chooser.chooseId(invoices)],
  createExpense: (chooser) => [
    saveExpense,
    { amount: chooser.chooseAmount(), date: chooser.chooseDate(), category: 'Books' },
  ],
  deleteExpense: (chooser) => [deleteExpense, chooser.chooseId(expenses)],
  recordTeacherPay: (chooser) => [
    recordTeacherPay,
    { teacherId: chooser.chooseId(teachers), month: chooser.chooseMonth(), category: 'Pay' },
  ],
};

/** The only commands that may change income. */
export const PAYMENT_COMMANDS = {
  payInvoice: (chooser) => {
    const { id, studentId } = chooser.chooseRow(invoices);
    return [savePayment, { studentId, invoiceId: id, ...choosePaymentFields(chooser) }];
  },
  payOrRefund: (chooser) => [
    savePayment,
    {
      studentId: chooser.chooseId(students),
      kind: chooser.chooseOne(['payment', 'refund']),
      ...choosePaymentFields(chooser),
    },
  ],
  payForFamily: (chooser) => {
    const { id, familyId } = chooser.chooseRow(students);
    return [saveFamilyPayment, { familyId, creditStudentId: id, ...choosePaymentFields(chooser) }];
  },
  editPayment: (chooser) => [
    savePayment,
    { ...chooser.chooseRow(payments), ...choosePaymentFields(chooser) },
  ],
  deletePayment: (chooser) => [deletePayment, chooser.chooseId(payments)],
};
