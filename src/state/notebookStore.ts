import { createStore, type StoreApi } from 'zustand';

import { generateSessions } from '../db/classes/generateSessions';
import { findProfile } from '../db/profile/profile';
import type { Profile } from '../db/schema';
import type { DeviceServices } from '../device';
import { deleteUnusedFiles } from '../workflows/backup/cleanup';
import { type Notebook, openActiveNotebook } from '../workflows/notebook';

export interface NotebookState {
  /** Null while it is opening, and if that failed. */
  notebook: Notebook | null;
  openError: Error | null;
  /** Undefined until the first run is complete. */
  profile: Profile | undefined;
  /** Increases whenever loaded data may be out of date. */
  revision: number;
  open: () => Promise<void>;
  /** Replaces the open notebook with the one that a restore or an undo made active. */
  reopen: () => Promise<void>;
  notifyDataChanged: () => void;
  /** Extends the rolling schedule from today. */
  refreshSchedule: () => void;
}

async function loadActiveNotebook(
  device: DeviceServices,
): Promise<Pick<NotebookState, 'notebook' | 'profile' | 'openError'>> {
  let notebook: Notebook | undefined;
  try {
    notebook = await openActiveNotebook(device);
    return { notebook, profile: findProfile(notebook.context), openError: null };
  } catch (error) {
    notebook?.close();
    return { notebook: null, profile: undefined, openError: error as Error };
  }
}

export function createNotebookStore(device: DeviceServices): StoreApi<NotebookState> {
  return createStore<NotebookState>((set, get) => ({
    notebook: null,
    openError: null,
    profile: undefined,
    revision: 0,
    async open() {
      set(await loadActiveNotebook(device));
      get().refreshSchedule();
      await deleteUnusedFiles(device);
    },
    async reopen() {
      const replacedNotebook = get().notebook;
      set(await loadActiveNotebook(device));
      get().refreshSchedule();
      replacedNotebook?.close();
      await deleteUnusedFiles(device);
    },
    notifyDataChanged() {
      const { notebook, profile, revision } = get();
      const loadedProfile = notebook ? findProfile(notebook.context) : undefined;
      const isProfileChanged = JSON.stringify(loadedProfile) !== JSON.stringify(profile);
      set({ revision: revision + 1, profile: isProfileChanged ? loadedProfile : profile });
    },
    refreshSchedule() {
      const { notebook, revision } = get();
      if (notebook === null) return;
      try {
        generateSessions(notebook.context);
      } catch (error) {
        // A full disk must not prevent reading the notebook. Generation resumes without a gap next time.
        console.warn('Generating sessions failed', error);
      }
      set({ revision: revision + 1 });
    },
  }));
}
