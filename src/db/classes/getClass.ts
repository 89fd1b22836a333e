import { eq } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import type { DatabaseContext } from '../context';
import { type Class, classes } from '../schema';

export function getClass({ db }: DatabaseContext, classId: string): Class {
  return requireRecord(db.select().from(classes).where(eq(classes.id, classId)).get());
}
