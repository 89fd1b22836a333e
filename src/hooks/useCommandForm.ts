import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import type { AppError, ErrorCode } from '../core/errors';
import { translateError } from '../i18n';
import type { WorkflowContext } from '../workflows/context';
import { type CommandOptions, useCommand } from './useCommand';
import { useLatestDefaults } from './useLatestDefaults';
import { useLocalization } from './useLocalization';

interface CommandFormOptions<Values extends FieldValues, Result> {
  /** The command's own schema, so that each rule is declared once. */
  schema: z.ZodType<FieldValues, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** Asks any question that has to precede the save. Resolves the values to save, or null to stop. */
  prepare?: (values: NoInfer<Values>) => Promise<NoInfer<Values> | null>;
  save: (context: WorkflowContext, values: NoInfer<Values>) => Result | Promise<Result>;
  onSaved: (result: Result, values: NoInfer<Values>) => void;
  confirmation?: CommandOptions<Result>['confirmation'];
}

export interface SubmittableForm {
  /** Resolves true if the form is saved. */
  submit: () => Promise<boolean>;
  isDirty: boolean;
  /** Unlike `isDirty`, it is already correct while `onSaved` runs. */
  isJustSaved: () => boolean;
}

export type CommandForm<Values extends FieldValues> = UseFormReturn<Values> & SubmittableForm;

/** A form that validates on blur and submit, focuses the first invalid field, and keeps its values if saving fails. */
export function useCommandForm<Values extends FieldValues, Result>(
  options: CommandFormOptions<Values, Result>,
): CommandForm<Values> {
  const { schema, defaultValues, prepare, save, onSaved, confirmation } = options;
  const localization = useLocalization();
  const runCommand = useCommand();
  const resolver = zodResolver(schema, { error: (): ErrorCode => 'invalidValue' }, { raw: true });
  const form = useForm<Values>({ defaultValues, mode: 'onTouched', resolver });
  const savedJson = useRef<string | null>(null);
  const isSubmitting = useRef(false);

  const isJustSaved = (): boolean => savedJson.current === JSON.stringify(form.getValues());

  useLatestDefaults(form, defaultValues, isJustSaved);

  // The double-tap guard ends with the first change, even if a later one restores the saved values.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          if (savedJson.current !== JSON.stringify(values)) savedJson.current = null;
        },
      }),
    [form],
  );

  const reset: typeof form.reset = (values, keepStateOptions) => {
    savedJson.current = null;
    form.reset(values, keepStateOptions);
  };

  function showFieldError(error: AppError): boolean {
    if (error.field === undefined || get(form.getValues(), error.field) === undefined) return false;
    form.setError(
      error.field as Path<Values>,
      { type: 'translated', message: translateError(localization, error) },
      { shouldFocus: true },
    );
    return true;
  }

  async function saveValues(formValues: Values): Promise<void> {
    Keyboard.dismiss();
    const values = prepare ? await prepare(formValues) : formValues;
    if (values === null) return;
    await runCommand((context) => save(context, values), {
      confirmation,
      onError: showFieldError,
      onSuccess(result) {
        form.reset(form.getValues());
        savedJson.current = JSON.stringify(form.getValues());
        onSaved(result, values);
      },
    });
  }

  async function submit(): Promise<boolean> {
    // The second tap of a double tap arrives either during the save or while the screen is closing.
    if (isSubmitting.current || isJustSaved()) return isJustSaved();
    isSubmitting.current = true;
    try {
      await form.handleSubmit(saveValues)();
    } finally {
      isSubmitting.current = false;
    }
    return isJustSaved();
  }

  return { ...form, reset, submit, isJustSaved, isDirty: form.formState.isDirty };
}
