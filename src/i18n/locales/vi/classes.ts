import type { Translation } from '../../translation';
import type * as en from '../en/classes';

export const classes: Translation<typeof en.classes> = {
  title: 'Lớp học',
  count_other: '{{count}} lớp',
  add: 'Tạo lớp',
  search: 'Tìm lớp',
  filters: {
    active: 'Đang dạy',
    archived: 'Đã lưu trữ',
  },
  empty: {
    active: {
      title: 'Chưa có lớp nào',
      hint: 'Chọn ngày giờ một lần, lịch sẽ tự điền.',
    },
    archived: {
      title: 'Chưa lưu trữ lớp nào',
      hint: 'Các lớp đã lưu trữ vẫn giữ lịch sử ở đây.',
    },
  },
  noWeekdays: 'Không có ngày cố định',
  ended: 'Đã kết thúc',
  perSession: '{{amount}}/buổi',
  perMonth: '{{amount}}/tháng',
  editor: {
    createTitle: 'Lớp mới',
    editTitle: 'Sửa lớp',
    subject: 'Môn học',
    color: 'Màu',
    scheduleSection: 'Lịch học',
    weekdays: 'Lặp lại vào',
    weekdaysHint: 'Nếu không chọn ngày, bạn sẽ thêm từng buổi trên lịch.',
    startDate: 'Ngày bắt đầu',
    endDate: 'Ngày kết thúc',
    noEndDate: 'Không có',
    location: 'Địa điểm',
    peopleSection: 'Thành viên và học phí',
    price: 'Học phí mỗi buổi',
    priceHint: 'Áp dụng cho học sinh không có gói.',
    editHint: 'Thay đổi áp dụng cho các buổi sắp tới. Buổi đã qua hoặc đã điểm danh giữ nguyên.',
    past: {
      title: 'Thêm các buổi đã qua?',
      message_other:
        'Có {{count}} buổi từ {{date}} đến nay. Hãy thêm nếu bạn muốn điểm danh và tính học phí ở đây.',
      confirm: 'Thêm buổi đã qua',
      decline: 'Bỏ qua',
    },
  },
  colors: {
    blue: 'Xanh dương',
    violet: 'Tím',
    green: 'Xanh lá',
    orange: 'Cam',
    pink: 'Hồng',
    teal: 'Xanh ngọc',
    gold: 'Vàng',
    red: 'Đỏ',
    olive: 'Ô liu',
    slate: 'Xám',
  },
  detail: {
    since: 'Từ {{date}}',
    archivedHint: 'Lớp này đã lưu trữ nên không có buổi mới.',
    sessions: 'Buổi học',
    periods: {
      upcoming: 'Sắp tới',
      past: 'Đã qua',
    },
    empty: {
      upcoming: 'Không có buổi nào sắp tới.',
      past: 'Chưa có buổi nào diễn ra.',
    },
    archiveTitle: 'Lưu trữ lớp này?',
    deleteTitle: 'Xoá lớp này?',
    archiveInstead: 'Lưu trữ thay vì xoá?',
    archived: 'Đã lưu trữ lớp',
    restored: 'Đã khôi phục lớp',
    deleted: 'Đã xoá lớp',
  },
  roster: {
    add: 'Thêm học sinh',
    empty: 'Lớp này chưa có học sinh.',
    joinDate: 'Ngày bắt đầu học',
    joinHint: 'Học sinh sẽ có tên trong mọi buổi từ ngày này.',
    leave: 'Cho nghỉ lớp',
    leaveDate: 'Ngày học cuối',
    leaveHint: 'Điểm danh và phiếu học phí vẫn được giữ.',
    stay: 'Tiếp tục học',
    joins: 'Học từ {{date}}',
    leaves: 'Học đến {{date}}',
    openStudent: 'Xem học sinh',
  },
  rate: {
    change: 'Đổi học phí',
    mode: 'Cách tính học phí',
    modes: {
      class_price: 'Giá của lớp',
      own_price: 'Giá riêng',
      free: 'Miễn phí',
      monthly_fee: 'Theo tháng',
    },
    hints: {
      class_price: 'Mỗi buổi trừ vào gói, hoặc tính {{amount}}.',
      own_price: 'Mỗi buổi trừ vào gói, hoặc tính theo giá này.',
      free: 'Không tính học phí và không trừ gói.',
      monthly_fee: 'Một khoản cho cả tháng, được thêm khi bạn gửi các phiếu nháp của tháng.',
    },
    fee: 'Học phí mỗi tháng',
    startMonth: 'Áp dụng từ đầu',
    startHint: 'Buổi đã điểm danh và học phí đã tính không thay đổi.',
    scheduled: 'Từ {{month}}: {{rate}}',
  },
};

export const classesErrors: Translation<typeof en.classesErrors> = {
  classHasHistory: 'Lớp này đã có điểm danh, học phí hoặc gói nên không thể xoá.',
  monthBilledPerSession: 'Đã có buổi được tính phí riêng. Học phí tháng có thể áp dụng từ {{date}} trở đi.',
  monthBilledByFee: 'Tháng đó đã tính học phí tháng. Thay đổi có thể áp dụng từ {{date}} trở đi.',
};

export const classesConsequences: Translation<typeof en.classesConsequences> = {
  classArchived: 'Lớp vẫn giữ lịch sử và bạn có thể khôi phục bất cứ lúc nào.',
  classSessionsRemoved_other: '{{count}} buổi sắp tới sẽ bị gỡ khỏi lịch.',
  classDeleted: '{{name}} sẽ bị xoá cùng mọi buổi học và ghi chú. Không thể hoàn tác.',
};
