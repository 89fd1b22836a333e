import type { Translation } from '../../translation';
import type * as en from '../en/monthEnd';

export const monthEnd: Translation<typeof en.monthEnd> = {
  title: 'Gửi phiếu nháp',
  previousMonth: 'Tháng trước',
  nextMonth: 'Tháng sau',
  toSend: 'Cần gửi',
  sent: 'Đã gửi',
  allSent: 'Đã gửi hết',
  progress_other: 'Đã gửi cho {{sent}}/{{count}} gia đình',
  position: 'Gia đình {{position}}/{{total}}',
  laterLines_other: '{{count}} khoản phát sinh sau sẽ chuyển sang phiếu nháp tiếp theo',
  start: 'Bắt đầu gửi',
  resume: 'Gửi tiếp',
  skip: 'Bỏ qua',
  stop: 'Tạm dừng',
  unmarked: {
    title_other: '{{count}} buổi đã qua chưa điểm danh',
    message: 'Hãy điểm danh trước để không tính thiếu học phí.',
  },
  unbilled: {
    message: 'Học phí {{month}} chưa được lập phiếu.',
    action: 'Xem tháng đó',
  },
  fees: {
    add_other: 'Thêm {{count}} khoản học phí tháng',
    added_other: 'Đã thêm {{count}} khoản học phí tháng',
    waive: 'Không thu học phí {{month}}',
    waiveConfirm: 'Không thu',
  },
  empty: {
    title: 'Không có gì để gửi',
    hint: 'Tháng này không có phiếu nháp hay khoản học phí theo tháng nào.',
  },
};
