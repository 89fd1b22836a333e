import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import { FieldFrame, Inline, Text, Touchable, useField } from '../../../components/ui';
import { RADIUS, SPACING } from '../../../constants/theme';
import type { Weekday } from '../../../core/dates';
import { listWeekdays } from '../../../core/recurrence';
import type { ClassInput } from '../../../db/classes/saveClass';
import { useLocalization } from '../../../hooks/useLocalization';
import { createStyleHook } from '../../../hooks/useTheme';

export function WeekdaysField({ control }: { control: Control<ClassInput> }): ReactNode {
  const styles = useStyles();
  const { t, formatter } = useLocalization();
  const { value, setValue } = useField<Weekday[], ClassInput>({ control, name: 'weekdays' });
  const weekdays = value ?? [];
  const label = t('classes.editor.weekdays');

  return (
    <FieldFrame label={label} hint={weekdays.length === 0 ? t('classes.editor.weekdaysHint') : undefined}>
      <Inline wrap gap="none" role="group" aria-label={label} style={styles.group}>
        {listWeekdays(formatter.firstWeekday).map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatter.formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              onPress={() =>
                setValue(isSelected ? weekdays.filter((item) => item !== weekday) : [...weekdays, weekday])
              }
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selected]}>
                <Text variant="chip" tone={isSelected ? 'onPrimary' : 'textSecondary'}>
                  {formatter.formatWeekday(weekday)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Inline>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { marginHorizontal: -2 },
  target: { flexGrow: 1, maxWidth: '25%', padding: 2 },
  day: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.primary },
}));
