import type { GalleryEntry } from './entry';

const BLANK = { dataset: 'blank' };

async function openStudent(app, name = 'Lucía Ortega') {
  await app.openTab('Students');
  await app.tap(name);
}

async function openStudentTab(app, tab, name) {
  await openStudent(app, name);
  await app.tap(app.t(`students.detail.tabs.${tab}`), 'tab');
}

async function runStudentAction(app, labelKey, name) {
  await openStudent(app, name);
  await app.tap(app.t('common.moreActions'));
  await app.tap(app.t(labelKey));
}

function openFamily(app) {
  return runStudentAction(app, 'families.title', 'Lucía Ortega');
}

async function openPackage(app) {
  await openStudent(app);
  await app.tap('10 sessions');
}

function openTemplates(app) {
  return app.openFromMore(app.t('more.PackageTemplates.detail'));
}

async function openEditor(app) {
  await app.openTab('Students');
  await app.tap(app.t('students.list.add'));
}

/** Continues from `open` by tapping the controls with these labels. */
function thenTap(open, ...labelKeys) {
  return async (app) => {
    await open(app);
    for (const labelKey of labelKeys) await app.tap(app.t(labelKey));
  };
}

export const studentEntries: GalleryEntry[] = [
  { name: 'students', route: 'Students', open: (app) => app.openTab('Students') },
  { name: 'students-empty', route: 'Students', parameters: BLANK, open: (app) => app.openTab('Students') },
  { name: 'student-editor', route: 'StudentEditor', open: thenTap(openEditor, 'common.save') },
  { name: 'student-detail', route: 'StudentDetail', open: (app) => openStudent(app) },
  ...['profile', 'invoices', 'payments', 'notes'].map((tab) => ({
    name: `student-detail-${tab}`,
    route: 'StudentDetail',
    open: (app) => openStudentTab(app, tab, 'Lucía Ortega'),
  })),
  {
    name: 'student-detail-absences',
    route: 'StudentDetail',
    open: (app) => openStudentTab(app, 'absences', 'Haruto Sato'),
  },
  {
    name: 'student-detail-opening-debt',
    route: 'StudentDetail',
    open: (app) => openStudent(app, 'Irene Castro'),
  },
  {
    name: 'student-detail-new',
    route: 'StudentDetail',
    parameters: BLANK,
    async open(app) {
      await openEditor(app);
      await app.fill(app.t('common.fields.name'), 'María de los Ángeles Fernández de Córdoba');
      await app.tap(app.t('common.save'));
    },
  },
  {
    name: 'student-detail-archived',
    route: 'StudentDetail',
    open: thenTap(openStudent, 'common.moreActions', 'common.archive', 'common.archive'),
  },
  {
    name: 'student-contact',
    route: 'StudentDetail',
    open: thenTap(openStudent, 'students.editor.contactSection'),
  },
  { name: 'student-menu', route: 'StudentDetail', open: thenTap(openStudent, 'common.moreActions') },
  { name: 'student-packages', route: 'StudentDetail', open: thenTap(openStudent, 'students.detail.showAll') },
  {
    name: 'student-opening-position',
    route: 'StudentDetail',
    open: (app) => runStudentAction(app, 'students.opening.title', 'Irene Castro'),
  },
  {
    name: 'student-link-sibling',
    route: 'StudentDetail',
    open: (app) => runStudentAction(app, 'families.link', 'Haruto Sato'),
  },
  {
    name: 'student-delete-blocked',
    route: 'StudentDetail',
    open: (app) => runStudentAction(app, 'common.delete', 'Lucía Ortega'),
  },
  {
    name: 'student-join-class',
    route: 'StudentDetail',
    open: thenTap((app) => openStudent(app, 'Irene Castro'), 'students.detail.joinClass'),
  },
  {
    name: 'package-sale-first',
    route: 'SellPackage',
    parameters: BLANK,
    async open(app) {
      await openEditor(app);
      await app.fill(app.t('common.fields.name'), 'Ana Ruiz');
      await app.tap(app.t('common.save'));
      await app.tap(app.t('packages.sell'));
    },
  },
  { name: 'family-detail', route: 'FamilyDetail', open: openFamily },
  { name: 'family-menu', route: 'FamilyDetail', open: thenTap(openFamily, 'common.moreActions') },
  {
    name: 'family-rename',
    route: 'FamilyDetail',
    open: thenTap(openFamily, 'common.moreActions', 'families.rename'),
  },
  {
    name: 'family-statement',
    route: 'FamilyDetail',
    open: thenTap(openFamily, 'students.account.shareStatement'),
  },
  {
    name: 'family-payment',
    route: 'FamilyDetail',
    async open(app) {
      await thenTap(openFamily, 'students.account.recordPayment')(app);
      await app.tap(app.t('common.fields.amount'), 'textbox');
      await app.fill(app.t('common.fields.amount'), '500');
    },
  },
  { name: 'package-templates', route: 'PackageTemplates', open: openTemplates },
  { name: 'package-templates-empty', route: 'PackageTemplates', parameters: BLANK, open: openTemplates },
  {
    name: 'package-template-editor',
    route: 'PackageTemplates',
    open: thenTap(openTemplates, 'packages.templates.add'),
  },
  { name: 'package-detail', route: 'PackageDetail', open: openPackage },
  { name: 'package-expiry', route: 'PackageDetail', open: thenTap(openPackage, 'packages.detail.extend') },
  { name: 'package-sale-renewal', route: 'SellPackage', open: thenTap(openStudent, 'packages.sell') },
  {
    name: 'package-sale-covering',
    route: 'SellPackage',
    async open(app) {
      await openStudent(app, 'Haruto Sato');
      await app.tap(app.t('packages.sell'));
      await app.tap(`${app.t('packages.fields.template')}:`);
      await app.tap('10 sessions', 'radio');
    },
  },
];
