import type { Translation } from '../../translation';
import type * as en from '../en/teachers';

export const teachers: Translation<typeof en.teachers> = {
  title: '講師',
  add: '講師を追加',
  empty: {
    title: '講師はまだいません',
    hint: '一緒に教える講師を追加して、クラスを割り当てましょう。',
  },
  classCount_other: '{{count}}クラス',
  noClasses: '担当クラスなし',
  editor: {
    createTitle: '新しい講師',
    editTitle: '講師を編集',
    addPayRate: '報酬を設定',
    payRate: '報酬の単価',
    payRateHint: '報酬を支払わない場合は空欄にします。',
    payRateUnit: '計算方法',
    units: {
      hour: '1時間ごと',
      session: '1回ごと',
    },
  },
  rate: {
    hour: '1時間 {{amount}}',
    session: '1回 {{amount}}',
  },
  classes: '担当クラス',
  classesHint: 'クラスの作成・編集でこの講師を選べます。',
  openClasses: 'クラスを見る',
  taught: '担当したレッスン',
  taughtHint: '出席または遅刻の生徒がいたレッスンを数えます。',
  recentSessions: '最近のレッスン',
  hours: '{{hours}}時間',
  pay: {
    section: '報酬',
    record: '経費にする',
    recorded: '記録済み',
    recordTitle: '経費として記録しますか？',
    recordMessage: '{{name}}さんの報酬{{amount}}を{{month}}の経費に記録します。',
    recordConfirm: '記録する',
    recordedToast: '{{amount}}を経費に記録しました',
    currentAmount: '現在の単価では{{amount}}',
    update: '経費を{{amount}}に変更',
    openExpense: '経費を開く',
    category: '講師報酬',
  },
  archivedMessage: 'この講師はクラスの担当に選べません。',
  archivedToast: '講師をアーカイブしました',
  restoredToast: '講師をアーカイブから戻しました',
  deletedToast: '講師を削除しました',
  deleteTitle: 'この講師を削除しますか？',
  archiveInsteadTitle: 'アーカイブしますか？',
};

export const teachersErrors: Translation<typeof en.teachersErrors> = {
  teacherHasTaught: '{{name}}さんには担当したレッスンがあるため、削除できません。アーカイブはできます。',
  teacherPayIsZero: 'この月に記録できる報酬はありません。',
};

export const teachersConsequences: Translation<typeof en.teachersConsequences> = {
  teacherDeleted: '{{name}}さんの連絡先とメモを削除します。クラスとレッスンは講師なしで残ります。',
};
