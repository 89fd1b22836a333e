import type { Translation } from '../../translation';
import type * as en from '../en/currencies';

export const currencies: Translation<typeof en.currencies> = {
  EUR: 'ユーロ',
  USD: '米ドル',
  GBP: '英ポンド',
  VND: 'ベトナムドン',
  JPY: '日本円',
  KRW: '韓国ウォン',
  MXN: 'メキシコペソ',
  ARS: 'アルゼンチンペソ',
  CLP: 'チリペソ',
  COP: 'コロンビアペソ',
  PEN: 'ペルーソル',
  CAD: 'カナダドル',
  AUD: '豪ドル',
};
