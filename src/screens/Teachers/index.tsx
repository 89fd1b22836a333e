import type { ReactNode } from 'react';

import { Avatar, Button, EmptyState, ErrorScreen, ListScreen, Row } from '../../components/ui';
import { listTeachers } from '../../db/teachers/listTeachers';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';

export function TeachersScreen({ navigation }: RouteProps<'Teachers'>): ReactNode {
  const { t, formatter } = useLocalization();
  const query = useQuery(listTeachers);
  if (query.status === 'error') return <ErrorScreen title={t('teachers.title')} query={query} />;

  const teachers = formatter.sortByName(query.data, ({ name }) => name);
  const addAction = { label: t('teachers.add'), onPress: () => navigation.navigate('TeacherEditor', {}) };
  return (
    <ListScreen
      title={t('teachers.title')}
      items={[
        ...teachers.filter(({ isArchived }) => !isArchived),
        ...teachers.filter(({ isArchived }) => isArchived),
      ]}
      getKey={({ id }) => id}
      getSectionTitle={({ isArchived }) => (isArchived ? t('common.archived') : '')}
      renderItem={({ id, name, classCount }) => (
        <Row
          title={name}
          subtitle={
            classCount > 0 ? t('teachers.classCount', { count: classCount }) : t('teachers.noClasses')
          }
          leading={<Avatar name={name} />}
          onPress={() => navigation.navigate('TeacherDetail', { teacherId: id })}
        />
      )}
      emptyState={
        <EmptyState icon="person-outline" title={t('teachers.empty.title')} hint={t('teachers.empty.hint')}>
          <Button variant="filled" icon="add" {...addAction} />
        </EmptyState>
      }
      addAction={teachers.length > 0 ? addAction : undefined}
    />
  );
}
