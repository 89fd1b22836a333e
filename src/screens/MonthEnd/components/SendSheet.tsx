import { type ReactNode, useState } from 'react';

import { TotalRow } from '../../../components/TotalRow';
import { Button, ButtonRow, ProgressBar, RowGroup, Sheet, Stack, Text } from '../../../components/ui';
import type { LocalMonth } from '../../../core/dates';
import { prepareMonthEnd } from '../../../db/monthEnd/prepareMonthEnd';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalization } from '../../../hooks/useLocalization';
import { useSentConfirmation } from '../../../hooks/useSentConfirmation';
import { useToast } from '../../../hooks/useToast';
import { shareInvoicesPdf } from '../../../workflows/billingDocuments';
import { getBillTotal, type Recipient } from '../recipients';
import { BillRow } from './BillRow';

interface SendSheetProps {
  month: LocalMonth;
  /** Fixed while the sheet is open, so that the position does not shift as drafts are sent. */
  queue: Recipient[];
  onClose: () => void;
}

/** Presents one recipient at a time. Only a confirmed share issues their drafts. */
export function SendSheet({ month, queue, onClose }: SendSheetProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const confirmSent = useSentConfirmation();
  const showToast = useToast();
  const [{ index, sentCount }, setProgress] = useState({ index: 0, sentCount: 0 });
  const [isSharing, setIsSharing] = useState(false);
  const recipient = queue[index];
  if (!recipient) return null;
  const invoiceIds = recipient.bills.flatMap((bill) => bill.invoiceIds);

  function showNextRecipient(newSentCount: number): void {
    setProgress({ index: index + 1, sentCount: newSentCount });
    if (index + 1 < queue.length) return;
    showToast({ message: t('monthEnd.progress', { sent: newSentCount, count: queue.length }) });
    onClose();
  }

  async function shareDrafts(): Promise<void> {
    setIsSharing(true);
    const isShared = await runCommand((context) => {
      prepareMonthEnd(context, month);
      return shareInvoicesPdf(context, invoiceIds);
    });
    setIsSharing(false);
    if (isShared && (await confirmSent(invoiceIds))) showNextRecipient(sentCount + 1);
  }

  const positionText = t('monthEnd.position', { position: index + 1, total: queue.length });
  const footer = (
    <>
      <ButtonRow>
        <Button
          label={t('monthEnd.skip')}
          isDisabled={isSharing}
          onPress={() => showNextRecipient(sentCount)}
        />
        <Button
          variant="filled"
          icon="share-outline"
          label={t('common.share')}
          isBusy={isSharing}
          onPress={shareDrafts}
        />
      </ButtonRow>
      <Button variant="text" label={t('monthEnd.stop')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={recipient.name} footer={footer} onClose={onClose}>
      <Stack gap="sm">
        <ProgressBar label={positionText} fraction={(index + 1) / queue.length} />
        <Text variant="caption" tone="textSecondary">
          {positionText}
        </Text>
      </Stack>
      <RowGroup>
        {recipient.bills.map((bill) => (
          <BillRow key={bill.studentId} bill={{ ...bill, laterLineCount: 0 }} />
        ))}
      </RowGroup>
      <TotalRow amount={getBillTotal(recipient.bills)} />
    </Sheet>
  );
}
