import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function PlannerScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
