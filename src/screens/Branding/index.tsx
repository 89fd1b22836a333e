import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function BrandingScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
