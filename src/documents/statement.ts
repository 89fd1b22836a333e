import type { Statement, StatementEntry } from '../db/documents/statementDocument';
import type { Localization } from '../i18n';
import { joinDetails } from '../i18n/phrases';
import { buildTotalRow, renderItem, renderTable } from './blocks';
import type { Html } from './html';
import type { DocumentContent } from './layout';
import { formatInvoiceName } from './phrases';

function formatEntryTitle(localization: Localization, entry: StatementEntry): string {
  const { t } = localization;
  return entry.kind === 'invoice'
    ? formatInvoiceName(localization, entry.number)
    : joinDetails(t(`documents.statement.entries.${entry.kind}`), t(`common.paymentMethods.${entry.method}`));
}

function renderEntryTable(
  localization: Localization,
  { range, entries, openingBalance, studentNames }: Statement,
): Html {
  const { t, formatter } = localization;
  const { formatAmount, formatDate } = formatter;
  return renderTable(
    [
      { label: t('documents.columns.description') },
      { label: t('common.fields.date'), isFigure: true },
      { label: t('documents.columns.amount'), isFigure: true },
      { label: t('documents.columns.balance'), isFigure: true },
    ],
    [
      [
        renderItem(t('documents.statement.openingBalance')),
        formatDate(range.startDate),
        null,
        formatAmount(openingBalance),
      ],
      ...entries.map((entry) => [
        renderItem(formatEntryTitle(localization, entry), studentNames.length > 1 ? entry.studentName : ''),
        formatDate(entry.date),
        formatAmount(entry.amount),
        formatAmount(entry.balance),
      ]),
    ],
  );
}

export function buildStatementContent(localization: Localization, statement: Statement): DocumentContent {
  const { t, formatter } = localization;
  const { name, range, openingBalance, totals, closingBalance, dueAmount } = statement;
  const studentNames = formatter.sortByName(statement.studentNames, String).join(t('common.listSeparator'));
  return {
    title: t('documents.statement.title'),
    addressee: {
      label: t('documents.statement.preparedFor'),
      name: t('documents.addressee', { name }),
      detail: studentNames === name ? '' : studentNames,
    },
    facts: [
      { label: t('documents.statement.startDate'), value: formatter.formatDate(range.startDate) },
      { label: t('documents.statement.endDate'), value: formatter.formatDate(range.endDate) },
    ],
    body: renderEntryTable(localization, statement),
    totals: [
      buildTotalRow(localization, t('documents.statement.openingBalance'), openingBalance),
      buildTotalRow(localization, t('documents.statement.totals.invoice'), totals.invoice),
      buildTotalRow(localization, t('documents.statement.totals.payment'), totals.payment),
      totals.refund !== 0 &&
        buildTotalRow(localization, t('documents.statement.totals.refund'), totals.refund),
      buildTotalRow(localization, t('documents.statement.closingBalance'), closingBalance, 'highlight'),
    ].filter((row) => row !== false),
    paymentRequest: { amount: dueAmount, message: name },
    notes: t('documents.statement.signNote'),
  };
}
