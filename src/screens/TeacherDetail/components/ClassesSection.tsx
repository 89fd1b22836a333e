import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, EmptySection, IconTile, Row, RowGroup, Section } from '../../../components/ui';
import { resolveClassColor } from '../../../constants/theme';
import type { Class } from '../../../db/schema';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTheme } from '../../../hooks/useTheme';
import { formatWeeklySchedule } from '../../../i18n/schedulePhrases';

export function ClassesSection({ classes }: { classes: Class[] }): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t, formatter } = localization;
  const { colorScheme } = useTheme();
  return (
    <Section title={t('teachers.classes')}>
      {classes.length === 0 ? (
        <EmptySection icon="book-outline" hint={t('teachers.classesHint')}>
          <Button
            variant="text"
            label={t('teachers.openClasses')}
            onPress={() => navigation.navigate('Classes')}
          />
        </EmptySection>
      ) : (
        <RowGroup>
          {formatter
            .sortByName(classes, ({ name }) => name)
            .map((assignedClass) => (
              <Row
                key={assignedClass.id}
                title={assignedClass.name}
                subtitle={formatWeeklySchedule(localization, assignedClass)}
                leading={
                  <IconTile icon="book-outline" color={resolveClassColor(assignedClass.color, colorScheme)} />
                }
                onPress={() => navigation.navigate('ClassDetail', { classId: assignedClass.id })}
              />
            ))}
        </RowGroup>
      )}
    </Section>
  );
}
