import type { Translation } from '../../translation';
import type * as en from '../en/absences';

export const absences: Translation<typeof en.absences> = {
  title: 'Faltas y recuperaciones',
  filters: {
    open: 'Pendientes',
    scheduled: 'Programadas',
    history: 'Historial',
  },
  empty: {
    open: {
      title: 'Nadie tiene clases por recuperar',
      hint: 'Marca una falta justificada y aparecerá aquí.',
    },
    scheduled: {
      title: 'No hay recuperaciones previstas',
      hint: 'Programa una desde una falta pendiente.',
    },
    history: {
      title: 'Aún no hay historial',
      hint: 'Aquí quedan las faltas recuperadas o cerradas.',
    },
  },
  openCalendar: 'Abrir la agenda',
  showOpen: 'Ver faltas pendientes',
  states: {
    open: 'Programar',
    scheduled: 'Programada',
    completed: 'Recuperada',
    waived: 'Cerrada',
  },
  missed: 'Faltó a {{name}} el {{date}}',
  makeupOn: 'Recuperación el {{date}}',
  makeupMissed: 'Faltó a la recuperación del {{date}}',
  schedule: 'Recuperar clase',
  waive: 'No recuperar',
  waived: 'Cerrada sin recuperación',
  openMakeup: 'Abrir la recuperación',
  openMissed: 'Abrir la clase perdida',
  reopen: 'Volver a ofrecer recuperación',
  reopened: 'La falta vuelve a estar pendiente',
  leave: {
    confirm: 'Quitar',
    action: 'Quitar de esta recuperación',
    message: 'La falta de {{name}} vuelve a quedar pendiente. La recuperación se cancela si no queda nadie.',
  },
  editor: {
    submit: 'Programar',
    newSection: 'Nueva recuperación',
    joinSection: 'O apuntar a una ya programada',
    join: 'Apuntar',
    joinTitle: '¿Apuntar a esta clase?',
    billingHint: 'Se cobra una sola vez, al pasar lista, igual que la clase perdida.',
    scheduled: 'Recuperación programada para el {{date}}',
  },
};
