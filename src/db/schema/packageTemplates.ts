import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_PACKAGE_SESSION_COUNT, MAX_VALIDITY_DAYS } from '../../constants/limits';
import { classes } from './classes';
import { checkAmount, checkRange, flagColumn, idColumn, moneyColumn } from './columns';

export const packageTemplates = sqliteTable(
  'package_templates',
  {
    id: idColumn(),
    name: text().notNull(),
    sessionCount: integer().notNull(),
    price: moneyColumn().notNull(),
    validityDays: integer(),
    /** If set, it covers only the classes in packageTemplateClasses. */
    isClassLimited: flagColumn(),
    /** The row stays, because sold lines identify their template. */
    isDeleted: flagColumn(),
  },
  (table) => [
    checkRange('package_templates_session_count', table.sessionCount, 1, MAX_PACKAGE_SESSION_COUNT),
    checkRange('package_templates_validity', table.validityDays, 1, MAX_VALIDITY_DAYS),
    checkAmount('package_templates_price', table.price),
  ],
);

export const packageTemplateClasses = sqliteTable(
  'package_template_classes',
  {
    templateId: text()
      .notNull()
      .references(() => packageTemplates.id, { onDelete: 'cascade' }),
    classId: text()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.templateId, table.classId] })],
);
