import { fromUnits, type Money, toUnits } from './money';

interface SepaTransfer {
  holderName: string;
  iban: string;
  bic: string;
  amount: Money;
  message: string;
}

const MILLIUNITS_PER_CENT = 10;
const MAX_SEPA_AMOUNT = fromUnits(999_999_999.99);
// With the other fields at their longest, these keep a payload within its limit of 331 bytes.
const MAX_NAME_BYTE_COUNT = 140;
const MAX_MESSAGE_BYTE_COUNT = 100;

function truncateToBytes(text: string, maxByteCount: number): string {
  const characters = [...text];
  while (new TextEncoder().encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** Follows EPC069-12. The two empty fields are the purpose code and the structured reference. */
export function buildSepaPayload({ holderName, iban, bic, amount, message }: SepaTransfer): string {
  const isTransferable = amount > 0 && amount <= MAX_SEPA_AMOUNT && amount % MILLIUNITS_PER_CENT === 0;
  const fields = [
    'BCD',
    '002',
    '1',
    'SCT',
    bic,
    truncateToBytes(holderName, MAX_NAME_BYTE_COUNT),
    iban,
    isTransferable ? `EUR${toUnits(amount).toFixed(2)}` : '',
    '',
    '',
    truncateToBytes(message, MAX_MESSAGE_BYTE_COUNT),
  ];
  return fields.join('\n').trimEnd();
}
