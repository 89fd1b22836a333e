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
};
