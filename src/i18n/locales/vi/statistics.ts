import type { Translation } from '../../translation';
import type * as en from '../en/statistics';

export const statistics: Translation<typeof en.statistics> = {
  title: 'Thống kê',
  units: {
    month: 'Tháng',
    quarter: 'Quý',
    year: 'Năm',
    custom: 'Tuỳ chọn',
  },
  quarterTitle: 'Quý {{quarter}} năm {{year}}',
  yearTitle: 'Năm {{year}}',
  previousPeriod: 'Kỳ trước',
  nextPeriod: 'Kỳ sau',
  range: {
    title: 'Chọn khoảng thời gian',
    startDate: 'Từ ngày',
    endDate: 'Đến ngày',
    submit: 'Xem thống kê',
    presets: {
      thisMonth: 'Tháng này',
      lastMonth: 'Tháng trước',
      lastSixMonths: '6 tháng gần đây',
      thisYear: 'Năm nay',
      lastYear: 'Năm ngoái',
    },
  },
  net: 'Lãi',
  income: 'Thu',
  expenses: 'Chi',
  comparison: 'So với {{period}}',
  noChange: 'Không đổi',
  noMoney: 'Kỳ này chưa có khoản thu chi nào.',
  moneyChart: 'Biểu đồ thu chi',
  showFigures: 'Xem số liệu',
  sessions: {
    title: 'Số buổi mỗi tuần',
    average: 'Trung bình {{average}}',
    held_other: 'Đã dạy {{count}} buổi',
    empty: 'Kỳ này chưa dạy buổi nào.',
    showWeeks: 'Xem từng tuần',
  },
  attendance: {
    title: 'Chuyên cần',
    rate: '{{percent}}%',
    attended: '{{number}} lượt có mặt hoặc đi muộn',
    excused: '{{number}} có phép',
    unexcused: '{{number}} không phép',
    empty: 'Kỳ này chưa điểm danh buổi nào.',
  },
  categories: {
    title: 'Chi theo hạng mục',
    empty: 'Kỳ này chưa có khoản chi nào.',
  },
  quarterLabel: 'Q{{quarter}}/{{year}}',
  figuresTitle: 'Thu, chi và lãi',
};
