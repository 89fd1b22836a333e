import { getTimePart, toLocalDateTime } from '../core/dates';
import type { Localization } from '.';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** Formats an ISO instant in the device's time zone. */
export function formatTimestamp({ t, formatter }: Localization, timestamp: string): string {
  const dateTime = toLocalDateTime(new Date(timestamp));
  return t('backups.dateTime', {
    date: formatter.formatDate(dateTime),
    time: formatter.formatTime(getTimePart(dateTime)),
  });
}

export function formatFileSize({ t, formatter }: Localization, byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? t('backups.kilobytes', { size: formatter.formatNumber(Math.ceil(byteCount / BYTES_PER_KILOBYTE)) })
    : t('backups.megabytes', { size: formatter.formatNumber(byteCount / BYTES_PER_MEGABYTE, 1) });
}
