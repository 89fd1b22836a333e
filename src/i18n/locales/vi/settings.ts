import type { Translation } from '../../translation';
import type * as en from '../en/settings';

export const settings: Translation<typeof en.settings> = {
  title: 'Cài đặt',
  notSet: 'Chưa đặt',
  sections: {
    business: 'Cơ sở của bạn',
    invoices: 'Phiếu học phí',
    app: 'Máy này',
    data: 'Quyền riêng tư và dữ liệu',
  },
  privacyNote:
    'Mọi dữ liệu nằm trên máy này. Không cần tài khoản, và dữ liệu chỉ được gửi đi khi bạn chia sẻ.',
  text: {
    businessName: {
      title: 'Tên cơ sở',
      label: 'Tên',
      hint: 'Hiện trên các phiếu bạn chia sẻ.',
    },
    displayName: {
      title: 'Tên hiển thị',
      label: 'Tên mà phụ huynh thường gọi bạn',
      hint: 'Dùng ở đầu phiếu và cuối tin nhắn. Nếu để trống, tên cơ sở sẽ được dùng.',
    },
    contactDetails: {
      title: 'Thông tin liên hệ',
      label: 'Điện thoại, email hoặc địa chỉ',
      hint: 'In dưới tên của bạn.',
    },
    paymentDetails: {
      title: 'Thông tin thanh toán',
      label: 'Cách phụ huynh đóng học phí',
      hint: 'In cạnh mã QR và thêm vào phiếu, lời nhắc gửi dạng tin nhắn.',
    },
    billingPolicy: {
      title: 'Quy định học phí',
      label: 'Thời hạn và cách đóng học phí',
      hint: 'In ở cuối mỗi phiếu, phía trên quy định nghỉ và học bù.',
    },
    diaryPolicy: {
      title: 'Quy định nghỉ và học bù',
      label: 'Huỷ buổi, nghỉ học và học bù',
      hint: 'In ở cuối mỗi phiếu, phía dưới quy định học phí.',
    },
  },
  paymentTerm: {
    title: 'Thời hạn đóng học phí',
    label: 'Số ngày đến hạn đóng',
    hint: 'Các phiếu đã gửi giữ nguyên hạn đóng.',
    sameDay: 'Đóng trong ngày lập phiếu',
    dayCount_other: '{{count}} ngày',
  },
  invoiceNumber: {
    title: 'Số phiếu tiếp theo',
    label: 'Số',
    hint: 'Chỉ có thể tăng, để không số nào bị trùng.',
  },
  currency: {
    title: 'Tiền tệ',
    confirmTitle: 'Đổi tiền tệ sang {{currency}}?',
    confirmMessage:
      'Số tiền không được quy đổi. Chỉ ký hiệu thay đổi, kể cả trên phiếu cũ: {{before}} sẽ thành {{after}}.',
    confirm: 'Đổi tiền tệ',
  },
  language: 'Ngôn ngữ',
  theme: {
    title: 'Giao diện',
    system: 'Theo máy',
    light: 'Sáng',
    dark: 'Tối',
  },
  lock: {
    hint: 'Mật mã và sinh trắc học',
  },
  backups: {
    title: 'Sao lưu',
    hint: 'Sao lưu, khôi phục, chuyển máy',
  },
  branding: {
    title: 'Thương hiệu',
    hint: 'Tên, logo và mã QR thanh toán',
    letterhead: 'Ở đầu mỗi phiếu',
    payment: 'Nhận học phí',
    preview: 'Xem phiếu mẫu',
  },
  logo: {
    add: 'Thêm logo',
    addHint: 'Chọn ảnh từ thư viện',
    changeHint: 'Đổi hoặc xoá',
    change: 'Đổi logo',
    remove: 'Xoá logo',
  },
  account: {
    removeTitle: 'Xoá tài khoản ngân hàng?',
    removeMessage: 'Các phiếu sẽ không còn hiện tài khoản này và mã QR đi kèm.',
    title: 'Tài khoản ngân hàng',
    edit: 'Sửa tài khoản',
    remove: 'Xoá tài khoản',
    holderName: 'Chủ tài khoản',
    holderHint: 'Đúng như tên đăng ký tại ngân hàng.',
    iban: 'IBAN',
    bic: 'BIC (không bắt buộc)',
    bank: 'Ngân hàng',
    number: 'Số tài khoản',
  },
  qr: {
    sources: {
      image: 'Ảnh của tôi',
      generated: 'Tạo từ tài khoản',
    },
    imageHint: 'Dùng ảnh mã QR từ ngân hàng hoặc ví điện tử của bạn.',
    addImage: 'Thêm ảnh QR',
    changeImage: 'Đổi ảnh QR',
    removeImage: 'Xoá ảnh QR',
    schemeHints: {
      sepa: 'Mỗi phiếu có mã SEPA kèm số tiền cần đóng và số phiếu. Số IBAN cũng được in ra.',
      vietQr: 'Mỗi phiếu có mã VietQR kèm số tiền cần đóng và số phiếu. Số tài khoản cũng được in ra.',
    },
  },
};
