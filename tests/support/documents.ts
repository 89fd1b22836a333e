import { readFileText } from './context';

export const SEPA_ACCOUNT = { bankAccountName: 'Marta Vidal', iban: 'ES9121000418450200051332' };

export function readSharedHtml({ phone }) {
  return readFileText(phone, phone.sharedUris.at(-1));
}

/** Returns the visible text of the last shared document, with single spaces between elements. */
export function readSharedText(context) {
  return readSharedHtml(context)
    .split('</head>')[1]
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
