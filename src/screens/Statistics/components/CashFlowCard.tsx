import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LabeledAmount } from '../../../components/LabeledAmount';
import { Card, EmptySection, Inline, Row, Stack, Text } from '../../../components/ui';
import { SPACING, type Tone } from '../../../constants/theme';
import type { DateRange } from '../../../core/dates';
import type { Money } from '../../../core/money';
import type { CashFlow } from '../../../core/statistics';
import type { CashFlowStatistics } from '../../../db/statistics/cashFlow';
import { useLocalization } from '../../../hooks/useLocalization';
import { useTheme } from '../../../hooks/useTheme';
import { formatPeriod } from '../../../i18n/periods';
import { capitalizeText, joinDetails } from '../../../i18n/phrases';
import { CashFlowChart } from './CashFlowChart';
import { FiguresButton } from './FiguresButton';

function LegendEntry({ label, amount, tone }: { label: string; amount: Money; tone: Tone }): ReactNode {
  const { formatter } = useLocalization();
  const { colors } = useTheme();
  return (
    <Inline gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />
      <Text variant="caption" tone="textSecondary">
        {label} <Text variant="captionStrong">{formatter.formatShortAmount(amount)}</Text>
      </Text>
    </Inline>
  );
}

function BucketRow({ bucket }: { bucket: DateRange & CashFlow }): ReactNode {
  const localization = useLocalization();
  const { t, formatter } = localization;
  return (
    <Row
      title={capitalizeText(formatPeriod(localization, bucket))}
      subtitle={joinDetails(
        `${t('statistics.income')} ${formatter.formatShortAmount(bucket.income)}`,
        `${t('statistics.expenses')} ${formatter.formatShortAmount(bucket.expenses)}`,
      )}
      trailing={
        <Text variant="rowTitle" tone={bucket.net < 0 ? 'danger' : 'text'}>
          {formatter.formatAmount(bucket.net)}
        </Text>
      }
    />
  );
}

export function CashFlowCard({
  cashFlow: { total, buckets, bucketUnit },
}: {
  cashFlow: CashFlowStatistics;
}): ReactNode {
  const { t } = useLocalization();
  const hasAmounts = buckets.some(({ income, expenses }) => income !== 0 || expenses !== 0);
  return (
    <Card isHero style={hasAmounts && styles.cardWithButton}>
      <Stack gap="none">
        <LabeledAmount
          label={t('statistics.net')}
          amount={total.net}
          tone={total.net < 0 ? 'danger' : 'text'}
        />
        <Inline wrap gap="lg" style={{ rowGap: SPACING.xs }}>
          <LegendEntry label={t('statistics.income')} amount={total.income} tone="primary" />
          <LegendEntry label={t('statistics.expenses')} amount={total.expenses} tone="accent" />
        </Inline>
      </Stack>
      {hasAmounts ? (
        <Stack gap="none">
          <CashFlowChart buckets={buckets} bucketUnit={bucketUnit} />
          <FiguresButton
            label={t('statistics.showFigures')}
            title={t('statistics.figuresTitle')}
            buckets={buckets}
            renderBucket={(bucket) => <BucketRow bucket={bucket} />}
          />
        </Stack>
      ) : (
        <EmptySection icon="bar-chart-outline" hint={t('statistics.noMoney')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithButton: { paddingBottom: SPACING.xs },
  swatch: { width: 8, height: 8, borderRadius: 4 },
});
