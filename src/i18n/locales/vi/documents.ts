import type { Translation } from '../../translation';
import type * as en from '../en/documents';

export const documents: Translation<typeof en.documents> = {
  addressee: '{{name}}',
  forStudent: 'Học sinh: {{name}}',
  logo: 'Logo',
  billingPolicy: 'Quy định học phí',
  diaryPolicy: 'Quy định nghỉ và học bù',
  columns: {
    description: 'Nội dung',
    quantity: 'SL',
    unitPrice: 'Đơn giá',
    amount: 'Số tiền',
    balance: 'Số dư',
  },
  line: {
    monthlyFee: 'Học phí theo tháng',
    package_other: 'Gói {{count}} buổi',
    prepaidSession: 'Buổi lẻ',
  },
  totals: {
    subtotal: 'Tạm tính',
    discount: 'Giảm giá',
    total: 'Tổng cộng',
    paid: 'Đã đóng',
    due: 'Cần đóng',
    credit: 'Trừ tiền dư',
    combinedDue: 'Cần đóng cho cả {{total}} phiếu',
    earlierUnpaid: 'Kỳ trước chưa đóng (tính riêng)',
  },
  payment: {
    scan: 'Quét mã để thanh toán',
    title: 'Thông tin thanh toán',
    qrCode: 'Mã QR thanh toán',
    reference: 'Nội dung chuyển khoản: {{number}}',
    iban: 'IBAN {{iban}}',
    bic: 'BIC {{bic}}',
    accountNumber: 'Số tài khoản: {{number}}',
    missingQr: 'Hãy thêm mã QR thanh toán trong Cài đặt, mục Thương hiệu.',
  },
  invoice: {
    title: 'Phiếu học phí',
    billedTo: 'Kính gửi',
    issueDate: 'Ngày lập',
    dueDate: 'Hạn đóng',
    voidNotice: 'Phiếu này đã bị huỷ. Vui lòng không thanh toán.',
    replaces: 'Phiếu này thay thế phiếu {{number}}.',
  },
  receipt: {
    payment: {
      title: 'Phiếu thu',
      party: 'Người nộp',
      date: 'Ngày thu',
      purpose: 'Học phí',
      total: 'Đã thu',
    },
    refund: {
      title: 'Phiếu hoàn tiền',
      party: 'Người nhận',
      date: 'Ngày hoàn',
      purpose: 'Hoàn tiền dư',
      total: 'Đã hoàn',
    },
    method: 'Hình thức',
    purposeColumn: 'Nội dung',
    paidInFull: 'Đã thu đủ học phí. Xin cảm ơn.',
  },
  statement: {
    title: 'Bảng kê học phí',
    preparedFor: 'Kính gửi',
    startDate: 'Từ ngày',
    endDate: 'Đến ngày',
    openingBalance: 'Số dư đầu kỳ',
    closingBalance: 'Số dư cuối kỳ',
    entries: {
      payment: 'Đã đóng',
      refund: 'Hoàn tiền',
    },
    totals: {
      invoice: 'Học phí',
      payment: 'Đã đóng',
      refund: 'Hoàn tiền',
    },
    signNote: 'Số dư âm là số tiền còn phải đóng. Số dư dương là tiền đã đóng dư.',
  },
  text: {
    greeting: 'Kính gửi {{name}},',
    field: '{{label}}: {{value}}',
    closing: 'Xin cảm ơn,',
  },
  reminder: {
    overdue:
      'Xin phép nhắc gia đình: phiếu học phí {{number}} của học sinh {{name}} đã đến hạn ngày {{date}}, hiện còn {{amount}} chưa đóng.',
    upcoming:
      'Xin phép nhắc gia đình: phiếu học phí {{number}} của học sinh {{name}} có hạn đóng ngày {{date}}, số tiền cần đóng là {{amount}}.',
    alreadyPaid: 'Nếu gia đình đã đóng, xin vui lòng bỏ qua tin nhắn này.',
  },
  sample: {
    title: 'Mẫu',
    guardianName: 'Trần Thị Lan',
    studentName: 'Lê Văn An',
    className: 'Toán',
    itemName: 'Sách bài tập',
  },
};
