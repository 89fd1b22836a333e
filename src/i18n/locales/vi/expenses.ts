import type { Translation } from '../../translation';
import type * as en from '../en/expenses';

export const expenses: Translation<typeof en.expenses> = {
  title: 'Chi phí',
  add: 'Thêm khoản chi',
  total: 'Đã chi',
  count_other: '{{count}} khoản chi',
  previousMonth: 'Tháng trước',
  nextMonth: 'Tháng sau',
  hasReceipt: 'Có biên lai',
  empty: {
    title: 'Tháng này chưa chi gì',
    hint: 'Ghi tiền phòng, sách, đi lại để biết mình thực lãi bao nhiêu.',
  },
  editor: {
    createTitle: 'Khoản chi mới',
    editTitle: 'Sửa khoản chi',
    category: 'Hạng mục',
    categoryPlaceholder: 'Tự nhập hoặc chọn bên dưới',
    suggestions: 'Hạng mục gợi ý',
    note: 'Ghi chú',
    delete: 'Xoá khoản chi',
    deleteTitle: 'Xoá khoản chi này?',
    deleteMessage: '{{amount}} sẽ bị xoá khỏi chi phí và thống kê, cùng ảnh biên lai nếu có.',
    deleted: 'Đã xoá khoản chi',
  },
  receipt: {
    title: 'Biên lai',
    hint: 'Lưu ảnh biên lai để tiện đối chiếu.',
    add: 'Thêm ảnh',
    replace: 'Đổi ảnh',
    view: 'Xem biên lai',
    zoomIn: 'Phóng to',
    zoomOut: 'Thu nhỏ',
  },
  categories: {
    materials: 'Tài liệu',
    rent: 'Thuê phòng',
    travel: 'Đi lại',
    software: 'Phần mềm',
    advertising: 'Quảng cáo',
    utilities: 'Điện nước',
  },
};
