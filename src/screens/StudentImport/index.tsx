import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function StudentImportScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
