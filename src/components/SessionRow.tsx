import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, resolveClassColor } from '../constants/theme';
import { getDatePart, getTimePart } from '../core/dates';
import type { SessionSummary } from '../db/sessions/listSessions';
import { useLocalization } from '../hooks/useLocalization';
import { useTheme } from '../hooks/useTheme';
import { formatRoster, formatSessionName, formatTimeRange, joinDetails } from '../i18n/phrases';
import { SessionStatusChip } from './SessionStatusChip';
import { DateTile, Inline, Row, Stack, Text } from './ui';

function SessionTime({ session }: { session: SessionSummary }): ReactNode {
  const { t, formatter } = useLocalization();
  const { colorScheme } = useTheme();
  return (
    <Inline>
      <Stack gap="none" style={formatter.uses24HourClock ? styles.time : styles.wideTime}>
        <Text variant="rowTitle">{formatter.formatTime(getTimePart(session.startsAt))}</Text>
        <Text variant="caption" tone="textSecondary">
          {t('common.minutes', { minutes: session.durationMinutes })}
        </Text>
      </Stack>
      <View style={[styles.colorBar, { backgroundColor: resolveClassColor(session.color, colorScheme) }]} />
    </Inline>
  );
}

/** Opens the session. It leads with the time in a list of one day, and with the date if `showsDate` is set. */
export function SessionRow({
  session,
  showsDate,
}: {
  session: SessionSummary;
  showsDate?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const roster = formatRoster(localization, session.roster);
  return (
    <Row
      title={formatSessionName(localization, session)}
      subtitle={
        showsDate ? joinDetails(formatTimeRange(localization, session), session.topic || roster) : roster
      }
      leading={
        showsDate ? <DateTile date={getDatePart(session.startsAt)} /> : <SessionTime session={session} />
      }
      trailing={<SessionStatusChip session={session} />}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    />
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 50 },
  wideTime: { minWidth: 72 },
  colorBar: { width: 4, height: 36, borderRadius: RADIUS.pill },
});
