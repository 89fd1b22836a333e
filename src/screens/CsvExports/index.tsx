import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function CsvExportsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
