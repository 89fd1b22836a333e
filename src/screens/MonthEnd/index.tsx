import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function MonthEndScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
