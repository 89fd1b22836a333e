import type { Translation } from '../../translation';
import type * as en from '../en/errors';

export const errors: Translation<typeof en.errors> = {
  required: 'Cần điền mục này.',
  invalidValue: 'Hãy kiểm tra lại giá trị này.',
  nameTooLong: 'Tối đa 120 ký tự.',
  textTooLong: 'Tối đa 10.000 ký tự.',
  invalidPhone: 'Nhập số điện thoại từ 6 đến 15 chữ số.',
  invalidEmail: 'Nhập địa chỉ dạng ten@example.com.',
  invalidAmount: 'Nhập số tiền từ 0 đến 9.999.999.999, không có nhiều số lẻ hơn loại tiền đang dùng.',
  amountIsZero: 'Nhập số tiền lớn hơn 0.',
  invalidDuration: 'Nhập từ 15 đến 480 phút.',
  invalidSessionCount: 'Nhập từ 1 đến 200 buổi.',
  invalidQuantity: 'Nhập số lượng từ 1 đến 999.',
  invalidValidity: 'Nhập từ 1 đến 3.650 ngày hoặc để trống.',
  invalidDate: 'Chọn ngày trong khoảng năm 2000 đến 2100.',
  endBeforeStart: 'Ngày kết thúc không thể trước ngày bắt đầu.',
  dueBeforeIssue: 'Hạn đóng không thể trước ngày lập phiếu.',
  recordNotFound: 'Mục này đã bị xoá.',
  storageFailed:
    'Không dùng được bộ nhớ máy nên chưa có gì thay đổi. Hãy kiểm tra dung lượng trống rồi thử lại.',
  databaseTooNew: 'Sổ của bạn được lưu bằng phiên bản Chalkbook mới hơn. Hãy cập nhật ứng dụng để mở.',
  linkFailed: 'Máy không có ứng dụng nào mở được.',
  shareFailed: 'Không chia sẻ được. Chưa có gì được gửi.',
  printFailed: 'Không in được.',
  totalTooLarge: 'Một phiếu không thể vượt quá 9.999.999.999.',
  invoiceEmpty: 'Hãy thêm một khoản vào phiếu trước.',
  invoiceVoid: 'Phiếu này đã bị huỷ.',
  invoiceNotDraft: 'Phiếu này không còn là phiếu nháp. Hãy chọn “Điều chỉnh phiếu” để sửa các khoản.',
  invoiceNotIssued: 'Chỉ điều chỉnh được phiếu đã gửi.',
  invoiceNumbered: 'Phiếu đã có số chỉ có thể huỷ, không thể xoá.',
  invoiceNotNumbered: 'Phiếu nháp này chưa có số. Hãy xoá thay vì huỷ.',
  refundExceedsCredit: 'Chỉ có thể hoàn tối đa {{amount}} tiền dư.',
  refundsExceedPayments: 'Tiền hoàn sẽ vượt quá tiền đã thu. Hãy sửa khoản hoàn trước.',
  sessionCancelled: 'Buổi học đã huỷ. Hãy khôi phục để điểm danh.',
  studentNotOnRoster: 'Học sinh đó không còn trong buổi này.',
  makeupNotReinstatable: 'Hãy xếp lại buổi học bù từ buổi nghỉ.',
  makeupAlreadyMarked: 'Buổi học bù đã điểm danh. Hãy xoá điểm danh đó trước.',
  makeupUnavailable: 'Buổi học bù đó đã bị huỷ.',
  studentAlreadyInMakeup: 'Học sinh này đã có trong buổi học bù đó.',

  backupEmpty: 'Tệp này trống. Hãy xuất lại bản sao lưu rồi chọn tệp mới.',
  backupForeign: 'Tệp này không phải bản sao lưu Chalkbook. Hãy chọn tệp được tạo bằng “Sao lưu và xuất”.',
  backupTooNew:
    'Bản sao lưu này được tạo bằng phiên bản Chalkbook mới hơn. Hãy cập nhật ứng dụng để khôi phục.',
  backupIncomplete: 'Bản sao lưu bị thiếu một phần. Có thể tệp chưa được sao chép hoặc tải xong.',
  backupCorrupt: 'Bản sao lưu bị hỏng, không đọc được. Hãy thử bản khác.',
  backupDuplicateRecord: 'Bản sao lưu bị hỏng: có mục bị trùng. Hãy thử bản khác.',
  backupMissingRecord:
    'Bản sao lưu bị hỏng: có nhắc đến học sinh hoặc mục không có trong tệp. Hãy thử bản khác.',
  backupInconsistent:
    'Bản sao lưu bị hỏng: điểm danh, phiếu học phí và khoản thu không khớp nhau. Hãy thử bản khác.',
  backupInvalidImage: 'Bản sao lưu bị hỏng: có hình ảnh không hợp lệ. Hãy thử bản khác.',
  backupTooLarge: 'Tệp này lớn hơn 2 GB, vượt quá mọi bản sao lưu Chalkbook.',
  backupSizeExceeded: 'Bản sao lưu sẽ vượt quá 2 GB. Hãy gỡ bớt ảnh biên lai cũ rồi thử lại.',
  backupNotVerified:
    'Bản sao lưu mới không qua bước kiểm tra nên không được giữ. Các bản trước vẫn còn nguyên.',
  backupInterrupted: 'Sổ liên tục thay đổi trong lúc sao lưu. Hãy thử lại.',
  backupUnreadable: 'Không mở được tệp này. Hãy lưu tệp vào máy trước rồi chọn lại.',
  backupFileMissing: 'Tệp của bản sao lưu này không còn trên máy.',

  sessionNeedsStudent: 'Chọn ít nhất một học sinh.',
  markedSessionMoved: 'Buổi đã điểm danh không thể đổi ngày. Hãy xoá điểm danh trước.',
  markedSessionRepriced: 'Buổi đã điểm danh không thể đổi học phí. Hãy xoá điểm danh trước.',
  markedStudentRemoved: '{{name}} đã được điểm danh. Hãy xoá điểm danh trước.',
  markedSessionDeleted: 'Không thể xoá buổi đã điểm danh. Hãy huỷ buổi trước.',
  recurringSessionDeleted: 'Buổi hằng tuần chỉ có thể huỷ, không thể xoá.',

  classHasHistory: 'Lớp này đã có điểm danh, học phí hoặc gói nên không thể xoá.',
  monthBilledPerSession:
    'Đã có buổi được tính phí riêng. Hãy áp dụng học phí tháng từ {{date}} trở đi, hoặc xoá điểm danh các buổi đó trước.',
  monthBilledByFee: 'Tháng đó đã tính học phí theo tháng. Thay đổi có thể áp dụng từ {{date}} trở đi.',

  receiptNeedsPaidInvoice: 'Phiếu này chưa đóng đủ. Mỗi lần đóng tiền đều có phiếu thu riêng.',
  reminderNeedsAmountDue: 'Phiếu này không còn khoản nào phải đóng.',
  brandingImageUnreadable: 'Không đọc được logo hoặc ảnh QR. Hãy chọn lại trong Cài đặt, mục Thương hiệu.',

  photoAccessDenied: 'Chalkbook chưa được phép xem ảnh. Hãy cấp quyền trong cài đặt điện thoại để thêm ảnh.',
  imagePickFailed: 'Không thêm được ảnh này. Hãy thử ảnh khác và kiểm tra dung lượng trống.',

  siblingRequired: 'Hãy chọn một học sinh khác làm anh chị em.',

  expiryTooEarly: 'Chọn từ {{date}} trở đi. Đó là ngày mua hoặc ngày dùng gói gần nhất.',

  planDateRequired: 'Cần chọn ngày để đặt giờ hoặc lời nhắc.',

  notificationsFailed: 'Không mở được cài đặt thông báo.',

  invalidPaymentTerm: 'Nhập từ 0 đến 365 ngày.',
  invalidInvoiceNumber: 'Nhập số từ 1 đến 99.999.999, chỉ gồm chữ số.',
  invoiceNumberTooLow: 'Số phiếu chỉ có thể tăng. Nhập từ {{number}} trở lên.',
  invalidIban: 'Số IBAN không hợp lệ. Hãy kiểm tra lại.',
  ibanOutsideSepa: 'IBAN này không thuộc khu vực SEPA. Hãy dùng ảnh QR của bạn.',
  invalidBic: 'Nhập mã BIC gồm 8 hoặc 11 ký tự, hoặc để trống.',
  invalidBankAccountNumber: 'Nhập số tài khoản gồm 4 đến 19 chữ số hoặc chữ cái.',
  accountHolderTooLong: 'Tối đa 70 ký tự.',

  csvFileTooLarge: 'Tệp lớn hơn 5 MB. Hãy chia danh sách thành các tệp nhỏ hơn.',
  csvTooManyRows: 'Tệp có hơn 5.000 dòng. Hãy chia danh sách thành các tệp nhỏ hơn.',
  csvNotUtf8:
    'Đây không phải tệp CSV UTF-8. Trong Excel, vào File, Save As và chọn kiểu “CSV UTF-8”, rồi chọn lại tệp vừa lưu.',
  csvEmpty: 'Tệp này không có học sinh nào.',
  csvReadFailed: 'Không mở được tệp. Hãy lưu một bản vào máy rồi thử lại.',

  studentHasDebt: '{{name}} còn nợ {{amount}} nên chưa thể xoá.',
  studentHasCredit: '{{name}} còn dư {{amount}}. Hãy hoàn tiền trước khi xoá.',
  studentHasDraft: '{{name}} còn phiếu nháp. Hãy thu tiền hoặc xoá phiếu đó trước.',

  teacherHasTaught: '{{name}} đã dạy một số buổi nên chỉ có thể lưu trữ, không thể xoá.',
  teacherPayIsZero: 'Tháng này không có thù lao để ghi.',
};
