import type { en } from '../i18n/locales/en';
import type { LocalDate } from './dates';
import type { Money } from './money';

type WithoutPluralSuffix<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;

/** A code exists once it has a message, so that no failure can reach a user untranslated. */
export type ErrorCode = WithoutPluralSuffix<keyof typeof en.errors>;
export type ConsequenceCode = WithoutPluralSuffix<keyof typeof en.consequences>;

/** Placeholder values of a message. `amount` and `date` are formatted when it is displayed. */
export interface MessageValues {
  amount?: Money;
  count?: number;
  date?: LocalDate;
  name?: string;
  number?: string;
}

interface AppErrorOptions {
  values?: MessageValues;
  /** Path of the input field that the message belongs beside. */
  field?: string;
  cause?: unknown;
}

/** An expected failure. Any other exception is a defect and reaches the error boundary. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly values: MessageValues;
  readonly field: string | undefined;

  constructor(code: ErrorCode, { values = {}, field, cause }: AppErrorOptions = {}) {
    const details = [field && `field ${field}`, cause instanceof Error && cause.message];
    super([code, ...details].filter(Boolean).join(': '), { cause });
    this.name = 'AppError';
    this.code = code;
    this.values = values;
    this.field = field;
  }
}

/** A side effect of a command that the user has to accept first. */
export interface Consequence {
  code: ConsequenceCode;
  values: MessageValues;
}

/** The command was rolled back. It succeeds when repeated with `withConfirmation(context)`. */
export class ConfirmationRequiredError extends Error {
  readonly consequences: Consequence[];

  constructor(consequences: Consequence[]) {
    super(`Confirmation required: ${consequences.map(({ code }) => code).join(', ')}`);
    this.name = 'ConfirmationRequiredError';
    this.consequences = consequences;
  }
}

export function requireRecord<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new AppError('recordNotFound');
  return row;
}
