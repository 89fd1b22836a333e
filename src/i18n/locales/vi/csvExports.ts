import type { Translation } from '../../translation';
import type * as en from '../en/csvExports';

export const csvExports: Translation<typeof en.csvExports> = {
  title: 'Xuất bảng tính',
  intro: 'Tệp CSV để gửi kế toán, mở được bằng Excel, Numbers và Google Trang tính.',
  period: 'Khoảng thời gian',
  periodSection: 'Trong kỳ này',
  listSection: 'Toàn bộ',
  rowCount_other: '{{number}} dòng',
  noRows: 'Không có gì để xuất',
  kinds: {
    payments: 'Thanh toán',
    invoices: 'Phiếu học phí',
    expenses: 'Chi phí',
    attendance: 'Điểm danh',
    students: 'Danh sách học sinh',
  },
  headers: {
    date: 'Ngày',
    time: 'Giờ',
    student: 'Học sinh',
    type: 'Loại',
    method: 'Hình thức',
    invoiceNumber: 'Số phiếu',
    amount: 'Số tiền',
    currency: 'Tiền tệ',
    issueDate: 'Ngày lập',
    dueDate: 'Hạn đóng',
    discount: 'Giảm giá',
    total: 'Tổng cộng',
    paid: 'Đã thu',
    outstanding: 'Còn thiếu',
    category: 'Hạng mục',
    class: 'Lớp',
    teacher: 'Giáo viên',
    minutes: 'Số phút',
    mark: 'Điểm danh',
    name: 'Họ tên',
    guardian: 'Tên phụ huynh',
    phone: 'Số điện thoại',
    email: 'Email',
    notes: 'Ghi chú',
    status: 'Trạng thái',
    familyNumber: 'Mã gia đình',
    family: 'Gia đình',
  },
  paymentKinds: {
    payment: 'Thu tiền',
    refund: 'Hoàn tiền',
  },
  activeStatus: 'Đang học',
};

export const csvExportsErrors: Translation<typeof en.csvExportsErrors> = {};

export const csvExportsConsequences: Translation<typeof en.csvExportsConsequences> = {};
