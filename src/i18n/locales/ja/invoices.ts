import type { Translation } from '../../translation';
import type * as en from '../en/invoices';

export const invoices: Translation<typeof en.invoices> = {
  draftTitle: '請求書の下書き',
  row: {
    noLines: '明細なし',
    paid: '{{amount}}入金済み',
    due: '期限 {{date}}',
    monthlyFee: '{{name}}の月謝',
  },
  issueDate: '発行日',
  dueDate: 'お支払期限',
  lines: '明細',
  lineKinds: {
    package: '回数券',
    prepaid_session: '単発レッスン',
    session: 'レッスン料',
    monthly_fee: '月謝',
    custom: 'その他の項目',
  },
  list: {
    add: '請求書を作成',
    search: '生徒名・請求書番号',
    closeSearch: '検索を閉じる',
    outstanding: '未収金',
    drafts: '下書き',
    emptyTitle: '請求書はまだありません',
    emptyHint: '出欠をつけたレッスンや販売した回数券が、下書きとしてここにまとまります。',
    emptyStatuses: {
      draft: '送付待ちの下書きはありません。',
      issued: '未入金の請求書はありません。',
      partially_paid: '一部入金の請求書はありません。',
      paid: '入金済みの請求書はまだありません。',
      void: '無効にした請求書はありません。',
    },
  },
  sent: {
    title: '送付しましたか？',
    message: '送付済みにすると残高に反映され、明細が確定します。',
    yes: '送付した',
    no: 'まだ',
  },
  actions: {
    sharePdf: 'PDFを共有',
    shareText: 'テキストで共有',
    print: '印刷',
    markSent: '送付済みにする',
    remind: 'お支払いのご案内を送る',
    showQr: '支払い用QRコードを表示',
    editTerms: 'お支払期限とメモ',
    correct: '請求書を訂正',
    void: '請求書を無効にする',
    deleteDraft: '下書きを削除',
  },
  detail: {
    payments: '入金',
    issued: '送付済みにしました',
    voidTitle: 'この請求書を無効にしますか？',
    voided: '請求書を無効にしました',
    deleteTitle: 'この下書きを削除しますか？',
    deleted: '下書きを削除しました',
    overdue_other: 'お支払期限を{{count}}日過ぎています。',
    replaced: 'この請求書は訂正版に差し替えられました。',
    replaces: 'この請求書は以前の請求書の訂正版です。',
    openInvoice: '{{number}}を開く',
  },
  editor: {
    editTitle: '下書きを編集',
    noLines: '回数券、単発レッスン、その他の項目を追加できます。',
    addLine: '明細を追加',
    removeLine: 'この明細を削除',
    lineHints: {
      package: '保存後すぐに使えます',
      prepaid_session: '前払いのため、出席時に重ねて請求されません',
      custom: '教材費、受験料など',
    },
    template: '回数券',
    description: '内容',
    quantity: '数量',
    sessionCount: '1つあたりの回数',
    coverLessons_other: '請求予定の{{count}}回分に回数券を使う',
    whenSent: '送付した日',
    afterDays_other: '{{count}}日後',
    notesHint: '請求書に印字されます。',
    correctionNotice: '保存すると{{number}}は無効になり、入金と回数券を引き継いだ請求書が発行されます。',
    corrected: {
      title: '訂正した請求書を送りますか？',
      message: 'ご家庭のお手元にある請求書は無効になりました。',
      later: 'あとで',
    },
  },
};

export const invoicesErrors: Translation<typeof en.invoicesErrors> = {};

export const invoicesConsequences: Translation<typeof en.invoicesConsequences> = {};
