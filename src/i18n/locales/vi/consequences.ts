import type { Translation } from '../../translation';
import type * as en from '../en/consequences';

export const consequences: Translation<typeof en.consequences> = {
  marksReversed_other: '{{count}} lượt điểm danh sẽ bị xoá, cùng với buổi đã trừ, phí và buổi nghỉ.',
  chargesWaived_other: '{{count}} buổi trị giá {{amount}} sẽ không tính phí.',
  lessonsRebilled_other: '{{count}} buổi đã dùng trong gói sẽ chuyển sang gói khác hoặc tính vào phiếu nháp.',
  invoiceVoided: 'Phiếu {{number}} ({{amount}}) sẽ bị huỷ và các gói trong phiếu bị thu hồi.',
  paymentsReleased: '{{amount}} đã đóng sẽ trừ vào phiếu khác hoặc thành tiền dư.',
  draftDeleted: 'Bản nháp {{amount}} này sẽ bị xoá và các gói trong đó bị thu hồi.',
  invoiceReplaced:
    'Buổi này ({{amount}}) đã nằm trong phiếu của {{name}}. Phiếu {{number}} sẽ bị huỷ và thay bằng phiếu không có buổi này.',
  makeupKept: '{{name}} đã được điểm danh ở buổi học bù. Buổi đó được giữ lại như buổi học thêm.',
};
