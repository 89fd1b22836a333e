import { AppState } from 'react-native';

/** Android reports `background` for pickers and share sheets too. Only iOS reports `inactive`. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateService {
  getStatus(): AppStatus;
  /** Returns the unsubscribe function. */
  subscribe(listener: (status: AppStatus) => void): () => void;
}

function toAppStatus(state: string | null | undefined): AppStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appStateService: AppStateService = {
  getStatus: () => toAppStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(toAppStatus(state)));
    return () => subscription.remove();
  },
};
