import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function InvoicesScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
