import type { Translation } from '../../translation';
import type * as en from '../en/classes';

export const classes: Translation<typeof en.classes> = {
  title: 'Grupos',
  count_one: '{{count}} grupo',
  count_other: '{{count}} grupos',
  add: 'Crear un grupo',
  search: 'Buscar grupos',
  filters: {
    active: 'Activos',
    archived: 'Archivados',
  },
  empty: {
    active: {
      title: 'Aún no hay grupos',
      hint: 'Indica los días y la hora una vez, y el calendario se rellena solo.',
    },
    archived: {
      title: 'Nada archivado',
      hint: 'Los grupos que archives conservan aquí su historial.',
    },
  },
  noWeekdays: 'Sin días fijos',
  ended: 'Terminado',
  perSession: '{{amount}} por clase',
  perMonth: '{{amount}} al mes',
  editor: {
    createTitle: 'Nuevo grupo',
    editTitle: 'Editar grupo',
    subject: 'Materia',
    color: 'Color',
    scheduleSection: 'Horario',
    weekdays: 'Se repite los',
    weekdaysHint: 'Si no eliges días, añades cada clase desde el calendario.',
    startDate: 'Fecha de inicio',
    endDate: 'Fecha de fin',
    noEndDate: 'Sin fin',
    location: 'Lugar',
    peopleSection: 'Personas y precio',
    price: 'Precio por clase',
    priceHint: 'Se cobra a quien no tiene bono.',
    editHint: 'Los cambios se aplican a las clases futuras. Las pasadas y las que tienen lista no cambian.',
    past: {
      title: '¿Añadir las clases pasadas?',
      message_one:
        'Hay {{count}} clase entre el {{date}} y hoy. Añádela si quieres pasar lista y cobrarla aquí.',
      message_other:
        'Hay {{count}} clases entre el {{date}} y hoy. Añádelas si quieres pasar lista y cobrarlas aquí.',
      confirm: 'Añadir las pasadas',
      decline: 'Omitirlas',
    },
  },
  colors: {
    blue: 'Azul',
    violet: 'Violeta',
    green: 'Verde',
    orange: 'Naranja',
    pink: 'Rosa',
    teal: 'Turquesa',
    gold: 'Dorado',
    red: 'Rojo',
    olive: 'Oliva',
    slate: 'Pizarra',
  },
  detail: {
    since: 'Desde el {{date}}',
    archivedHint: 'Este grupo está archivado y no tendrá clases nuevas.',
    sessions: 'Clases',
    periods: {
      upcoming: 'Próximas',
      past: 'Pasadas',
    },
    empty: {
      upcoming: 'No hay clases próximas.',
      past: 'Aún no ha habido ninguna clase.',
    },
    archiveTitle: '¿Archivar este grupo?',
    deleteTitle: '¿Eliminar este grupo?',
    archiveInstead: '¿Archivarlo en su lugar?',
    archived: 'Grupo archivado',
    restored: 'Grupo desarchivado',
    deleted: 'Grupo eliminado',
  },
  roster: {
    add: 'Añadir un alumno',
    empty: 'Aún no hay nadie en este grupo.',
    joinDate: 'Primer día',
    joinHint: 'Aparecerá en todas las clases desde este día.',
    leave: 'Dar de baja del grupo',
    leaveDate: 'Último día',
    leaveHint: 'Su asistencia y sus notas de cobro se conservan.',
    stay: 'Mantener en el grupo',
    joins: 'Empieza el {{date}}',
    leaves: 'Último día: {{date}}',
    openStudent: 'Ver alumno',
  },
  rate: {
    change: 'Cambiar precio o mensualidad',
    mode: 'Cómo paga',
    modes: {
      class_price: 'Precio del grupo',
      own_price: 'Precio propio',
      free: 'Gratis',
      monthly_fee: 'Mensualidad',
    },
    hints: {
      class_price: 'Cada clase se descuenta de un bono o cuesta {{amount}}.',
      own_price: 'Cada clase se descuenta de un bono o cuesta este precio.',
      free: 'Las clases no se cobran ni gastan bono.',
      monthly_fee: 'Una cuota cubre el mes. Se añade al enviar los borradores del mes.',
    },
    fee: 'Cuota mensual',
    startMonth: 'Desde principios de',
    startHint: 'Las clases con lista pasada y las cuotas ya cobradas no cambian.',
    scheduled: 'Desde {{month}}: {{rate}}',
  },
};

export const classesErrors: Translation<typeof en.classesErrors> = {
  classHasHistory: 'Este grupo tiene asistencia, cuotas o bonos, así que no se puede eliminar.',
  monthBilledPerSession:
    'Ya hay clases cobradas una a una. La mensualidad puede empezar el {{date}} o después.',
  monthBilledByFee: 'La mensualidad ya cubre ese mes. El cambio puede empezar el {{date}} o después.',
};

export const classesConsequences: Translation<typeof en.classesConsequences> = {
  classArchived: 'El grupo conserva su historial y puedes desarchivarlo cuando quieras.',
  classSessionsRemoved_one: 'Se quita del calendario {{count}} clase próxima.',
  classSessionsRemoved_other: 'Se quitan del calendario {{count}} clases próximas.',
  classDeleted: 'Se elimina {{name}} con todas sus clases y sus notas. No se puede deshacer.',
};
