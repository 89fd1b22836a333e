import type { PaymentKind } from '../../core/allocation';
import type { LocalMonth } from '../../core/dates';
import { InvoiceDetailScreen } from '../../screens/InvoiceDetail';
import { InvoiceEditorScreen } from '../../screens/InvoiceEditor';
import { MonthEndScreen } from '../../screens/MonthEnd';
import { PaymentEditorScreen } from '../../screens/PaymentEditor';
import type { ScreenMap } from '../params';

export type BillingParamList = {
  InvoiceDetail: { invoiceId: string };
  InvoiceEditor: { invoiceId?: string; studentId?: string };
  PaymentEditor: { paymentId?: string; studentId?: string; invoiceId?: string; kind?: PaymentKind };
  MonthEnd: { month: LocalMonth } | undefined;
};

export const BILLING_SCREENS: ScreenMap<BillingParamList> = {
  InvoiceDetail: () => InvoiceDetailScreen,
  InvoiceEditor: () => InvoiceEditorScreen,
  PaymentEditor: () => PaymentEditorScreen,
  MonthEnd: () => MonthEndScreen,
};
