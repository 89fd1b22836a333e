import { z } from 'zod';

import { createRecordIdGenerator } from './recordIds';

const INSTANT = new Date('2027-01-11T12:00:00Z');
const LOW_UUID = '6f1c2a9e-7b3d-4e5f-8a6b-000000000001';
const HIGH_UUID = '6f1c2a9e-7b3d-4e5f-8a6b-ffffffffffff';

test('the ids of one transaction are distinct and ascending', () => {
  const ids = Array.from({ length: 2000 }, createRecordIdGenerator(INSTANT, LOW_UUID));

  expect([...new Set(ids)].sort()).toEqual(ids);
});

test('two transactions in the same second get different ids', () => {
  expect(createRecordIdGenerator(INSTANT, LOW_UUID)()).not.toBe(
    createRecordIdGenerator(INSTANT, HIGH_UUID)(),
  );
});

test('the ids of a later transaction sort after those of an earlier one', () => {
  const earlierId = createRecordIdGenerator(INSTANT, HIGH_UUID)();
  const laterId = createRecordIdGenerator(new Date('2027-01-11T12:00:01Z'), LOW_UUID)();

  expect([laterId, earlierId].sort()).toEqual([earlierId, laterId]);
});

test('an id is a version 7 UUID', () => {
  expect(z.uuidv7().safeParse(createRecordIdGenerator(INSTANT, HIGH_UUID)()).success).toBe(true);
});
