import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Profile } from '../db/schema';
import type { WorkflowContext } from '../workflows/context';
import type { Notebook } from '../workflows/notebook';
import { useLocalization } from './useLocalization';
import { useRuntime } from './useRuntime';

export function useNotebook(): Notebook {
  const notebook = useStore(useRuntime().notebookStore, (state) => state.notebook);
  if (notebook === null) throw new Error('useNotebook was called before the notebook was open');
  return notebook;
}

export function useProfile(): Profile {
  const profile = useStore(useRuntime().notebookStore, (state) => state.profile);
  if (profile === undefined) throw new Error('useProfile was called before the first run was complete');
  return profile;
}

export function useWorkflowContext(): WorkflowContext {
  const { device } = useRuntime();
  const { context, imageDirectory } = useNotebook();
  const localization = useLocalization();
  return useMemo(
    () => ({ ...context, ...localization, device, imageDirectory }),
    [context, localization, device, imageDirectory],
  );
}
