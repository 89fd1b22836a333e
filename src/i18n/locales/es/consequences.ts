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
};
