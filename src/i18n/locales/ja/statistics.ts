import type { Translation } from '../../translation';
import type * as en from '../en/statistics';

export const statistics: Translation<typeof en.statistics> = {
  title: '統計',
  units: {
    month: '月',
    quarter: '四半期',
    year: '年',
    custom: '期間指定',
  },
  quarterTitle: '{{year}}年 第{{quarter}}四半期',
  yearTitle: '{{year}}年',
  previousPeriod: '前の期間',
  nextPeriod: '次の期間',
  range: {
    title: '期間を選択',
    startDate: '開始日',
    endDate: '終了日',
    submit: '統計を表示',
    presets: {
      thisMonth: '今月',
      lastMonth: '先月',
      lastSixMonths: '6か月',
      thisYear: '今年',
      lastYear: '昨年',
    },
  },
  net: '収支',
  income: '収入',
  expenses: '経費',
  comparison: '{{period}}との比較',
  noChange: '変化なし',
  noMoney: 'この期間の入金と経費はありません。',
  moneyChart: '収入と経費のグラフ',
  showFigures: '数値を表示',
  sessions: {
    title: '週ごとのレッスン数',
    average: '平均{{average}}回',
    held_other: '実施 {{count}}回',
    empty: 'この期間のレッスンはありません。',
    showWeeks: '週ごとに表示',
  },
  attendance: {
    title: '出席率',
    rate: '{{percent}}%',
    attended: '出席・遅刻 {{number}}',
    excused: '連絡欠席 {{number}}',
    unexcused: '無断欠席 {{number}}',
    empty: 'この期間の記録はありません。',
  },
  categories: {
    title: 'カテゴリ別の経費',
    empty: 'この期間の経費はありません。',
  },
  quarterLabel: '{{year}}年Q{{quarter}}',
  figuresTitle: '収入・経費・収支',
};
