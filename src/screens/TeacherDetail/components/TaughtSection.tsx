import type { ReactNode } from 'react';

import { Button, EmptySection, RowGroup, Section, Text } from '../../../components/ui';
import type { TeacherDetail } from '../../../db/teachers/getTeacherDetail';
import { useLocalization } from '../../../hooks/useLocalization';
import { MonthRow } from './MonthRow';

export function TaughtSection({
  detail,
  onShowMore,
}: {
  detail: TeacherDetail;
  onShowMore: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const { teacher, months, hasEarlierMonths } = detail;
  if (months.length === 0) {
    return (
      <Section title={t('teachers.taught')}>
        <EmptySection icon="time-outline" hint={t('teachers.taughtHint')} />
      </Section>
    );
  }
  return (
    <Section title={t('teachers.taught')}>
      <RowGroup>
        {months.map((teacherMonth) => (
          <MonthRow key={teacherMonth.month} teacher={teacher} teacherMonth={teacherMonth} />
        ))}
        {hasEarlierMonths && <Button variant="text" label={t('common.showMore')} onPress={onShowMore} />}
      </RowGroup>
      <Text variant="caption" tone="textSecondary">
        {t('teachers.taughtHint')}
      </Text>
    </Section>
  );
}
