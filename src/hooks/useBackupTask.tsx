import { createStore } from 'zustand';

import { FailureSheet } from '../components/backup/FailureSheet';
import { ProgressSheet } from '../components/backup/ProgressSheet';
import type { AppError, ErrorCode } from '../core/errors';
import type { ProgressOptions } from '../workflows/backup/progress';
import { useDialogs } from './useDialogs';
import { useExclusiveTask } from './useExclusiveTask';

interface BackupTask {
  /** Shows an expected failure of `task` under `failureTitle`, reloads screens, and ignores calls while one runs. */
  runTask: <Result>(failureTitle: string, task: () => Promise<Result>) => Promise<Result | undefined>;
  /** Covers the screen with a progress bar until `operation` settles. Resolves null if the user cancelled it. */
  trackProgress: <Result>(
    title: string,
    operation: (options: ProgressOptions) => Promise<Result>,
  ) => Promise<Result | null>;
}

/** Faults of the phone or the app. The other codes describe a file that the user chose. */
const LOGGED_CODES: ErrorCode[] = ['storageFailed', 'shareFailed', 'backupUnreadable', 'backupNotVerified'];

/** The counterpart of useCommand for backups and restores, which also run when no notebook is open. */
export function useBackupTask(): BackupTask {
  const { openDialog } = useDialogs();
  const runExclusiveTask = useExclusiveTask();

  function showFailure(title: string, error: AppError): void {
    if (LOGGED_CODES.includes(error.code)) console.warn(error);
    void openDialog((close) => <FailureSheet title={title} error={error} onClose={() => close(null)} />);
  }

  return {
    runTask: (failureTitle, task) => runExclusiveTask(task, (error) => showFailure(failureTitle, error)),
    async trackProgress(title, operation) {
      const progressStore = createStore<number>(() => 0);
      const controller = new AbortController();
      let closeSheet = (): void => undefined;
      void openDialog((close) => {
        closeSheet = () => close(null);
        return (
          <ProgressSheet title={title} progressStore={progressStore} onCancel={() => controller.abort()} />
        );
      });
      try {
        return await operation({
          onProgress: (fraction) => progressStore.setState(fraction),
          signal: controller.signal,
        });
      } catch (error) {
        if (controller.signal.aborted) return null;
        throw error;
      } finally {
        closeSheet();
      }
    },
  };
}
