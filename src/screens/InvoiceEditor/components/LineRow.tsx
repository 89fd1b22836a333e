import type { ReactNode } from 'react';

import { Icon, Inline, Row, Text } from '../../../components/ui';
import type { LocalDate } from '../../../core/dates';
import { getLineAmount } from '../../../core/invoices';
import type { LineValues } from '../../../db/invoices/invoiceInput';
import { formatLineDetail } from '../../../documents/phrases';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatLinePrice } from '../../../i18n/invoicePhrases';
import { joinDetails } from '../../../i18n/phrases';

interface LineRowProps {
  line: LineValues;
  serviceDate: LocalDate | null;
  onPress: () => void;
}

export function LineRow({ line, serviceDate, onPress }: LineRowProps): ReactNode {
  const localization = useLocalization();
  const amount = getLineAmount(line);
  const detail = formatLineDetail(localization, {
    ...line,
    amount,
    dates: serviceDate === null ? [] : [serviceDate],
  });
  return (
    <Row
      title={line.description}
      subtitle={joinDetails(formatLinePrice(localization, line), detail)}
      trailing={
        <Inline gap="xs">
          <Text variant="rowTitle">{localization.formatter.formatAmount(amount)}</Text>
          <Icon name="chevron-forward" size={18} tone="textSecondary" />
        </Inline>
      }
      onPress={onPress}
    />
  );
}
