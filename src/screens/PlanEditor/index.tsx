import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function PlanEditorScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
