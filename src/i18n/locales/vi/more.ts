import type { Translation } from '../../translation';
import type * as en from '../en/more';

export const more: Translation<typeof en.more> = {
  teaching: 'Giảng dạy',
  money: 'Thu chi',
  notebook: 'Sổ của bạn',
  Classes: {
    title: 'Lớp học',
    detail: 'Lịch học, học phí, danh sách',
  },
  Absences: {
    title: 'Nghỉ học và học bù',
    detail: 'Học sinh cần học bù',
  },
  Planner: {
    title: 'Kế hoạch',
    detail: 'Giáo án và lời nhắc',
  },
  Teachers: {
    title: 'Giáo viên',
    detail: 'Liên hệ, buổi dạy, thù lao',
  },
  DaysOff: {
    title: 'Ngày nghỉ',
    detail: 'Nghỉ lễ, Tết, nghỉ hè',
  },
  PackageTemplates: {
    title: 'Gói buổi học',
    detail: 'Các gói bạn bán',
  },
  Expenses: {
    title: 'Chi phí',
    detail: 'Khoản chi và biên lai',
  },
  Statistics: {
    title: 'Thống kê',
    detail: 'Thu nhập, buổi học, chuyên cần',
  },
  CsvExports: {
    title: 'Xuất cho kế toán',
    detail: 'Dữ liệu dạng bảng tính',
  },
  Backups: {
    detail: 'Cất một bản sao ở nơi khác',
  },
  Settings: {
    detail: 'Thương hiệu, quy định, ngôn ngữ, khoá',
  },
};
