import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function DashboardScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
