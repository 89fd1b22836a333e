import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

type DialogRenderer<Result> = (close: (result: Result | null) => void) => ReactNode;

export interface OverlayState {
  /** The mounted sheets, topmost last. */
  sheetIds: string[];
  /** The number of focused screens with an add button, which the toast must not cover. */
  addButtonCount: number;
  dialogs: { id: number; element: ReactNode }[];
  /** Returns the function that unregisters the sheet. */
  registerSheet: (sheetId: string) => () => void;
  /** Returns the function that unregisters the button. */
  registerAddButton: () => () => void;
  /** Shows a sheet until it calls `close`. Resolves null if it was dismissed. */
  openDialog: <Result>(render: DialogRenderer<Result>) => Promise<Result | null>;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  let nextDialogId = 0;
  return createStore<OverlayState>((set) => ({
    sheetIds: [],
    addButtonCount: 0,
    dialogs: [],
    registerSheet(sheetId) {
      set(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
      return () => set(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
    },
    registerAddButton() {
      set(({ addButtonCount }) => ({ addButtonCount: addButtonCount + 1 }));
      return () => set(({ addButtonCount }) => ({ addButtonCount: addButtonCount - 1 }));
    },
    openDialog: (render) =>
      new Promise((resolve) => {
        const id = nextDialogId++;
        const element = render((result) => {
          set(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog.id !== id) }));
          resolve(result);
        });
        set(({ dialogs }) => ({ dialogs: [...dialogs, { id, element }] }));
      }),
  }));
}
