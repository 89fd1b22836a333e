import type { Translation } from '../../translation';
import type * as en from '../en/payments';

export const payments: Translation<typeof en.payments> = {
  kinds: {
    payment: 'Thanh toán',
    refund: 'Hoàn tiền',
  },
  method: 'Hình thức',
  invoice: 'Cho phiếu',
  noInvoice: 'Trừ nợ cũ trước',
  note: 'Ghi chú',
  receipt: 'Phiếu thu',
  payment: {
    createTitle: 'Thu tiền',
    saved: 'Đã lưu khoản đóng {{amount}}',
    deleteTitle: 'Xoá khoản đóng này?',
    deleteMessage: 'Khoản này không còn tính là thu, và phần đã đóng trở lại thành chưa đóng.',
    deleted: 'Đã xoá khoản đóng',
  },
  refund: {
    createTitle: 'Ghi nhận hoàn tiền',
    saved: 'Đã lưu khoản hoàn {{amount}}',
    deleteTitle: 'Xoá khoản hoàn tiền này?',
    deleteMessage: 'Số tiền được cộng lại vào số dư của học sinh và khoản thu của bạn.',
    deleted: 'Đã xoá khoản hoàn tiền',
  },
  effect: {
    issuesDraft: 'Khi lưu, phiếu nháp được đánh dấu là đã gửi.',
    invoicePaid: 'Phiếu sẽ được đóng đủ.',
    invoiceOutstanding: 'Phiếu sẽ còn thiếu {{amount}}.',
    debt: '{{name}} sẽ còn nợ {{amount}}.',
    settled: 'Số dư của {{name}} sẽ về 0.',
    credit: '{{name}} sẽ dư {{amount}}.',
  },
};
