import type { Translation } from '../../translation';
import type * as en from '../en/lock';

export const lock: Translation<typeof en.lock> = {
  title: 'Khoá ứng dụng',
  enable: 'Khoá Chalkbook',
  enableHint: 'Khi mở và sau một phút chạy nền',
  change: 'Đổi mật mã',
  explanation:
    'Bạn có thể mở khoá bằng vân tay hoặc khuôn mặt nếu đã cài trên máy. Khi bật khoá, màn hình chuyển ứng dụng không hiện nội dung và Android chặn chụp màn hình. Bản sao lưu đã xuất không được khoá.',
  enter: 'Nhập mật mã',
  enterCurrent: 'Nhập mật mã hiện tại',
  create: 'Chọn mật mã 4 đến 6 chữ số',
  repeat: 'Nhập lại mật mã',
  mismatch: 'Hai mã không khớp. Hãy nhập lại.',
  wrong: 'Sai mật mã. Hãy thử lại.',
  blocked: 'Sai quá nhiều lần. Thử lại sau {{seconds}} giây.',
  digitCount: 'Đã nhập {{number}} chữ số',
  deleteDigit: 'Xoá chữ số cuối',
  useBiometrics: 'Mở bằng vân tay hoặc khuôn mặt',
  prompt: 'Mở khoá Chalkbook',
  usePasscode: 'Dùng mật mã',
  forgot: 'Quên mật mã',
  resetPrompt: 'Xác minh danh tính để đặt mật mã mới',
  lostTitle: 'Đặt mật mã mới',
  lostHint: 'Máy không còn đọc được mật mã của bạn. Sổ vẫn nguyên vẹn.',
  enabled: 'Đã bật khoá',
  disabled: 'Đã tắt khoá',
  changed: 'Đã đổi mật mã',
  saveFailed: 'Máy không lưu được. Hãy thử lại.',
};
