import type { Translation } from '../../translation';
import type * as en from '../en/currencies';

export const currencies: Translation<typeof en.currencies> = {
  EUR: 'Euro',
  USD: 'Dólar estadounidense',
  GBP: 'Libra esterlina',
  VND: 'Dong vietnamita',
  JPY: 'Yen japonés',
  KRW: 'Won surcoreano',
  MXN: 'Peso mexicano',
  ARS: 'Peso argentino',
  CLP: 'Peso chileno',
  COP: 'Peso colombiano',
  PEN: 'Sol peruano',
  CAD: 'Dólar canadiense',
  AUD: 'Dólar australiano',
};
