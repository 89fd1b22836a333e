import type { ReactNode } from 'react';

import { getPresetRange } from '../core/periods';
import { useCommand } from '../hooks/useCommand';
import { useLocalization } from '../hooks/useLocalization';
import { useToday } from '../hooks/useNow';
import { shareStatement } from '../workflows/billingDocuments';
import { DateRangeSheet } from './DateRangeSheet';

interface StatementSheetProps {
  studentIds: string[];
  /** The name of the student or family. */
  name: string;
  onClose: () => void;
}

/** Asks for a period and shares the statement for it. */
export function StatementSheet({ studentIds, name, onClose }: StatementSheetProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const today = useToday();
  return (
    <DateRangeSheet
      title={t('students.account.statement')}
      initialRange={getPresetRange('thisMonth', today)}
      submitLabel={t('common.share')}
      onSubmit={(range) =>
        runCommand((context) => shareStatement(context, { studentIds, name, range }), { onSuccess: onClose })
      }
      onClose={onClose}
    />
  );
}
