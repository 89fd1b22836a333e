import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/ui';
import type { Action } from '../../../components/ui/ActionSheet';
import { countDaysBetween } from '../../../core/dates';
import { isOverdue } from '../../../core/invoices';
import type { InvoiceDetail } from '../../../db/invoices/invoiceDetail';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';

/** Says if the invoice is overdue, and links it to the other side of a correction. */
export function InvoiceNotices({
  detail: { invoice, replacement },
  remindAction,
}: {
  detail: InvoiceDetail;
  remindAction: Action;
}): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const today = useToday();
  const { replacedInvoiceId, replacedInvoiceNumber } = invoice;

  function createLink(invoiceId: string, number: string | null): Pick<Action, 'label' | 'onPress'> {
    return {
      label: t('invoices.detail.openInvoice', { number: number ?? '' }),
      onPress: () => navigation.dispatch(StackActions.replace('InvoiceDetail', { invoiceId })),
    };
  }

  return (
    <>
      {isOverdue(invoice, today) && (
        <Banner
          tone="danger"
          icon="time-outline"
          message={t('invoices.detail.overdue', { count: countDaysBetween(invoice.dueDate, today) })}
          action={{ label: remindAction.label, onPress: remindAction.onPress }}
        />
      )}
      {replacement && (
        <Banner
          icon="swap-horizontal-outline"
          message={t('invoices.detail.replaced')}
          action={createLink(replacement.id, replacement.number)}
        />
      )}
      {replacedInvoiceId !== null && (
        <Banner
          icon="swap-horizontal-outline"
          message={t('invoices.detail.replaces')}
          action={createLink(replacedInvoiceId, replacedInvoiceNumber)}
        />
      )}
    </>
  );
}
