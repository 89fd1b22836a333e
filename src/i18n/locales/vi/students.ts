import type { Translation } from '../../translation';
import type * as en from '../en/students';

export const students: Translation<typeof en.students> = {
  list: {
    title: 'Học sinh',
    add: 'Thêm học sinh',
    search: 'Tên, phụ huynh, điện thoại, email',
    filters: {
      active: 'Tất cả',
      owing: 'Còn nợ',
      archived: 'Đã lưu trữ',
    },
    empty: {
      active: {
        title: 'Chưa có học sinh',
        hint: 'Thêm những học sinh bạn đang dạy.',
      },
      owing: {
        title: 'Không ai còn nợ',
        hint: 'Học sinh còn nợ học phí sẽ hiện ở đây.',
      },
      archived: {
        title: 'Chưa lưu trữ ai',
        hint: 'Học sinh bạn lưu trữ sẽ hiện ở đây.',
      },
    },
  },
  editor: {
    createTitle: 'Học sinh mới',
    editTitle: 'Sửa học sinh',
    contactSection: 'Liên hệ',
    guardianName: 'Phụ huynh',
    guardianHint: 'Phiếu học phí sẽ ghi tên người này.',
  },
};

export const studentsErrors: Translation<typeof en.studentsErrors> = {};

export const studentsConsequences: Translation<typeof en.studentsConsequences> = {};
