import type { Translation } from '../../translation';
import type * as en from '../en/payments';

export const payments: Translation<typeof en.payments> = {
  kinds: {
    payment: 'Khoản thu',
    refund: 'Hoàn tiền',
  },
  method: 'Hình thức',
  invoice: 'Cho phiếu',
  noInvoice: 'Trừ nợ cũ trước',
  note: 'Ghi chú',
  receipt: 'Phiếu thu',
  payment: {
    createTitle: 'Thu tiền',
    saved: 'Đã thu {{amount}}',
    deleteTitle: 'Xoá khoản thu này?',
    deleteMessage: 'Khoản này sẽ không còn tính vào thu nhập, và phần học phí tương ứng trở lại thành nợ.',
    deleted: 'Đã xoá khoản thu',
  },
  refund: {
    createTitle: 'Hoàn tiền',
    saved: 'Đã hoàn {{amount}}',
    deleteTitle: 'Xoá khoản hoàn tiền này?',
    deleteMessage: 'Số tiền được cộng lại vào số dư của học sinh và thu nhập của bạn.',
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
