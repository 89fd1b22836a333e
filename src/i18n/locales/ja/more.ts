import type { Translation } from '../../translation';
import type * as en from '../en/more';

export const more: Translation<typeof en.more> = {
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
};
