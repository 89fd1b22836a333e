import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { InvoiceRow } from '../../components/InvoiceRow';
import {
  Button,
  EmptySection,
  EmptyState,
  ErrorScreen,
  IconButton,
  ListScreen,
  NoSearchResults,
  PillTabs,
  SearchField,
} from '../../components/ui';
import { getMonthPart } from '../../core/dates';
import { INVOICE_STATUSES, type InvoiceStatus } from '../../core/invoices';
import { getInvoiceOverview } from '../../db/invoices/invoiceOverview';
import type { InvoiceListItem } from '../../db/invoices/listInvoices';
import { useLocalization } from '../../hooks/useLocalization';
import { useToday } from '../../hooks/useNow';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useQuery } from '../../hooks/useQuery';
import { TotalsCard } from './components/TotalsCard';

export function InvoicesScreen(): ReactNode {
  const navigation = useNavigation();
  const { t, formatter } = useLocalization();
  const today = useToday();
  const [status, setStatus] = useState<InvoiceStatus | undefined>();
  /** Undefined while the search field is closed. */
  const [search, setSearch] = useState<string | undefined>();
  const { limit, loadMore } = usePageLimit(`${status}:${search}`);
  const query = useQuery(getInvoiceOverview, { status, search }, limit, today);
  if (query.status === 'error') return <ErrorScreen title={t('common.tabs.Invoices')} query={query} />;

  const { items, hasMore } = query.data;
  const isSearching = search !== undefined;
  const addAction = {
    label: t('invoices.list.add'),
    onPress: () => navigation.navigate('InvoiceEditor', {}),
  };
  const statusOptions = [
    { value: undefined, label: t('common.all') },
    ...INVOICE_STATUSES.map((value) => ({ value, label: t(`common.invoiceStatuses.${value}`) })),
  ];

  function getSectionTitle({ status: itemStatus, issueDate }: InvoiceListItem): string {
    if (itemStatus === 'draft' || issueDate === null) return t('invoices.list.drafts');
    const isThisYear = issueDate.slice(0, 4) === today.slice(0, 4);
    return formatter.formatDate(getMonthPart(issueDate), isThisYear ? 'month' : 'monthYear');
  }

  function renderEmptyState(): ReactNode {
    if (search) return <NoSearchResults />;
    if (status) {
      return (
        <EmptySection icon="receipt-outline" hint={t(`invoices.list.emptyStatuses.${status}`)}>
          <Button variant="text" icon="add" {...addAction} />
        </EmptySection>
      );
    }
    return (
      <EmptyState
        icon="receipt-outline"
        title={t('invoices.list.emptyTitle')}
        hint={t('invoices.list.emptyHint')}
      >
        <Button variant="filled" icon="add" {...addAction} />
      </EmptyState>
    );
  }

  return (
    <ListScreen
      title={t('common.tabs.Invoices')}
      actions={
        <IconButton
          variant="tile"
          icon={isSearching ? 'close' : 'search'}
          label={isSearching ? t('invoices.list.closeSearch') : t('common.search')}
          onPress={() => setSearch(isSearching ? undefined : '')}
        />
      }
      toolbar={
        isSearching && (
          <SearchField autoFocus label={t('invoices.list.search')} value={search} onChange={setSearch} />
        )
      }
      header={
        <>
          {!isSearching && <TotalsCard totals={query.data} />}
          {(items.length > 0 || status !== undefined) && (
            <PillTabs options={statusOptions} value={status} onChange={setStatus} />
          )}
        </>
      }
      items={items}
      getKey={({ id }) => id}
      getSectionTitle={getSectionTitle}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} showsStudent />}
      onEndReached={hasMore ? loadMore : undefined}
      emptyState={renderEmptyState()}
      addAction={items.length > 0 ? addAction : undefined}
    />
  );
}
