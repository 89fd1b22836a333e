import type { Translation } from '../../translation';
import type * as en from '../en/firstRun';

export const firstRun: Translation<typeof en.firstRun> = {
  welcome: 'Chalkbookへようこそ',
  tagline: 'レッスン、出欠、請求をこれ一つで。アカウント不要、データはこの端末だけに保存されます。',
  language: '言語',
  businessTitle: '教室名と通貨を設定',
  businessHint: 'あとから設定で変更できます。',
  businessName: '教室名',
  businessNameHint: 'お名前でも構いません。請求書に表示されます。',
  currency: '通貨',
  start: 'はじめる',
  defaultBillingPolicy:
    '請求書に記載の期限までにお支払いください。回数券は有効期限までご利用いただけます。多くお支払いいただいた分は、次回のご請求に充当いたします。',
  defaultDiaryPolicy:
    '欠席の際は事前にご連絡ください。振替レッスンをご案内します。ご連絡のない欠席はレッスン料をいただきます。こちらの都合による休講の場合はいただきません。',
  currencies: {
    EUR: 'ユーロ',
    USD: '米ドル',
    GBP: '英ポンド',
    VND: 'ベトナムドン',
    JPY: '日本円',
    KRW: '韓国ウォン',
    MXN: 'メキシコペソ',
    ARS: 'アルゼンチンペソ',
    CLP: 'チリペソ',
    COP: 'コロンビアペソ',
    PEN: 'ペルーソル',
    CAD: 'カナダドル',
    AUD: '豪ドル',
  },
  more: {
    teaching: 'レッスン',
    money: 'お金',
    notebook: 'データと設定',
    Classes: {
      title: 'クラス',
      detail: '曜日・料金・名簿',
    },
    Absences: {
      title: '欠席と振替',
      detail: '振替が必要な生徒',
    },
    Planner: {
      title: '授業計画',
      detail: '計画と通知',
    },
    Teachers: {
      title: '講師',
      detail: '連絡先・担当・報酬',
    },
    DaysOff: {
      title: 'お休み',
      detail: '祝日や長期休暇',
    },
    PackageTemplates: {
      title: '回数券',
      detail: '販売する回数券の種類',
    },
    Expenses: {
      title: '経費',
      detail: '支出とレシート',
    },
    Statistics: {
      title: '統計',
      detail: '収入・レッスン数・出席率',
    },
    CsvExports: {
      title: '会計用に書き出す',
      detail: '記録を表計算ファイルに',
    },
    Backups: {
      detail: '端末の外にコピーを保管',
    },
    Settings: {
      detail: 'ロゴ・規定・言語・ロック',
    },
  },
};
