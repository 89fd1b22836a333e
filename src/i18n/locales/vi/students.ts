import type { Translation } from '../../translation';
import type * as en from '../en/students';

export const students: Translation<typeof en.students> = {
  list: {
    title: 'Học sinh',
    add: 'Thêm học sinh',
    import: 'Nhập từ bảng tính',
    search: 'Tên, phụ huynh, điện thoại, email',
    filters: {
      active: 'Tất cả',
      owing: 'Còn nợ',
      archived: 'Đã lưu trữ',
    },
    empty: {
      active: {
        title: 'Chưa có học sinh',
        hint: 'Thêm những học sinh bạn đang dạy.',
      },
      owing: {
        title: 'Không ai còn nợ',
        hint: 'Học sinh còn nợ học phí sẽ hiện ở đây.',
      },
      archived: {
        title: 'Chưa lưu trữ ai',
        hint: 'Học sinh bạn lưu trữ sẽ hiện ở đây.',
      },
    },
  },
  editor: {
    createTitle: 'Học sinh mới',
    editTitle: 'Sửa hồ sơ học sinh',
    contactSection: 'Liên hệ',
    guardianName: 'Phụ huynh',
    guardianHint: 'Phiếu học phí sẽ ghi tên người này.',
  },
  account: {
    balance: 'Số dư',
    owing: 'Còn nợ',
    inCredit: 'Còn dư',
    settled: 'Không nợ',
    uninvoiced: '{{amount}} chưa gửi phiếu',
    openingDebt: 'Gồm {{amount}} nợ từ trước khi dùng Chalkbook',
    recordPayment: 'Thu tiền',
    createInvoice: 'Lập phiếu học phí',
    refund: 'Hoàn tiền dư',
    shareStatement: 'Gửi bảng kê',
    statement: 'Bảng kê',
  },
  detail: {
    packages: 'Gói',
    showAll: 'Xem tất cả',
    morePackages_other: 'và {{count}} gói nữa',
    classes: 'Lớp',
    noClasses: 'Chưa học lớp nào.',
    joinClass: 'Chọn lớp',
    noContacts: 'Chưa có số điện thoại hay email.',
    addContacts: 'Thêm thông tin liên hệ',
    noNotes: 'Ghi trình độ, mục tiêu hay lịch thi ở đây.',
    addNotes: 'Thêm ghi chú',
    archivedHint: 'Đã ẩn khỏi danh sách. Lịch sử và số dư vẫn được giữ.',
    tabs: {
      attendance: 'Điểm danh',
      profile: 'Hồ sơ',
      invoices: 'Phiếu',
      payments: 'Khoản thu',
      absences: 'Nghỉ học',
      notes: 'Ghi chú',
    },
    empty: {
      attendance: 'Buổi học sẽ hiện ở đây sau khi điểm danh.',
      invoices: 'Chưa có phiếu học phí.',
      payments: 'Chưa thu khoản nào.',
      absences: 'Chưa có buổi nghỉ có phép.',
    },
  },
  removal: {
    archiveTitle: 'Lưu trữ {{name}}?',
    archived: 'Đã lưu trữ {{name}}',
    restored: '{{name}} đã trở lại danh sách',
    deleteTitle: 'Xoá {{name}}?',
    deleted: 'Đã xoá {{name}}',
    blockedTitle: 'Lưu trữ thay vì xoá?',
    blockedHint:
      'Khi lưu trữ, học sinh rời các lớp và được ẩn khỏi danh sách. Lịch sử và số dư vẫn được giữ.',
  },
  opening: {
    title: 'Số dư ban đầu',
    summary: 'Số buổi và tiền từ trước khi dùng Chalkbook',
    hint: 'Tình hình trước khi dùng Chalkbook. Chỉ tính là thu nhập khi bạn ghi khoản thu.',
    sessionCount: 'Số buổi đã đóng tiền trước',
    balanceKind: 'Số dư lúc bắt đầu',
    kinds: {
      debt: 'Còn nợ',
      credit: 'Còn dư',
    },
  },
};
