import type { Translation } from '../../translation';
import type * as en from '../en/teachers';

export const teachers: Translation<typeof en.teachers> = {
  title: 'Profesores',
  add: 'Añadir profesor',
  empty: {
    title: 'Aún no hay profesores',
    hint: 'Añade a quienes dan clase contigo y asígnales grupos.',
  },
  classCount_one: '{{count}} grupo',
  classCount_other: '{{count}} grupos',
  noClasses: 'Sin grupos',
  editor: {
    createTitle: 'Nuevo profesor',
    editTitle: 'Editar profesor',
    addPayRate: 'Añadir tarifa',
    payRate: 'Tarifa',
    payRateHint: 'Déjala vacía si no pagas a este profesor.',
    payRateUnit: 'Se paga',
    units: {
      hour: 'Por hora',
      session: 'Por clase',
    },
  },
  rate: {
    hour: '{{amount}} por hora',
    session: '{{amount}} por clase',
  },
  classes: 'Grupos',
  classesHint: 'Elige a este profesor al crear o editar un grupo.',
  openClasses: 'Ver grupos',
  taught: 'Clases impartidas',
  taughtHint: 'Una clase cuenta cuando alguien asiste, aunque llegue tarde.',
  recentSessions: 'Últimas clases',
  hours: '{{hours}} h',
  pay: {
    section: 'Remuneración',
    record: 'Anotar',
    recorded: 'Anotado',
    recordTitle: '¿Anotar como gasto?',
    recordMessage: '{{amount}} para {{name}} se añaden a los gastos de {{month}}.',
    recordConfirm: 'Anotar gasto',
    recordedToast: '{{amount}} anotados como gasto',
    currentAmount: '{{amount}} con la tarifa actual',
    update: 'Cambiar el gasto a {{amount}}',
    openExpense: 'Abrir el gasto',
    category: 'Profesores',
  },
  archivedMessage: 'Este profesor ya no aparece al asignar grupos.',
  archivedToast: 'Profesor archivado',
  restoredToast: 'Profesor desarchivado',
  deletedToast: 'Profesor eliminado',
  deleteTitle: '¿Eliminar a este profesor?',
  archiveInsteadTitle: '¿Prefieres archivar?',
};

export const teachersErrors: Translation<typeof en.teachersErrors> = {
  teacherHasTaught: '{{name}} ha impartido clases, así que su ficha se puede archivar pero no eliminar.',
  teacherPayIsZero: 'No hay nada que pagar este mes.',
};

export const teachersConsequences: Translation<typeof en.teachersConsequences> = {
  teacherDeleted: 'Se borran los contactos y notas de {{name}}. Sus grupos y clases se quedan sin profesor.',
};
