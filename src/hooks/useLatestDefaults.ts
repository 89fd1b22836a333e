import { useEffect, useEffectEvent, useRef } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';

import { mergeFormValues } from '../core/mergeFormValues';

const KEPT_STATE = { keepErrors: true, keepTouched: true, keepIsSubmitted: true };

/**
 * Copies changed `defaultValues` into the unedited fields of `form`, so that a save does not revert
 * what another screen wrote to the same record. A just saved form is left as it is while it closes.
 */
export function useLatestDefaults<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  defaultValues: DefaultValues<Values>,
  isJustSaved: () => boolean,
): void {
  const defaultsJson = JSON.stringify(defaultValues);
  const appliedJson = useRef(defaultsJson);

  const applyDefaults = useEffectEvent(() => {
    if (isJustSaved()) return;
    const values = mergeFormValues(form.formState.defaultValues, form.getValues(), defaultValues) as Values;
    form.reset(defaultValues, { ...KEPT_STATE, keepValues: true });
    form.reset(values, { ...KEPT_STATE, keepDefaultValues: true });
  });

  useEffect(() => {
    if (appliedJson.current === defaultsJson) return;
    appliedJson.current = defaultsJson;
    applyDefaults();
  }, [defaultsJson]);
}
