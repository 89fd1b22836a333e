import type { Translation } from '../../translation';
import type * as en from '../en/documents';

export const documents: Translation<typeof en.documents> = {
  addressee: '{{name}}',
  forStudent: 'por las clases de {{name}}',
  logo: 'Logotipo',
  billingPolicy: 'Condiciones de pago',
  diaryPolicy: 'Normas de agenda y cancelación',
  columns: {
    description: 'Concepto',
    quantity: 'Cant.',
    unitPrice: 'Precio',
    amount: 'Importe',
    balance: 'Saldo',
  },
  line: {
    monthlyFee: 'Mensualidad',
    package_one: 'Bono de {{count}} clase',
    package_other: 'Bono de {{count}} clases',
    prepaidSession: 'Clase suelta',
  },
  totals: {
    subtotal: 'Subtotal',
    discount: 'Descuento',
    total: 'Total',
    paid: 'Pagado',
    due: 'A pagar',
    credit: 'Saldo a favor aplicado',
    combinedDue: 'A pagar por las {{total}} notas de cobro',
    earlierUnpaid: 'Pendiente anterior (no incluido)',
  },
  payment: {
    scan: 'Escanea para pagar',
    title: 'Datos de pago',
    qrCode: 'Código QR de pago',
    reference: 'Concepto: {{number}}',
    iban: 'IBAN {{iban}}',
    bic: 'BIC {{bic}}',
    accountNumber: 'Cuenta {{number}}',
    missingQr: 'Añade un código QR de pago en Ajustes, en «Tu marca».',
  },
  invoice: {
    title: 'Nota de cobro',
    billedTo: 'A nombre de',
    issueDate: 'Emisión',
    dueDate: 'Vencimiento',
    voidNotice: 'Esta nota de cobro está anulada. Por favor, no la pagues.',
    replaces: 'Esta nota de cobro sustituye a la {{number}}.',
  },
  receipt: {
    payment: {
      title: 'Recibo',
      party: 'Recibido de',
      date: 'Fecha de pago',
      purpose: 'Clases',
      total: 'Importe recibido',
    },
    refund: {
      title: 'Devolución',
      party: 'Devuelto a',
      date: 'Fecha de devolución',
      purpose: 'Devolución del saldo a favor',
      total: 'Importe devuelto',
    },
    method: 'Forma de pago',
    purposeColumn: 'Concepto',
    paidInFull: 'Pagado en su totalidad. Gracias.',
  },
  statement: {
    title: 'Extracto de cuenta',
    preparedFor: 'A nombre de',
    startDate: 'Desde',
    endDate: 'Hasta',
    openingBalance: 'Saldo inicial',
    closingBalance: 'Saldo final',
    entries: {
      payment: 'Pago',
      refund: 'Devolución',
    },
    totals: {
      invoice: 'Notas de cobro',
      payment: 'Pagos',
      refund: 'Devoluciones',
    },
    signNote: 'Un saldo negativo indica un importe pendiente de pago; uno positivo, un importe a tu favor.',
  },
  text: {
    greeting: 'Hola, {{name}}:',
    field: '{{label}}: {{value}}',
    closing: 'Muchas gracias,',
  },
  reminder: {
    overdue:
      'Te escribo para recordarte que la nota de cobro {{number}} de {{name}} venció el {{date}} y tiene un importe pendiente de {{amount}}.',
    upcoming:
      'Te escribo para recordarte que la nota de cobro {{number}} de {{name}} vence el {{date}} y tiene un importe pendiente de {{amount}}.',
    alreadyPaid: 'Si ya has hecho el pago, por favor, no tengas en cuenta este mensaje.',
  },
  sample: {
    title: 'Ejemplo',
    guardianName: 'Carmen García',
    studentName: 'Hugo García',
    className: 'Matemáticas',
    itemName: 'Cuaderno de ejercicios',
  },
};
