import type { Translation } from '../../translation';
import type * as en from '../en/currencies';

export const currencies: Translation<typeof en.currencies> = {
  EUR: 'Euro',
  USD: 'Đô la Mỹ',
  GBP: 'Bảng Anh',
  VND: 'Đồng Việt Nam',
  JPY: 'Yên Nhật',
  KRW: 'Won Hàn Quốc',
  MXN: 'Peso Mexico',
  ARS: 'Peso Argentina',
  CLP: 'Peso Chile',
  COP: 'Peso Colombia',
  PEN: 'Sol Peru',
  CAD: 'Đô la Canada',
  AUD: 'Đô la Úc',
};
