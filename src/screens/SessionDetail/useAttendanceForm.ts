import { useController } from 'react-hook-form';
import type { z } from 'zod';

import type { Mark } from '../../core/attendance';
import { getMarkEffect, sumMarkEffects } from '../../core/markEffect';
import type { AttendanceEntry } from '../../db/attendance/listAttendanceEntries';
import { attendanceSchema, saveAttendance } from '../../db/attendance/saveAttendance';
import type { SessionDetail } from '../../db/sessions/getSessionDetail';
import { type CommandForm, useCommandForm } from '../../hooks/useCommandForm';
import { useLocalization } from '../../hooks/useLocalization';
import { useReplacementOffer } from '../../hooks/useReplacementOffer';
import { useToast } from '../../hooks/useToast';
import { formatSaveOutcome } from '../../i18n/markEffectPhrases';

export type AttendanceValues = z.input<typeof attendanceSchema>;
type MarkChanges = AttendanceValues['marks'];

export interface AttendanceForm {
  form: CommandForm<AttendanceValues>;
  /** The unsaved mark if there is one, and otherwise the saved mark. */
  getMark: (entry: AttendanceEntry) => Mark | null;
  setMarks: (changes: MarkChanges) => void;
  /** Saves any change and keeps the form editable. Resolves false if the change could not be saved. */
  saveChanges: () => Promise<boolean>;
}

function resolveMark({ studentId, savedMark }: AttendanceEntry, changes: MarkChanges): Mark | null {
  const changedMark = changes[studentId];
  return changedMark === undefined ? savedMark : changedMark;
}

/** Drops the changes that equal the saved mark, or that the session no longer accepts after a move or cancellation. */
function filterMarkChanges({ entries, status }: SessionDetail, changes: MarkChanges): MarkChanges {
  if (status === 'cancelled') return {};
  const changedEntries = entries.filter((entry) => resolveMark(entry, changes) !== entry.savedMark);
  return Object.fromEntries(changedEntries.map((entry) => [entry.studentId, resolveMark(entry, changes)]));
}

/** The form holds only the marks that differ from the saved ones, so it stays right when `session` reloads. */
export function useAttendanceForm(session: SessionDetail): AttendanceForm {
  const localization = useLocalization();
  const showToast = useToast();
  const offerReplacements = useReplacementOffer();
  const { id: sessionId, topic, note, homework, entries } = session;
  const form = useCommandForm({
    schema: attendanceSchema,
    defaultValues: { sessionId, marks: {}, lesson: { topic, note, homework } },
    prepare: (values) => Promise.resolve({ ...values, marks: filterMarkChanges(session, values.marks) }),
    save: saveAttendance,
    onSaved(replacementInvoiceIds, { marks }) {
      const totals = sumMarkEffects(entries.map((entry) => getMarkEffect(entry, resolveMark(entry, marks))));
      showToast({ message: formatSaveOutcome(localization, totals) });
      void offerReplacements(replacementInvoiceIds);
    },
  });
  const { field } = useController({ control: form.control, name: 'marks' });

  return {
    form,
    getMark: (entry) => resolveMark(entry, field.value),
    setMarks: (changes) =>
      field.onChange(filterMarkChanges(session, { ...form.getValues('marks'), ...changes })),
    async saveChanges() {
      // `isDirty` is a render late after setMarks.
      if (!form.isDirty && Object.keys(form.getValues('marks')).length === 0) return true;
      const isSaved = await form.submit();
      if (isSaved) form.reset({ ...form.getValues(), marks: {} });
      return isSaved;
    },
  };
}
