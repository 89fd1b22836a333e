import type { Translation } from '../../translation';
import type * as en from '../en/reminders';

export const reminders: Translation<typeof en.reminders> = {
  title: '通知',
  leadTime: 'レッスンと計画の前に通知',
  lead: {
    atStart: '開始時刻',
    minutes_other: '{{count}}分前',
    hours_other: '{{count}}時間前',
  },
  undetermined: {
    title: 'レッスンを忘れずに',
    message: 'レッスンや計画の前にChalkbookがお知らせします。',
    action: '通知をオンにする',
  },
  denied: {
    title: '通知がオフです',
    message: '通知を許可するまでお知らせできません。ほかの機能は通常どおり使えます。',
    action: '端末の設定を開く',
  },
  inexact: {
    title: '通知が遅れることがあります',
    message: '時間どおりに届くよう、「アラームとリマインダー」を許可してください。',
    action: '許可する',
  },
  renewal: {
    title: '通知を続けるにはChalkbookを開いてください',
    body: 'アプリを開くと次の通知が設定されます。',
  },
};
