import type { Translation } from '../../translation';
import type * as en from '../en/teachers';

export const teachers: Translation<typeof en.teachers> = {
  title: 'Giáo viên',
  add: 'Thêm giáo viên',
  empty: {
    title: 'Chưa có giáo viên',
    hint: 'Thêm những người dạy cùng bạn rồi phân lớp cho họ.',
  },
  classCount_other: '{{count}} lớp',
  noClasses: 'Chưa có lớp',
  editor: {
    createTitle: 'Giáo viên mới',
    editTitle: 'Sửa giáo viên',
    addPayRate: 'Thêm mức thù lao',
    payRate: 'Mức thù lao',
    payRateHint: 'Để trống nếu bạn không trả thù lao cho giáo viên này.',
    payRateUnit: 'Cách tính',
    units: {
      hour: 'Theo giờ',
      session: 'Theo buổi',
    },
  },
  rate: {
    hour: '{{amount}} một giờ',
    session: '{{amount}} một buổi',
  },
  classes: 'Lớp',
  classesHint: 'Chọn giáo viên này khi tạo hoặc sửa lớp.',
  openClasses: 'Xem các lớp',
  taught: 'Số buổi đã dạy',
  taughtHint: 'Một buổi được tính khi có học sinh có mặt hoặc đi muộn.',
  recentSessions: 'Các buổi gần đây',
  hours: '{{hours}} giờ',
  pay: {
    section: 'Thù lao',
    record: 'Ghi chi',
    recorded: 'Đã ghi chi',
    recordTitle: 'Ghi vào khoản chi?',
    recordMessage: '{{amount}} trả cho {{name}} sẽ vào khoản chi {{month}}.',
    recordConfirm: 'Ghi khoản chi',
    recordedToast: 'Đã ghi khoản chi {{amount}}',
    currentAmount: '{{amount}} theo mức hiện tại',
    update: 'Đổi khoản chi thành {{amount}}',
    openExpense: 'Mở khoản chi',
    category: 'Thù lao giáo viên',
  },
  archivedMessage: 'Giáo viên này không còn hiện khi phân lớp.',
  archivedToast: 'Đã lưu trữ giáo viên',
  restoredToast: 'Đã bỏ lưu trữ giáo viên',
  deletedToast: 'Đã xoá giáo viên',
  deleteTitle: 'Xoá giáo viên này?',
  archiveInsteadTitle: 'Lưu trữ thay vì xoá?',
};

export const teachersErrors: Translation<typeof en.teachersErrors> = {
  teacherHasTaught: '{{name}} đã dạy một số buổi nên chỉ có thể lưu trữ, không thể xoá.',
  teacherPayIsZero: 'Tháng này không có thù lao để ghi.',
};

export const teachersConsequences: Translation<typeof en.teachersConsequences> = {
  teacherDeleted:
    'Liên hệ và ghi chú của {{name}} sẽ bị xoá. Các lớp và buổi học vẫn còn nhưng không có giáo viên.',
};
