import type { Translation } from '../../translation';
import type * as en from '../en/packages';

export const packages: Translation<typeof en.packages> = {
  sell: 'Vender bono',
  openingName: 'Pagadas por adelantado',
  noExpiry: 'Sin caducidad',
  validUntil: 'Válido hasta el {{date}}',
  expiredOn: 'Caducó el {{date}}',
  usedUp: 'Agotado',
  expired: 'Caducado',
  allClasses: 'Todos los grupos',
  onlyClasses: 'Solo {{names}}',
  noClasses: 'Solo grupos ya eliminados',
  dayCount_one: '{{count}} día',
  dayCount_other: '{{count}} días',
  usage: '{{used}} de {{total}} usadas',
  fields: {
    template: 'Bono',
    nameExample: 'Bono de 10 clases',
    sessionCount: 'Clases',
    validityDays: 'Validez (días)',
    classes: 'Sirve para',
    expiryDate: 'Válido hasta',
  },
  cover: {
    label: 'Cubrir clases aún sin cobrar',
    hint: 'Las clases anotadas en un borrador pasan a descontarse de aquí.',
    saleHint_one: '{{count}} clase de {{amount}} pasa a descontarse del bono.',
    saleHint_other: '{{count}} clases por {{amount}} pasan a descontarse del bono.',
  },
  templates: {
    title: 'Tipos de bono',
    add: 'Nuevo tipo de bono',
    edit: 'Editar tipo de bono',
    editHint: 'Los bonos ya vendidos mantienen sus condiciones.',
    emptyTitle: 'Aún no hay tipos de bono',
    emptyHint: 'Define un bono una vez y véndelo con un toque.',
    deleteTitle: '¿Eliminar {{name}}?',
    deleted: 'Tipo de bono eliminado',
  },
  sale: {
    preview: 'Al guardar',
    sessionsLeft: 'Clases restantes',
    draftTotal: 'Borrador de cobro',
    draftHint: 'Listo para enviar',
    saved: 'Bono vendido. La nota de cobro está lista para enviar.',
  },
  detail: {
    renew: 'Renovar',
    changeExpiry: 'Cambiar caducidad',
    extend: 'Ampliar',
    purchase: 'Comprado el {{date}}',
    lessons: 'Clases descontadas',
    noLessons: 'Aún no se ha descontado ninguna clase.',
  },
};

export const packagesErrors: Translation<typeof en.packagesErrors> = {
  expiryTooEarly: 'Elige el {{date}} o después. Ese día se compró el bono o se usó por última vez.',
};

export const packagesConsequences: Translation<typeof en.packagesConsequences> = {};
