import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import {
  Button,
  EmptyState,
  ErrorScreen,
  IconButton,
  ListScreen,
  NoSearchResults,
  PillTabs,
  SearchField,
} from '../../components/ui';
import { listStudents, STUDENT_FILTERS, type StudentFilter } from '../../db/students/listStudents';
import { useLocalization } from '../../hooks/useLocalization';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useQuery } from '../../hooks/useQuery';
import { StudentRow } from './components/StudentRow';

export function StudentsScreen(): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const [filter, setFilter] = useState<StudentFilter>('active');
  const [search, setSearch] = useState('');
  const { limit, loadMore } = usePageLimit(`${filter}:${search}`);
  const query = useQuery(listStudents, filter, search);
  if (query.status === 'error') return <ErrorScreen title={t('students.list.title')} query={query} />;

  const students = formatter.sortByName(query.data, ({ name }) => name);
  const addAction = {
    label: t('students.list.add'),
    onPress: () => navigation.navigate('StudentEditor', {}),
  };
  const importAction = {
    label: t('students.list.import'),
    onPress: () => navigation.navigate('StudentImport'),
  };
  const emptyState = (
    <EmptyState
      icon="people-outline"
      title={t(`students.list.empty.${filter}.title`)}
      hint={t(`students.list.empty.${filter}.hint`)}
    >
      <Button variant="filled" icon="add" {...addAction} />
      {filter === 'active' && <Button variant="text" {...importAction} />}
    </EmptyState>
  );

  return (
    <ListScreen
      title={t('students.list.title')}
      subtitle={t('common.studentCount', { count: students.length })}
      actions={<IconButton variant="tile" icon="download-outline" {...importAction} />}
      toolbar={
        <>
          <SearchField label={t('students.list.search')} value={search} onChange={setSearch} />
          <PillTabs
            options={STUDENT_FILTERS.map((value) => ({ value, label: t(`students.list.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      items={students.slice(0, limit)}
      onEndReached={students.length > limit ? loadMore : undefined}
      getKey={({ id }) => id}
      renderItem={(student) => <StudentRow student={student} />}
      emptyState={search === '' ? emptyState : <NoSearchResults />}
      addAction={students.length > 0 ? addAction : undefined}
    />
  );
}
