import type { ReactNode } from 'react';

import { getSessionState, type SessionState } from '../core/attendance';
import type { SessionSummary } from '../db/sessions/listSessions';
import { useLocalization } from '../hooks/useLocalization';
import { useNow } from '../hooks/useNow';
import { MarkChip } from './MarkChip';
import { Chip, type ChipProps } from './ui';

const STATE_STYLES: Record<SessionState, Omit<ChipProps, 'label'>> = {
  upcoming: {},
  unmarked: { tone: 'warning', icon: 'time-outline', isPending: true },
  done: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { icon: 'ban-outline' },
};

/** Shows the mark itself once every student has the same one. */
export function SessionStatusChip({
  session,
}: {
  session: Pick<SessionSummary, 'status' | 'startsAt' | 'roster'>;
}): ReactNode {
  const { t } = useLocalization();
  const state = getSessionState(session, useNow());
  const firstMark = session.roster[0]?.mark;
  if (state === 'done' && firstMark && session.roster.every(({ mark }) => mark === firstMark))
    return <MarkChip mark={firstMark} />;
  return <Chip label={t(`common.sessionStates.${state}`)} {...STATE_STYLES[state]} />;
}
