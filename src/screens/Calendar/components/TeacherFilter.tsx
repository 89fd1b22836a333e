import { type ReactNode, useState } from 'react';

import { Avatar, IconButton, IconTile, OptionSheet } from '../../../components/ui';
import type { CalendarWeek } from '../../../db/calendar/getCalendarWeek';
import { useLocalization } from '../../../hooks/useLocalization';

interface TeacherFilterProps {
  week: CalendarWeek;
  onChange: (teacherId: string | null) => void;
}

/** Renders nothing unless there are several teachers, or a filter to clear. */
export function TeacherFilter({
  week: { teachers, filterTeacher },
  onChange,
}: TeacherFilterProps): ReactNode {
  const { t, formatter } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  if (teachers.length < 2 && filterTeacher === null) return null;

  const teacherOptions = formatter
    .sortByName(teachers, ({ name }) => name)
    .map(({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} /> }));

  function selectTeacher(teacherId: string | null): void {
    onChange(teacherId);
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon={filterTeacher ? 'funnel' : 'funnel-outline'}
        label={t('calendar.filterByTeacher')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<string | null>
          title={t('calendar.filterByTeacher')}
          options={[
            { value: null, label: t('calendar.allTeachers'), leading: <IconTile icon="people-outline" /> },
            ...teacherOptions,
          ]}
          selectedValues={[filterTeacher?.id ?? null]}
          onSelect={selectTeacher}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
