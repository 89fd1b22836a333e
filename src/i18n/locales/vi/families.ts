import type { Translation } from '../../translation';
import type * as en from '../en/families';

export const families: Translation<typeof en.families> = {
  title: 'Gia đình',
  balance: 'Số dư gia đình',
  siblingOwes: 'Có em còn nợ',
  members: 'Anh chị em',
  siblingNames_other: 'Anh chị em: {{names}}',
  link: 'Liên kết anh chị em',
  linkHint: 'Xem chung số dư và thu tiền một lần.',
  linked: 'Đã liên kết anh chị em',
  unlink: 'Bỏ liên kết {{name}}',
  unlinkMessage: 'Phiếu học phí, gói và số dư của học sinh vẫn giữ nguyên.',
  unlinkConfirm: 'Bỏ liên kết',
  unlinked: '{{name}} không còn trong gia đình này',
  rename: 'Đổi tên gia đình',
  renameHint: 'Bảng kê sẽ ghi tên này.',
  payment: {
    title: 'Thu tiền cả gia đình',
    split: 'Phân bổ, trừ nợ cũ trước',
    creditStudent: 'Giữ {{amount}} tiền dư cho',
    stillOwes: 'Sẽ còn nợ {{amount}}',
    willHaveCredit: 'Sẽ dư {{amount}}',
    issuesDraft: 'Phiếu nháp sẽ được đánh dấu là đã gửi',
    willBeSettled: 'Sẽ hết nợ',
    saved: 'Đã thu {{amount}}',
  },
};
