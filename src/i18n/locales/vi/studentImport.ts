import type { Translation } from '../../translation';
import type * as en from '../en/studentImport';

export const studentImport: Translation<typeof en.studentImport> = {
  title: 'Nhập danh sách học sinh',
  intro: {
    title: 'Chuyển danh sách sang đây',
    hint: 'Chọn tệp CSV từ Excel, Google Trang tính, Danh bạ Google, TutorBird hoặc My Music Staff. Bạn sẽ xem lại trước khi thêm.',
    limits: 'Lưu dạng “CSV UTF-8”, tối đa 5 MB hoặc 5.000 dòng.',
  },
  chooseFile: 'Chọn tệp',
  chooseOtherFile: 'Chọn tệp khác',
  columns: {
    title: 'Các cột',
    change: 'Đổi cột',
    summary: 'Dùng {{used}}/{{total}} cột',
    unnamed: 'Cột {{number}}',
    hasHeader: 'Danh sách có dòng tiêu đề',
    skipped: 'Không nhập',
    nameMissing: 'Hãy chọn cột chứa tên học sinh.',
  },
  roles: {
    name: 'Họ tên',
    firstName: 'Tên',
    middleName: 'Tên đệm',
    lastName: 'Họ (viết sau)',
    leadingLastName: 'Họ (viết trước)',
    guardianName: 'Tên phụ huynh',
    guardianLastName: 'Họ phụ huynh',
    phone: 'Số điện thoại',
    guardianPhone: 'SĐT phụ huynh',
    email: 'Email',
    guardianEmail: 'Email phụ huynh',
    notes: 'Ghi chú',
    status: 'Trạng thái',
    familyId: 'Mã gia đình',
    familyName: 'Gia đình',
  },
  tabs: {
    new: 'Mới ({{number}})',
    duplicates: 'Trùng ({{number}})',
    unreadable: 'Lỗi ({{number}})',
  },
  empty: {
    new: 'Tệp này không có học sinh mới.',
    duplicates: 'Không có dòng trùng.',
    unreadable: 'Đã đọc được mọi dòng.',
  },
  sibling: 'Anh chị em',
  duplicateReasons: {
    stored: 'Đã có trong sổ',
    repeated: 'Lặp lại trong tệp',
  },
  rowNumber: 'Dòng {{number}}',
  reasons: {
    missingName: 'Thiếu tên.',
    invalidPhone: '“{{value}}” không phải số điện thoại.',
    invalidEmail: '“{{value}}” không phải địa chỉ email.',
    nameTooLong: 'Có tên dài quá 120 ký tự.',
    textTooLong: 'Ghi chú dài quá 10.000 ký tự.',
    extraCells: 'Dòng có nhiều ô hơn số tiêu đề.',
    brokenQuotes: 'Có dấu ngoặc kép chưa đóng, nên các dòng sau cũng có thể bị thiếu.',
  },
  unreadableWarning_other: '{{count}} dòng không đọc được và sẽ bị bỏ qua.',
  submit_other: 'Nhập {{count}} học sinh',
  imported_other: 'Đã nhập {{count}} học sinh',
};

export const studentImportErrors: Translation<typeof en.studentImportErrors> = {
  csvFileTooLarge: 'Tệp lớn hơn 5 MB. Hãy chia danh sách thành các tệp nhỏ hơn.',
  csvTooManyRows: 'Tệp có hơn 5.000 dòng. Hãy chia danh sách thành các tệp nhỏ hơn.',
  csvNotUtf8:
    'Đây không phải tệp CSV UTF-8. Trong Excel, chọn Tệp, Lưu như, rồi “CSV UTF-8”, sau đó chọn tệp vừa lưu.',
  csvEmpty: 'Tệp này không có học sinh nào.',
  csvReadFailed: 'Không mở được tệp. Hãy lưu một bản vào điện thoại rồi thử lại.',
};

export const studentImportConsequences: Translation<typeof en.studentImportConsequences> = {};
