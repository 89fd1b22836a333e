import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function InvoiceDetailScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
