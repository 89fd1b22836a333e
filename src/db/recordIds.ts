function formatHex(value: number, length: number): string {
  return value.toString(16).padStart(length, '0');
}

/**
 * Returns a generator of version 7 UUIDs for the records of one transaction: `instant`, the 48 random
 * bits that end `randomUuid`, and a counter. They sort by creation, so that an index grows at its end and
 * a period's records share its pages.
 */
export function createRecordIdGenerator(instant: Date, randomUuid: string): () => string {
  const time = formatHex(instant.getTime(), 12);
  const random = randomUuid.slice(-12);
  const prefix = `${time.slice(0, 8)}-${time.slice(8)}-7${random.slice(0, 3)}-8${random.slice(3, 6)}-${random.slice(6)}`;
  let nextIndex = 0;
  return () => prefix + formatHex(nextIndex++, 6);
}
