import { type ReactNode, useState } from 'react';

import {
  Button,
  EmptyState,
  ErrorScreen,
  ListScreen,
  NoSearchResults,
  PillTabs,
  SearchField,
} from '../../components/ui';
import { CLASS_FILTERS, type ClassFilter, listClasses } from '../../db/classes/listClasses';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuery } from '../../hooks/useQuery';
import type { RouteProps } from '../../navigation/params';
import { ClassRow } from './components/ClassRow';

export function ClassesScreen({ navigation }: RouteProps<'Classes'>): ReactNode {
  const { t, formatter } = useLocalization();
  const [filter, setFilter] = useState<ClassFilter>('active');
  const [search, setSearch] = useState('');
  const query = useQuery(listClasses, filter, search);
  if (query.status === 'error') return <ErrorScreen title={t('classes.title')} query={query} />;

  const classes = formatter.sortByName(query.data, ({ name }) => name);
  const addAction = { label: t('classes.add'), onPress: () => navigation.navigate('ClassEditor', {}) };
  const emptyState = (
    <EmptyState
      icon="book-outline"
      title={t(`classes.empty.${filter}.title`)}
      hint={t(`classes.empty.${filter}.hint`)}
    >
      <Button variant="filled" icon="add" {...addAction} />
    </EmptyState>
  );

  return (
    <ListScreen
      title={t('classes.title')}
      subtitle={t('classes.count', { count: classes.length })}
      toolbar={
        <>
          <SearchField label={t('classes.search')} value={search} onChange={setSearch} />
          <PillTabs
            options={CLASS_FILTERS.map((value) => ({ value, label: t(`classes.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      items={classes}
      getKey={({ id }) => id}
      renderItem={(classItem) => <ClassRow classItem={classItem} />}
      emptyState={search === '' ? emptyState : <NoSearchResults />}
      addAction={classes.length > 0 ? addAction : undefined}
    />
  );
}
