import type { Translation } from '../../translation';
import type * as en from '../en/planner';

export const planner: Translation<typeof en.planner> = {
  title: 'Kế hoạch',
  add: 'Kế hoạch mới',
  filters: {
    open: 'Cần làm',
    done: 'Đã xong',
  },
  sections: {
    overdue: 'Quá hạn',
    today: 'Hôm nay',
    upcoming: 'Sắp tới',
    undated: 'Chưa có ngày',
  },
  empty: {
    open: {
      title: 'Chưa có kế hoạch',
      hint: 'Lưu giáo án và ghi chú ở đây.',
    },
    done: {
      title: 'Chưa xong việc nào',
      hint: 'Kế hoạch đã xong sẽ hiện ở đây.',
    },
  },
  doneLabel: 'Đã xong: {{title}}',
  completed: 'Đã xong kế hoạch',
  reopened: 'Đã chuyển về “Cần làm”',
  linked: {
    title: 'Kế hoạch',
    empty: 'Chưa có kế hoạch.',
  },
  editor: {
    editTitle: 'Sửa kế hoạch',
    title: 'Tiêu đề',
    titlePlaceholder: 'Soạn đề thi thử',
    whenSection: 'Thời gian',
    time: 'Giờ',
    none: 'Không có',
    linkSection: 'Gắn với',
    reminder: 'Nhắc tôi',
    reminderAt: '{{time}}, {{date}}',
    reminderPassed: 'Đã qua giờ nhắc.',
    reminderNeedsDate: 'Chọn ngày để được nhắc.',
    delete: 'Xoá kế hoạch',
    deleteTitle: 'Xoá kế hoạch này?',
    deleteMessage: 'Ghi chú và lời nhắc cũng sẽ bị xoá.',
    deleted: 'Đã xoá kế hoạch',
  },
};
