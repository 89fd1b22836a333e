import type { Translation } from '../../translation';
import type * as en from '../en/invoices';

export const invoices: Translation<typeof en.invoices> = {
  draftTitle: 'Phiếu nháp',
  row: {
    noLines: 'Chưa có khoản nào',
    paid: 'đã đóng {{amount}}',
    due: 'hạn {{date}}',
    monthlyFee: 'Học phí tháng {{name}}',
  },
  issueDate: 'Ngày lập',
  dueDate: 'Hạn đóng',
  lines: 'Các khoản',
  lineKinds: {
    package: 'Gói',
    prepaid_session: 'Buổi lẻ',
    session: 'Buổi đã học',
    monthly_fee: 'Học phí tháng',
    custom: 'Khoản khác',
  },
  list: {
    add: 'Tạo phiếu học phí',
    search: 'Học sinh hoặc số phiếu',
    closeSearch: 'Đóng tìm kiếm',
    outstanding: 'Chưa thu',
    drafts: 'Phiếu nháp',
    emptyTitle: 'Chưa có phiếu học phí',
    emptyHint: 'Buổi đã điểm danh và gói đã bán sẽ được gom vào phiếu nháp ở đây.',
    emptyStatuses: {
      draft: 'Không có phiếu nháp nào chờ gửi.',
      issued: 'Không có phiếu nào chưa đóng.',
      partially_paid: 'Không có phiếu nào đóng một phần.',
      paid: 'Chưa có phiếu nào đóng đủ.',
      void: 'Không có phiếu nào bị huỷ.',
    },
  },
  sent: {
    title: 'Bạn đã gửi chưa?',
    message: 'Sau khi gửi, phiếu được tính vào số dư và các khoản được chốt.',
    yes: 'Đã gửi',
    no: 'Chưa gửi',
  },
  actions: {
    sharePdf: 'Chia sẻ PDF',
    shareText: 'Chia sẻ dạng tin nhắn',
    print: 'In',
    markSent: 'Đánh dấu đã gửi',
    remind: 'Gửi lời nhắc',
    showQr: 'Hiện mã QR thanh toán',
    editTerms: 'Hạn đóng và ghi chú',
    correct: 'Điều chỉnh phiếu',
    void: 'Huỷ phiếu',
    deleteDraft: 'Xoá phiếu nháp',
  },
  detail: {
    payments: 'Các lần đóng',
    issued: 'Đã đánh dấu là đã gửi',
    voidTitle: 'Huỷ phiếu này?',
    voided: 'Đã huỷ phiếu',
    deleteTitle: 'Xoá phiếu nháp này?',
    deleted: 'Đã xoá phiếu nháp',
    overdue_other: 'Đã quá hạn {{count}} ngày.',
    replaced: 'Phiếu này đã được thay bằng phiếu điều chỉnh.',
    replaces: 'Phiếu này điều chỉnh một phiếu trước đó.',
    openInvoice: 'Mở {{number}}',
  },
  editor: {
    editTitle: 'Sửa phiếu nháp',
    noLines: 'Thêm gói, buổi lẻ hoặc khoản khác.',
    addLine: 'Thêm khoản',
    removeLine: 'Gỡ khoản này',
    lineHints: {
      package: 'Dùng được ngay sau khi lưu',
      prepaid_session: 'Đóng trước, không tính lại khi điểm danh',
      custom: 'Sách, lệ phí thi hoặc khoản khác',
    },
    template: 'Gói',
    description: 'Nội dung',
    quantity: 'Số lượng',
    sessionCount: 'Số buổi mỗi gói',
    coverLessons_other: 'Dùng gói cho {{count}} buổi đã tính phí',
    whenSent: 'Khi gửi',
    afterDays_other: 'Sau {{count}} ngày',
    notesHint: 'Được in trên phiếu.',
    correctionNotice:
      'Khi lưu, {{number}} bị huỷ và được thay bằng phiếu mới, giữ nguyên tiền đã đóng và các gói.',
    corrected: {
      title: 'Gửi phiếu đã điều chỉnh?',
      message: 'Gia đình vẫn đang giữ phiếu cũ đã bị huỷ.',
      later: 'Để sau',
    },
  },
};

export const invoicesErrors: Translation<typeof en.invoicesErrors> = {};

export const invoicesConsequences: Translation<typeof en.invoicesConsequences> = {};
