import type { Translation } from '../../translation';
import type * as en from '../en/planner';

export const planner: Translation<typeof en.planner> = {
  title: '授業計画',
  add: '新しい計画',
  filters: {
    open: '未完了',
    done: '完了',
  },
  sections: {
    overdue: '期日を過ぎたもの',
    today: '今日',
    upcoming: '今後',
    undated: '日付なし',
  },
  empty: {
    open: {
      title: '計画はありません',
      hint: '授業計画やメモをここに残せます。',
    },
    done: {
      title: '完了した計画はありません',
      hint: '完了した計画がここに表示されます。',
    },
  },
  doneLabel: '完了：{{title}}',
  completed: '計画を完了しました',
  reopened: '未完了に戻しました',
  linked: {
    title: '計画',
    empty: '計画はまだありません。',
  },
  editor: {
    editTitle: '計画を編集',
    title: 'タイトル',
    titlePlaceholder: '模擬テストを準備する',
    whenSection: '日時',
    time: '時刻',
    none: 'なし',
    linkSection: '関連付け',
    reminder: '通知する',
    reminderAt: '{{date}} {{time}}',
    reminderPassed: '通知の時刻を過ぎています。',
    reminderNeedsDate: '通知するには日付を選んでください。',
    delete: '計画を削除',
    deleteTitle: 'この計画を削除しますか？',
    deleteMessage: 'メモと通知も削除されます。',
    deleted: '計画を削除しました',
  },
};
