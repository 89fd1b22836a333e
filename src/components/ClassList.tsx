import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Class } from '../db/schema';
import { useLocalization } from '../hooks/useLocalization';
import { formatWeeklySchedule } from '../i18n/schedulePhrases';
import { ClassTile } from './ClassTile';
import { EmptySection, Row, RowGroup } from './ui';

interface ClassListProps {
  classes: Class[];
  emptyHint: string;
  /** A button, shown while `classes` is empty. */
  emptyAction: ReactNode;
}

/** The classes of a student or teacher, in alphabetical order. */
export function ClassList({ classes, emptyHint, emptyAction }: ClassListProps): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();

  if (classes.length === 0) {
    return (
      <EmptySection icon="book-outline" hint={emptyHint}>
        {emptyAction}
      </EmptySection>
    );
  }

  const sortedClasses = localization.formatter.sortByName(classes, ({ name }) => name);
  return (
    <RowGroup>
      {sortedClasses.map((classRecord) => (
        <Row
          key={classRecord.id}
          title={classRecord.name}
          subtitle={formatWeeklySchedule(localization, classRecord)}
          leading={<ClassTile color={classRecord.color} />}
          onPress={() => navigation.navigate('ClassDetail', { classId: classRecord.id })}
        />
      ))}
    </RowGroup>
  );
}
