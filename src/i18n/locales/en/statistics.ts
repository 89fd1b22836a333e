export const statistics = {
  title: 'Statistics',
  units: {
    month: 'Month',
    quarter: 'Quarter',
    year: 'Year',
    custom: 'Custom',
  },
  quarterTitle: 'Q{{quarter}} {{year}}',
  yearTitle: '{{year}}',
  previousPeriod: 'Previous period',
  nextPeriod: 'Next period',
  range: {
    title: 'Choose the dates',
    startDate: 'From',
    endDate: 'To',
    submit: 'Show statistics',
    presets: {
      thisMonth: 'This month',
      lastMonth: 'Last month',
      lastSixMonths: 'Last 6 months',
      thisYear: 'This year',
      lastYear: 'Last year',
    },
  },
  net: 'Net',
  income: 'Income',
  expenses: 'Expenses',
  comparison: 'Change from {{period}}',
  noChange: 'No change',
  noMoney: 'No payments or expenses in this period.',
  moneyChart: 'Chart of income and expenses',
  showFigures: 'Show figures',
  sessions: {
    title: 'Sessions per week',
    average: '{{average}} on average',
    held_one: '{{count}} session held',
    held_other: '{{count}} sessions held',
    empty: 'No sessions were held in this period.',
    showWeeks: 'Show weeks',
  },
  attendance: {
    title: 'Attendance',
    rate: '{{percent}}%',
    attended: '{{number}} present or late',
    excused: '{{number}} excused',
    unexcused: '{{number}} no-show',
    empty: 'No attendance was taken in this period.',
  },
  categories: {
    title: 'Expenses by category',
    empty: 'No expenses in this period.',
  },
  quarterLabel: 'Q{{quarter}} ’{{year}}',
  figuresTitle: 'Income, expenses and net',
} as const;

export const statisticsErrors = {} as const;

export const statisticsConsequences = {} as const;
