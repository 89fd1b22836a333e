import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useLocalization } from '../hooks/useLocalization';
import { type FieldProps, SwitchField } from './ui';

/** Asks whether new or extended sessions pay for the lessons that are charged on a draft. */
export function CoverageField<Values extends FieldValues>({
  hint,
  ...props
}: Omit<FieldProps<Values>, 'label'>): ReactNode {
  const { t } = useLocalization();
  return <SwitchField {...props} label={t('packages.cover.label')} hint={hint ?? t('packages.cover.hint')} />;
}
