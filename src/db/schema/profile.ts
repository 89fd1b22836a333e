import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { checkEnum, checkRange, optionalTextColumn } from './columns';

export const MAX_PAYMENT_TERM_DAYS = 365;
export const MAX_REMINDER_LEAD_MINUTES = 10_080;

/** Holds one row once the first run is complete. */
export const profiles = sqliteTable(
  'profiles',
  {
    id: integer().primaryKey(),
    businessName: text().notNull(),
    displayName: optionalTextColumn(),
    currency: text().notNull(),
    logoFileName: text(),
    paymentQrFileName: text(),
    paymentQrSource: text({ enum: ['image', 'generated'] })
      .notNull()
      .default('image'),
    bankBin: optionalTextColumn(),
    bankAccountNumber: optionalTextColumn(),
    bankAccountName: optionalTextColumn(),
    iban: optionalTextColumn(),
    bic: optionalTextColumn(),
    contactDetails: optionalTextColumn(),
    paymentDetails: optionalTextColumn(),
    billingPolicy: optionalTextColumn(),
    diaryPolicy: optionalTextColumn(),
    paymentTermDays: integer().notNull().default(14),
    nextInvoiceNumber: integer().notNull().default(1),
    reminderLeadMinutes: integer().notNull().default(30),
  },
  (table) => [
    checkRange('profiles_single_row', table.id, 1, 1),
    checkEnum('profiles_payment_qr_source', table.paymentQrSource),
    checkRange('profiles_payment_term_days', table.paymentTermDays, 0, MAX_PAYMENT_TERM_DAYS),
    checkRange('profiles_next_invoice_number', table.nextInvoiceNumber, 1, 999_999_999),
    checkRange('profiles_reminder_lead_minutes', table.reminderLeadMinutes, 0, MAX_REMINDER_LEAD_MINUTES),
  ],
);

/** Changes that no exported backup holds: id 1 for those since the last backup, id -N for those in backup N. Not backed up. */
export const unexportedChanges = sqliteTable('unexported_changes', {
  id: integer().primaryKey(),
  firstChangeDate: text().notNull(),
});

export type Profile = typeof profiles.$inferSelect;
