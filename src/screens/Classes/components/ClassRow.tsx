import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ClassTile } from '../../../components/ClassTile';
import { Chip, Row } from '../../../components/ui';
import type { ClassListItem } from '../../../db/classes/listClasses';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { joinDetails } from '../../../i18n/phrases';
import { formatWeeklySchedule } from '../../../i18n/schedulePhrases';

export function ClassRow({ classItem }: { classItem: ClassListItem }): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const hasEnded = classItem.endDate !== null && classItem.endDate < today;
  return (
    <Row
      title={classItem.name}
      subtitle={[
        formatWeeklySchedule(localization, classItem),
        joinDetails(classItem.subject, t('common.studentCount', { count: classItem.studentCount })),
      ].join('\n')}
      leading={<ClassTile color={classItem.color} />}
      trailing={hasEnded ? <Chip label={t('classes.ended')} /> : undefined}
      onPress={() => navigation.navigate('ClassDetail', { classId: classItem.id })}
    />
  );
}
