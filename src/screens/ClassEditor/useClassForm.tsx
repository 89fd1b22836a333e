import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { CLASS_COLORS } from '../../constants/theme';
import type { LocalDate } from '../../core/dates';
import {
  countAddedPastOccurrences,
  DEFAULT_DURATION_MINUTES,
  DEFAULT_START_TIME,
} from '../../core/recurrence';
import type { ClassEditorData } from '../../db/classes/getClassEditorData';
import { type ClassInput, classSchema, saveClass } from '../../db/classes/saveClass';
import { type CommandForm, useCommandForm } from '../../hooks/useCommandForm';
import { useDialogs } from '../../hooks/useDialogs';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';

function getNewClassValues(usedColors: string[], today: LocalDate): Partial<ClassInput> {
  const color = CLASS_COLORS.find(({ light }) => !usedColors.includes(light)) ?? CLASS_COLORS[0];
  return {
    name: '',
    subject: '',
    color: color.light,
    teacherId: null,
    studentIds: [],
    durationMinutes: DEFAULT_DURATION_MINUTES,
    location: '',
    weekdays: [],
    startTime: DEFAULT_START_TIME,
    startDate: today,
    endDate: null,
  };
}

export function useClassForm(
  { savedClass, usedColors }: ClassEditorData,
  onSaved: (classId: string) => void,
): CommandForm<ClassInput> {
  const { t, formatter } = useLocalization();
  const { openDialog } = useDialogs();
  const today = useToday();

  /** Either answer saves the class. Dismissing the question returns to the form. */
  async function askAboutPastSessions(values: ClassInput): Promise<ClassInput | null> {
    const count = countAddedPastOccurrences(
      { ...values, endDate: values.endDate ?? null },
      savedClass?.startDate ?? null,
      today,
    );
    if (count === 0) return values;
    const includesPastSessions = await openDialog<boolean>((close) => (
      <ConfirmSheet
        title={t('classes.editor.past.title')}
        message={t('classes.editor.past.message', { count, date: formatter.formatDate(values.startDate) })}
        confirmLabel={t('classes.editor.past.confirm')}
        cancelLabel={t('classes.editor.past.decline')}
        onClose={close}
      />
    ));
    return includesPastSessions === null ? null : { ...values, includesPastSessions };
  }

  return useCommandForm({
    schema: classSchema,
    defaultValues: savedClass ?? getNewClassValues(usedColors, today),
    prepare: askAboutPastSessions,
    save: saveClass,
    onSaved,
  });
}
