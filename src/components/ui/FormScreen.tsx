import type { ReactNode } from 'react';

import type { SubmittableForm } from '../../hooks/useCommandForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocalization } from '../../hooks/useLocalization';
import { Button, ButtonRow } from './Button';
import { Screen, type ScreenProps } from './Screen';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  form: SubmittableForm;
  submitLabel?: string;
  /** An outline Button beside Save. */
  secondaryButton?: ReactNode;
  /** Shown above the buttons, such as a live total. */
  summary?: ReactNode;
}

/** A screen with a Save button, which asks before unsaved changes are discarded. */
export function FormScreen({
  form,
  submitLabel,
  secondaryButton,
  summary,
  ...screenProps
}: FormScreenProps): ReactNode {
  const { t } = useLocalization();
  useLeaveGuard(form);
  const footer = (
    <>
      {summary}
      <ButtonRow>
        {secondaryButton}
        <Button variant="filled" label={submitLabel ?? t('common.save')} onPress={form.submit} />
      </ButtonRow>
    </>
  );
  return <Screen {...screenProps} footer={footer} />;
}
