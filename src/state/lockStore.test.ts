import { createTestDevice } from '../../tests/support/context';
import { createLockStore } from './lockStore';

let phone;
let device;

async function launchStore() {
  const store = createLockStore(device);
  await store.getState().load();
  return store;
}

async function enterWrongPasscodes(store, count) {
  for (let attempt = 0; attempt < count; attempt += 1) await store.getState().verifyPasscode('0000');
}

function advanceClocks(wallMs, monotonicMs) {
  phone.now = new Date(phone.now.getTime() + wallMs);
  phone.monotonicMs += monotonicMs;
}

beforeEach(async () => {
  ({ phone, device } = createTestDevice());
  await (await launchStore()).getState().setPasscode('246810');
});

test('the app is locked at launch', async () => {
  expect((await launchStore()).getState().isLocked).toBe(true);
});

test('the passcode itself is stored nowhere', () => {
  expect(JSON.stringify([...phone.secrets, ...phone.settings])).not.toContain('246810');
});

test.each([
  ['59 s', 59_000, 59_000, false],
  ['60 s', 60_000, 60_000, true],
  ['60 s of sleep', 60_000, 1000, true],
  ['a clock set back', -1000, 1000, true],
  ['60 s with the clock held back', 1000, 60_000, true],
])('returning from the background after %s', async (_title, wallMs, monotonicMs, isLocked) => {
  const store = await launchStore();
  store.getState().unlock();

  store.getState().handleAppStatus('background');
  advanceClocks(wallMs, monotonicMs);
  store.getState().handleAppStatus('active');

  expect(store.getState().isLocked).toBe(isLocked);
});

test.each([
  [29_999, false],
  [30_000, true],
])('%d ms after five wrong codes, the right one is accepted: %s', async (elapsedMs, expected) => {
  const store = await launchStore();
  await enterWrongPasscodes(store, 5);

  advanceClocks(elapsedMs, elapsedMs);

  expect(await store.getState().verifyPasscode('246810')).toBe(expected);
});

test('a restart keeps the count of wrong codes', async () => {
  await enterWrongPasscodes(await launchStore(), 4);
  const store = await launchStore();

  await enterWrongPasscodes(store, 1);

  expect(store.getState().getBlockSeconds()).toBe(30);
});

test.each([
  ['keeps the block', 10_000, 20],
  ['with the clock set back does not lengthen the block', -3_600_000, 30],
])('a restart %s', async (_title, wallMs, expectedSeconds) => {
  await enterWrongPasscodes(await launchStore(), 5);

  advanceClocks(wallMs, 0);

  expect((await launchStore()).getState().getBlockSeconds()).toBe(expectedSeconds);
});

test('a passcode left by an earlier install is deleted', async () => {
  phone.settings.clear();

  await launchStore();

  expect(phone.secrets.size).toBe(0);
});
