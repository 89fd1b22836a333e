import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function InvoiceEditorScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
