import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Banner, Inline, SwitchField, Text } from '../../../components/ui';
import { getInvoiceTotal } from '../../../core/invoices';
import { sumAmounts, toMoney, ZERO_AMOUNT } from '../../../core/money';
import { type InvoiceInput, previewLessonCoverage } from '../../../db/invoices/invoiceForm';
import { useLocalization } from '../../../hooks/useLocalization';
import { useQuery } from '../../../hooks/useQuery';
import { translateError } from '../../../i18n';

/** The total as it will be saved, below the offer to pay for charged lessons from a newly added package. */
export function LiveTotal({ control }: { control: Control<InvoiceInput> }): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const [id, studentId, lines, discountAmount, coversChargedLessons] = useWatch({
    control,
    name: ['id', 'studentId', 'lines', 'discountAmount', 'coversChargedLessons'],
  });
  const query = useQuery(previewLessonCoverage, { id, studentId, lines });
  const coverage = query.status === 'ready' ? query.data : { lessonCount: 0, amount: ZERO_AMOUNT };
  // The discount is NaN while its text is not an amount.
  const deductions = [toMoney(discountAmount || 0), coversChargedLessons ? coverage.amount : ZERO_AMOUNT];
  const pricedLines = lines.map(({ quantity, unitPrice }) => ({ quantity, unitPrice: toMoney(unitPrice) }));

  return (
    <>
      {query.status === 'error' && (
        <Banner tone="danger" message={translateError(localization, query.error)} />
      )}
      {coverage.lessonCount > 0 && (
        <SwitchField
          control={control}
          name="coversChargedLessons"
          label={t('invoices.editor.coverLessons', { count: coverage.lessonCount })}
        />
      )}
      <Inline wrap justify="space-between">
        <Text variant="rowTitle">{t('documents.totals.total')}</Text>
        <Text variant="heading">
          {formatter.formatAmount(getInvoiceTotal(pricedLines, sumAmounts(deductions)))}
        </Text>
      </Inline>
    </>
  );
}
