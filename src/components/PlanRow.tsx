import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import type { LocalDate } from '../core/dates';
import type { PlanSummary } from '../db/plans/listPlans';
import { setPlanDone } from '../db/plans/savePlan';
import { useCommand } from '../hooks/useCommand';
import { useLocalization } from '../hooks/useLocalization';
import { useToday } from '../hooks/useNow';
import { useToast } from '../hooks/useToast';
import type { Localization } from '../i18n';
import { joinDetails } from '../i18n/phrases';
import { Icon, Inline, Row, Stack, Touchable } from './ui';

function formatDueDate({ t, formatter }: Localization, dueDate: LocalDate, today: LocalDate): string {
  if (dueDate === today) return t('common.today');
  const isCurrentYear = dueDate.slice(0, 4) === today.slice(0, 4);
  return formatter.formatDate(dueDate, isCurrentYear ? 'weekdayDayMonth' : 'medium');
}

function PlanCheckbox({ plan: { id, title, isDone } }: { plan: PlanSummary }): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();

  function toggleDone(): void {
    const undoAction = {
      label: t('common.undo'),
      onPress: () => void runCommand((context) => setPlanDone(context, id, isDone)),
    };
    void runCommand((context) => setPlanDone(context, id, !isDone), {
      onSuccess: () =>
        showToast({ message: isDone ? t('planner.reopened') : t('planner.completed'), action: undoAction }),
    });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={t('planner.doneLabel', { title })}
      onPress={toggleDone}
      style={styles.checkbox}
    >
      <Icon
        name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        tone={isDone ? 'success' : 'textSecondary'}
      />
    </Touchable>
  );
}

/** Opens the plan. Its check box is a separate control. */
export function PlanRow({ plan }: { plan: PlanSummary }): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const today = useToday();
  const { dueDate, dueTime, isDone } = plan;
  const details = joinDetails(
    dueDate && formatDueDate(localization, dueDate, today),
    dueTime && localization.formatter.formatTime(dueTime),
    plan.className,
    plan.studentName,
  );
  return (
    <Inline gap="xs">
      <PlanCheckbox plan={plan} />
      <Stack fill>
        <Row
          title={plan.title}
          titleTone={isDone ? 'textSecondary' : 'text'}
          subtitle={details || plan.body.split('\n', 1)[0]}
          trailing={plan.hasReminder && !isDone ? <Icon name="notifications-outline" size={18} /> : undefined}
          onPress={() => navigation.navigate('PlanEditor', { planId: plan.id })}
        />
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  checkbox: { alignItems: 'center', justifyContent: 'center', marginLeft: -SPACING.sm },
});
