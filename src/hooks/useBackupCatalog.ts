import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { AppError } from '../core/errors';
import type { QueryResult } from '../state/queryStore';
import { type CatalogContents, loadCatalog } from '../workflows/backup/catalog';
import { useRuntime } from './useRuntime';

/** Loads the backup index, and again after every write. Null until the first load settles. It needs no open notebook. */
export function useBackupCatalog(): QueryResult<CatalogContents> | null {
  const { device, notebookStore } = useRuntime();
  const revision = useStore(notebookStore, (state) => state.revision);
  const [result, setResult] = useState<QueryResult<CatalogContents> | null>(null);

  useEffect(() => {
    let isCurrent = true;
    loadCatalog(device).then(
      (data) => isCurrent && setResult({ status: 'ready', data }),
      (error: AppError) =>
        isCurrent && setResult({ status: 'error', error, retry: notebookStore.getState().notifyDataChanged }),
    );
    return () => {
      isCurrent = false;
    };
  }, [device, notebookStore, revision]);

  return result;
}
