import type { Translation } from '../../translation';
import type * as en from '../en/calendar';

export const calendar: Translation<typeof en.calendar> = {
  hours: '{{hours}} giờ',
  previousWeek: 'Tuần trước',
  nextWeek: 'Tuần sau',
  goToDate: 'Đến ngày',
  showAgenda: 'Xem dạng danh sách',
  showGrid: 'Xem dạng lịch',
  filterByTeacher: 'Lọc theo giáo viên',
  allTeachers: 'Tất cả giáo viên',
  addSession: 'Thêm buổi lẻ',
  empty: {
    title: 'Tuần này chưa có buổi học',
    gridHint: 'Nhấn giữ một khung giờ để thêm buổi học, hoặc tạo lớp hằng tuần.',
    agendaHint: 'Tạo lớp hằng tuần hoặc thêm một buổi lẻ.',
  },
  clash: {
    title: 'Giờ này đã có lịch',
    people: '{{names}}: {{session}}',
    more_other: 'Và {{count}} buổi khác.',
    hint: 'Bạn vẫn có thể lưu.',
  },
  session: {
    createTitle: 'Buổi lẻ',
    editTitle: 'Sửa buổi học',
    noClass: 'Không thuộc lớp nào',
    classHint: 'Chọn một lớp để thêm tất cả học sinh của lớp.',
    title: 'Tên buổi học',
    titlePlaceholder: 'Buổi học thử',
    price: 'Giá mỗi học sinh',
    whenSection: 'Thời gian',
    singleChange: 'Chỉ buổi này thay đổi. Các buổi khác của lớp giữ nguyên.',
    marked: 'Buổi này đã điểm danh nên không thể đổi ngày và giá.',
    added: 'Đã thêm buổi học vào {{date}}',
  },
  daysOff: {
    title: 'Ngày nghỉ',
    defaultName: 'Ngày nghỉ',
    add: 'Thêm ngày nghỉ',
    emptyTitle: 'Chưa có ngày nghỉ',
    emptyHint: 'Huỷ tất cả buổi học trong kỳ nghỉ chỉ với một lần.',
    upcoming: 'Sắp tới',
    past: 'Đã qua',
    name: 'Lý do (không bắt buộc)',
    namePlaceholder: 'Nghỉ lễ',
    startDate: 'Từ ngày',
    endDate: 'Đến ngày',
    allClasses: 'Tất cả các lớp',
    noSessions: 'Chưa có buổi nào cần huỷ',
    preview_other: '{{count}} buổi sẽ bị huỷ',
    keptSessions: 'Đã điểm danh:',
    moreKeptSessions: 'và {{number}} buổi khác',
    previewHint:
      'Buổi đã điểm danh được giữ nguyên. Các buổi hằng tuần thêm sau vào những ngày này cũng sẽ bị huỷ.',
    cancelled_other: 'Đã huỷ {{count}} buổi',
    remove: 'Gỡ {{name}}',
    removeTitle: 'Gỡ ngày nghỉ này?',
    removed: 'Đã gỡ ngày nghỉ',
  },
};

export const calendarErrors: Translation<typeof en.calendarErrors> = {
  sessionNeedsStudent: 'Chọn ít nhất một học sinh.',
  markedSessionMoved: 'Buổi đã điểm danh không thể đổi ngày. Hãy xoá điểm danh trước.',
  markedSessionRepriced: 'Buổi đã điểm danh không thể đổi giá. Hãy xoá điểm danh trước.',
  markedStudentRemoved: '{{name}} đã được điểm danh. Hãy xoá điểm danh trước.',
  markedSessionDeleted: 'Không thể xoá buổi đã điểm danh. Hãy huỷ buổi trước.',
  recurringSessionDeleted: 'Buổi hằng tuần chỉ có thể huỷ, không thể xoá.',
};

export const calendarConsequences: Translation<typeof en.calendarConsequences> = {
  movedSessionReinstated: 'Buổi này đang bị huỷ. Chuyển sang {{date}} sẽ khôi phục buổi học.',
  scheduledMakeupsCancelled_other: '{{count}} buổi học bù bị huỷ và cần xếp lịch lại.',
  dayOffSessionsReinstated_other: '{{count}} buổi đã huỷ sẽ được khôi phục.',
  dayOffRemoved: 'Ngày nghỉ này sẽ không còn huỷ các buổi hằng tuần.',
};
