import type { Translation } from '../../translation';
import type * as en from '../en/students';

export const students: Translation<typeof en.students> = {
  list: {
    title: '生徒',
    add: '生徒を追加',
    import: '表計算ファイルから取り込む',
    search: '名前・保護者・電話・メール',
    filters: {
      active: 'すべて',
      owing: '未納あり',
      archived: 'アーカイブ',
    },
    empty: {
      active: {
        title: '生徒はまだいません',
        hint: '教えている生徒を追加しましょう。',
      },
      owing: {
        title: '未納はありません',
        hint: '未納のある生徒がここに表示されます。',
      },
      archived: {
        title: 'アーカイブした生徒はいません',
        hint: 'アーカイブした生徒がここに表示されます。',
      },
    },
  },
  editor: {
    createTitle: '新しい生徒',
    editTitle: '生徒を編集',
    contactSection: '連絡先',
    guardianName: '保護者',
    guardianHint: '請求書の宛名になります。',
  },
  account: {
    balance: '残高',
    owing: '未納あり',
    inCredit: '繰越あり',
    settled: '未納なし',
    uninvoiced: '未請求 {{amount}}',
    openingDebt: 'Chalkbook導入前の未納{{amount}}を含みます',
    recordPayment: '入金を記録',
    createInvoice: '請求書を作成',
    refund: '繰越金を返金',
    shareStatement: '明細書を共有',
    statement: '明細書',
  },
  detail: {
    packages: '回数券',
    showAll: 'すべて表示',
    morePackages_other: 'ほか{{count}}件',
    classes: 'クラス',
    noClasses: 'まだクラスに入っていません。',
    joinClass: 'クラスを選ぶ',
    noContacts: '電話番号とメールは未登録です。',
    addContacts: '連絡先を追加',
    noNotes: 'レベルや目標、試験日などを残せます。',
    addNotes: 'メモを追加',
    archivedHint: '一覧には表示されません。履歴と残高は残ります。',
    tabs: {
      attendance: '出欠',
      profile: '基本情報',
      invoices: '請求書',
      payments: '入金',
      absences: '欠席',
      notes: 'メモ',
    },
    empty: {
      attendance: '出欠をとると、ここに表示されます。',
      invoices: '請求書はまだありません。',
      payments: '入金はまだありません。',
      absences: '連絡欠席はありません。',
    },
  },
  removal: {
    archiveTitle: '{{name}}さんをアーカイブしますか？',
    archived: '{{name}}さんをアーカイブしました',
    restored: '{{name}}さんを一覧に戻しました',
    deleteTitle: '{{name}}さんを削除しますか？',
    deleted: '{{name}}さんを削除しました',
    blockedTitle: '代わりにアーカイブしますか？',
    blockedHint: 'アーカイブするとクラスから外れ、一覧に表示されなくなります。履歴と残高は残ります。',
  },
  opening: {
    title: '開始時の残高',
    summary: 'Chalkbook導入前の回数と残高',
    hint: 'Chalkbook導入前の状況です。入金を記録するまで収入には含まれません。',
    sessionCount: '支払い済みの回数',
    balanceKind: '開始時の残高の種類',
    kinds: {
      debt: '未納',
      credit: '繰越金',
    },
  },
};
