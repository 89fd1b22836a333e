import type { Translation } from '../../translation';
import type * as en from '../en/statistics';

export const statistics: Translation<typeof en.statistics> = {
  title: '통계',
  units: {
    month: '월별',
    quarter: '분기별',
    year: '연도별',
    custom: '기간 지정',
  },
  quarterTitle: '{{year}}년 {{quarter}}분기',
  yearTitle: '{{year}}년',
  previousPeriod: '이전 기간',
  nextPeriod: '다음 기간',
  range: {
    title: '기간 선택',
    startDate: '시작일',
    endDate: '종료일',
    submit: '통계 보기',
    presets: {
      thisMonth: '이번 달',
      lastMonth: '지난달',
      lastSixMonths: '6개월',
      thisYear: '올해',
      lastYear: '작년',
    },
  },
  net: '순수익',
  income: '수입',
  expenses: '지출',
  comparison: '{{period}} 대비',
  noChange: '변화 없음',
  noMoney: '이 기간에는 수입과 지출이 없어요.',
  moneyChart: '수입과 지출 그래프',
  showFigures: '수치 보기',
  sessions: {
    title: '주간 수업 횟수',
    average: '평균 {{average}}회',
    held_other: '총 {{count}}회 진행',
    empty: '이 기간에 진행한 수업이 없어요.',
    showWeeks: '주별로 보기',
  },
  attendance: {
    title: '출석률',
    rate: '{{percent}}%',
    attended: '출석·지각 {{number}}',
    excused: '사전 결석 {{number}}',
    unexcused: '무단 결석 {{number}}',
    empty: '이 기간에는 출석 기록이 없어요.',
  },
  categories: {
    title: '분류별 지출',
    empty: '이 기간에는 지출이 없어요.',
  },
  quarterLabel: '{{year}}년 {{quarter}}Q',
  figuresTitle: '수입·지출·순수익',
};
