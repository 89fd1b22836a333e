import type { Translation } from '../../translation';
import type * as en from '../en/expenses';

export const expenses: Translation<typeof en.expenses> = {
  title: '経費',
  add: '経費を追加',
  total: '経費の合計',
  count_other: '{{count}}件',
  previousMonth: '前の月',
  nextMonth: '次の月',
  hasReceipt: 'レシートあり',
  empty: {
    title: 'この月の経費はありません',
    hint: '家賃や教材費を記録すると利益がわかります。',
  },
  editor: {
    createTitle: '新しい経費',
    editTitle: '経費を編集',
    category: 'カテゴリ',
    categoryPlaceholder: '入力するか、下から選択',
    suggestions: 'カテゴリの候補',
    note: 'メモ',
    delete: '経費を削除',
    deleteTitle: 'この経費を削除しますか？',
    deleteMessage: '{{amount}}が経費と統計から除かれ、レシートの写真も削除されます。',
    deleted: '経費を削除しました',
  },
  receipt: {
    title: 'レシート',
    hint: '記録用にレシートの写真を残せます。',
    add: '写真を追加',
    replace: '変更',
    view: 'レシートを表示',
    zoomIn: '拡大',
    zoomOut: '縮小',
  },
  categories: {
    materials: '教材費',
    rent: '家賃',
    travel: '交通費',
    software: 'ソフトウェア',
    advertising: '広告費',
    utilities: '光熱費',
  },
};
