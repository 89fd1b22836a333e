import type { Translation } from '../../translation';
import type * as en from '../en/dashboard';

export const dashboard: Translation<typeof en.dashboard> = {
  greeting: 'こんにちは、{{name}}',
  empty: {
    title: 'まっさらなノート',
    hint: 'その日のレッスンがここに表示されます。',
    createClass: '最初のクラスを作成',
    addStudent: '生徒を追加',
  },
  add: {
    session: '単発レッスン',
    student: '新しい生徒',
    class: '新しいクラス',
    payment: '入金を記録',
    package: '回数券を販売',
    expense: '新しい経費',
  },
  hero: {
    current: 'レッスン中 · {{time}}まで',
    ended: '{{time}}に終了',
    next: '次のレッスン',
    tomorrow: '明日',
    allPresent: '全員出席',
    restPresent: '残り全員出席',
    marked_other: '{{count}}人を出席にしました',
    deducted_other: '回数券を{{count}}回使用',
    charged: '{{amount}}を請求予定',
    undone: '出欠を取り消しました',
  },
  today: {
    empty: '今日のレッスンはありません。',
  },
  plans: {
    title: '今日の計画',
  },
  seeAll: 'すべて見る',
  attention: {
    title: '要対応',
    seeAll: '全{{total}}件を見る',
    itemCount_other: '{{count}}件',
    empty: {
      title: 'すべて対応済みです',
      hint: '今、対応が必要なものはありません。',
    },
    kinds: {
      overdue: '期限超過',
      unmarked: '出欠未記録',
      exhaustedPackage: '残り回数なし',
      billing: '未請求',
      dueSoon: '期限間近',
      endingPackage: '回数券の終了間近',
      absence: '振替',
      owing: '未納',
      backup: 'バックアップ',
    },
    groups: {
      overdue: 'お支払期限を過ぎた生徒が{{total}}人',
      unmarked: '出欠未記録のレッスンが{{total}}件',
      exhaustedPackage: '残り回数のない生徒が{{total}}人',
      dueSoon: '期限間近のお支払いが{{total}}件',
      endingPackage: '終了間近の回数券が{{total}}件',
      absence: '振替が必要な欠席が{{total}}件',
      owing: '未納の生徒が{{total}}人',
    },
    debt: {
      title: '{{name}}さん 未納 {{amount}}',
      invoiceCount: '請求書{{total}}件',
      opening: '開始時の残高',
      overdue_other: '{{count}}日超過',
      dueToday: '本日期限',
      due: '{{date}}まで',
    },
    unmarked: '{{name}}の出欠が未記録',
    package: {
      exhausted: '{{name}}さん 残り0回',
      low_other: '{{name}}さん 残り{{count}}回',
      expiring: '{{name}}さんの回数券が期限間近',
      validUntil: '{{date}}まで有効',
      renew: '次の回数券を販売',
      dismiss: '{{name}}さんのお知らせを非表示',
      dismissed: '次の回数券まで非表示にしました',
    },
    absence: {
      title: '{{name}}さんの振替が未定',
      past: '{{date}}の{{name}}を欠席',
      future: '{{date}}の{{name}}を欠席予定',
    },
    billing: {
      title: '{{month}}分を請求できます',
      hint: '下書きを確認して送る',
    },
    backup: {
      title: 'バックアップしましょう',
      hint: '最近の変更はこの端末にしかありません',
    },
  },
};
