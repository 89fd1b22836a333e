import type { ReactNode } from 'react';

import { Screen } from '../../components/ui';

export function TeacherDetailScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
