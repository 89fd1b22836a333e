import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptySection, Inline, Row, RowGroup, Stack, Text } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import type { LineGroup } from '../../../core/lineGroups';
import type { InvoiceDocument } from '../../../db/documents/invoiceDocument';
import { listInvoiceTotals } from '../../../documents/invoice';
import { formatLineDetail } from '../../../documents/phrases';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatLinePrice } from '../../../i18n/invoicePhrases';
import { joinDetails } from '../../../i18n/phrases';

function LineRow({ line }: { line: LineGroup }): ReactNode {
  const localization = useLocalization();
  return (
    <Row
      title={line.description}
      subtitle={joinDetails(formatLinePrice(localization, line), formatLineDetail(localization, line))}
      trailing={<Text variant="rowTitle">{localization.formatter.formatAmount(line.amount)}</Text>}
    />
  );
}

/** Shows the same lines and totals as the invoice's PDF. */
export function LinesCard({ invoice }: { invoice: InvoiceDocument }): ReactNode {
  const localization = useLocalization();
  if (invoice.lines.length === 0)
    return <EmptySection icon="list-outline" hint={localization.t('invoices.editor.noLines')} />;
  return (
    <RowGroup>
      {invoice.lines.map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
      <Stack gap="sm" style={styles.totals}>
        {listInvoiceTotals(localization, invoice).map(({ label, value, emphasis }) => (
          <Inline key={label} justify="space-between">
            <Text variant={emphasis ? 'rowTitle' : 'body'} tone={emphasis ? 'text' : 'textSecondary'}>
              {label}
            </Text>
            <Text
              variant={emphasis ? 'rowTitle' : 'body'}
              tone={emphasis === 'highlight' ? 'primary' : 'text'}
              style={styles.value}
            >
              {value}
            </Text>
          </Inline>
        ))}
      </Stack>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  totals: { paddingVertical: SPACING.lg },
  value: { flexShrink: 0 },
});
