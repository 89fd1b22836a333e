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
};
