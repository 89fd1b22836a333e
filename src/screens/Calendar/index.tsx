import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function CalendarScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
