import type { Translation } from '../../translation';
import type * as en from '../en/monthEnd';

export const monthEnd: Translation<typeof en.monthEnd> = {
  title: '下書きを送付',
  previousMonth: '前の月',
  nextMonth: '次の月',
  toSend: '未送付',
  sent: '送付済み',
  allSent: 'すべて送付済み',
  progress_other: '{{count}}家庭中{{sent}}家庭に送付済み',
  position: '{{total}}家庭中{{position}}番目',
  laterLines_other: '翌月以降の{{count}}件は次の下書きへ',
  start: '送付を始める',
  resume: '送付を続ける',
  skip: 'スキップ',
  stop: '中断する',
  unmarked: {
    title_other: '出欠未記録のレッスンが{{count}}件あります',
    message: '請求漏れを防ぐため、先に出欠をとってください。',
  },
  unbilled: {
    message: '{{month}}の月謝がまだ請求されていません。',
    action: 'その月を確認',
  },
  fees: {
    add_other: '月謝{{count}}件を追加',
    added_other: '月謝{{count}}件を追加しました',
    waive: '{{month}}の月謝は請求しない',
    waiveConfirm: '請求しない',
  },
  empty: {
    title: '送付するものはありません',
    hint: 'この月の下書きや月謝はありません。',
  },
};
