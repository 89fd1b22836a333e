import type { ReactNode } from 'react';

import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  form: { isDirty: boolean; submit: () => unknown };
  submitLabel?: string;
}

/** A sheet with a Save button, which asks before unsaved changes are discarded. */
export function FormSheet({ form, submitLabel, onClose, ...sheetProps }: FormSheetProps): ReactNode {
  const { t } = useLocalization();
  const { confirmDiscard } = useDialogs();

  async function requestClose(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  const footer = <Button variant="filled" label={submitLabel ?? t('common.save')} onPress={form.submit} />;
  return <Sheet {...sheetProps} footer={footer} onClose={() => void requestClose()} />;
}
