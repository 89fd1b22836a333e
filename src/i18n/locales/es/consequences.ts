import type { Translation } from '../../translation';
import type * as en from '../en/consequences';

export const consequences: Translation<typeof en.consequences> = {
  marksReversed_one:
    'Se borra la asistencia marcada y se deshace lo que generó: el uso del bono, el cargo o la falta.',
  marksReversed_other:
    'Se borra la asistencia de {{count}} alumnos y se deshace lo que generó: usos de bono, cargos y faltas.',
  chargesWaived_one: 'No se cobrará {{count}} clase por valor de {{amount}}.',
  chargesWaived_other: 'No se cobrarán {{count}} clases por valor de {{amount}}.',
  lessonsRebilled_one: '{{count}} clase ya descontada del bono pasa a otro bono o se carga en un borrador.',
  lessonsRebilled_other:
    '{{count}} clases ya descontadas del bono pasan a otro bono o se cargan en un borrador.',
  invoiceVoided:
    'La nota de cobro {{number}}, de {{amount}}, queda anulada y se retiran los bonos que incluya.',
  paymentsReleased: 'Lo ya pagado ({{amount}}) se aplica a otras notas de cobro o queda como saldo a favor.',
  draftDeleted: 'Se elimina este borrador de {{amount}} y se retiran los bonos que incluya.',
  invoiceReplaced:
    'Esta clase ({{amount}}) ya figura en una nota de cobro de {{name}}. Se anula {{number}} y se emite otra sin esta clase.',
  makeupKept: '{{name}} ya tiene la asistencia marcada en la recuperación, que se queda como clase extra.',

  movedSessionReinstated: 'Esta clase está cancelada. Al moverla al {{date}} vuelve a la agenda.',
  scheduledMakeupsCancelled_one: 'Se cancela {{count}} recuperación, que necesitará otra fecha.',
  scheduledMakeupsCancelled_other: 'Se cancelan {{count}} recuperaciones, que necesitarán otra fecha.',
  dayOffSessionsReinstated_one: '{{count}} clase cancelada vuelve a la agenda.',
  dayOffSessionsReinstated_other: '{{count}} clases canceladas vuelven a la agenda.',
  dayOffRemoved: 'Las clases semanales de estos días ya no se cancelarán.',

  classArchived: 'El grupo conserva su historial y puedes desarchivarlo cuando quieras.',
  classSessionsRemoved_one: 'Se quita de la agenda {{count}} clase futura.',
  classSessionsRemoved_other: 'Se quitan de la agenda {{count}} clases futuras.',
  classDeleted: 'Se elimina {{name}} con todas sus clases y lo anotado en ellas. No se puede deshacer.',

  monthlyFeesWaived_one: 'Ya no se cobrará {{count}} mensualidad de {{amount}}.',
  monthlyFeesWaived_other: 'Ya no se cobrarán {{count}} mensualidades por un total de {{amount}}.',

  invoiceNumberRaised: 'Tu próxima nota de cobro será la {{number}}. No podrás volver a un número menor.',

  studentLeavesClasses_one: '{{name}} deja {{count}} grupo desde hoy. Se conservan su historial y su saldo.',
  studentLeavesClasses_other:
    '{{name}} deja {{count}} grupos desde hoy. Se conservan su historial y su saldo.',
  studentErased:
    'Los datos de contacto y las observaciones de {{name}} se borran para siempre. Se conservan las notas de cobro emitidas, los pagos y las estadísticas.',
  studentFeesDropped: 'Hay {{amount}} en mensualidades sin nota de cobro, que ya no se cobrarán.',
  studentSessionsForfeited_one: 'Se pierde {{count}} clase pagada que no se ha usado.',
  studentSessionsForfeited_other: 'Se pierden {{count}} clases pagadas que no se han usado.',

  teacherDeleted:
    'Se borran los datos de contacto y las observaciones de {{name}}. Sus grupos y clases se conservan, sin profesor.',
};
