import type { ReactNode } from 'react';

import { Button } from '../../../components/ui';
import type { LocalMonth } from '../../../core/dates';
import { prepareMonthEnd, waiveMonthlyFees } from '../../../db/monthEnd/prepareMonthEnd';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToast } from '../../../hooks/useToast';

export function DueFeeButtons({ month, feeCount }: { month: LocalMonth; feeCount: number }): ReactNode {
  const { t, formatter } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();

  const addFees = (): Promise<boolean> =>
    runCommand((context) => prepareMonthEnd(context, month), {
      onSuccess: () => showToast({ message: t('monthEnd.fees.added', { count: feeCount }) }),
    });
  const waiveFees = (): Promise<boolean> =>
    runCommand((context) => waiveMonthlyFees(context, month), {
      confirmation: { confirmLabel: t('monthEnd.fees.waiveConfirm'), isDestructive: true },
      onSuccess: () => showToast({ message: t('common.saved') }),
    });

  return (
    <>
      <Button
        variant="filled"
        icon="add"
        label={t('monthEnd.fees.add', { count: feeCount })}
        onPress={addFees}
      />
      <Button
        variant="text"
        label={t('monthEnd.fees.waive', { month: formatter.formatDate(month, 'month') })}
        onPress={waiveFees}
      />
    </>
  );
}
