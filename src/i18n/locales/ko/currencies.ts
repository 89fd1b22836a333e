import type { Translation } from '../../translation';
import type * as en from '../en/currencies';

export const currencies: Translation<typeof en.currencies> = {
  EUR: '유로',
  USD: '미국 달러',
  GBP: '영국 파운드',
  VND: '베트남 동',
  JPY: '일본 엔',
  KRW: '대한민국 원',
  MXN: '멕시코 페소',
  ARS: '아르헨티나 페소',
  CLP: '칠레 페소',
  COP: '콜롬비아 페소',
  PEN: '페루 솔',
  CAD: '캐나다 달러',
  AUD: '호주 달러',
};
