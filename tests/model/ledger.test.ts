import { sql } from 'drizzle-orm';
import fc from 'fast-check';

import { addDays } from '../../src/core/dates';
import { AppError } from '../../src/core/errors';
import { listLedgerViolations } from '../../src/db/backups/verifyLedger';
import { getToday, withConfirmation } from '../../src/db/context';
import { linkSiblings } from '../../src/db/families/linkSiblings';
import { saveTeacher } from '../../src/db/teachers/saveTeacher';
import { getBackupUri } from '../../src/workflows/backup/catalog';
import { createBackup } from '../../src/workflows/backup/createBackup';
import { stageRestore } from '../../src/workflows/backup/stageRestore';
import { commitRestore } from '../../src/workflows/backup/switchNotebook';
import { openActiveNotebook } from '../../src/workflows/notebook';
import { createWorkflowContext, withSequentialIds } from '../support/context';
import { createClass, createStudent, createTemplate } from '../support/records';
import { IDEMPOTENT_BILLING_COMMANDS, OTHER_BILLING_COMMANDS, PAYMENT_COMMANDS } from './billingCommands';
import { createChooser } from './chooser';
import { IDEMPOTENT_SCHEDULE_COMMANDS, OTHER_SCHEDULE_COMMANDS } from './scheduleCommands';

const IDEMPOTENT_COMMANDS = { ...IDEMPOTENT_SCHEDULE_COMMANDS, ...IDEMPOTENT_BILLING_COMMANDS };
const COMMANDS = {
  ...IDEMPOTENT_COMMANDS,
  ...OTHER_SCHEDULE_COMMANDS,
  ...OTHER_BILLING_COMMANDS,
  ...PAYMENT_COMMANDS,
};
const FREQUENT_COMMAND_NAMES = [
  'saveAttendance',
  'markAllPresent',
  'changeSavedMark',
  'markMakeup',
  'scheduleMakeup',
  'sellPackage',
  'issueInvoice',
  'correctInvoice',
  'editDraft',
  'payInvoice',
];

// A longer search: MODEL_SEED=7 MODEL_RUNS=300 npm test -- tests/model
const PARAMETERS = {
  seed: Number(process.env.MODEL_SEED ?? 1),
  numRuns: Number(process.env.MODEL_RUNS ?? 12),
  endOnFailure: true,
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.oneof(fc.constantFrom(...Object.keys(COMMANDS)), fc.constantFrom(...FREQUENT_COMMAND_NAMES)),
    numbers: fc.noBias(fc.array(fc.nat(9999), { minLength: 8, maxLength: 8 })),
    elapsedDayCount: fc.constantFrom(0, 0, 0, 1, 3),
  }),
  { minLength: 80, maxLength: 80 },
);

function readRecords({ db }) {
  const tableNames = db
    .values(sql`select name from sqlite_schema where type = 'table' and name <> 'unexported_changes'`)
    .flat();
  return Object.fromEntries(
    tableNames.map((name) => [
      name,
      JSON.stringify(db.values(sql`select * from ${sql.identifier(name)} order by 1, 2`)),
    ]),
  );
}

/** Leaves out class_id, which is cleared when the class is deleted. */
function readIssuedLines({ db }) {
  return db
    .values(
      sql`select json_array(number, discount_amount, billed_student_name, invoice_lines.id, description, quantity, unit_price)
    from invoices join invoice_lines on invoice_id = invoices.id where status <> 'draft'`,
    )
    .flat();
}

function readIncome({ db }) {
  return db.values(
    sql`select date, total(iif(kind = 'refund', -amount, amount)) from payments group by date`,
  );
}

/** Returns the function that repeats the command, or null if it was rejected. */
function runStep(context, { name, numbers }) {
  try {
    const [command, ...parameters] = COMMANDS[name](createChooser(context, numbers));
    const runCommandOnce = () => command(withConfirmation(context), ...parameters);
    runCommandOnce();
    return runCommandOnce;
  } catch (error) {
    // storageFailed would be a constraint violation that no rule caught.
    if (error instanceof AppError && error.code !== 'storageFailed') return null;
    throw new Error(`${name} failed: ${error.message}`, { cause: error });
  }
}

function checkStep(context, step) {
  const { name } = step;
  context.setNow(`${addDays(getToday(context), step.elapsedDayCount)}T12:00`);
  const before = {
    records: readRecords(context),
    issuedLines: readIssuedLines(context),
    income: readIncome(context),
  };

  const repeatCommand = runStep(context, step);

  const records = readRecords(context);
  if (repeatCommand === null) return expect({ name, records }).toEqual({ name, records: before.records });
  expect({ name, violations: listLedgerViolations(context) }).toEqual({ name, violations: [] });
  expect(readIssuedLines(context)).toEqual(expect.arrayContaining(before.issuedLines));
  if (!(name in PAYMENT_COMMANDS))
    expect({ name, income: readIncome(context) }).toEqual({ name, income: before.income });
  if (name in IDEMPOTENT_COMMANDS) {
    repeatCommand();
    expect({ name, records: readRecords(context) }).toEqual({ name, records });
  }
}

async function createSeededContext() {
  const context = withSequentialIds(await createWorkflowContext());
  const studentIds = ['Ana', 'Ben', 'Cam'].map((name) => createStudent(context, { name }));
  const teacherId = saveTeacher(context, { name: 'Marta', payRate: 20_000 });
  createClass(context, { studentIds, teacherId, startDate: '2026-12-21' });
  createClass(context, {
    studentIds: studentIds.slice(0, 1),
    name: 'Piano',
    weekdays: [2],
    startDate: '2026-12-21',
  });
  createTemplate(context);
  linkSiblings(context, studentIds.slice(0, 2));
  return context;
}

test('the invariants hold after every step of any sequence of commands', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const context = await createSeededContext();
    for (const step of steps) checkStep(context, step);
  });

  await fc.assert(property, PARAMETERS);
}, 600_000);

test('backup and restore reproduce the records of any sequence of commands', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const context = await createSeededContext();
    for (const step of steps) runStep(context, step);
    const { device } = context;
    const notebook = await openActiveNotebook(device);
    const expectedRecords = readRecords(context);

    const backup = await createBackup(device, notebook);
    await commitRestore(device, notebook, await stageRestore(device, { uri: getBackupUri(device, backup) }));

    expect(readRecords((await openActiveNotebook(device)).context)).toEqual(expectedRecords);
  });

  await fc.assert(property, PARAMETERS);
}, 600_000);
