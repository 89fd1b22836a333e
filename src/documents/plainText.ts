import type { Localization } from '../i18n';
import type { LabelledValue } from './blocks';

/** Joins the non-empty lines of each paragraph, and the non-empty paragraphs with a blank line. */
export function joinParagraphs(...paragraphs: (string | false)[][]): string {
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

export function formatField({ t }: Localization, { label, value }: LabelledValue): string {
  return t('documents.text.field', { label, value });
}
