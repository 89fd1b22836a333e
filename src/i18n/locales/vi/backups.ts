import type { Translation } from '../../translation';
import type * as en from '../en/backups';

export const backups: Translation<typeof en.backups> = {
  title: 'Sao lưu',
  restoreBackup: 'Khôi phục bản sao lưu',
  backUpAndExport: 'Sao lưu và xuất',
  backUpOnly: 'Chỉ sao lưu trên máy này',
  created: 'Đã sao lưu',
  dateTime: '{{time}}, {{date}}',
  invoiceCount_other: '{{count}} phiếu học phí',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  status: {
    exported: 'Đã xuất toàn bộ dữ liệu',
    exportedHint: 'Không có thay đổi nào từ lần xuất gần nhất.',
    unexported: 'Có thay đổi chưa xuất',
    due: 'Đã đến lúc sao lưu và xuất',
    unexportedHint: 'Các thay đổi từ ngày {{date}} mới chỉ có trên máy này.',
    advice:
      'Mất máy là mất cả bản sao lưu. Hãy xuất ra máy tính hoặc ổ lưu trữ riêng, vì ai có tệp đều đọc được.',
  },
  list: {
    title: 'Trên máy này',
    empty: 'Chưa có bản sao lưu. Máy sẽ giữ 5 bản mới nhất ở đây.',
    rotation: 'Chỉ giữ 5 bản mới nhất. Bản thứ 6 thay bản cũ nhất.',
    exported: 'Đã xuất',
  },
  export: {
    action: 'Xuất',
    title: 'Bạn đã lưu tệp chưa?',
    message: 'Bản sao lưu chỉ được tính là đã xuất khi được lưu ở nơi khác ngoài máy này.',
    confirm: 'Đã lưu rồi',
    cancel: 'Chưa',
    done: 'Đã xuất bản sao lưu',
  },
  delete: {
    title: 'Xoá bản sao lưu này?',
    message: 'Bản này sẽ bị xoá khỏi máy. Sổ của bạn và các tệp đã xuất vẫn giữ nguyên.',
    done: 'Đã xoá bản sao lưu',
  },
  restore: {
    action: 'Khôi phục',
    fromFile: 'Khôi phục từ tệp',
    fromFileHint: 'Tệp xuất từ máy này hoặc máy khác',
    title: 'Khôi phục bản sao lưu này?',
    warning: 'Toàn bộ dữ liệu trong sổ sẽ bị thay thế. Bạn có thể hoàn tác trong mục Sao lưu.',
    recoveryNote: 'Cuốn sổ không mở được vẫn được giữ nguyên trên máy này.',
    done: 'Đã khôi phục',
  },
  counts: {
    studentCount: 'Học sinh',
    classCount: 'Lớp',
    sessionCount: 'Buổi học',
    invoiceCount: 'Phiếu học phí',
    paymentCount: 'Khoản thu',
    imageCount: 'Hình ảnh',
  },
  safetyCopy: {
    undo: 'Hoàn tác khôi phục',
    redo: 'Khôi phục lại',
    hint: 'Quay về sổ của bạn lúc {{dateTime}}',
    message: 'Sổ sẽ quay về như lúc {{dateTime}}. Dữ liệu hiện tại trở thành bản dự phòng.',
    done: 'Đã lấy lại sổ của bạn',
    delete: 'Xoá bản dự phòng',
    deleteMessage: 'Bạn sẽ không thể quay về sổ lúc {{dateTime}} nữa.',
    deleted: 'Đã xoá bản dự phòng',
  },
  progress: {
    backingUp: 'Đang sao lưu…',
    checking: 'Đang kiểm tra bản sao lưu…',
    hint: 'Đừng đóng Chalkbook.',
    percent: '{{percent}}%',
  },
  failure: {
    backup: 'Chưa sao lưu được',
    restore: 'Chưa khôi phục được',
    other: 'Chưa thực hiện được',
  },
  recovery: {
    title: 'Không mở được sổ của bạn',
    hint: 'Sổ vẫn được giữ nguyên. Hãy kiểm tra dung lượng trống rồi thử lại, hoặc khôi phục bản sao lưu.',
    tooNewTitle: 'Hãy cập nhật Chalkbook',
    tooNewHint:
      'Sổ được lưu bằng phiên bản mới hơn và vẫn được giữ nguyên. Hãy cập nhật ứng dụng để mở, hoặc khôi phục bản sao lưu.',
    retryFailed: 'Vẫn chưa mở được.',
  },
};
