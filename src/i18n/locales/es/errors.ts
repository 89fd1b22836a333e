import type { Translation } from '../../translation';
import type * as en from '../en/errors';

export const errors: Translation<typeof en.errors> = {
  required: 'Campo obligatorio.',
  invalidValue: 'Revisa este valor.',
  nameTooLong: 'Usa 120 caracteres como máximo.',
  textTooLong: 'Usa 10.000 caracteres como máximo.',
  invalidPhone: 'Escribe un teléfono de 6 a 15 cifras.',
  invalidEmail: 'Escribe una dirección como nombre@example.com.',
  invalidAmount: 'Escribe un importe de 0 a 9.999.999.999, sin más decimales de los que tiene tu moneda.',
  amountIsZero: 'Escribe un importe mayor que cero.',
  invalidDuration: 'Escribe entre 15 y 480 minutos.',
  invalidSessionCount: 'Escribe entre 1 y 200 clases.',
  invalidQuantity: 'Escribe una cantidad de 1 a 999.',
  invalidValidity: 'Escribe de 1 a 3650 días o déjalo vacío.',
  invalidDate: 'Elige una fecha entre 2000 y 2100.',
  endBeforeStart: 'El final no puede ser anterior al inicio.',
  dueBeforeIssue: 'El vencimiento no puede ser anterior a la emisión.',
  recordNotFound: 'Este registro se ha eliminado.',
  storageFailed:
    'No se ha podido usar el almacenamiento y no se ha cambiado nada. Comprueba que haya espacio libre y vuelve a intentarlo.',
  databaseTooNew:
    'Tu cuaderno se guardó con una versión más reciente de Chalkbook. Actualiza la app para abrirlo.',
  linkFailed: 'Ninguna app de este teléfono puede abrirlo.',
  shareFailed: 'No se ha podido compartir. No se ha enviado nada.',
  printFailed: 'No se ha podido imprimir.',
  totalTooLarge: 'Una nota de cobro no puede superar 9.999.999.999.',
  invoiceEmpty: 'Añade antes un concepto a la nota de cobro.',
  invoiceVoid: 'Esta nota de cobro está anulada.',
  invoiceNotDraft: 'Esta nota de cobro ya no es un borrador. Corrígela para cambiar sus conceptos.',
  invoiceNotIssued: 'Solo se puede corregir una nota de cobro emitida.',
  invoiceNumbered: 'Una nota de cobro con número se puede anular, pero no eliminar.',
  invoiceNotNumbered: 'Este borrador aún no tiene número. Elimínalo en vez de anularlo.',
  refundExceedsCredit: 'Puedes devolver hasta {{amount}}, el saldo a favor.',
  refundsExceedPayments: 'Las devoluciones superarían los pagos. Cambia antes la devolución.',
  sessionCancelled: 'Esta clase está cancelada. Restablécela para pasar lista.',
  studentNotOnRoster: 'Ese alumno ya no está en esta clase.',
  makeupNotReinstatable: 'Programa de nuevo la recuperación desde la falta.',
  makeupAlreadyMarked: 'Ya se ha pasado lista en su recuperación. Borra antes esa asistencia.',
  makeupUnavailable: 'Esa recuperación se ha cancelado.',
  studentAlreadyInMakeup: 'Este alumno ya está en esa recuperación.',

  backupEmpty: 'Ese archivo está vacío. Exporta la copia de nuevo y elige el archivo nuevo.',
  backupForeign:
    'Ese archivo no es una copia de Chalkbook. Elige el que se creó con «Crear copia y exportar».',
  backupTooNew:
    'Esa copia se creó con una versión más reciente de Chalkbook. Actualiza la app para restaurarla.',
  backupIncomplete: 'Falta una parte de esa copia. Puede que no terminara de copiarse o descargarse.',
  backupCorrupt: 'Esa copia está dañada y no se puede leer. Prueba con otra.',
  backupDuplicateRecord: 'Esa copia está dañada: contiene un registro repetido. Prueba con otra.',
  backupMissingRecord:
    'Esa copia está dañada: menciona un alumno u otro registro que no contiene. Prueba con otra.',
  backupInconsistent:
    'Esa copia está dañada: la asistencia, las notas de cobro y los pagos no cuadran. Prueba con otra.',
  backupInvalidImage: 'Esa copia está dañada: una de sus imágenes no es válida. Prueba con otra.',
  backupTooLarge: 'Ese archivo supera los 2 GB, más que cualquier copia de Chalkbook.',
  backupSizeExceeded:
    'La copia superaría los 2 GB. Quita algunas fotos de recibos antiguos y vuelve a intentarlo.',
  backupNotVerified:
    'La copia nueva no ha superado la comprobación y no se ha guardado. Las anteriores siguen igual.',
  backupInterrupted: 'Tu cuaderno ha cambiado mientras se creaba la copia. Vuelve a intentarlo.',
  backupUnreadable:
    'No se ha podido abrir ese archivo. Guárdalo primero en este teléfono y vuelve a elegirlo.',
  backupFileMissing: 'El archivo de esa copia ya no está en este teléfono.',

  sessionNeedsStudent: 'Elige al menos un alumno.',
  markedSessionMoved: 'Una clase con lista pasada no puede cambiar de día. Borra antes la asistencia.',
  markedSessionRepriced:
    'El precio de una clase con lista pasada no se puede cambiar. Borra antes la asistencia.',
  markedStudentRemoved: '{{name}} ya tiene la asistencia marcada. Bórrala antes.',
  markedSessionDeleted: 'Una clase con lista pasada no se puede eliminar. Cancélala antes.',
  recurringSessionDeleted: 'Una clase semanal se puede cancelar, pero no eliminar.',

  classHasHistory: 'Este grupo tiene asistencia, mensualidades o bonos, así que no se puede eliminar.',
  monthBilledPerSession:
    'Ya hay clases cargadas una a una. Empieza la mensualidad el {{date}} o después, o borra antes esa asistencia.',
  monthBilledByFee: 'La mensualidad ya cubre ese mes. El cambio puede empezar el {{date}} o después.',

  receiptNeedsPaidInvoice:
    'Esta nota de cobro aún no está pagada del todo. Cada pago tiene su propio recibo.',
  reminderNeedsAmountDue: 'Esta nota de cobro no tiene nada pendiente.',
  brandingImageUnreadable:
    'No se ha podido leer tu logotipo o tu QR. Vuelve a elegir la imagen en Ajustes, en «Tu marca».',

  photoAccessDenied:
    'Chalkbook no tiene acceso a tus fotos. Permítelo en los ajustes del teléfono para añadir una imagen.',
  imagePickFailed:
    'No se ha podido añadir la imagen. Prueba con otra y comprueba que queda espacio en el teléfono.',

  siblingRequired: 'Elige a otro alumno como hermano.',

  expiryTooEarly: 'Elige el {{date}} o después. Ese día se compró el bono o se usó por última vez.',

  planDateRequired: 'La hora y el aviso necesitan una fecha.',

  notificationsFailed: 'No se han podido abrir los ajustes de notificaciones.',

  invalidPaymentTerm: 'Escribe de 0 a 365 días.',
  invalidInvoiceNumber: 'Escribe un número del 1 al 99.999.999, solo con cifras.',
  invoiceNumberTooLow: 'El número solo puede subir. Escribe {{number}} o más.',
  invalidIban: 'Este IBAN no es válido. Comprueba que esté bien escrito.',
  ibanOutsideSepa: 'Este IBAN es de un país fuera de la zona SEPA. Usa tu propia imagen QR.',
  invalidBic: 'Escribe un BIC de 8 u 11 caracteres o déjalo vacío.',
  invalidBankAccountNumber: 'Escribe el número de cuenta: de 4 a 19 cifras o letras.',
  accountHolderTooLong: 'Usa 70 caracteres como máximo.',

  csvFileTooLarge: 'El archivo supera los 5 MB. Divide la lista en archivos más pequeños.',
  csvTooManyRows: 'El archivo tiene más de 5000 filas. Divide la lista en archivos más pequeños.',
  csvNotUtf8:
    'No es un archivo CSV UTF-8. En Excel, ve a Archivo, Guardar como, y elige el tipo «CSV UTF-8». Luego selecciona aquí ese archivo.',
  csvEmpty: 'El archivo no contiene alumnos.',
  csvReadFailed: 'No se ha podido abrir el archivo. Guarda una copia en el teléfono y vuelve a intentarlo.',

  studentHasDebt: '{{name}} aún debe {{amount}}, así que no puedes eliminar su ficha.',
  studentHasCredit: '{{name}} tiene {{amount}} a favor. Devuelve ese saldo antes de eliminar su ficha.',
  studentHasDraft:
    '{{name}} tiene una nota de cobro en borrador. Cóbrala o elimínala antes de eliminar su ficha.',

  teacherHasTaught: '{{name}} ha impartido clases, así que su ficha se puede archivar pero no eliminar.',
  teacherPayIsZero: 'No hay remuneración que anotar en este mes.',
};
