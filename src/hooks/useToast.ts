import type { Toast } from '../state/toastStore';
import { useRuntime } from './useRuntime';

export function useToast(): (toast: Toast) => void {
  return useRuntime().toastStore.getState().showToast;
}
