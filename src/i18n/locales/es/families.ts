import type { Translation } from '../../translation';
import type * as en from '../en/families';

export const families: Translation<typeof en.families> = {
  title: 'Familia',
  balance: 'Saldo familiar',
  siblingOwes: 'Hermano con deuda',
  members: 'Hermanos',
  siblingNames_one: 'Hermano/a: {{names}}',
  siblingNames_other: 'Hermanos: {{names}}',
  link: 'Vincular hermano/a',
  linkHint: 'Un solo saldo y un solo pago.',
  linked: 'Hermanos vinculados',
  unlink: 'Desvincular a {{name}}',
  unlinkMessage: 'Conserva sus notas de cobro, sus bonos y su saldo.',
  unlinkConfirm: 'Desvincular',
  unlinked: '{{name}} ya no está en esta familia',
  rename: 'Cambiar nombre',
  renameHint: 'Los extractos irán a este nombre.',
  payment: {
    title: 'Pago familiar',
    split: 'Reparto por antigüedad de la deuda',
    creditStudent: 'Dejar lo que sobra ({{amount}}) a favor de',
    stillOwes: 'Seguirá debiendo {{amount}}',
    willHaveCredit: 'Tendrá {{amount}} a favor',
    issuesDraft: 'El borrador se marcará como enviado',
    willBeSettled: 'Quedará al día',
    saved: 'Pago de {{amount}} registrado',
  },
};
