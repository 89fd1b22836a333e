import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { DatabaseContext } from '../db/context';
import { createQueryStore, type QueryResult } from '../state/queryStore';
import { useNotebook } from './useNotebook';
import { useRuntime } from './useRuntime';

/**
 * Loads `query(context, ...params)`. After a write it reloads at once if its screen is focused, and
 * otherwise on focus. `query` must be a module-level function, and `params` must be JSON values.
 */
export function useQuery<Params extends unknown[], Data>(
  query: (context: DatabaseContext, ...params: Params) => Data,
  ...params: Params
): QueryResult<Data> {
  const { notebookStore } = useRuntime();
  const { context } = useNotebook();
  // Undefined in a sheet, which renders outside the navigator.
  const navigation = useContext(NavigationContext);
  const paramsJson = JSON.stringify(params);

  const store = useMemo(
    () =>
      createQueryStore(
        () => query(context, ...(JSON.parse(paramsJson) as Params)),
        () => notebookStore.getState().revision,
      ),
    [query, context, paramsJson, notebookStore],
  );

  useEffect(() => {
    function reloadIfVisible(): void {
      const isCurrentNotebook = notebookStore.getState().notebook?.context === context;
      if (isCurrentNotebook && (navigation?.isFocused() ?? true)) store.getState().reloadIfStale();
    }
    const unsubscribeFromFocus = navigation?.addListener('focus', reloadIfVisible);
    const unsubscribeFromWrites = notebookStore.subscribe(reloadIfVisible);
    reloadIfVisible();
    return () => {
      unsubscribeFromFocus?.();
      unsubscribeFromWrites();
    };
  }, [store, navigation, notebookStore, context]);

  return useStore(store, (state) => state.result);
}
