import type { Translation } from '../../translation';
import type * as en from '../en/absences';

export const absences: Translation<typeof en.absences> = {
  title: 'Nghỉ học và học bù',
  filters: {
    open: 'Chưa xếp',
    scheduled: 'Đã xếp lịch',
    history: 'Lịch sử',
  },
  empty: {
    open: {
      title: 'Không ai cần học bù',
      hint: 'Các buổi nghỉ có phép sẽ hiện ở đây sau khi bạn điểm danh.',
    },
    scheduled: {
      title: 'Không có buổi học bù sắp tới',
      hint: 'Chọn một buổi nghỉ trong mục “Chưa xếp” để xếp lịch.',
    },
    history: {
      title: 'Chưa có lịch sử',
      hint: 'Các buổi nghỉ đã học bù hoặc không cần học bù được lưu ở đây.',
    },
  },
  openCalendar: 'Mở lịch',
  showOpen: 'Xem buổi nghỉ chưa xếp',
  states: {
    open: 'Xếp lịch',
    scheduled: 'Đã xếp lịch',
    completed: 'Đã học bù',
    waived: 'Không học bù',
  },
  missed: 'Nghỉ buổi {{name}} ngày {{date}}',
  makeupOn: 'Học bù ngày {{date}}',
  makeupMissed: 'Vắng buổi học bù ngày {{date}}',
  schedule: 'Xếp lịch học bù',
  waive: 'Không cần học bù',
  waived: 'Đã chốt không học bù',
  openMakeup: 'Xem buổi học bù',
  openMissed: 'Xem buổi đã nghỉ',
  reopen: 'Vẫn cho học bù',
  reopened: 'Đã chuyển về “Chưa xếp”',
  leave: {
    confirm: 'Bỏ ra',
    action: 'Gỡ khỏi buổi học bù này',
    message: 'Buổi nghỉ của {{name}} sẽ chuyển về “Chưa xếp”. Buổi học bù sẽ bị huỷ nếu không còn ai.',
  },
  editor: {
    submit: 'Xếp lịch',
    newSection: 'Buổi học bù mới',
    joinSection: 'Hoặc ghép vào buổi có sẵn',
    join: 'Ghép',
    joinTitle: 'Ghép vào buổi học bù này?',
    billingHint: 'Học phí chỉ tính một lần khi điểm danh, theo mức của buổi đã nghỉ.',
    scheduled: 'Đã xếp học bù vào {{date}}',
  },
};
