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
  skip: 'Saltar',
  stop: 'Parar por ahora',
  unmarked: {
    title_one: '{{count}} clase pasada sin marcar',
    title_other: '{{count}} clases pasadas sin marcar',
    message: 'Pasa lista primero para que los totales estén completos.',
  },
  unbilled: {
    message: 'Las mensualidades de {{month}} no se han cobrado.',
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
