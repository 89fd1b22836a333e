import type { Translation } from '../../translation';
import type * as en from '../en/csvExports';

export const csvExports: Translation<typeof en.csvExports> = {
  title: '表計算用に書き出す',
  intro: '税理士に渡せる CSV ファイルです。Excel、Numbers、Google スプレッドシートで開けます。',
  period: '期間',
  periodSection: 'この期間の記録',
  listSection: '名簿',
  rowCount_other: '{{number}}行',
  noRows: '書き出す記録がありません',
  kinds: {
    payments: '入金',
    invoices: '請求書',
    expenses: '経費',
    attendance: '出欠',
    students: '生徒名簿',
  },
  headers: {
    date: '日付',
    time: '時刻',
    student: '生徒',
    type: '区分',
    method: '支払方法',
    invoiceNumber: '請求書番号',
    amount: '金額',
    currency: '通貨',
    issueDate: '発行日',
    dueDate: 'お支払期限',
    discount: '割引',
    total: '合計',
    paid: '入金額',
    outstanding: '未納額',
    category: 'カテゴリ',
    class: 'クラス',
    teacher: '講師',
    minutes: '時間（分）',
    mark: '出欠',
    name: '氏名',
    guardian: '保護者名',
    phone: '電話番号',
    email: 'メールアドレス',
    notes: 'メモ',
    status: '状態',
    familyNumber: '家族番号',
    family: '家族',
  },
  paymentKinds: {
    payment: '入金',
    refund: '返金',
  },
  activeStatus: '在籍',
};

export const csvExportsErrors: Translation<typeof en.csvExportsErrors> = {};

export const csvExportsConsequences: Translation<typeof en.csvExportsConsequences> = {};
