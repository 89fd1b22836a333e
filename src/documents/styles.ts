import { THEME_COLORS } from '../constants/theme';
import { html } from './html';

const { text, textSecondary, primary, danger, border, background } = THEME_COLORS.light;

/** Page margins are left to the printer service, because iOS and Android take them differently. */
export const DOCUMENT_STYLES = html`<style>
  @page {
    size: A4;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    color: ${text};
    font:
      10.5pt/1.4 ui-rounded,
      system-ui,
      Roboto,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body:lang(ko) {
    word-break: keep-all;
  }
  article + article {
    break-before: page;
  }
  header,
  .parties,
  .settlement {
    display: flex;
    justify-content: space-between;
    align-items: flex-start;
    gap: 20pt;
  }
  h1 {
    color: ${primary};
    font-size: 21pt;
    line-height: 1.2;
  }
  h2,
  th {
    color: ${textSecondary};
    font-size: 8.5pt;
    font-weight: 700;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  h2:lang(ja),
  h2:lang(ko),
  th:lang(ja),
  th:lang(ko) {
    font-size: 9.5pt;
  }
  h2 {
    margin-bottom: 3pt;
    break-after: avoid;
  }
  section {
    margin-top: 14pt;
  }
  .card {
    padding: 1pt 16pt 15pt;
    border-radius: 10pt;
    background: ${background};
  }
  .multiline {
    white-space: pre-wrap;
  }
  .lead {
    margin-bottom: 12pt;
  }
  .muted {
    color: ${textSecondary};
    font-size: 9.5pt;
  }
  .prominent {
    font-size: 12pt;
    font-weight: 700;
  }
  .sender {
    display: flex;
    flex: 1;
    align-items: flex-start;
    gap: 12pt;
  }
  .sender img {
    flex: none;
    max-width: 120pt;
    max-height: 46pt;
    border-radius: 8pt;
  }
  .sender-name {
    font-size: 16pt;
    font-weight: 700;
    line-height: 1.3;
  }
  .heading {
    flex: none;
    max-width: 50%;
    text-align: right;
  }
  .stamp {
    display: inline-block;
    margin-top: 6pt;
    padding: 2pt 10pt;
    border: 1.5pt solid;
    border-radius: 6pt;
    color: ${danger};
    font-size: 13pt;
    font-weight: 700;
    text-transform: uppercase;
  }
  .parties {
    margin: 30pt 0 22pt;
  }
  .facts {
    display: flex;
    flex: none;
    flex-wrap: wrap;
    gap: 8pt 30pt;
    max-width: 65%;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 7pt 0;
    border-bottom: 0.75pt solid ${border};
    text-align: left;
  }
  th {
    white-space: nowrap;
  }
  th + th,
  td + td {
    padding-left: 26pt;
  }
  .figure,
  .total dd {
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  .figure {
    width: 1%;
    text-align: right;
  }
  .settlement {
    margin-top: 14pt;
    break-inside: avoid;
  }
  .payment {
    display: flex;
    flex: 1;
    align-items: flex-start;
    gap: 6pt;
  }
  .payment svg {
    flex: none;
    width: 112pt;
    height: 112pt;
    /* Offsets the quiet zone, so that the code lines up with the text. */
    margin-left: -9pt;
  }
  .payment img {
    flex: none;
    width: 130pt;
    max-height: 285pt;
    margin-right: 6pt;
    object-fit: contain;
  }
  .payment-text {
    padding-top: 6pt;
  }
  .totals {
    flex: none;
    min-width: 190pt;
    max-width: 55%;
    margin-left: auto;
  }
  .total {
    display: flex;
    justify-content: space-between;
    align-items: center;
    gap: 14pt;
    padding: 3pt 10pt;
  }
  .total dt {
    color: ${textSecondary};
  }
  .total.strong dd {
    font-weight: 700;
  }
  .total.highlight {
    margin: 6pt 0;
    padding: 8pt 10pt;
    border-radius: 8pt;
    background: ${primary}1a;
    font-weight: 700;
  }
  .total.highlight dt {
    color: ${primary};
    font-size: 12pt;
  }
  .total.highlight dd {
    color: ${primary};
    font-size: 16pt;
  }
  footer {
    margin-top: 24pt;
    border-top: 0.75pt dashed ${border};
  }
</style>`;
