import type { Formatter } from '../core/formatter';
import type { Language } from '../core/locale';

// Hermes on iOS lacks Intl's compact notation. Japanese and Korean count in powers of 10,000.
const SUFFIXES: Record<Language, [divisor: number, suffix: string][]> = {
  en: [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ],
  es: [
    [1e6, '\u00a0M'],
    [1e3, '\u00a0mil'],
  ],
  vi: [
    [1e9, '\u00a0tỷ'],
    [1e6, '\u00a0tr'],
    [1e3, 'k'],
  ],
  ja: [
    [1e8, '億'],
    [1e4, '万'],
  ],
  ko: [
    [1e8, '억'],
    [1e4, '만'],
  ],
};

/** Formats 1500 as `1.5k`, for a chart's axis. */
export function formatCompactNumber({ language, formatNumber }: Formatter, value: number): string {
  const magnitude = Math.abs(value);
  const [divisor, suffix] = SUFFIXES[language].find(([threshold]) => magnitude >= threshold) ?? [1, ''];
  return `${value < 0 ? '−' : ''}${formatNumber(magnitude / divisor, 2)}${suffix}`;
}
