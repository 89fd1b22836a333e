import type { ReactNode } from 'react';

import { Avatar, Chip, Row, Text } from '../../../components/ui';
import type { StudentBill } from '../../../db/monthEnd/monthEndReview';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatLineSummary } from '../../../i18n/invoicePhrases';
import { joinDetails } from '../../../i18n/phrases';

export function BillRow({ bill, onPress }: { bill: StudentBill; onPress?: () => void }): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { studentName, isSent, lines, laterLineCount, totalAmount } = bill;
  return (
    <Row
      title={studentName}
      subtitle={joinDetails(
        !isSent && formatLineSummary(localization, lines),
        laterLineCount > 0 && t('monthEnd.laterLines', { count: laterLineCount }),
      )}
      leading={<Avatar name={studentName} />}
      trailing={
        <>
          <Text variant="rowTitle">{formatter.formatAmount(totalAmount)}</Text>
          {isSent && <Chip tone="success" icon="checkmark-circle" label={t('monthEnd.sent')} />}
        </>
      }
      onPress={onPress}
    />
  );
}
