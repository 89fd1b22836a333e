import { useNavigation } from '@react-navigation/native';

import type { Action } from '../../components/ui/ActionSheet';
import type { InvoiceDocument } from '../../db/documents/invoiceDocument';
import { issueInvoice } from '../../db/invoices/issueInvoice';
import { deleteDraft, voidInvoice } from '../../db/invoices/voidInvoice';
import { useCommand } from '../../hooks/useCommand';
import { useLocalization } from '../../hooks/useLocalization';
import { useSentConfirmation } from '../../hooks/useSentConfirmation';
import { useToast } from '../../hooks/useToast';
import {
  printInvoice,
  shareInvoicePdf,
  shareInvoiceReceipt,
  shareInvoiceText,
  sharePaymentReminder,
} from '../../workflows/billingDocuments';
import type { ActionName } from './actionLayout';

export type InvoiceActions = Record<ActionName, Action>;

interface SheetOpeners {
  openQrSheet: () => void;
  openTermsSheet: () => void;
}

/** Returns every action on `invoice`. getActionLayout decides which of them apply. */
export function useInvoiceActions(
  invoice: InvoiceDocument,
  { openQrSheet, openTermsSheet }: SheetOpeners,
): InvoiceActions {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const runCommand = useCommand();
  const confirmSent = useSentConfirmation();
  const showToast = useToast();
  const invoiceId = invoice.id;
  const isDraft = invoice.status === 'draft';

  const reportIssued = (): void => showToast({ message: t('invoices.detail.issued') });

  function markSent(): Promise<boolean> {
    return runCommand((context) => issueInvoice(context, invoiceId), { onSuccess: reportIssued });
  }

  async function askIfSent(): Promise<void> {
    if (await confirmSent([invoiceId])) reportIssued();
  }

  async function share(workflow: typeof shareInvoicePdf): Promise<void> {
    if ((await runCommand((context) => workflow(context, invoiceId))) && isDraft) await askIfSent();
  }

  function print(): Promise<boolean> {
    return runCommand(
      async (context) => {
        const outcome = await printInvoice(context, invoiceId);
        if (isDraft && outcome === 'completed') issueInvoice(context, invoiceId);
        return outcome;
      },
      {
        onSuccess(outcome) {
          if (isDraft && outcome === 'completed') reportIssued();
          if (isDraft && outcome === 'unknown') void askIfSent();
        },
      },
    );
  }

  function confirmVoid(): Promise<boolean> {
    return runCommand((context) => voidInvoice(context, invoiceId), {
      confirmation: {
        title: t('invoices.detail.voidTitle'),
        confirmLabel: t('invoices.actions.void'),
        cancelLabel: t('sessions.menu.keep'),
        isDestructive: true,
      },
      onSuccess: () => showToast({ message: t('invoices.detail.voided') }),
    });
  }

  function confirmDeletion(): Promise<boolean> {
    return runCommand((context) => deleteDraft(context, invoiceId), {
      confirmation: {
        title: t('invoices.detail.deleteTitle'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      onSuccess() {
        showToast({ message: t('invoices.detail.deleted') });
        navigation.goBack();
      },
    });
  }

  const openEditor = (): void => navigation.navigate('InvoiceEditor', { invoiceId });
  return {
    sharePdf: {
      label: t('invoices.actions.sharePdf'),
      icon: 'share-outline',
      onPress: () => share(shareInvoicePdf),
    },
    shareText: {
      label: t('invoices.actions.shareText'),
      icon: 'chatbubble-outline',
      onPress: () => share(shareInvoiceText),
    },
    print: { label: t('invoices.actions.print'), icon: 'print-outline', onPress: print },
    markSent: { label: t('invoices.actions.markSent'), icon: 'checkmark-done-outline', onPress: markSent },
    recordPayment: {
      label: t('payments.payment.createTitle'),
      icon: 'cash-outline',
      onPress: () => navigation.navigate('PaymentEditor', { invoiceId }),
    },
    receipt: {
      label: t('payments.receipt'),
      icon: 'receipt-outline',
      onPress: () => share(shareInvoiceReceipt),
    },
    remind: {
      label: t('invoices.actions.remind'),
      icon: 'notifications-outline',
      onPress: () => share(sharePaymentReminder),
    },
    showQr: { label: t('invoices.actions.showQr'), icon: 'qr-code-outline', onPress: openQrSheet },
    editDraft: { label: t('common.edit'), icon: 'create-outline', onPress: openEditor },
    editTerms: { label: t('invoices.actions.editTerms'), icon: 'create-outline', onPress: openTermsSheet },
    correct: { label: t('invoices.actions.correct'), icon: 'swap-horizontal-outline', onPress: openEditor },
    void: {
      label: t('invoices.actions.void'),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: confirmVoid,
    },
    deleteDraft: {
      label: t('invoices.actions.deleteDraft'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  };
}
