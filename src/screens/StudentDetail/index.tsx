import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function StudentDetailScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
