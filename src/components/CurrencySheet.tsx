import type { ReactNode } from 'react';

import { listCurrencies } from '../core/currencies';
import { useLocalization } from '../hooks/useLocalization';
import type { Localization } from '../i18n';
import { type Option, OptionSheet } from './ui';

const TRANSLATED_CODES = [
  'EUR',
  'USD',
  'GBP',
  'VND',
  'JPY',
  'KRW',
  'MXN',
  'ARS',
  'CLP',
  'COP',
  'PEN',
  'CAD',
  'AUD',
] as const;

/** Lists the likeliest currencies first, with translated names. Hermes cannot translate the others. */
export function listCurrencyOptions({ t }: Localization): Option<string>[] {
  const commonOptions = TRANSLATED_CODES.map((code) => ({
    value: code,
    label: t(`firstRun.currencies.${code}`),
    detail: code,
  }));
  const otherOptions = listCurrencies()
    .filter(({ code }) => !commonOptions.some(({ value }) => value === code))
    .map(({ code, name }) => ({ value: code, label: name, detail: code }));
  return [...commonOptions, ...otherOptions];
}

interface CurrencySheetProps {
  value: string;
  onSelect: (code: string) => void;
  onClose: () => void;
}

export function CurrencySheet({ value, onSelect, onClose }: CurrencySheetProps): ReactNode {
  const localization = useLocalization();
  return (
    <OptionSheet
      title={localization.t('firstRun.currency')}
      options={listCurrencyOptions(localization)}
      selectedValues={[value]}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
