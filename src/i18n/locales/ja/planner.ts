import type { Translation } from '../../translation';
import type * as en from '../en/planner';

export const planner: Translation<typeof en.planner> = {
  title: 'プランナー',
  add: '新しいプラン',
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
      title: 'プランはありません',
      hint: '授業計画やメモをここに残せます。',
    },
    done: {
      title: '完了したプランはありません',
      hint: '完了したプランがここに表示されます。',
    },
  },
  doneLabel: '完了：{{title}}',
  completed: 'プランを完了しました',
  reopened: '未完了に戻しました',
  linked: {
    title: 'プラン',
    empty: 'プランはまだありません。',
  },
  editor: {
    editTitle: 'プランを編集',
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
    delete: 'プランを削除',
    deleteTitle: 'このプランを削除しますか？',
    deleteMessage: 'メモと通知も削除されます。',
    deleted: 'プランを削除しました',
  },
};

export const plannerErrors: Translation<typeof en.plannerErrors> = {
  planDateRequired: '時刻や通知には日付が必要です。',
};

export const plannerConsequences: Translation<typeof en.plannerConsequences> = {};
