import type { Translation } from '../../translation';
import type * as en from '../en/packages';

export const packages: Translation<typeof en.packages> = {
  sell: 'Bán gói',
  openingName: 'Đã đóng trước',
  noExpiry: 'Không hết hạn',
  validUntil: 'Dùng đến {{date}}',
  expiredOn: 'Hết hạn ngày {{date}}',
  usedUp: 'Đã dùng hết',
  expired: 'Hết hạn',
  allClasses: 'Tất cả các lớp',
  onlyClasses: 'Chỉ {{names}}',
  noClasses: 'Chỉ các lớp đã xoá',
  dayCount_other: '{{count}} ngày',
  usage: 'Đã dùng {{used}}/{{total}}',
  fields: {
    template: 'Gói',
    nameExample: 'Gói 10 buổi',
    sessionCount: 'Số buổi',
    validityDays: 'Hạn dùng (ngày)',
    classes: 'Dùng cho',
    expiryDate: 'Dùng đến ngày',
  },
  cover: {
    label: 'Trừ vào các buổi chưa lập phiếu',
    hint: 'Các buổi đang tính tiền trên phiếu nháp sẽ được trừ vào đây.',
    saleHint_other: '{{count}} buổi trị giá {{amount}} sẽ được trừ vào gói.',
  },
  templates: {
    title: 'Mẫu gói',
    add: 'Mẫu gói mới',
    edit: 'Sửa mẫu gói',
    editHint: 'Các gói đã bán vẫn giữ điều kiện cũ.',
    emptyTitle: 'Chưa có mẫu gói',
    emptyHint: 'Tạo gói buổi học một lần, rồi bán chỉ với một chạm.',
    deleteTitle: 'Xoá {{name}}?',
    deleted: 'Đã xoá mẫu gói',
  },
  sale: {
    preview: 'Sau khi lưu',
    sessionsLeft: 'Số buổi còn lại',
    draftTotal: 'Phiếu nháp',
    draftHint: 'Sẵn sàng để gửi',
    saved: 'Đã bán gói. Phiếu học phí đã sẵn sàng để gửi.',
  },
  detail: {
    renew: 'Mua tiếp',
    changeExpiry: 'Đổi hạn dùng',
    extend: 'Gia hạn',
    purchase: 'Mua ngày {{date}}',
    lessons: 'Các buổi đã dùng',
    noLessons: 'Chưa dùng buổi nào.',
  },
};

export const packagesErrors: Translation<typeof en.packagesErrors> = {
  expiryTooEarly: 'Chọn từ {{date}} trở đi. Đó là ngày mua hoặc ngày dùng gói gần nhất.',
};

export const packagesConsequences: Translation<typeof en.packagesConsequences> = {};
