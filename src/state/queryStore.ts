import { createStore, type StoreApi } from 'zustand';

import { AppError } from '../core/errors';

export type QueryResult<Data> =
  { status: 'ready'; data: Data } | { status: 'error'; error: AppError; retry: () => void };

interface QueryState<Data> {
  result: QueryResult<Data>;
  /** Reloads unless the result was loaded at the current revision. */
  reloadIfStale: () => void;
}

/** Holds the result of `load`, which first runs synchronously so that a screen opens with its data. */
export function createQueryStore<Data>(
  load: () => Data,
  getRevision: () => number,
): StoreApi<QueryState<Data>> {
  return createStore<QueryState<Data>>((set) => {
    let loadedRevision: number;

    function loadResult(): QueryResult<Data> {
      loadedRevision = getRevision();
      try {
        return { status: 'ready', data: load() };
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        if (error.cause !== undefined) console.warn(error);
        return { status: 'error', error, retry: () => set({ result: loadResult() }) };
      }
    }

    return {
      result: loadResult(),
      reloadIfStale() {
        if (loadedRevision !== getRevision()) set({ result: loadResult() });
      },
    };
  });
}
