import type { GalleryEntry } from './entry';

const STUDENT_LIST = `First Name,Last Name,Status,TutorBird Family ID,School,Parent Contact 1 First Name,Parent Contact 1 Last Name,Parent Contact 1 Email,Parent Contact 1 Mobile Phone
Olivia,Bennett,Active,fml_1,Riverside,Sarah,Bennett,sarah@example.com,07700 900123
Jack,Bennett,Active,fml_1,Riverside,Sarah,Bennett,sarah@example.com,07700 900123
Amara,Okafor,Active,fml_2,,Chidi,Okafor,chidi@example.com,07700 900456
Theo,Marchetti,Inactive,fml_3,,Giulia,Marchetti,giulia@example.com,
Haruto,Sato,Active,fml_4,,,,,
Amara,Okafor,Active,fml_2,,Chidi,Okafor,chidi@example.com,07700 900456
Noah,Lindqvist,Active,fml_5,,Eva,Lindqvist,eva.example.com,
,,Active,fml_6,,Tom,Reed,,`;

/** Runs in the page. Returns a PNG as base64. */
function drawReceipt() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 900 });
  const context = canvas.getContext('2d');
  context.fillStyle = '#f3efe4';
  context.fillRect(0, 0, 600, 900);
  Object.assign(context, { fillStyle: '#333', font: '32px monospace' });
  [
    'PAPELERIA SOL',
    '08/01/2027',
    'Black ink      16.90',
    'Colour ink     10.90',
    'TOTAL          27.80',
  ].forEach((line, index) => context.fillText(line, 100, 260 + index * 90));
  return canvas.toDataURL().split(',')[1];
}

const openScreen = (route) => (app) => app.openFromMore(app.t(`more.${route}.title`));

async function openNewExpense(app) {
  await openScreen('Expenses')(app);
  await app.tap(app.t('expenses.add'));
}

async function addReceipt(app) {
  await openScreen('Expenses')(app);
  await app.tap('Printer ink');
  const buffer = Buffer.from(await app.page.evaluate(drawReceipt), 'base64');
  await app.pickFile(app.t('expenses.receipt.add'), { name: 'receipt.png', mimeType: 'image/png', buffer });
  await app.page.getByRole('button', { name: app.t('expenses.receipt.view') }).scrollIntoViewIfNeeded();
}

async function openRangeSheet(app) {
  await openScreen('Statistics')(app);
  await app.tap(app.t('statistics.units.custom'), 'tab');
}

async function openSixMonths(app) {
  await openRangeSheet(app);
  await app.tap(app.t('statistics.range.presets.lastSixMonths'), 'radio');
  await app.tap(app.t('statistics.range.submit'));
}

async function openImport(app) {
  await app.openTab('Students');
  await app.tap(app.t('students.list.import'));
}

async function pickStudentList(app, buffer = Buffer.from(STUDENT_LIST)) {
  await openImport(app);
  await app.pickFile(app.t('studentImport.chooseFile'), {
    name: 'students.csv',
    mimeType: 'text/csv',
    buffer,
  });
}

const BLANK = { dataset: 'blank' };

export const financeEntries: GalleryEntry[] = [
  { name: 'expenses', route: 'Expenses', open: openScreen('Expenses') },
  { name: 'expenses-empty', route: 'Expenses', parameters: BLANK, open: openScreen('Expenses') },
  {
    name: 'expense-editor-errors',
    route: 'ExpenseEditor',
    parameters: BLANK,
    async open(app) {
      await openNewExpense(app);
      await app.tap(app.t('common.save'));
    },
  },
  {
    name: 'expense-editor-photos-denied',
    route: 'ExpenseEditor',
    parameters: { ...BLANK, deny: 'photos' },
    async open(app) {
      await openNewExpense(app);
      await app.tap(app.t('expenses.receipt.add'));
    },
  },
  { name: 'expense-editor-receipt', route: 'ExpenseEditor', open: addReceipt },
  {
    name: 'expense-receipt-viewer',
    route: 'ReceiptViewer',
    async open(app) {
      await addReceipt(app);
      await app.tap(app.t('expenses.receipt.view'));
    },
  },
  { name: 'statistics-month', route: 'Statistics', open: openScreen('Statistics') },
  { name: 'statistics-range-sheet', route: 'Statistics', open: openRangeSheet },
  { name: 'statistics-six-months', route: 'Statistics', open: openSixMonths },
  {
    name: 'statistics-categories',
    route: 'Statistics',
    async open(app) {
      await openSixMonths(app);
      await app.page.getByRole('progressbar').last().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'statistics-figures',
    route: 'Statistics',
    async open(app) {
      await openSixMonths(app);
      await app.tap(app.t('statistics.showFigures'));
    },
  },
  {
    name: 'statistics-large-loss',
    route: 'Statistics',
    parameters: BLANK,
    async open(app) {
      await openNewExpense(app);
      await app.fill(app.t('common.fields.amount'), '12500000');
      await app.tap(app.t('expenses.categories.rent'), 'radio');
      await app.tap(app.t('common.save'));
      await app.getText(app.t('common.saved')).waitFor();
      await app.tap(app.t('common.back'));
      await openScreen('Statistics')(app);
      await app.tap(app.t('statistics.units.year'), 'tab');
    },
  },
  {
    name: 'statistics-year',
    route: 'Statistics',
    async open(app) {
      await openScreen('Statistics')(app);
      await app.tap(app.t('statistics.units.year'), 'tab');
      await app.tap(app.t('statistics.previousPeriod'));
    },
  },
  { name: 'statistics-empty', route: 'Statistics', parameters: BLANK, open: openScreen('Statistics') },
  { name: 'csv-exports', route: 'CsvExports', open: openScreen('CsvExports') },
  { name: 'csv-exports-empty', route: 'CsvExports', parameters: BLANK, open: openScreen('CsvExports') },
  { name: 'csv-import', route: 'StudentImport', parameters: BLANK, open: openImport },
  { name: 'csv-import-preview', route: 'StudentImport', open: (app) => pickStudentList(app) },
  {
    name: 'csv-import-columns',
    route: 'StudentImport',
    parameters: BLANK,
    async open(app) {
      await pickStudentList(app);
      await app.tap(app.t('studentImport.columns.change'));
    },
  },
  {
    name: 'csv-import-unreadable',
    route: 'StudentImport',
    parameters: BLANK,
    async open(app) {
      await pickStudentList(app);
      await app.tap(app.t('studentImport.tabs.unreadable', { number: '2' }), 'tab');
    },
  },
  {
    name: 'csv-import-unmapped',
    route: 'StudentImport',
    parameters: BLANK,
    open: (app) =>
      pickStudentList(app, Buffer.from('Olivia Bennett,07700 900123\nAmara Okafor,07700 900456')),
  },
  {
    name: 'csv-import-not-utf8',
    route: 'StudentImport',
    parameters: BLANK,
    open: (app) => pickStudentList(app, Buffer.from('Nombre\nMuñoz', 'latin1')),
  },
];
