import { createProfile, findProfile } from '../../src/db/profile/profile';
import type { DeviceServices } from '../../src/device';
import { type Notebook, openActiveNotebook } from '../../src/workflows/notebook';
import { seedBusiness } from './business';

type Seeder = (device: DeviceServices, notebook: Notebook) => Promise<void> | void;

export const DATASETS = {
  demo: (_device, { context }) => void seedBusiness(context),
  /** The first run is complete and there are no records. */
  blank: (_device, { context }) =>
    createProfile(context, { businessName: "Marta's Study Room", currency: 'EUR' }),
  /** A fresh install. */
  empty: () => undefined,
} satisfies Record<string, Seeder>;

export type DatasetName = keyof typeof DATASETS;

export async function seedIfEmpty(device: DeviceServices, dataset: DatasetName): Promise<void> {
  const seed: Seeder = DATASETS[dataset];
  const notebook = await openActiveNotebook(device);
  if (findProfile(notebook.context) === undefined) await seed(device, notebook);
  notebook.close();
}
