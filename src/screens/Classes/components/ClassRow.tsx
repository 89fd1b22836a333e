import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Chip, IconTile, Row } from '../../../components/ui';
import { resolveClassColor } from '../../../constants/theme';
import type { ClassListItem } from '../../../db/classes/listClasses';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { useTheme } from '../../../hooks/useTheme';
import { joinDetails } from '../../../i18n/phrases';
import { formatWeeklySchedule } from '../../../i18n/schedulePhrases';

export function ClassRow({ item }: { item: ClassListItem }): ReactNode {
  const navigation = useNavigation();
  const localization = useLocalization();
  const { t } = localization;
  const { colorScheme } = useTheme();
  const today = useToday();
  const hasEnded = item.endDate !== null && item.endDate < today;
  return (
    <Row
      title={item.name}
      subtitle={[
        formatWeeklySchedule(localization, item),
        joinDetails(item.subject, t('common.studentCount', { count: item.studentCount })),
      ].join('\n')}
      leading={<IconTile icon="book-outline" color={resolveClassColor(item.color, colorScheme)} />}
      trailing={hasEnded ? <Chip label={t('classes.ended')} /> : undefined}
      onPress={() => navigation.navigate('ClassDetail', { classId: item.id })}
    />
  );
}
