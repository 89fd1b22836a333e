import type { Translation } from '../../translation';
import type * as en from '../en/consequences';

export const consequences: Translation<typeof en.consequences> = {
  marksReversed_other:
    '{{count}} lượt điểm danh sẽ bị xoá. Buổi đã trừ được hoàn vào gói, học phí và buổi nghỉ liên quan được gỡ bỏ.',
  chargesWaived_other: '{{count}} buổi trị giá {{amount}} sẽ không tính phí.',
  lessonsRebilled_other: '{{count}} buổi đã dùng trong gói sẽ chuyển sang gói khác hoặc tính vào phiếu nháp.',
  invoiceVoided: 'Phiếu {{number}} ({{amount}}) sẽ bị huỷ và các gói trong phiếu bị thu hồi.',
  paymentsReleased: '{{amount}} đã đóng sẽ trừ vào phiếu khác hoặc thành tiền dư.',
  draftDeleted: 'Phiếu nháp {{amount}} này sẽ bị xoá và các gói trong đó bị thu hồi.',
  invoiceReplaced:
    'Buổi này ({{amount}}) đã nằm trong phiếu của {{name}}. Phiếu {{number}} sẽ bị huỷ và thay bằng phiếu không có buổi này.',
  makeupKept: '{{name}} đã được điểm danh ở buổi học bù. Buổi đó được giữ lại như một buổi học ngoài lịch.',

  movedSessionReinstated: 'Buổi này đã huỷ. Chuyển sang {{date}} sẽ khôi phục buổi học.',
  scheduledMakeupsCancelled_other: '{{count}} buổi học bù bị huỷ và cần xếp lịch lại.',
  dayOffSessionsReinstated_other: '{{count}} buổi đã huỷ sẽ được khôi phục.',
  dayOffRemoved: 'Các buổi hằng tuần rơi vào những ngày này sẽ không bị huỷ nữa.',

  classArchived: 'Lớp vẫn giữ lịch sử và bạn có thể bỏ lưu trữ bất cứ lúc nào.',
  classSessionsRemoved_other: '{{count}} buổi sắp tới sẽ bị gỡ khỏi lịch.',
  classDeleted: '{{name}} sẽ bị xoá cùng mọi buổi học và ghi chú. Không thể hoàn tác.',

  monthlyFeesWaived_other: '{{count}} khoản học phí tháng, tổng {{amount}}, sẽ không được thu nữa.',

  invoiceNumberRaised: 'Phiếu tiếp theo sẽ là {{number}}. Bạn không thể quay lại số nhỏ hơn.',

  studentLeavesClasses_other: '{{name}} rời {{count}} lớp từ hôm nay. Lịch sử và số dư vẫn được giữ.',
  studentErased:
    'Thông tin liên hệ và ghi chú của {{name}} sẽ bị xoá vĩnh viễn. Phiếu đã gửi, các khoản thu và thống kê vẫn được giữ.',
  studentFeesDropped: '{{amount}} học phí tháng chưa lập phiếu sẽ không được thu nữa.',
  studentSessionsForfeited_other: '{{count}} buổi đã đóng tiền nhưng chưa học sẽ bị mất.',

  teacherDeleted:
    'Thông tin liên hệ và ghi chú của {{name}} sẽ bị xoá. Các lớp và buổi học vẫn còn nhưng không có giáo viên.',
};
