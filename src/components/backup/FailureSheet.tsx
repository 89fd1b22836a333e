import type { ReactNode } from 'react';

import type { AppError } from '../../core/errors';
import { useLocalization } from '../../hooks/useLocalization';
import { translateError } from '../../i18n';
import { Banner, Button, Sheet } from '../ui';

interface FailureSheetProps {
  title: string;
  error: AppError;
  onClose: () => void;
}

/** Used instead of a toast, which could disappear before the user returns from a long operation. */
export function FailureSheet({ title, error, onClose }: FailureSheetProps): ReactNode {
  const localization = useLocalization();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={localization.t('common.done')} onPress={onClose} />}
    >
      <Banner tone="danger" icon="alert-circle-outline" message={translateError(localization, error)} />
    </Sheet>
  );
}
