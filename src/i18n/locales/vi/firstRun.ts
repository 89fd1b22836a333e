import type { Translation } from '../../translation';
import type * as en from '../en/firstRun';

export const firstRun: Translation<typeof en.firstRun> = {
  welcome: 'Chào mừng đến với Chalkbook',
  tagline: 'Lớp học, điểm danh và học phí. Không cần tài khoản, mọi thứ nằm trên máy bạn.',
  language: 'Ngôn ngữ',
  businessTitle: 'Đặt tên cho sổ của bạn',
  businessHint: 'Bạn có thể đổi sau trong Cài đặt.',
  businessName: 'Tên cơ sở',
  businessNameHint: 'Tên trung tâm hoặc tên của bạn. Phụ huynh sẽ thấy tên này trên phiếu học phí.',
  currency: 'Tiền tệ',
  start: 'Bắt đầu',
  defaultBillingPolicy:
    'Vui lòng đóng học phí trước hạn ghi trên phiếu. Gói buổi học dùng được đến hết hạn sử dụng. Tiền dư được trừ vào phiếu tiếp theo.',
  defaultDiaryPolicy:
    'Nếu cần nghỉ, vui lòng báo trước để được xếp buổi học bù. Buổi vắng không phép vẫn tính học phí. Buổi do giáo viên huỷ không tính phí.',
  currencies: {
    EUR: 'Euro',
    USD: 'Đô la Mỹ',
    GBP: 'Bảng Anh',
    VND: 'Đồng Việt Nam',
    JPY: 'Yên Nhật',
    KRW: 'Won Hàn Quốc',
    MXN: 'Peso Mexico',
    ARS: 'Peso Argentina',
    CLP: 'Peso Chile',
    COP: 'Peso Colombia',
    PEN: 'Sol Peru',
    CAD: 'Đô la Canada',
    AUD: 'Đô la Úc',
  },
  more: {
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
  },
};
