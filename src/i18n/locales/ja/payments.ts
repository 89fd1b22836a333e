import type { Translation } from '../../translation';
import type * as en from '../en/payments';

export const payments: Translation<typeof en.payments> = {
  kinds: {
    payment: '入金',
    refund: '返金',
  },
  method: '支払方法',
  invoice: '対象の請求書',
  noInvoice: '古い未納分から充当',
  note: 'メモ',
  receipt: '領収書',
  payment: {
    createTitle: '入金を記録',
    saved: '{{amount}}の入金を記録しました',
    deleteTitle: 'この入金を削除しますか？',
    deleteMessage: '収入から除かれ、充当していた分は未納に戻ります。',
    deleted: '入金を削除しました',
  },
  refund: {
    createTitle: '返金を記録',
    saved: '{{amount}}の返金を記録しました',
    deleteTitle: 'この返金を削除しますか？',
    deleteMessage: 'その金額は生徒の残高と収入に戻ります。',
    deleted: '返金を削除しました',
  },
  effect: {
    issuesDraft: '保存すると、この下書きは送付済みになります。',
    invoicePaid: '請求書は入金済みになります。',
    invoiceOutstanding: '請求書の残額は{{amount}}になります。',
    debt: '{{name}}さんの未納額は{{amount}}になります。',
    settled: '{{name}}さんの残高は0になります。',
    credit: '{{name}}さんの繰越金は{{amount}}になります。',
  },
};
