import type { Translation } from '../../translation';
import type * as en from '../en/students';

export const students: Translation<typeof en.students> = {
  list: {
    title: 'Alumnos',
    add: 'Añadir un alumno',
    search: 'Nombre, familiar, teléfono o correo',
    filters: {
      active: 'Todos',
      owing: 'Con deuda',
      archived: 'Archivados',
    },
    empty: {
      active: {
        title: 'Aún no hay alumnos',
        hint: 'Añade a las personas a las que das clase.',
      },
      owing: {
        title: 'Todos están al día',
        hint: 'Aquí aparecerán los alumnos con pagos pendientes.',
      },
      archived: {
        title: 'No hay nadie archivado',
        hint: 'Aquí aparecerán los alumnos que archives.',
      },
    },
  },
  editor: {
    createTitle: 'Nuevo alumno',
    editTitle: 'Editar alumno',
    contactSection: 'Contacto',
    guardianName: 'Padre, madre o tutor legal',
    guardianHint: 'Las notas de cobro se dirigen a esta persona.',
  },
};

export const studentsErrors: Translation<typeof en.studentsErrors> = {};

export const studentsConsequences: Translation<typeof en.studentsConsequences> = {};
