import type { ReactNode } from 'react';

import { Card, Section, Stack, Text } from '../../../components/ui';
import type { PreviousLesson } from '../../../db/sessions/getSessionDetail';
import { useLocalization } from '../../../hooks/useLocalization';

export function PreviousLessonSection({ lesson }: { lesson: PreviousLesson }): ReactNode {
  const { t, formatter } = useLocalization();
  const fields = (['topic', 'homework'] as const).filter((field) => lesson[field] !== '');
  return (
    <Section
      title={t('sessions.previousLesson', { date: formatter.formatDate(lesson.startsAt, 'weekdayDayMonth') })}
    >
      <Card>
        {fields.map((field) => (
          <Stack key={field} gap="none">
            <Text variant="caption" tone="textSecondary">
              {t(`sessions.${field}`)}
            </Text>
            <Text>{lesson[field]}</Text>
          </Stack>
        ))}
      </Card>
    </Section>
  );
}
