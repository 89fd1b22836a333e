import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function PaymentEditorScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
