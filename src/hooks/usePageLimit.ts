import { useState } from 'react';

import { PAGE_SIZE } from '../constants/limits';

/** The row limit of a list that pages in SQL. It returns to one page whenever `filterKey` changes. */
export function usePageLimit(filterKey = ''): { limit: number; loadMore: () => void } {
  const [page, setPage] = useState({ filterKey, limit: PAGE_SIZE });
  const limit = page.filterKey === filterKey ? page.limit : PAGE_SIZE;
  return { limit, loadMore: () => setPage({ filterKey, limit: limit + PAGE_SIZE }) };
}
