import type { Translation } from '../../translation';
import type * as en from '../en/payments';

export const payments: Translation<typeof en.payments> = {
  kinds: {
    payment: 'Pago',
    refund: 'Devolución',
  },
  method: 'Forma de pago',
  invoice: 'Para la nota de cobro',
  noInvoice: 'Primero la deuda más antigua',
  note: 'Observaciones',
  receipt: 'Recibo',
  payment: {
    createTitle: 'Registrar pago',
    saved: 'Pago de {{amount}} registrado',
    deleteTitle: '¿Eliminar este pago?',
    deleteMessage: 'Deja de contar como ingreso, y lo que cubría vuelve a quedar pendiente.',
    deleted: 'Pago eliminado',
  },
  refund: {
    createTitle: 'Registrar devolución',
    saved: 'Devolución de {{amount}} registrada',
    deleteTitle: '¿Eliminar esta devolución?',
    deleteMessage: 'Su importe vuelve al saldo del alumno y a tus ingresos.',
    deleted: 'Devolución eliminada',
  },
  effect: {
    issuesDraft: 'Al guardar, el borrador se marca como enviado.',
    invoicePaid: 'La nota de cobro quedará pagada.',
    invoiceOutstanding: 'En la nota de cobro quedará un importe pendiente de {{amount}}.',
    debt: '{{name}} seguirá debiendo {{amount}}.',
    settled: 'El saldo de {{name}} quedará a cero.',
    credit: '{{name}} tendrá {{amount}} a favor.',
  },
};
