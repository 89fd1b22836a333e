import type { ReactNode } from 'react';

import { ClashBanner } from '../../../components/ClashBanner';
import { Button, Chip, DateTile, Row, RowGroup, Section, Sheet } from '../../../components/ui';
import { getDatePart } from '../../../core/dates';
import type { SessionSummary } from '../../../db/sessions/listSessions';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatRoster, formatTimeRange, joinDetails } from '../../../i18n/phrases';

interface JoinableMakeupsProps {
  makeups: SessionSummary[];
  studentId: string;
  onJoin: (makeup: SessionSummary) => void;
}

function MakeupRow({ makeup, onPress }: { makeup: SessionSummary; onPress?: () => unknown }): ReactNode {
  const localization = useLocalization();
  return (
    <Row
      title={makeup.name}
      subtitle={joinDetails(formatTimeRange(localization, makeup), formatRoster(localization, makeup.roster))}
      leading={<DateTile date={getDatePart(makeup.startsAt)} tone="secondary" />}
      trailing={onPress && <Chip label={localization.t('absences.editor.join')} tone="secondary" isPending />}
      onPress={onPress}
    />
  );
}

export function JoinableMakeups({ makeups, studentId, onJoin }: JoinableMakeupsProps): ReactNode {
  const { t } = useLocalization();
  const { openDialog } = useDialogs();

  async function requestJoin(makeup: SessionSummary): Promise<void> {
    const { id, startsAt, durationMinutes } = makeup;
    const isConfirmed = await openDialog<boolean>((close) => (
      <Sheet
        title={t('absences.editor.joinTitle')}
        footer={<Button variant="filled" label={t('absences.editor.join')} onPress={() => close(true)} />}
        onClose={() => close(null)}
      >
        <RowGroup>
          <MakeupRow makeup={makeup} />
        </RowGroup>
        <ClashBanner
          sessionId={id}
          startsAt={startsAt}
          durationMinutes={durationMinutes}
          teacherId={makeup.teacherId}
          studentIds={[studentId]}
        />
      </Sheet>
    ));
    if (isConfirmed) onJoin(makeup);
  }

  return (
    <Section title={t('absences.editor.joinSection')}>
      <RowGroup>
        {makeups.map((makeup) => (
          <MakeupRow key={makeup.id} makeup={makeup} onPress={() => requestJoin(makeup)} />
        ))}
      </RowGroup>
    </Section>
  );
}
