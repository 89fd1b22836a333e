import type { ReactNode } from 'react';

import type { Tone } from '../constants/theme';
import type { Mark } from '../core/attendance';
import { useLocalization } from '../hooks/useLocalization';
import { Chip, type IconName } from './ui';

export const MARK_STYLES: Record<Mark, { tone: Tone; icon: IconName }> = {
  present: { tone: 'success', icon: 'checkmark' },
  late: { tone: 'warning', icon: 'time-outline' },
  absent_excused: { tone: 'secondary', icon: 'repeat' },
  absent_unexcused: { tone: 'danger', icon: 'close' },
};

export function MarkChip({ mark }: { mark: Mark }): ReactNode {
  const { t } = useLocalization();
  return <Chip label={t(`common.marks.${mark}`)} {...MARK_STYLES[mark]} />;
}
