import type { Translation } from '../../translation';
import type * as en from '../en/documents';

export const documents: Translation<typeof en.documents> = {
  addressee: '{{name}} 様',
  forStudent: '生徒：{{name}}',
  logo: 'ロゴ',
  billingPolicy: 'お支払いについて',
  diaryPolicy: '欠席・振替について',
  columns: {
    description: '内容',
    quantity: '数量',
    unitPrice: '単価',
    amount: '金額',
    balance: '残高',
  },
  line: {
    monthlyFee: '月謝',
    package_other: '回数券（{{count}}回）',
    prepaidSession: '前払いレッスン',
  },
  totals: {
    subtotal: '小計',
    discount: '割引',
    total: '合計',
    paid: '入金済み',
    due: 'ご請求額',
    credit: '繰越金の充当',
    combinedDue: '請求書{{total}}件のご請求額合計',
    earlierUnpaid: '前回までの未納分（別途）',
  },
  payment: {
    scan: 'QRコードでお支払い',
    title: 'お支払い方法',
    qrCode: '支払い用QRコード',
    reference: '請求書番号 {{number}}',
    iban: 'IBAN {{iban}}',
    bic: 'BIC {{bic}}',
    accountNumber: '口座番号 {{number}}',
    missingQr: '設定の「書類のデザイン」で支払い用QRコードを追加してください。',
  },
  invoice: {
    title: '請求書',
    billedTo: 'ご請求先',
    issueDate: '発行日',
    dueDate: 'お支払期限',
    voidNotice: 'この請求書は無効です。お支払いは不要です。',
    replaces: 'この請求書は{{number}}の訂正版です。',
  },
  receipt: {
    payment: {
      title: '領収書',
      party: '宛名',
      date: '領収日',
      purpose: 'レッスン料として',
      total: '領収金額',
    },
    refund: {
      title: '返金明細書',
      party: 'ご返金先',
      date: '返金日',
      purpose: '繰越金の返金として',
      total: '返金額',
    },
    method: 'お支払い方法',
    purposeColumn: '但し書き',
    paidInFull: '下記の金額を正に領収いたしました。但し、レッスン料として。',
  },
  statement: {
    title: 'ご利用明細書',
    preparedFor: '宛名',
    startDate: '開始日',
    endDate: '終了日',
    openingBalance: '開始時の残高',
    closingBalance: '終了時の残高',
    entries: {
      payment: 'ご入金',
      refund: 'ご返金',
    },
    totals: {
      invoice: 'ご請求',
      payment: 'ご入金',
      refund: 'ご返金',
    },
    signNote: '残高のマイナスは未納額、プラスは繰越金です。',
  },
  text: {
    greeting: '{{name}}',
    field: '{{label}}：{{value}}',
    closing: 'よろしくお願いいたします。',
  },
  reminder: {
    overdue:
      'いつもお世話になっております。{{name}}さんの請求書{{number}}（お支払期限：{{date}}）につきまして、{{amount}}のご入金がまだ確認できておりません。お手数ですが、ご確認をお願いいたします。',
    upcoming:
      'いつもお世話になっております。{{name}}さんの請求書{{number}}につきまして、{{date}}までに{{amount}}のお支払いをお願いいたします。',
    alreadyPaid: '行き違いでお支払い済みの場合はご容赦ください。',
  },
  sample: {
    title: '見本',
    guardianName: '山田 花子',
    studentName: '山田 太郎',
    className: '数学',
    itemName: '問題集',
  },
};
