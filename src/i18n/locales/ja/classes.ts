import type { Translation } from '../../translation';
import type * as en from '../en/classes';

export const classes: Translation<typeof en.classes> = {
  title: 'クラス',
  count_other: '{{count}}クラス',
  add: 'クラスを作成',
  search: 'クラスを検索',
  filters: {
    active: '開講中',
    archived: 'アーカイブ済み',
  },
  empty: {
    active: {
      title: 'クラスはまだありません',
      hint: '曜日と時間を決めれば、カレンダーに自動で入ります。',
    },
    archived: {
      title: 'アーカイブはありません',
      hint: 'アーカイブしたクラスの記録はここに残ります。',
    },
  },
  noWeekdays: '曜日の指定なし',
  ended: '終了',
  perSession: '1回 {{amount}}',
  perMonth: '月謝 {{amount}}',
  editor: {
    createTitle: '新しいクラス',
    editTitle: 'クラスを編集',
    subject: '科目',
    color: '色',
    scheduleSection: 'スケジュール',
    weekdays: '曜日',
    weekdaysHint: '曜日を選ばない場合は、カレンダーから1回ずつ追加します。',
    startDate: '開始日',
    endDate: '終了日',
    noEndDate: 'なし',
    location: '場所',
    peopleSection: '生徒・講師・料金',
    price: '1回あたりの料金',
    priceHint: '回数券のない生徒に請求されます。',
    editHint: '変更は今後のレッスンに反映されます。過去の回と出欠記録済みの回は変わりません。',
    past: {
      title: '過去のレッスンも追加しますか？',
      message_other:
        '{{date}}から今日までに{{count}}回あります。出欠と請求をここで管理する場合は追加してください。',
      confirm: '過去の回も追加',
      decline: '追加しない',
    },
  },
  colors: {
    blue: '青',
    violet: '紫',
    green: '緑',
    orange: 'オレンジ',
    pink: 'ピンク',
    teal: '青緑',
    gold: '金',
    red: '赤',
    olive: 'オリーブ',
    slate: 'グレー',
  },
  detail: {
    since: '{{date}}から',
    archivedHint: 'アーカイブ済みのため、新しいレッスンは追加されません。',
    sessions: 'レッスン',
    periods: {
      upcoming: '今後',
      past: '過去',
    },
    empty: {
      upcoming: '今後のレッスンはありません。',
      past: '過去のレッスンはまだありません。',
    },
    archiveTitle: 'このクラスをアーカイブしますか？',
    deleteTitle: 'このクラスを削除しますか？',
    archiveInstead: '代わりにアーカイブしますか？',
    archived: 'クラスをアーカイブしました',
    restored: 'クラスを戻しました',
    deleted: 'クラスを削除しました',
  },
  roster: {
    add: '生徒を追加',
    empty: 'このクラスにはまだ生徒がいません。',
    joinDate: '受講開始日',
    joinHint: 'この日以降のレッスンの名簿に入ります。',
    leave: 'クラスをやめる',
    leaveDate: '最終日',
    leaveHint: '出欠と請求書はそのまま残ります。',
    stay: '受講を続ける',
    joins: '{{date}}から受講',
    leaves: '{{date}}まで',
    openStudent: '生徒を開く',
  },
  rate: {
    change: '料金・月謝を変更',
    mode: '料金の種類',
    modes: {
      class_price: 'クラスの料金',
      own_price: '個別料金',
      free: '無料',
      monthly_fee: '月謝',
    },
    hints: {
      class_price: '1回ごとに回数券を使うか、{{amount}}を請求します。',
      own_price: '1回ごとに回数券を使うか、この料金を請求します。',
      free: '料金はかからず、回数券も使いません。',
      monthly_fee: '1か月分の定額です。その月の下書きを送るときに追加されます。',
    },
    fee: '月謝の金額',
    startMonth: '適用開始月',
    startHint: '出欠記録済みの回と請求済みの月謝は変わりません。',
    scheduled: '{{month}}から：{{rate}}',
  },
};

export const classesErrors: Translation<typeof en.classesErrors> = {
  classHasHistory: '出欠・月謝・回数券の記録があるため、このクラスは削除できません。',
  monthBilledPerSession: 'すでに1回ごとに精算したレッスンがあります。月謝は{{date}}以降に開始できます。',
  monthBilledByFee: 'その月はすでに月謝の対象です。{{date}}以降に変更できます。',
};

export const classesConsequences: Translation<typeof en.classesConsequences> = {
  classArchived: '記録は残り、いつでも元に戻せます。',
  classSessionsRemoved_other: '今後の{{count}}回が予定から外れます。',
  classDeleted: '{{name}}と、そのすべてのレッスンとメモが削除されます。元に戻せません。',
};
