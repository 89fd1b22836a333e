import { and, eq } from 'drizzle-orm';

import { requireRecord } from '../../core/errors';
import type { Database } from '../database';
import { type NotebookEntry, notebooks } from './schema';

export function getActiveNotebookId(catalog: Database): string {
  return requireRecord(catalog.select().from(notebooks).where(eq(notebooks.role, 'active')).get()).id;
}

/** Returns the notebook that the last restore or undo replaced. */
export function findSafetyCopy(catalog: Database): NotebookEntry | undefined {
  return catalog.select().from(notebooks).where(eq(notebooks.role, 'safety_copy')).get();
}

export function addUnusedNotebook(catalog: Database, id: string): void {
  catalog.insert(notebooks).values({ id, role: 'unused' }).run();
}

export function discardSafetyCopy(catalog: Database): void {
  catalog.update(notebooks).set({ role: 'unused' }).where(eq(notebooks.role, 'safety_copy')).run();
}

/** Atomically makes `id` the active notebook, and gives the one that was active `replacedFields`. */
export function switchActiveNotebook(
  catalog: Database,
  id: string,
  replacedFields: Omit<NotebookEntry, 'id'>,
): void {
  catalog.transaction(() => {
    discardSafetyCopy(catalog);
    catalog.update(notebooks).set(replacedFields).where(eq(notebooks.role, 'active')).run();
    requireRecord(
      catalog.update(notebooks).set({ role: 'active' }).where(eq(notebooks.id, id)).returning().get(),
    );
  });
}

export function listDeletableNotebooks(catalog: Database): NotebookEntry[] {
  return catalog
    .select()
    .from(notebooks)
    .where(and(eq(notebooks.role, 'unused'), eq(notebooks.isProtected, false)))
    .all();
}

export function deleteNotebookEntry(catalog: Database, id: string): void {
  catalog.delete(notebooks).where(eq(notebooks.id, id)).run();
}
