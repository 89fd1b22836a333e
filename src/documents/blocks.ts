import type { Money } from '../core/money';
import type { Localization } from '../i18n';
import { type Html, html, type HtmlValue } from './html';

interface Column {
  label: string;
  /** Right-aligned and never wrapped. */
  isFigure?: boolean;
}

export interface LabelledValue {
  label: string;
  value: string;
}

export interface TotalRow extends LabelledValue {
  emphasis?: 'strong' | 'highlight';
}

/** Keeps the line breaks of `text`. Renders nothing if it is empty. */
export function renderMultilineText(text: string, className = ''): Html | null {
  return text === '' ? null : html`<p class="multiline ${className}">${text}</p>`;
}

/** Renders nothing if `text` is empty. */
export function renderTextSection(title: string, text: string): Html | null {
  return text === ''
    ? null
    : html`<section>
        <h2>${title}</h2>
        ${renderMultilineText(text)}
      </section>`;
}

/** The content of a table cell: a bold title above an optional detail. */
export function renderItem(title: string, detail = ''): Html {
  return html`<strong>${title}</strong>${renderMultilineText(detail, 'muted')}`;
}

export function renderTable(columns: Column[], rows: HtmlValue[][]): Html {
  const getClassName = (index: number): string => (columns[index]?.isFigure ? 'figure' : '');
  const headings = columns.map(({ label }, index) => html`<th class="${getClassName(index)}">${label}</th>`);
  const renderRow = (cells: HtmlValue[]): Html =>
    html`<tr>
      ${cells.map((cell, index) => html`<td class="${getClassName(index)}">${cell}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

export function buildTotalRow(
  { formatter }: Localization,
  label: string,
  amount: Money,
  emphasis?: TotalRow['emphasis'],
): TotalRow {
  return { label, value: formatter.formatAmount(amount), emphasis };
}

export function renderTotals(rows: TotalRow[]): Html {
  const renderRow = ({ label, value, emphasis }: TotalRow): Html =>
    html`<div class="total ${emphasis}">
      <dt>${label}</dt>
      <dd>${value}</dd>
    </div>`;
  return html`<dl class="totals">${rows.map(renderRow)}</dl>`;
}
