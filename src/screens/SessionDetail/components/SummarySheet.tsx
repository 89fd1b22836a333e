import { type ReactNode, useState } from 'react';

import {
  Button,
  ButtonRow,
  Card,
  ErrorBanner,
  FieldFrame,
  PillGroup,
  Sheet,
  Text,
} from '../../../components/ui';
import { getLessonSummary } from '../../../db/sessions/getLessonSummary';
import type { SessionDetail } from '../../../db/sessions/getSessionDetail';
import { getSenderName } from '../../../documents/layout';
import { formatSummaryText } from '../../../documents/summary';
import { useCommand } from '../../../hooks/useCommand';
import { useLocalization } from '../../../hooks/useLocalization';
import { useProfile } from '../../../hooks/useNotebook';
import { useQuery } from '../../../hooks/useQuery';
import { shareSummaryPdf, shareSummaryText } from '../../../workflows/shareSummary';

/** Previews the summary for one recipient. It stays open after sharing, for the next family. */
export function SummarySheet({
  session,
  onClose,
}: {
  session: SessionDetail;
  onClose: () => void;
}): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const senderName = getSenderName(useProfile());
  const runCommand = useCommand();
  const students = formatter.sortByName(session.entries, ({ studentName }) => studentName);
  const recipients = [...students, { studentId: null, studentName: t('sessions.summary.wholeClass') }];
  const [selectedId, setSelectedId] = useState(students[0]?.studentId ?? null);
  const query = useQuery(getLessonSummary, session.id, selectedId);

  const footer = query.status === 'ready' && (
    <ButtonRow>
      <Button
        icon="document-outline"
        label={t('sessions.summary.asPdf')}
        onPress={() => runCommand((context) => shareSummaryPdf(context, query.data))}
      />
      <Button
        variant="filled"
        icon="chatbubble-outline"
        label={t('sessions.summary.asText')}
        onPress={() => runCommand((context) => shareSummaryText(context, query.data))}
      />
    </ButtonRow>
  );
  const label = t('sessions.summary.recipient');
  return (
    <Sheet title={t('sessions.summary.title')} footer={footer} onClose={onClose}>
      <FieldFrame
        label={label}
        hint={selectedId === null ? t('sessions.summary.wholeClassHint') : t('sessions.summary.studentHint')}
      >
        <PillGroup
          label={label}
          options={recipients.map(({ studentId, studentName }) => ({ value: studentId, label: studentName }))}
          value={selectedId}
          onChange={setSelectedId}
        />
      </FieldFrame>
      {query.status === 'error' ? (
        <ErrorBanner query={query} />
      ) : (
        <Card>
          <Text>{formatSummaryText(localization, query.data, senderName)}</Text>
        </Card>
      )}
    </Sheet>
  );
}
