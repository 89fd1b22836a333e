import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Inline, Stack, Text } from '../../../components/ui';
import { DASHED_OUTLINE } from '../../../constants/theme';
import { addDays, listDates, type LocalDate } from '../../../core/dates';
import { type DayOff, findCoveringDayOff } from '../../../core/daysOff';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { createStyleHook } from '../../../hooks/useTheme';

const DISC_SIZE = 34;
/** Seven columns leave no room for larger text; the agenda serves it instead. */
const MAX_FONT_SCALE = 1.2;

export function DayHeadings({ startDate, daysOff }: { startDate: LocalDate; daysOff: DayOff[] }): ReactNode {
  const styles = useStyles();
  const { formatter } = useLocalization();
  const today = useToday();
  return (
    <Inline gap="none">
      {listDates({ startDate, endDate: addDays(startDate, 6) }).map((date) => (
        <Stack key={date} gap="none" align="center" fill>
          <Text
            variant="caption"
            tone="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatter.formatDate(date, 'shortWeekday')}
          </Text>
          <View
            style={[
              styles.disc,
              date === today ? styles.today : findCoveringDayOff(daysOff, null, date) && styles.dayOff,
            ]}
          >
            <Text
              variant="rowTitle"
              tone={date === today ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {Number(date.slice(8))}
            </Text>
          </View>
        </Stack>
      ))}
    </Inline>
  );
}

const useStyles = createStyleHook((colors) => ({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.primary },
  dayOff: { ...DASHED_OUTLINE, borderColor: colors.textSecondary },
}));
