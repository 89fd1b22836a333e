import { requireRecord } from '../../core/errors';
import { findSafetyCopy, switchActiveNotebook } from '../../db/catalog/notebooks';
import { raiseInvoiceCounter } from '../../db/invoices/raiseInvoiceCounter';
import { findProfile, getProfile } from '../../db/profile/profile';
import type { DeviceServices } from '../../device';
import { runDeviceOperation } from '../context';
import { type Notebook, openNotebook } from '../notebook';
import { withCatalog } from './catalog';
import type { StagedRestore } from './stageRestore';

// `current` is null if the active notebook cannot be opened. After either switch the caller reopens the active notebook.

function switchNotebook(
  device: DeviceServices,
  current: Notebook | null,
  targetId: string,
  isUndo: boolean,
): Promise<void> {
  return runDeviceOperation('storageFailed', async () => {
    const currentProfile = current && findProfile(current.context);
    const target = await openNotebook(device, targetId);
    try {
      // Opening would have created a lost database anew, without a profile.
      getProfile(target.context);
      raiseInvoiceCounter(target.context, currentProfile?.nextInvoiceNumber ?? 1);
    } finally {
      target.close();
    }

    const isFirstRun = current !== null && currentProfile === undefined;
    await withCatalog(device, (catalog) =>
      switchActiveNotebook(catalog, targetId, {
        role: isFirstRun ? 'unused' : 'safety_copy',
        replacedAt: device.clock.getCurrentInstant().toISOString(),
        isReplacedByUndo: isUndo,
        isProtected: current === null,
      }),
    );
  });
}

/** Makes the staged notebook active, and the one that it replaces the safety copy. */
export function commitRestore(
  device: DeviceServices,
  current: Notebook | null,
  staged: StagedRestore,
): Promise<void> {
  return switchNotebook(device, current, staged.notebookId, false);
}

/** Swaps the active notebook with the safety copy, so that undoing loses nothing and undoing again redoes. */
export async function undoRestore(device: DeviceServices, current: Notebook | null): Promise<void> {
  const { id, isReplacedByUndo } = requireRecord(await withCatalog(device, findSafetyCopy));
  await switchNotebook(device, current, id, !isReplacedByUndo);
}
