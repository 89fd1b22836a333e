import type { Translation } from '../../translation';
import type * as en from '../en/planner';

export const planner: Translation<typeof en.planner> = {
  title: 'Planificador',
  add: 'Nuevo plan',
  filters: {
    open: 'Pendientes',
    done: 'Hechos',
  },
  sections: {
    overdue: 'Atrasados',
    today: 'Hoy',
    upcoming: 'Próximos',
    undated: 'Sin fecha',
  },
  empty: {
    open: {
      title: 'Nada planeado',
      hint: 'Guarda aquí tus planes de clase e ideas.',
    },
    done: {
      title: 'Aún no hay nada hecho',
      hint: 'Aquí verás los planes que completes.',
    },
  },
  doneLabel: 'Hecho: {{title}}',
  completed: 'Plan completado',
  reopened: 'Vuelve a estar pendiente',
  linked: {
    title: 'Planes',
    empty: 'Aún no hay planes.',
  },
  editor: {
    editTitle: 'Editar plan',
    title: 'Título',
    titlePlaceholder: 'Preparar el examen de prueba',
    whenSection: 'Cuándo',
    time: 'Hora',
    none: 'Sin elegir',
    linkSection: 'Vinculado a',
    reminder: 'Avisarme',
    reminderAt: '{{date}}, {{time}}',
    reminderPassed: 'La hora de este aviso ya ha pasado.',
    reminderNeedsDate: 'Elige una fecha para el aviso.',
    delete: 'Eliminar plan',
    deleteTitle: '¿Eliminar este plan?',
    deleteMessage: 'También se eliminan sus observaciones y su aviso.',
    deleted: 'Plan eliminado',
  },
};
