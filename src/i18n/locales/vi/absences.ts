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
      hint: 'Điểm danh nghỉ có phép và buổi nghỉ sẽ hiện ở đây.',
    },
    scheduled: {
      title: 'Chưa có buổi học bù nào',
      hint: 'Hãy xếp lịch từ một buổi nghỉ chưa xếp.',
    },
    history: {
      title: 'Chưa có lịch sử',
      hint: 'Các buổi nghỉ đã học bù hoặc đã đóng được lưu ở đây.',
    },
  },
  openCalendar: 'Mở lịch',
  showOpen: 'Xem buổi nghỉ chưa xếp',
  states: {
    open: 'Xếp lịch',
    scheduled: 'Đã xếp lịch',
    completed: 'Đã học bù',
    waived: 'Đã đóng',
  },
  missed: 'Nghỉ {{name}} ngày {{date}}',
  makeupOn: 'Học bù {{date}}',
  makeupMissed: 'Vắng buổi học bù {{date}}',
  schedule: 'Xếp lịch học bù',
  waive: 'Không cần học bù',
  waived: 'Đã đóng, không học bù',
  openMakeup: 'Mở buổi học bù',
  openMissed: 'Mở buổi đã nghỉ',
  reopen: 'Vẫn cho học bù',
  reopened: 'Buổi nghỉ đã được mở lại',
  leave: {
    action: 'Gỡ khỏi buổi học bù này',
    message: 'Buổi nghỉ của {{name}} sẽ được mở lại. Buổi học bù bị huỷ nếu không còn ai.',
  },
  editor: {
    submit: 'Xếp lịch',
    newSection: 'Buổi học bù mới',
    joinSection: 'Hoặc học bù chung',
    join: 'Tham gia',
    joinTitle: 'Tham gia buổi học bù này?',
    billingHint: 'Chỉ tính học phí một lần khi điểm danh, như buổi đã nghỉ.',
    scheduled: 'Đã xếp lịch học bù {{date}}',
  },
};
