import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SessionRow } from '../../../components/SessionRow';
import { Button, EmptySection, RowGroup, Section } from '../../../components/ui';
import type { Dashboard } from '../../../db/dashboard/getDashboard';
import { useLocalization } from '../../../hooks/useLocalization';

export function TodaySessions({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { todaySessions, hasClasses, hasStudents } = dashboard;
  return (
    <Section title={t('common.today')}>
      {todaySessions.length > 0 ? (
        <RowGroup>
          {todaySessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </RowGroup>
      ) : (
        <EmptySection icon="cafe-outline" hint={t('dashboard.today.empty')}>
          {hasClasses && (
            <Button
              variant="text"
              icon="add"
              label={t('dashboard.add.session')}
              onPress={() => navigation.navigate('SessionEditor', {})}
            />
          )}
        </EmptySection>
      )}
      {!hasClasses && (
        <Button
          icon="add"
          label={t('dashboard.empty.createClass')}
          onPress={() => navigation.navigate('ClassEditor', {})}
        />
      )}
      {!hasStudents && (
        <Button
          icon="person-add-outline"
          label={t('dashboard.empty.addStudent')}
          onPress={() => navigation.navigate('StudentEditor', {})}
        />
      )}
    </Section>
  );
}
