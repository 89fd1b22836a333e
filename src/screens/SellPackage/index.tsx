import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function SellPackageScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
