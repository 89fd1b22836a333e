import type { ReactNode } from 'react';

import { ClassTile } from '../../../components/ClassTile';
import { Card, Divider, Icon, type IconName, Inline, Stack, Text } from '../../../components/ui';
import type { ClassDetail } from '../../../db/classes/getClassDetail';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { formatDateSpan, formatWeeklySchedule } from '../../../i18n/schedulePhrases';

function DetailLine({ icon, text }: { icon: IconName; text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Inline gap="md">
      <Icon name={icon} size={18} tone="textSecondary" />
      <Text>{text}</Text>
    </Inline>
  );
}

export function ClassSummary({ detail }: { detail: ClassDetail }): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  const today = useToday();
  const { startDate, endDate } = detail;
  return (
    <Card isHero>
      <Inline gap="md">
        <ClassTile color={detail.color} />
        <Stack gap="none" fill>
          <Text variant="rowTitle">{formatWeeklySchedule(localization, detail)}</Text>
          <Text variant="caption" tone="textSecondary">
            {endDate === null
              ? t('classes.detail.since', { date: formatter.formatDate(startDate) })
              : formatDateSpan(localization, { startDate, endDate }, today)}
          </Text>
        </Stack>
      </Inline>
      <Divider />
      <Stack gap="sm">
        <DetailLine
          icon="pricetag-outline"
          text={t('classes.perSession', { amount: formatter.formatShortAmount(detail.pricePerSession) })}
        />
        <DetailLine icon="person-outline" text={detail.teacherName} />
        <DetailLine icon="location-outline" text={detail.location} />
      </Stack>
    </Card>
  );
}
