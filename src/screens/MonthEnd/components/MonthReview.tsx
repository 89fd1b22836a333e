import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button, EmptyState, ErrorScreen, ListScreen } from '../../../components/ui';
import type { LocalMonth } from '../../../core/dates';
import { getMonthEndReview, type StudentBill } from '../../../db/monthEnd/monthEndReview';
import { prepareMonthEnd } from '../../../db/monthEnd/prepareMonthEnd';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalization } from '../../../hooks/useLocalization';
import { useQuery } from '../../../hooks/useQuery';
import { listRecipients, type Recipient } from '../recipients';
import { BillRow } from './BillRow';
import { DueFeeButtons } from './DueFeeButtons';
import { MonthCard } from './MonthCard';
import { ReviewWarnings } from './ReviewWarnings';
import { SendSheet } from './SendSheet';

export function MonthReview({ initialMonth }: { initialMonth: LocalMonth }): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const runCommand = useCommand();
  const [month, setMonth] = useState(initialMonth);
  const [queue, setQueue] = useState<Recipient[] | null>(null);
  const query = useQuery(getMonthEndReview, month);
  if (query.status === 'error') return <ErrorScreen title={t('monthEnd.title')} query={query} />;

  const review = query.data;
  const unsentRecipients = listRecipients(
    formatter,
    review.bills.filter(({ isSent }) => !isSent),
  );
  const sentRecipients = listRecipients(
    formatter,
    review.bills.filter(({ isSent }) => isSent),
  );

  function openBill({ studentId, invoiceIds: [invoiceId, ...otherIds] }: StudentBill): void {
    if (invoiceId !== undefined && otherIds.length === 0) navigation.navigate('InvoiceDetail', { invoiceId });
    else navigation.navigate('StudentDetail', { studentId });
  }

  /** Moves any later lessons first, so that the draft opens with the total under review. */
  async function prepareAndOpenBill(bill: StudentBill): Promise<void> {
    // Fees are only ever added by their own button.
    const needsPreparation = bill.laterLineCount > 0 && review.dueFeeCount === 0;
    if (!needsPreparation || (await runCommand((context) => prepareMonthEnd(context, month)))) openBill(bill);
  }

  function renderFooter(): ReactNode {
    if (review.dueFeeCount > 0) return <DueFeeButtons month={month} feeCount={review.dueFeeCount} />;
    if (unsentRecipients.length === 0) return null;
    return (
      <Button
        variant="filled"
        icon="paper-plane-outline"
        label={sentRecipients.length > 0 ? t('monthEnd.resume') : t('monthEnd.start')}
        onPress={() =>
          runCommand((context) => prepareMonthEnd(context, month), {
            onSuccess: () => setQueue(unsentRecipients),
          })
        }
      />
    );
  }

  return (
    <>
      <ListScreen
        title={t('monthEnd.title')}
        header={
          <>
            <MonthCard
              month={month}
              onChange={setMonth}
              unsentRecipients={unsentRecipients}
              sentRecipients={sentRecipients}
            />
            <ReviewWarnings review={review} onSelectMonth={setMonth} />
          </>
        }
        items={[...unsentRecipients, ...sentRecipients].flatMap(({ bills }) => bills)}
        getKey={({ studentId, isSent }) => `${studentId}:${isSent}`}
        getSectionTitle={({ isSent }) => (isSent ? t('monthEnd.sent') : t('monthEnd.toSend'))}
        renderItem={(bill) => <BillRow bill={bill} onPress={() => void prepareAndOpenBill(bill)} />}
        emptyState={
          <EmptyState
            icon="paper-plane-outline"
            title={t('monthEnd.empty.title')}
            hint={t('monthEnd.empty.hint')}
          >
            <Button
              variant="filled"
              icon="add"
              label={t('invoices.list.add')}
              onPress={() => navigation.navigate('InvoiceEditor', {})}
            />
          </EmptyState>
        }
        footer={renderFooter()}
      />
      {queue && <SendSheet month={month} queue={queue} onClose={() => setQueue(null)} />}
    </>
  );
}
