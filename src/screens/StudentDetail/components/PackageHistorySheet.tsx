import type { ReactNode } from 'react';

import { Button, DateTile, ErrorBanner, Row, RowGroup, Sheet } from '../../../components/ui';
import { countUnusedSessions, isPackageUsable } from '../../../core/packages';
import { listStudentPackages } from '../../../db/packages/listStudentPackages';
import { useLocalization } from '../../../hooks/useLocalization';
import { useToday } from '../../../hooks/useNow';
import { usePageLimit } from '../../../hooks/usePageLimit';
import { useQuery } from '../../../hooks/useQuery';
import { formatExpiry, formatPackageName, formatPackageUsage } from '../../../i18n/packagePhrases';
import { joinDetails } from '../../../i18n/phrases';

interface PackageHistorySheetProps {
  studentId: string;
  onSelect: (packageId: string) => void;
  onClose: () => void;
}

export function PackageHistorySheet({ studentId, onSelect, onClose }: PackageHistorySheetProps): ReactNode {
  const localization = useLocalization();
  const today = useToday();
  const { limit, loadMore } = usePageLimit();
  const query = useQuery(listStudentPackages, studentId, limit);
  const { t } = localization;
  return (
    <Sheet title={t('students.detail.packages')} onClose={onClose}>
      {query.status === 'error' ? (
        <ErrorBanner query={query} />
      ) : (
        <RowGroup>
          {query.data.items.map((item) => (
            <Row
              key={item.id}
              title={formatPackageName(localization, item)}
              subtitle={joinDetails(
                formatPackageUsage(localization, item),
                countUnusedSessions([item]) > 0 && formatExpiry(localization, item.expiryDate, today),
              )}
              leading={
                <DateTile
                  date={item.purchaseDate}
                  tone={isPackageUsable(item, today) ? 'success' : 'textSecondary'}
                />
              }
              onPress={() => onSelect(item.id)}
            />
          ))}
          {query.data.hasMore && <Button variant="text" label={t('common.showMore')} onPress={loadMore} />}
        </RowGroup>
      )}
    </Sheet>
  );
}
