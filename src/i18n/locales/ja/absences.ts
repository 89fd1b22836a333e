import type { Translation } from '../../translation';
import type * as en from '../en/absences';

export const absences: Translation<typeof en.absences> = {
  title: '欠席と振替',
  filters: {
    open: '未定',
    scheduled: '振替予定',
    history: '履歴',
  },
  empty: {
    open: {
      title: '振替が必要な生徒はいません',
      hint: '連絡欠席にした生徒がここに表示されます。',
    },
    scheduled: {
      title: '振替の予定はありません',
      hint: '「未定」の欠席から振替を設定できます。',
    },
    history: {
      title: '履歴はまだありません',
      hint: '振替済み・振替なしの欠席がここに残ります。',
    },
  },
  openCalendar: '予定表を開く',
  showOpen: '未定の欠席を見る',
  states: {
    open: '振替を設定',
    scheduled: '振替予定',
    completed: '振替済み',
    waived: '振替なし',
  },
  missed: '{{date}}の{{name}}を欠席',
  makeupOn: '振替：{{date}}',
  makeupMissed: '{{date}}の振替を欠席',
  schedule: '振替を設定',
  waive: '振替は不要',
  waived: '振替なしにしました',
  openMakeup: '振替レッスンを開く',
  openMissed: '欠席したレッスンを開く',
  reopen: '振替の対象に戻す',
  reopened: '欠席を未定に戻しました',
  leave: {
    confirm: '外す',
    action: 'この振替から外す',
    message: '{{name}}さんの欠席は未定に戻ります。ほかに生徒がいない場合、振替は休講になります。',
  },
  editor: {
    submit: '設定する',
    newSection: '新しい振替',
    joinSection: '予定済みの振替に参加',
    join: '参加',
    joinTitle: 'この振替に参加させますか？',
    billingHint: '出欠を記録したときに、欠席したレッスンと同じ条件で1回だけ計上されます。',
    scheduled: '{{date}}に振替を設定しました',
  },
};
