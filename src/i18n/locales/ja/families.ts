import type { Translation } from '../../translation';
import type * as en from '../en/families';

export const families: Translation<typeof en.families> = {
  title: '家族',
  balance: '家族の残高',
  siblingOwes: '兄弟姉妹に未納あり',
  members: '兄弟姉妹',
  siblingNames_other: '兄弟姉妹：{{names}}',
  link: '兄弟姉妹を追加',
  linkHint: '残高と入金をまとめられます。',
  linked: '兄弟姉妹を追加しました',
  unlink: '{{name}}さんを家族から外す',
  unlinkMessage: '請求書、回数券、残高はそのまま残ります。',
  unlinkConfirm: '外す',
  unlinked: '{{name}}さんを家族から外しました',
  rename: '家族名を変更',
  renameHint: '明細書の宛名になります。',
  payment: {
    title: '家族の入金',
    split: '内訳（古い未納から充当）',
    creditStudent: '超過分の{{amount}}を繰り越す生徒',
    stillOwes: '未納が{{amount}}残ります',
    willHaveCredit: '{{amount}}を繰り越します',
    issuesDraft: '下書きは送付済みになります',
    willBeSettled: '未納がなくなります',
    saved: '{{amount}}の入金を記録しました',
  },
};
