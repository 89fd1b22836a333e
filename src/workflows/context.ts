import { AppError, type ErrorCode } from '../core/errors';
import type { DatabaseContext } from '../db/context';
import type { DeviceServices } from '../device';
import type { Localization } from '../i18n';

/** A superset of DatabaseContext, so that it can be passed to any command or query. */
export interface WorkflowContext extends DatabaseContext, Localization {
  device: DeviceServices;
  imageDirectory: string;
}

/** Runs a device operation and reports any failure of it as `code`. */
export async function runDeviceOperation<Result>(
  code: ErrorCode,
  operation: () => Promise<Result> | Result,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw cause instanceof AppError ? cause : new AppError(code, { cause });
  }
}
