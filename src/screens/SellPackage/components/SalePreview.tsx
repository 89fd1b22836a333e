import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { CoverageField } from '../../../components/CoverageField';
import { ErrorBanner, IconTile, Row, RowGroup, Section, Text } from '../../../components/ui';
import { type PackageSale, previewPackageSale } from '../../../db/packages/previewPackageSale';
import { useLocalization } from '../../../hooks/useLocalization';
import { useQuery } from '../../../hooks/useQuery';

/** Offers to cover charged lessons, and shows what saving `sale` would do. `sale` must be valid. */
export function SalePreview({
  sale,
  control,
}: {
  sale: PackageSale;
  control: Control<PackageSale>;
}): ReactNode {
  const { t, formatter } = useLocalization();
  const query = useQuery(previewPackageSale, sale);
  if (query.status === 'error') return <ErrorBanner query={query} />;

  const { coverableLessonCount, coverableAmount, previousSessionCount, remainingSessionCount, draftTotal } =
    query.data;
  return (
    <>
      {coverableLessonCount > 0 && (
        <RowGroup>
          <CoverageField
            control={control}
            name="coversChargedLessons"

            hint={t('packages.cover.saleHint', {
              count: coverableLessonCount,
              amount: formatter.formatShortAmount(coverableAmount),
            })}
          />
        </RowGroup>
      )}
      <Section title={t('packages.sale.preview')}>
        <RowGroup>
          <Row
            title={t('packages.sale.sessionsLeft')}
            leading={<IconTile icon="ticket-outline" tone="success" />}
            trailing={
              <Text
                variant="rowTitle"
                tone="success"
              >{`${previousSessionCount} → ${remainingSessionCount}`}</Text>
            }
          />
          <Row
            title={t('packages.sale.draftTotal')}
            subtitle={t('packages.sale.draftHint')}
            leading={<IconTile icon="document-text-outline" />}
            trailing={<Text variant="rowTitle">{formatter.formatAmount(draftTotal)}</Text>}
          />
        </RowGroup>
      </Section>
    </>
  );
}
