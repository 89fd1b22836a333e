import { z } from 'zod';

import { requireRecord } from '../../core/errors';
import { currencySchema, nameSchema, parseInput, textSchema } from '../../core/validation';
import { type DatabaseContext, runCommand } from '../context';
import { type Profile, profiles } from '../schema';

export const newProfileSchema = z.object({
  businessName: nameSchema,
  currency: currencySchema,
  billingPolicy: textSchema,
  diaryPolicy: textSchema,
});

/** Returns undefined until the first run is complete. */
export function findProfile({ db }: DatabaseContext): Profile | undefined {
  return db.select().from(profiles).get();
}

export function getProfile(context: DatabaseContext): Profile {
  return requireRecord(findProfile(context));
}

export function createProfile(context: DatabaseContext, input: z.input<typeof newProfileSchema>): void {
  const values = parseInput(newProfileSchema, input);
  runCommand(context, ({ db }) => {
    db.insert(profiles)
      .values({ id: 1, ...values })
      .onConflictDoUpdate({ target: profiles.id, set: values })
      .run();
  });
}

/** Writes `values` as given: the calling command validates them. */
export function updateProfile(context: DatabaseContext, values: Partial<Omit<Profile, 'id'>>): void {
  runCommand(context, ({ db }) => {
    db.update(profiles).set(values).run();
  });
}
