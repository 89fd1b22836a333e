import { EMPTY_PAYMENT_REQUEST, type PaymentRequest } from '../core/paymentQr';
import type { Localization } from '../i18n';
import {
  type LabelledValue,
  renderMultilineText,
  renderTextSection,
  renderTotals,
  type TotalRow,
} from './blocks';
import { type Html, html, type HtmlValue } from './html';
import { type PaymentOptions, renderPaymentBlock } from './paymentDetails';
import { DOCUMENT_STYLES } from './styles';

/** What every document carries. Images are data URIs. */
export interface Branding extends PaymentOptions {
  businessName: string;
  displayName: string;
  contactDetails: string;
  logo: string | null;
  billingPolicy: string;
  diaryPolicy: string;
}

export interface DocumentContent {
  title: string;
  /** Below the title, such as an invoice number. */
  subtitle?: string;
  /** A boxed warning below the title. */
  stamp?: string;
  addressee?: { label: string; name: string; detail?: string };
  /** Labelled values opposite the addressee, such as dates. */
  facts?: LabelledValue[];
  /** Built with the `html` tag or the functions in blocks.ts. */
  body: HtmlValue;
  totals?: TotalRow[];
  /** What a generated QR code asks for; no amount by default. Null omits the payment block. */
  paymentRequest?: PaymentRequest | null;
  notes?: string;
}

export function getSenderName({
  displayName,
  businessName,
}: Pick<Branding, 'displayName' | 'businessName'>): string {
  return displayName || businessName;
}

function renderHeader(
  { t }: Localization,
  branding: Branding,
  { title, subtitle, stamp }: DocumentContent,
): Html {
  const { logo, businessName, contactDetails } = branding;
  const senderName = getSenderName(branding);
  return html`<header>
    <div class="sender">
      ${logo && html`<img alt="${t('documents.logo')}" src="${logo}" />`}
      <div>
        <p class="sender-name">${senderName}</p>
        ${senderName !== businessName && html`<p>${businessName}</p>`}
        ${renderMultilineText(contactDetails, 'muted')}
      </div>
    </div>
    <div class="heading">
      <h1>${title}</h1>
      ${subtitle && html`<p class="prominent">${subtitle}</p>`}
      ${stamp && html`<p class="stamp">${stamp}</p>`}
    </div>
  </header>`;
}

function renderLabelledValue(label: string, value: string, detail = ''): Html {
  return html`<div>
    <p class="muted">${label}</p>
    <p class="prominent">${value}</p>
    ${renderMultilineText(detail)}
  </div>`;
}

function renderArticle(localization: Localization, branding: Branding, content: DocumentContent): Html {
  const { t } = localization;
  const { addressee, facts = [], body, totals, paymentRequest = EMPTY_PAYMENT_REQUEST, notes = '' } = content;
  const policies = [
    renderTextSection(t('documents.billingPolicy'), branding.billingPolicy),
    renderTextSection(t('documents.diaryPolicy'), branding.diaryPolicy),
  ];
  return html`<article>
    ${renderHeader(localization, branding, content)}
    <div class="parties">
      ${addressee && renderLabelledValue(addressee.label, addressee.name, addressee.detail)}
      <div class="facts">${facts.map(({ label, value }) => renderLabelledValue(label, value))}</div>
    </div>
    ${body}
    <div class="settlement">
      ${paymentRequest && renderPaymentBlock(localization, branding, paymentRequest)}
      ${totals && renderTotals(totals)}
    </div>
    ${renderTextSection(t('common.fields.notes'), notes)}
    ${policies.some(Boolean) && html`<footer>${policies}</footer>`}
  </article>`;
}

/** Returns a self-contained A4 page of HTML. Each of `contents` starts on a new sheet. */
export function renderDocument(
  localization: Localization,
  branding: Branding,
  ...contents: DocumentContent[]
): string {
  return html`<!doctype html>
    <html lang="${localization.formatter.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${contents[0]?.title}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>
        ${contents.map((content) => renderArticle(localization, branding, content))}
      </body>
    </html>`.markup;
}
