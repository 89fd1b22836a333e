import type { InvoiceDetail } from '../../db/invoices/invoiceDetail';

export type ActionName =
  | 'sharePdf'
  | 'shareText'
  | 'print'
  | 'markSent'
  | 'recordPayment'
  | 'receipt'
  | 'remind'
  | 'showQr'
  | 'editDraft'
  | 'editTerms'
  | 'correct'
  | 'void'
  | 'deleteDraft';

export interface ActionLayout {
  /** The first one is the screen's main action. */
  buttons: ActionName[];
  /** Icons in the header. */
  header: ActionName[];
  menu: ActionName[];
}

/** Returns the actions that apply to the invoice in its current state, by where they are shown. */
export function getActionLayout({ invoice, isStudentDeleted }: InvoiceDetail, hasQr: boolean): ActionLayout {
  const { status, number, lines, dueAmount } = invoice;
  const qr: ActionName[] = hasQr && dueAmount > 0 ? ['showQr'] : [];
  const removal = number === null ? 'deleteDraft' : 'void';

  if (status === 'void') return { buttons: [], header: [], menu: ['sharePdf', 'print'] };
  if (isStudentDeleted)
    return {
      buttons: status === 'paid' ? ['receipt', 'sharePdf'] : [],
      header: [],
      menu: ['shareText', 'print'],
    };
  if (status === 'draft' && lines.length === 0)
    return { buttons: ['editDraft'], header: [], menu: [removal] };
  if (status === 'draft') {
    return {
      buttons: ['sharePdf', 'markSent', 'recordPayment'],
      header: [...qr, 'editDraft'],
      menu: ['shareText', 'print', removal],
    };
  }
  if (status === 'paid')
    return {
      buttons: ['receipt', 'sharePdf'],
      header: [],
      menu: ['shareText', 'print', 'editTerms', 'correct', 'void'],
    };
  return {
    buttons: ['recordPayment', 'sharePdf'],
    header: qr,
    menu: ['shareText', 'print', 'remind', 'editTerms', 'correct', 'void'],
  };
}
