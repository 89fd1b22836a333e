const RADIX = 36;
const TIME_LENGTH = 6;
/** The end of a UUID is random: 10 hexadecimal digits hold 40 bits. */
const RANDOM_LENGTH = 10;
const INDEX_LENGTH = 4;

function formatNumber(value: number, minLength: number): string {
  return value.toString(RADIX).padStart(minLength, '0');
}

/**
 * Returns a generator of the record ids of one transaction: the second of `instant`, the end of `uuid`
 * and a counter. Ids fill most of every table and index. These are about half as long as a UUID, and
 * sort by creation, so that an index grows at its end and a period's records share its pages.
 */
export function createRecordIdGenerator(instant: Date, uuid: string): () => string {
  const prefix = formatNumber(Math.floor(instant.getTime() / 1000), TIME_LENGTH) + uuid.slice(-RANDOM_LENGTH);
  let nextIndex = 0;
  return () => prefix + formatNumber(nextIndex++, INDEX_LENGTH);
}
