import type { Translation } from '../../translation';
import type * as en from '../en/dashboard';

export const dashboard: Translation<typeof en.dashboard> = {
  greeting: 'Chào {{name}}',
  empty: {
    title: 'Một cuốn sổ mới',
    hint: 'Các buổi học trong ngày sẽ hiện ở đây.',
    createClass: 'Tạo lớp đầu tiên',
    addStudent: 'Thêm học sinh',
  },
  add: {
    session: 'Buổi lẻ',
    student: 'Học sinh mới',
    class: 'Lớp mới',
    payment: 'Thu tiền',
    package: 'Bán gói',
    expense: 'Khoản chi mới',
  },
  hero: {
    current: 'Đang diễn ra · đến {{time}}',
    ended: 'Đã kết thúc lúc {{time}}',
    next: 'Tiếp theo',
    tomorrow: 'Ngày mai',
    allPresent: 'Có mặt đủ',
    restPresent: 'Còn lại có mặt',
    marked_other: '{{count}} học sinh có mặt',
    deducted_other: 'trừ {{count}} buổi trong gói',
    charged: 'tính thêm {{amount}}',
    undone: 'Đã xoá điểm danh',
  },
  today: {
    empty: 'Hôm nay không có buổi học.',
  },
  plans: {
    title: 'Kế hoạch hôm nay',
  },
  seeAll: 'Xem tất cả',
  attention: {
    title: 'Cần xử lý',
    seeAll: 'Xem tất cả ({{total}})',
    itemCount_other: '{{count}} việc',
    empty: {
      title: 'Đã xong hết',
      hint: 'Hiện không có việc gì cần xử lý.',
    },
    kinds: {
      overdue: 'Quá hạn',
      unmarked: 'Chưa điểm danh',
      exhaustedPackage: 'Hết gói',
      billing: 'Cần thu',
      dueSoon: 'Sắp đến hạn',
      endingPackage: 'Gói sắp hết',
      absence: 'Học bù',
      owing: 'Chưa thu',
      backup: 'Sao lưu',
    },
    groups: {
      overdue: '{{total}} học sinh quá hạn đóng học phí',
      unmarked: '{{total}} buổi chưa điểm danh',
      exhaustedPackage: '{{total}} học sinh đã dùng hết gói',
      dueSoon: '{{total}} khoản sắp đến hạn',
      endingPackage: '{{total}} gói sắp hết',
      absence: '{{total}} buổi nghỉ cần học bù',
      owing: '{{total}} học sinh chưa đóng học phí',
    },
    debt: {
      title: '{{name}} còn nợ {{amount}}',
      invoiceCount: '{{total}} phiếu học phí',
      opening: 'Số dư ban đầu',
      overdue_other: 'quá hạn {{count}} ngày',
      dueToday: 'đến hạn hôm nay',
      due: 'hạn {{date}}',
    },
    unmarked: 'Chưa điểm danh {{name}}',
    package: {
      exhausted: '{{name}} đã dùng hết gói',
      low_other: '{{name}} còn {{count}} buổi',
      expiring: 'Gói của {{name}} sắp hết hạn',
      validUntil: 'dùng đến {{date}}',
      renew: 'Bán gói mới',
      dismiss: 'Ẩn lời nhắc về {{name}}',
      dismissed: 'Đã ẩn đến khi bán gói mới',
    },
    absence: {
      title: '{{name}} cần học bù',
      past: 'Nghỉ buổi {{name}} ngày {{date}}',
      future: 'Sẽ nghỉ buổi {{name}} ngày {{date}}',
    },
    billing: {
      title: 'Đến kỳ thu học phí {{month}}',
      hint: 'Xem lại và gửi phiếu nháp',
    },
    backup: {
      title: 'Đã đến lúc sao lưu',
      hint: 'Thay đổi gần đây chỉ có trên máy này',
    },
  },
};
