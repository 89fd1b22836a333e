import type { Translation } from '../../translation';
import type * as en from '../en/consequences';

export const consequences: Translation<typeof en.consequences> = {
  marksReversed_one: 'Se borra su marca, junto con el descuento del bono, el cargo o la falta.',
  marksReversed_other: 'Se borran sus {{count}} marcas, junto con los descuentos de bonos, cargos y faltas.',
  chargesWaived_one: 'No se cobrará {{count}} clase por valor de {{amount}}.',
  chargesWaived_other: 'No se cobrarán {{count}} clases por valor de {{amount}}.',
  lessonsRebilled_one: '{{count}} clase ya gastada del bono pasa a otro bono o se carga en un borrador.',
  lessonsRebilled_other:
    '{{count}} clases ya gastadas del bono pasan a otro bono o se cargan en un borrador.',
  invoiceVoided: '{{number}}, de {{amount}}, queda anulada y se retiran los bonos que incluya.',
  paymentsReleased: 'Los {{amount}} pagados se aplican a otras notas o quedan como saldo a favor.',
  draftDeleted: 'Se elimina este borrador de {{amount}} y se retiran los bonos que incluya.',
  invoiceReplaced:
    'A {{name}} ya se le cobraron {{amount}} por esta clase. {{number}} se anula y se sustituye por una nota sin ella.',
  makeupKept: 'Ya se pasó lista a {{name}} en la recuperación. Se queda como clase extra.',

  movedSessionReinstated: 'Esta clase está cancelada. Al moverla al {{date}} vuelve al calendario.',
  scheduledMakeupsCancelled_one: 'Se cancela {{count}} recuperación, que necesitará otra fecha.',
  scheduledMakeupsCancelled_other: 'Se cancelan {{count}} recuperaciones, que necesitarán otra fecha.',
  dayOffSessionsReinstated_one: '{{count}} clase cancelada vuelve al calendario.',
  dayOffSessionsReinstated_other: '{{count}} clases canceladas vuelven al calendario.',
  dayOffRemoved: 'Estos días libres dejarán de cancelar clases semanales.',

  classArchived: 'El grupo conserva su historial y puedes desarchivarlo cuando quieras.',
  classSessionsRemoved_one: 'Se quita del calendario {{count}} clase próxima.',
  classSessionsRemoved_other: 'Se quitan del calendario {{count}} clases próximas.',
  classDeleted: 'Se elimina {{name}} con todas sus clases y sus notas. No se puede deshacer.',

  monthlyFeesWaived_one: '{{count}} mensualidad de {{amount}} no se cobrará nunca.',
  monthlyFeesWaived_other: '{{count}} mensualidades por {{amount}} no se cobrarán nunca.',

  invoiceNumberRaised: 'Tu próxima nota será {{number}}. No podrás volver a un número menor.',

  studentLeavesClasses_one: '{{name}} deja {{count}} grupo desde hoy. Se conservan su historial y su saldo.',
  studentLeavesClasses_other:
    '{{name}} deja {{count}} grupos desde hoy. Se conservan su historial y su saldo.',
  studentErased:
    'Los contactos y las notas de {{name}} se borran para siempre. Se conservan las notas de cobro emitidas, los pagos y las estadísticas.',
  studentFeesDropped: 'Hay {{amount}} en mensualidades sin nota de cobro, que ya no se cobrarán.',
  studentSessionsForfeited_one: 'Se pierde {{count}} clase pagada que no se ha usado.',
  studentSessionsForfeited_other: 'Se pierden {{count}} clases pagadas que no se han usado.',

  teacherDeleted: 'Se borran los contactos y notas de {{name}}. Sus grupos y clases se quedan sin profesor.',
};
