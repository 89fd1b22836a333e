import type { Translation } from '../../translation';
import type * as en from '../en/sessions';

export const sessions: Translation<typeof en.sessions> = {
  attendance: 'Điểm danh',
  allPresent: 'Có mặt đủ',
  lesson: 'Buổi học',
  topic: 'Chủ đề',
  topicPlaceholder: 'Hôm nay học gì?',
  homework: 'Bài tập về nhà',
  homeworkPlaceholder: 'Cho buổi sau',
  note: 'Nhận xét',
  notePlaceholder: 'Buổi học thế nào?',
  previousLesson: 'Buổi trước · {{date}}',
  emptyRoster: 'Chưa có học sinh nào vào ngày này.',
  studentAction: '{{action}}: {{name}}',
  effects: {
    packageAvailable: 'Gói: còn {{remaining}} buổi',
    priceApplies: 'Không có gói: {{amount}} một buổi',
    deduction: 'Gói: còn {{before}} → {{after}} buổi',
    charge: 'Không có gói: {{amount}} vào phiếu học phí tới',
    deducted: 'Đã trừ vào gói: còn {{remaining}} buổi',
    charged: '{{amount}} đã vào phiếu học phí tới',
    invoiced: '{{amount}} đã vào {{number}}',
    deductionReversal: 'Hoàn lại một buổi vào gói',
    chargeReversal: 'Trừ {{amount}} khỏi phiếu học phí',
    monthlyFee: 'Đã gồm trong học phí tháng',
    noCharge: 'Không tính phí',
  },
  outcome: {
    deducted_other: 'Đã trừ {{count}} buổi trong gói',
    returned_other: 'Đã hoàn {{count}} buổi vào gói',
    charged: '{{amount}} chờ thu',
    uncharged: 'Không còn tính {{amount}}',
    openReplacement_other: 'Mở phiếu mới',
  },
  excuse: {
    title: 'Chuyển thành nghỉ có phép?',
    message:
      'Vắng không phép vẫn tính phí và không được học bù. Nếu cho {{name}} nghỉ có phép, buổi này không tính phí và buổi học bù sẽ thay thế.',
    confirm: 'Nghỉ có phép',
  },
  menu: {
    edit: 'Sửa hoặc dời buổi',
    editDetail: 'Ngày, giờ, thời lượng hoặc giáo viên',
    openClass: 'Mở lớp',
    cancel: 'Huỷ buổi học',
    keep: 'Giữ lại',
    reinstate: 'Khôi phục buổi học',
    delete: 'Xoá buổi học',
  },
  cancelTitle: 'Huỷ buổi học này?',
  cancelMakeupMessage: 'Các buổi nghỉ liên quan sẽ được mở lại để bạn xếp buổi học bù khác.',
  deleteTitle: 'Xoá buổi học này?',
  deleteMessage: 'Buổi học sẽ bị xoá khỏi lịch cùng chủ đề, nhận xét và bài tập.',
  cancelled: 'Đã huỷ buổi học',
  reinstated: 'Đã khôi phục buổi học',
  deleted: 'Đã xoá buổi học',
  cancelledMessage: 'Buổi này không điểm danh và không tính phí.',
  cancelledMakeupMessage: 'Để học bù ngày khác, hãy xếp lịch lại từ buổi nghỉ.',
  summary: {
    share: 'Gửi nhận xét',
    title: 'Nhận xét buổi học',
    recipient: 'Gửi cho ai?',
    wholeClass: 'Cả lớp',
    studentHint: 'Dành cho một gia đình. Không có tên các bạn cùng lớp.',
    wholeClassHint: 'Dành cho mọi gia đình. Không có phần điểm danh.',
    asText: 'Gửi văn bản',
    asPdf: 'Gửi PDF',
    sessionsLeft: 'Số buổi còn lại',
    classmate: '[bạn cùng lớp]',
    line: '{{label}}: {{value}}',
  },
};

export const sessionsErrors: Translation<typeof en.sessionsErrors> = {};

export const sessionsConsequences: Translation<typeof en.sessionsConsequences> = {};
