import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function StatisticsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
