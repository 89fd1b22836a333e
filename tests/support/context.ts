import { randomUUID } from 'node:crypto';

import { createStandInDevice } from '../../dev/standIns/device';
import { readFileBytes } from '../../dev/standIns/files';
import { createPhoneState } from '../../dev/standIns/phoneState';
import { createSqlJsConnection } from '../../dev/standIns/sqlite';
import { parseLocalDateTime } from '../../src/core/dates';
import { createFormatter } from '../../src/core/formatter';
import { createDatabase } from '../../src/db/database';
import { prepareDatabase } from '../../src/db/migrate';
import { createProfile } from '../../src/db/profile/profile';
import { createI18n } from '../../src/i18n';
import { openActiveNotebook } from '../../src/workflows/notebook';
import { getSqlite } from './sqlite';

/** A Monday. */
export const DEFAULT_NOW = '2027-01-11T12:00';

/** A database context with a profile. `context.setNow('2027-02-01T09:00')` moves its clock. */
export function createTestContext({ now = DEFAULT_NOW, currency = 'EUR' } = {}) {
  const db = createDatabase(createSqlJsConnection(new (getSqlite().Database)()));
  prepareDatabase(db);
  let currentDateTime = now;
  const context = {
    db,
    createId: randomUUID,
    getCurrentInstant: () => parseLocalDateTime(currentDateTime),
    setNow: (dateTime) => {
      currentDateTime = dateTime;
    },
  };
  createProfile(context, { businessName: 'Study Room', currency });
  return context;
}

/** A simulated phone and its services. `overrides` are fields of PhoneState, with `now` as a LocalDateTime. */
export function createTestDevice({ now = DEFAULT_NOW, ...overrides } = {}) {
  const phone = createPhoneState({ now: parseLocalDateTime(now), ...overrides });
  return { phone, device: createStandInDevice(getSqlite(), phone, randomUUID) };
}

export function createTestLocalization({ language = 'en', currency = 'EUR' } = {}) {
  return {
    t: createI18n(language).getFixedT(language),
    formatter: createFormatter(language, createPhoneState().locale, currency),
  };
}

/** A WorkflowContext with a profile, on a simulated phone that is available as `context.phone`. */
export async function createWorkflowContext({
  language,
  currency = 'EUR',
  hasProfile = true,
  ...phoneOverrides
} = {}) {
  const { phone, device } = createTestDevice(phoneOverrides);
  const { context, imageDirectory } = await openActiveNotebook(device);
  if (hasProfile) createProfile(context, { businessName: 'Study Room', currency });
  const setNow = (dateTime) => {
    phone.now = parseLocalDateTime(dateTime);
  };
  return {
    ...context,
    ...createTestLocalization({ language, currency }),
    device,
    imageDirectory,
    phone,
    setNow,
  };
}

export function readFileText(phone, uri) {
  return Buffer.from(readFileBytes(phone.files, uri)).toString();
}

/** For a seeded test, in which random ids would break ties between records differently on each run. */
export function withSequentialIds(context) {
  let idCount = 0;
  return { ...context, createId: () => `id-${String(++idCount).padStart(8, '0')}` };
}
