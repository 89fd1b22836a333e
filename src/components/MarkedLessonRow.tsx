import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getDatePart } from '../core/dates';
import type { MarkedLesson } from '../db/students/listMarkedLessons';
import { useLocalization } from '../hooks/useLocalization';
import { formatSessionName } from '../i18n/phrases';
import { MarkChip } from './MarkChip';
import { DateTile, Row } from './ui';

/** One student's mark. Opens the session. */
export function MarkedLessonRow({ lesson }: { lesson: MarkedLesson }): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { sessionId, startsAt, topic, mark } = lesson;
  return (
    <Row
      title={formatSessionName(localization, lesson)}
      subtitle={topic || localization.formatter.formatDate(startsAt, 'full')}
      leading={<DateTile date={getDatePart(startsAt)} />}
      trailing={<MarkChip mark={mark} />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId })}
    />
  );
}
