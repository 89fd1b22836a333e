import type { Translation } from '../../translation';
import type * as en from '../en/calendar';

export const calendar: Translation<typeof en.calendar> = {
  hours: '{{hours}} h',
  previousWeek: 'Semana anterior',
  nextWeek: 'Semana siguiente',
  goToDate: 'Ir a una fecha',
  showAgenda: 'Ver como lista',
  showGrid: 'Ver como horario',
  filterByTeacher: 'Filtrar por profesor',
  allTeachers: 'Todos los profesores',
  addSession: 'Añadir una clase suelta',
  empty: {
    title: 'Sin clases esta semana',
    gridHint: 'Mantén pulsada una hora para añadir una clase, o crea un grupo semanal.',
    agendaHint: 'Crea un grupo semanal o añade una clase suelta.',
  },
  clash: {
    title: 'Esta hora ya está ocupada',
    people: '{{names}}: {{session}}',
    more_one: 'Y {{count}} clase más.',
    more_other: 'Y {{count}} clases más.',
    hint: 'Puedes guardar igualmente.',
  },
  session: {
    createTitle: 'Clase suelta',
    editTitle: 'Cambiar la clase',
    noClass: 'Sin grupo',
    classHint: 'Elige un grupo para incluir a todos sus alumnos.',
    title: 'Título',
    titlePlaceholder: 'Clase de prueba',
    price: 'Precio por alumno',
    whenSection: 'Cuándo',
    singleChange: 'Solo cambia esta clase. El resto del grupo sigue igual.',
    marked: 'Ya se ha pasado lista, así que la fecha y el precio no se pueden cambiar.',
    added: 'Clase añadida el {{date}}',
  },
  daysOff: {
    title: 'Días libres',
    defaultName: 'Día libre',
    add: 'Añadir días libres',
    emptyTitle: 'Aún no hay días libres',
    emptyHint: 'Cancela de una vez todas las clases de unas vacaciones.',
    upcoming: 'Próximos',
    past: 'Pasados',
    name: 'Motivo (opcional)',
    namePlaceholder: 'Festivo',
    startDate: 'Primer día',
    endDate: 'Último día',
    allClasses: 'Todos los grupos',
    noSessions: 'Aún no hay clases que cancelar',
    preview_one: 'Se cancelará {{count}} clase',
    preview_other: 'Se cancelarán {{count}} clases',
    keptSessions: 'Con lista pasada:',
    moreKeptSessions: 'y {{number}} más',
    previewHint:
      'Las clases con lista pasada se mantienen. Las clases semanales que caigan después en estas fechas también se cancelan.',
    cancelled_one: '{{count}} clase cancelada',
    cancelled_other: '{{count}} clases canceladas',
    remove: 'Quitar {{name}}',
    removeTitle: '¿Quitar estos días libres?',
    removed: 'Días libres quitados',
  },
};

export const calendarErrors: Translation<typeof en.calendarErrors> = {
  sessionNeedsStudent: 'Elige al menos un alumno.',
  markedSessionMoved: 'Una clase con lista pasada no puede cambiar de día. Borra antes la asistencia.',
  markedSessionRepriced:
    'El precio de una clase con lista pasada no se puede cambiar. Borra antes la asistencia.',
  markedStudentRemoved: '{{name}} ya tiene la asistencia marcada. Bórrala antes.',
  markedSessionDeleted: 'Una clase con lista pasada no se puede eliminar. Cancélala antes.',
  recurringSessionDeleted: 'Una clase semanal se puede cancelar, pero no eliminar.',
};

export const calendarConsequences: Translation<typeof en.calendarConsequences> = {
  movedSessionReinstated: 'Esta clase está cancelada. Al moverla al {{date}} vuelve al calendario.',
  scheduledMakeupsCancelled_one: 'Se cancela {{count}} recuperación, que necesitará otra fecha.',
  scheduledMakeupsCancelled_other: 'Se cancelan {{count}} recuperaciones, que necesitarán otra fecha.',
  dayOffSessionsReinstated_one: '{{count}} clase cancelada vuelve al calendario.',
  dayOffSessionsReinstated_other: '{{count}} clases canceladas vuelven al calendario.',
  dayOffRemoved: 'Estos días libres dejarán de cancelar clases semanales.',
};
