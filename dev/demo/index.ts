import { sql } from 'drizzle-orm';

import { addDays } from '../../src/core/dates';
import { type DatabaseContext, getToday, runCommand, withConfirmation } from '../../src/db/context';
import { createProfile } from '../../src/db/profile/profile';
import type { DeviceServices } from '../../src/device';
import { openActiveNotebook } from '../../src/workflows/notebook';
import { seedBranding } from './branding';
import { seedBusiness } from './business';
import { withDate } from './context';
import { seedExpenses } from './expenses';
import { seedExtremes } from './extremes';
import { HISTORY_DAY_COUNT, seedHistory } from './history';
import { seedOpeningPosition } from './openingPosition';
import { seedPlans } from './plans';
import { seedSchedule } from './schedule';
import { DATASET_SIZES, seedSynthetic } from './synthetic';
import { seedTeacherPay } from './teacherPay';

function seedDemo(context: DatabaseContext): void {
  runCommand(withConfirmation(context), (transaction) => {
    const records = seedBusiness(withDate(transaction, addDays(getToday(transaction), -HISTORY_DAY_COUNT)));
    seedHistory(transaction, records);
    seedBranding(transaction);
    seedExpenses(transaction);
    for (const seed of [seedOpeningPosition, seedPlans, seedSchedule, seedTeacherPay])
      seed(transaction, records);
  });
}

export const DATASETS = {
  demo: seedDemo,
  typical: (context) => seedSynthetic(context, DATASET_SIZES.typical, 1),
  large: (context) => seedSynthetic(context, DATASET_SIZES.large, 1),
  extremes: seedExtremes,
  /** The first run is complete and there are no records. */
  blank: (context) => createProfile(context, { businessName: "Marta's Study Room", currency: 'EUR' }),
  /** A fresh install. */
  empty: () => undefined,
  /** A database from a later version of the app. */
  newer: ({ db }) => void db.run(sql`pragma user_version = 999`),
} satisfies Record<string, (context: DatabaseContext) => void>;

export type DatasetName = keyof typeof DATASETS;

const SEEDED_KEY = 'isSeeded';

export async function seedIfEmpty(device: DeviceServices, dataset: DatasetName): Promise<void> {
  if ((await device.settingsStorage.getItem(SEEDED_KEY)) !== null) return;
  const notebook = await openActiveNotebook(device);
  DATASETS[dataset](notebook.context);
  notebook.close();
  await device.settingsStorage.setItem(SEEDED_KEY, 'true');
}
