import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function ExpenseEditorScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
