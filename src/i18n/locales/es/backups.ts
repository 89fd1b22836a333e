import type { Translation } from '../../translation';
import type * as en from '../en/backups';

export const backups: Translation<typeof en.backups> = {
  title: 'Copias de seguridad',
  restoreBackup: 'Restaurar una copia',
  backUpAndExport: 'Crear copia y exportar',
  backUpOnly: 'Crear copia solo en este teléfono',
  created: 'Copia creada',
  dateTime: '{{date}}, {{time}}',
  invoiceCount_one: '{{count}} nota de cobro',
  invoiceCount_other: '{{count}} notas de cobro',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  status: {
    exported: 'Todo está exportado',
    exportedHint: 'No hay cambios desde la última exportación.',
    unexported: 'Hay cambios sin exportar',
    due: 'Es hora de exportar una copia',
    unexportedHint: 'Los cambios desde el {{date}} solo están en este teléfono.',
    advice:
      'Si pierdes el teléfono, pierdes también las copias. Exporta una a un ordenador o a tu nube privada: quien tenga el archivo puede leerlo.',
  },
  list: {
    title: 'En este teléfono',
    empty: 'Aún no hay copias. Aquí se guardan las cinco últimas.',
    rotation: 'Se guardan las cinco últimas. La sexta sustituye a la más antigua.',
    exported: 'Exportada',
  },
  export: {
    action: 'Exportar',
    title: '¿Has guardado el archivo?',
    message: 'La copia solo cuenta como exportada si la guardas fuera de este teléfono.',
    confirm: 'Sí, está guardado',
    cancel: 'Todavía no',
    done: 'Copia exportada',
  },
  delete: {
    title: '¿Eliminar esta copia?',
    message: 'Se elimina de este teléfono. Tu cuaderno y los archivos exportados no cambian.',
    done: 'Copia eliminada',
  },
  restore: {
    action: 'Restaurar',
    fromFile: 'Restaurar desde un archivo',
    fromFileHint: 'Una copia de este u otro teléfono',
    title: '¿Restaurar esta copia?',
    warning: 'Sustituye todo lo que hay en tu cuaderno. Podrás deshacerlo en Copias de seguridad.',
    recoveryNote: 'El cuaderno que no se ha podido abrir se queda intacto en este teléfono.',
    done: 'Copia restaurada',
  },
  counts: {
    studentCount: 'Alumnos',
    classCount: 'Grupos',
    sessionCount: 'Clases',
    invoiceCount: 'Notas de cobro',
    paymentCount: 'Pagos',
    imageCount: 'Imágenes',
  },
  safetyCopy: {
    undo: 'Deshacer la restauración',
    redo: 'Rehacer la restauración',
    hint: 'Vuelve a tu cuaderno del {{dateTime}}',
    message:
      'Tu cuaderno vuelve a como estaba el {{dateTime}}. Lo que contiene ahora pasa a ser la copia de reserva.',
    done: 'Has recuperado tu cuaderno',
    delete: 'Eliminar la copia de reserva',
    deleteMessage: 'Ya no podrás volver a tu cuaderno del {{dateTime}}.',
    deleted: 'Copia de reserva eliminada',
  },
  progress: {
    backingUp: 'Creando la copia…',
    checking: 'Comprobando la copia…',
    hint: 'No cierres Chalkbook.',
    percent: '{{percent}} %',
  },
  failure: {
    backup: 'No se ha creado la copia',
    restore: 'No se ha restaurado nada',
    other: 'No se ha podido completar',
  },
  recovery: {
    title: 'No se ha podido abrir tu cuaderno',
    hint: 'Sigue intacto. Comprueba que haya espacio libre y vuelve a intentarlo, o restaura una copia.',
    tooNewTitle: 'Actualiza Chalkbook',
    tooNewHint:
      'Tu cuaderno se guardó con una versión más reciente y sigue intacto. Actualiza la app para abrirlo, o restaura una copia.',
    retryFailed: 'Sigue sin poder abrirse.',
  },
};
