import type { Translation } from '../../translation';
import type * as en from '../en/students';

export const students: Translation<typeof en.students> = {
  list: {
    title: 'Alumnos',
    add: 'Añadir un alumno',
    import: 'Importar de una hoja de cálculo',
    search: 'Nombre, teléfono o correo',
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
    guardianHint: 'Las notas de cobro irán a su nombre.',
  },
  account: {
    balance: 'Saldo',
    owing: 'Con deuda',
    inCredit: 'Saldo a favor',
    settled: 'Al día',
    uninvoiced: '{{amount}} aún sin nota de cobro',
    openingDebt: 'Incluye {{amount}} de deuda anterior a Chalkbook',
    recordPayment: 'Registrar pago',
    createInvoice: 'Crear nota de cobro',
    refund: 'Devolver saldo',
    shareStatement: 'Enviar extracto',
    statement: 'Extracto',
  },
  detail: {
    packages: 'Bonos',
    showAll: 'Ver todos',
    morePackages_one: 'y {{count}} bono más',
    morePackages_other: 'y {{count}} bonos más',
    classes: 'Grupos',
    noClasses: 'Aún no está en ningún grupo.',
    joinClass: 'Elegir un grupo',
    noContacts: 'Aún no hay teléfono ni correo.',
    addContacts: 'Añadir datos de contacto',
    noNotes: 'Apunta aquí su nivel, objetivos o fechas de examen.',
    addNotes: 'Añadir observaciones',
    archivedHint: 'No aparece en tus listas. Se conservan su historial y su saldo.',
    tabs: {
      attendance: 'Asistencia',
      profile: 'Ficha',
      invoices: 'Cobros',
      payments: 'Pagos',
      absences: 'Faltas',
      notes: 'Observaciones',
    },
    empty: {
      attendance: 'Las clases aparecen aquí cuando pasas lista.',
      invoices: 'Aún no hay notas de cobro.',
      payments: 'Aún no hay pagos.',
      absences: 'No hay faltas justificadas.',
    },
  },
  removal: {
    archiveTitle: '¿Archivar a {{name}}?',
    archived: 'Has archivado a {{name}}',
    restored: '{{name}} vuelve a estar en tu lista',
    deleteTitle: '¿Eliminar a {{name}}?',
    deleted: 'Has eliminado a {{name}}',
    blockedTitle: '¿Prefieres archivar?',
    blockedHint:
      'Si archivas su ficha, deja sus grupos y ya no aparece en tus listas. Se conservan su historial y su saldo.',
  },
  opening: {
    title: 'Situación inicial',
    summary: 'Clases y saldo de antes de Chalkbook',
    hint: 'Cómo estaban las cosas antes de Chalkbook. Nada cuenta como ingreso hasta que registres un pago.',
    sessionCount: 'Clases ya pagadas',
    balanceKind: 'Saldo inicial',
    kinds: {
      debt: 'Debía',
      credit: 'Tenía a favor',
    },
  },
};
