import { createTestContext } from '../../../tests/support/context';
import {
  createClass,
  createStudent,
  createTemplate,
  listClassSessions,
  listStudentInvoices,
  markStudent,
  sellTestPackage,
} from '../../../tests/support/records';
import { getPackageDetail } from './getPackageDetail';
import { getSaleDefaults } from './getSaleDefaults';
import { listCurrentPackages } from './listStudentPackages';
import { deletePackageTemplate } from './packageTemplates';
import { getRemainingSessionCount } from './packageUsage';
import { previewPackageSale } from './previewPackageSale';
import { savePackageExpiry } from './savePackageExpiry';

let context, studentId, groupClassId, privateClassId;

beforeEach(() => {
  context = createTestContext();
  studentId = createStudent(context);
  groupClassId = createClass(context, { name: 'Group', studentIds: [studentId] });
  privateClassId = createClass(context, {
    name: 'Private',
    studentIds: [studentId],
    pricePerSession: 50_000,
  });
});

/** The lessons are on 11, 13 and 18 January. */
function attendLessons(classId, lessonCount) {
  for (const { id } of listClassSessions(context, classId).slice(0, lessonCount))
    markStudent(context, id, studentId);
}

function getPackageId() {
  return listCurrentPackages(context, studentId)[0].id;
}

describe('class limits', () => {
  test('a limited package pays for a lesson of its class', () => {
    sellTestPackage(context, studentId, { classIds: [groupClassId] });

    attendLessons(groupClassId, 1);

    expect(getRemainingSessionCount(context, studentId)).toBe(9);
  });

  test('a lesson of another class is charged', () => {
    sellTestPackage(context, studentId, { classIds: [groupClassId] });

    attendLessons(privateClassId, 1);

    expect(getRemainingSessionCount(context, studentId)).toBe(10);
    expect(listStudentInvoices(context, studentId)).toMatchObject([{ totalAmount: 350_000 }]);
  });

  test('a sold package keeps its limit when the template changes', () => {
    const templateId = createTemplate(context, { classIds: [groupClassId] });
    sellTestPackage(context, studentId, { templateId });

    createTemplate(context, { id: templateId, classIds: [] });

    expect(getPackageDetail(context, getPackageId()).classIds).toEqual([groupClassId]);
  });
});

describe('sale preview', () => {
  function previewSale({ classIds, ...fields } = {}) {
    const templateId = createTemplate(context, { classIds });
    return previewPackageSale(context, {
      studentId,
      templateId,
      sessionCount: 10,
      price: 300_000,
      ...fields,
    });
  }

  beforeEach(() => attendLessons(groupClassId, 3));

  test('covering a draft of 105 leaves a total of 300 and 7 sessions', () => {
    expect(previewSale()).toEqual({
      coverableLessonCount: 3,
      coverableAmount: 105_000,
      draftTotal: 300_000,
      previousSessionCount: 0,
      remainingSessionCount: 7,
    });
  });

  test('declining leaves a total of 405 and 10 sessions', () => {
    expect(previewSale({ coversChargedLessons: false })).toMatchObject({
      coverableLessonCount: 3,
      draftTotal: 405_000,
      remainingSessionCount: 10,
    });
  });

  test('lessons outside the class limit are not offered', () => {
    expect(previewSale({ classIds: [privateClassId] }).coverableLessonCount).toBe(0);
  });

  test('it changes nothing', () => {
    previewSale();

    expect(listCurrentPackages(context, studentId)).toEqual([]);
    expect(listStudentInvoices(context, studentId)).toMatchObject([{ totalAmount: 105_000 }]);
  });
});

describe('sale defaults', () => {
  let tenId, fiveId;

  beforeEach(() => {
    tenId = createTemplate(context);
    fiveId = createTemplate(context, { name: '5 sessions', sessionCount: 5 });
    sellTestPackage(context, studentId, { templateId: fiveId });
    sellTestPackage(context, studentId, { templateId: tenId });
  });

  test('the template bought last is preselected', () => {
    expect(getSaleDefaults(context, studentId, null).template.id).toBe(tenId);
  });

  test('a requested template takes precedence', () => {
    expect(getSaleDefaults(context, studentId, fiveId).template.id).toBe(fiveId);
  });

  test('a deleted template is not preselected', () => {
    createTemplate(context, { name: '20 sessions' });
    deletePackageTemplate(context, tenId);

    expect(getSaleDefaults(context, studentId, null).template).toBeUndefined();
  });
});

describe('a package that expires on 14 January', () => {
  beforeEach(() => {
    sellTestPackage(context, studentId, { validityDays: 3 });
    attendLessons(groupClassId, 3);
    context.setNow('2027-01-19T12:00');
  });

  test('it lists the lessons that used it, newest first', () => {
    expect(getPackageDetail(context, getPackageId()).lessons).toMatchObject([
      { startsAt: '2027-01-13T17:00' },
      { startsAt: '2027-01-11T17:00' },
    ]);
  });

  test('extending it covers the lesson charged since', () => {
    savePackageExpiry(context, { packageId: getPackageId(), expiryDate: '2027-02-28' });

    expect(getRemainingSessionCount(context, studentId)).toBe(7);
    expect(listStudentInvoices(context, studentId)).toMatchObject([{ totalAmount: 300_000 }]);
  });

  test('it can be extended without covering that lesson', () => {
    savePackageExpiry(context, { packageId: getPackageId(), expiryDate: null, coversChargedLessons: false });

    expect(getRemainingSessionCount(context, studentId)).toBe(8);
  });

  test('its expiry cannot precede a lesson that used it', () => {
    expect(() => savePackageExpiry(context, { packageId: getPackageId(), expiryDate: '2027-01-12' })).toThrow(
      'expiryTooEarly',
    );
  });
});
