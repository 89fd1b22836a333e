import type { Translation } from '../../translation';
import type * as en from '../en/monthEnd';

export const monthEnd: Translation<typeof en.monthEnd> = {
  title: 'Enviar borradores',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  toSend: 'Por enviar',
  sent: 'Enviado',
  allSent: 'Todo enviado',
  progress_one: 'Enviado a {{sent}} de {{count}} familia',
  progress_other: 'Enviado a {{sent}} de {{count}} familias',
  position: 'Familia {{position}} de {{total}}',
  laterLines_one: '{{count}} cargo posterior pasa al siguiente borrador',
  laterLines_other: '{{count}} cargos posteriores pasan al siguiente borrador',
  start: 'Empezar a enviar',
  resume: 'Seguir enviando',
  skip: 'Omitir',
  stop: 'Dejarlo por ahora',
  unmarked: {
    title_one: 'Falta pasar lista en {{count}} clase',
    title_other: 'Falta pasar lista en {{count}} clases',
    message: 'Hazlo antes de enviar para que los totales estén completos.',
  },
  unbilled: {
    message: 'Las mensualidades de {{month}} siguen sin nota de cobro.',
    action: 'Revisar ese mes',
  },
  fees: {
    add_one: 'Añadir {{count}} mensualidad',
    add_other: 'Añadir {{count}} mensualidades',
    added_one: '{{count}} mensualidad añadida',
    added_other: '{{count}} mensualidades añadidas',
    waive: 'No cobrar las mensualidades de {{month}}',
    waiveConfirm: 'No cobrar',
  },
  empty: {
    title: 'Nada que enviar',
    hint: 'No hay borradores ni mensualidades de este mes.',
  },
};
