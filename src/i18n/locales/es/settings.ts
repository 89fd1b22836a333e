import type { Translation } from '../../translation';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings> = {
  title: 'Ajustes',
  notSet: 'Sin definir',
  sections: {
    business: 'Tu negocio',
    invoices: 'Notas de cobro',
    app: 'Este teléfono',
    data: 'Privacidad y datos',
  },
  privacyNote: 'Todo se queda en este teléfono. No hay cuenta y no se envía nada que tú no compartas.',
  text: {
    businessName: {
      title: 'Nombre del negocio',
      label: 'Nombre',
      hint: 'Aparece en los documentos que compartes.',
    },
    displayName: {
      title: 'Nombre visible',
      label: 'El nombre por el que te conocen las familias',
      hint: 'Encabeza tus documentos y firma tus mensajes. Déjalo vacío para usar el nombre del negocio.',
    },
    contactDetails: {
      title: 'Datos de contacto',
      label: 'Teléfono, correo o dirección',
      hint: 'Se imprimen bajo tu nombre.',
    },
    paymentDetails: {
      title: 'Datos de pago',
      label: 'Cómo pueden pagarte las familias',
      hint: 'Se imprimen junto al código QR y se añaden a las notas de cobro y los recordatorios enviados como texto.',
    },
    billingPolicy: {
      title: 'Condiciones de pago',
      label: 'Cuándo y cómo se te paga',
      hint: 'Se imprimen al pie de cada documento, encima de las normas de agenda.',
    },
    diaryPolicy: {
      title: 'Normas de agenda y cancelación',
      label: 'Cancelaciones, faltas y recuperaciones',
      hint: 'Se imprimen al pie de cada documento, debajo de las condiciones de pago.',
    },
  },
  paymentTerm: {
    title: 'Plazo de pago',
    label: 'Días hasta el vencimiento',
    hint: 'Las notas de cobro ya emitidas conservan su vencimiento.',
    sameDay: 'Vence el día de emisión',
    dayCount_one: '{{count}} día',
    dayCount_other: '{{count}} días',
  },
  invoiceNumber: {
    title: 'Próxima nota de cobro',
    label: 'Número',
    hint: 'Solo puede subir, para que ningún número se repita.',
  },
  currency: {
    title: 'Moneda',
    confirmTitle: '¿Cambiar la moneda a {{currency}}?',
    confirmMessage:
      'Los importes no se convierten. Solo cambia el símbolo, también en las notas de cobro anteriores: {{before}} pasa a ser {{after}}.',
    confirm: 'Cambiar moneda',
  },
  language: 'Idioma',
  theme: {
    title: 'Tema',
    system: 'Como el teléfono',
    light: 'Claro',
    dark: 'Oscuro',
  },
  lock: {
    hint: 'Código y biometría',
  },
  backups: {
    title: 'Copias de seguridad',
    hint: 'Copia, restaura o cambia de teléfono',
  },
  branding: {
    title: 'Tu marca',
    hint: 'Nombre, logotipo y QR de pago',
    letterhead: 'En la cabecera de cada documento',
    payment: 'Cómo te pagan',
    preview: 'Ver nota de cobro de ejemplo',
  },
  logo: {
    add: 'Añadir un logotipo',
    addHint: 'Elige una imagen de tus fotos',
    changeHint: 'Cámbialo o quítalo',
    change: 'Cambiar logotipo',
    remove: 'Quitar logotipo',
  },
  account: {
    removeTitle: '¿Quitar la cuenta bancaria?',
    removeMessage: 'Tus documentos dejarán de mostrar esta cuenta y su código QR.',
    title: 'Cuenta bancaria',
    edit: 'Editar la cuenta',
    remove: 'Quitar la cuenta',
    holderName: 'Titular',
    holderHint: 'Tal como figura en tu banco.',
    iban: 'IBAN',
    bic: 'BIC (opcional)',
    bank: 'Banco',
    number: 'Número de cuenta',
  },
  qr: {
    sources: {
      image: 'Mi imagen',
      generated: 'Cuenta bancaria',
    },
    imageHint: 'Usa una imagen del código QR de tu banco o app de pagos.',
    addImage: 'Añadir una imagen QR',
    changeImage: 'Cambiar imagen QR',
    removeImage: 'Quitar imagen QR',
    schemeHints: {
      sepa: 'Cada nota de cobro lleva un QR SEPA con su número y el importe pendiente. También se imprime el IBAN.',
      vietQr:
        'Cada nota de cobro lleva un código VietQR con su número y el importe pendiente. También se imprime la cuenta.',
    },
  },
};
