import type { ConfirmOptions } from '../components/ui/ConfirmSheet';
import { type AppError, ConfirmationRequiredError } from '../core/errors';
import { translateConsequence, translateError } from '../i18n';
import type { WorkflowContext } from '../workflows/context';
import { useDialogs } from './useDialogs';
import { useExclusiveTask } from './useExclusiveTask';
import { useWorkflowContext } from './useNotebook';
import { useRuntime } from './useRuntime';

/** A command or workflow. If it requires confirmation it runs a second time, so it must write first. */
type Command<Result> = (context: WorkflowContext) => Result | Promise<Result>;

export interface CommandOptions<Result> {
  /** Runs before screens reload, so a screen that deletes its record can navigate away here. */
  onSuccess?: (result: Result) => void;
  /** Returns true if it displayed `error`; otherwise a toast does. */
  onError?: (error: AppError) => boolean;
  /** Title and button of the sheet that lists the command's consequences. */
  confirmation?: Partial<Omit<ConfirmOptions, 'message'>>;
}

type RunCommand = <Result>(command: Command<Result>, options?: CommandOptions<Result>) => Promise<boolean>;

/**
 * Returns the function through which screens write. It asks the user to confirm any consequences,
 * shows expected failures, reloads screens, and ignores calls while one is running. It resolves
 * true on success.
 */
export function useCommand(): RunCommand {
  const { toastStore, device } = useRuntime();
  const context = useWorkflowContext();
  const { confirm } = useDialogs();
  const runExclusiveTask = useExclusiveTask();

  async function runWithConfirmation<Result>(
    command: Command<Result>,
    options: CommandOptions<Result>,
  ): Promise<{ result: Result } | null> {
    try {
      return { result: await command(context) };
    } catch (error) {
      if (!(error instanceof ConfirmationRequiredError)) throw error;
      const isConfirmed = await confirm({
        title: context.t('common.confirmation.title'),
        confirmLabel: context.t('common.continue'),
        ...options.confirmation,
        message: error.consequences
          .map((consequence) => translateConsequence(context, consequence))
          .join('\n\n'),
      });
      return isConfirmed ? { result: await command({ ...context, isConfirmed }) } : null;
    }
  }

  function reportError(error: AppError, onError: CommandOptions<never>['onError']): void {
    if (error.cause !== undefined) console.warn(error);
    if (!onError?.(error))
      toastStore.getState().showToast({ message: translateError(context, error), isError: true });
  }

  return async (command, options = {}) => {
    async function runAndReport(): Promise<boolean> {
      const outcome = await runWithConfirmation(command, options);
      if (outcome === null) return false;
      device.haptics.play('success');
      options.onSuccess?.(outcome.result);
      return true;
    }
    return (await runExclusiveTask(runAndReport, (error) => reportError(error, options.onError))) ?? false;
  };
}
