import { useRef, useState } from 'react';

import { AppError } from '../core/errors';
import { useRuntime } from './useRuntime';

type RunExclusiveTask = <Result>(
  task: () => Promise<Result>,
  onError: (error: AppError) => void,
) => Promise<Result | undefined>;

/**
 * Returns a function that runs one task at a time and then reloads the screens. An expected failure goes
 * to `onError`, and any other to the error boundary. It resolves undefined if the task failed or was ignored.
 */
export function useExclusiveTask(): RunExclusiveTask {
  const { device, notebookStore } = useRuntime();
  const isRunning = useRef(false);
  const [defect, setDefect] = useState<Error | null>(null);
  // An error boundary only catches what is thrown during render.
  if (defect) throw defect;

  return async (task, onError) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      return await task();
    } catch (error) {
      if (error instanceof AppError) {
        device.haptics.play('error');
        onError(error);
      } else setDefect(error as Error);
    } finally {
      isRunning.current = false;
      // Also after a failure: a workflow may have committed a command before a device call failed.
      notebookStore.getState().notifyDataChanged();
    }
  };
}
