import type { Translation } from '../../translation';
import type * as en from '../en/reminders';

export const reminders: Translation<typeof en.reminders> = {
  title: 'Lời nhắc',
  leadTime: 'Trước buổi học và kế hoạch',
  lead: {
    atStart: 'Lúc bắt đầu',
    minutes_other: 'Trước {{count}} phút',
    hours_other: 'Trước {{count}} giờ',
  },
  undetermined: {
    title: 'Không bỏ lỡ buổi học nào',
    message: 'Chalkbook có thể nhắc bạn trước mỗi buổi học và kế hoạch.',
    action: 'Bật lời nhắc',
  },
  denied: {
    title: 'Thông báo đang tắt',
    message:
      'Chalkbook chỉ nhắc được khi bạn cho phép thông báo. Các tính năng khác vẫn hoạt động bình thường.',
    action: 'Mở cài đặt điện thoại',
  },
  inexact: {
    title: 'Lời nhắc có thể đến muộn',
    message: 'Hãy cho phép chuông báo và lời nhắc để nhận đúng giờ.',
    action: 'Cho phép',
  },
  renewal: {
    title: 'Mở Chalkbook để tiếp tục được nhắc',
    body: 'Các lời nhắc tiếp theo sẽ được đặt khi bạn mở ứng dụng.',
  },
};
