import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function ExpensesScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
