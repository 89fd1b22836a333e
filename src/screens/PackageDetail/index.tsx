import type { ReactNode } from 'react';

import { MarkedLessonRow } from '../../components/MarkedLessonRow';
import { EmptySection, ErrorScreen, ListScreen, Section } from '../../components/ui';
import { getPackageDetail } from '../../db/packages/getPackageDetail';
import { useLocalization } from '../../hooks/useLocalization';
import { useQuery } from '../../hooks/useQuery';
import { formatPackageName } from '../../i18n/packagePhrases';
import type { RouteProps } from '../../navigation/params';
import { PackageSummary } from './components/PackageSummary';

export function PackageDetailScreen({ route }: RouteProps<'PackageDetail'>): ReactNode {
  const localization = useLocalization();
  const query = useQuery(getPackageDetail, route.params.packageId);
  if (query.status === 'error') return <ErrorScreen query={query} />;

  const { t } = localization;
  const studentPackage = query.data;
  const emptyState = (
    <Section title={t('packages.detail.lessons')}>
      <EmptySection icon="calendar-outline" hint={t('packages.detail.noLessons')} />
    </Section>
  );
  return (
    <ListScreen
      title={formatPackageName(localization, studentPackage)}
      subtitle={studentPackage.studentName}
      header={<PackageSummary studentPackage={studentPackage} />}
      items={studentPackage.lessons}
      getKey={({ id }) => id}
      getSectionTitle={() => t('packages.detail.lessons')}
      renderItem={(lesson) => <MarkedLessonRow lesson={lesson} />}
      emptyState={emptyState}
    />
  );
}
