export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

/** `rows` is the result of a query for `limit + 1` rows. */
export function toPage<Item>(rows: Item[], limit: number): Page<Item> {
  return { items: rows.slice(0, limit), hasMore: rows.length > limit };
}
