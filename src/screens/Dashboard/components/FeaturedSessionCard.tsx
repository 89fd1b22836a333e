import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SessionStatusChip } from '../../../components/SessionStatusChip';
import { Button, ButtonRow, Card, Inline, Stack, Text } from '../../../components/ui';
import { getSessionEnd } from '../../../core/currentSession';
import { addDays, getDatePart, getTimePart, type LocalDateTime } from '../../../core/dates';
import type { SessionSummary } from '../../../db/sessions/listSessions';
import { useFontScale } from '../../../hooks/useFontScale';
import { useLocalization } from '../../../hooks/useLocalization';
import { useNow } from '../../../hooks/useNow';
import type { Localization } from '../../../i18n';
import { formatRoster, formatSessionName, formatTimeRange, joinDetails } from '../../../i18n/phrases';
import { useMarkAllPresent } from '../useMarkAllPresent';

const MIN_SUMMARY_WIDTH = 150;

function formatTiming(localization: Localization, session: SessionSummary, now: LocalDateTime): string {
  const { t, formatter } = localization;
  if (session.startsAt <= now) {
    const endsAt = getSessionEnd(session);
    return t(`dashboard.hero.${endsAt > now ? 'current' : 'ended'}`, {
      time: formatter.formatTime(getTimePart(endsAt)),
    });
  }
  const date = getDatePart(session.startsAt);
  const today = getDatePart(now);
  const timeRange = formatTimeRange(localization, session);
  if (date === today) return joinDetails(t('dashboard.hero.next'), timeRange);
  const day =
    date === addDays(today, 1) ? t('dashboard.hero.tomorrow') : formatter.formatDate(date, 'weekdayDayMonth');
  return joinDetails(day, timeRange);
}

export function FeaturedSessionCard({ session }: { session: SessionSummary }): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const now = useNow();
  const fontScale = useFontScale();
  const markAllPresent = useMarkAllPresent(session.id);
  const { roster } = session;
  const canMark = session.startsAt <= now && roster.some(({ mark }) => mark === null);
  const hasAbsentStudent = roster.some(
    ({ mark }) => mark === 'absent_excused' || mark === 'absent_unexcused',
  );

  return (
    <Card isHero>
      <Inline wrap justify="space-between">
        <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_SUMMARY_WIDTH * fontScale }}>
          <Text variant="caption" tone="textSecondary">
            {formatTiming(localization, session, now)}
          </Text>
          <Text variant="heading" numberOfLines={3}>
            {formatSessionName(localization, session)}
          </Text>
          <Text variant="caption" tone="textSecondary" numberOfLines={3}>
            {joinDetails(formatRoster(localization, roster), session.location)}
          </Text>
        </Stack>
        <SessionStatusChip session={session} />
      </Inline>
      <ButtonRow>
        {canMark && (
          <Button
            variant="filled"
            icon="checkmark-done"
            label={hasAbsentStudent ? t('dashboard.hero.restPresent') : t('dashboard.hero.allPresent')}
            onPress={markAllPresent}
          />
        )}
        <Button
          label={t('common.open')}
          onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
        />
      </ButtonRow>
    </Card>
  );
}
