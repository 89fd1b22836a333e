import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

let config;
let nativeProjects;

beforeAll(() => {
  const env = { ...process.env, APP_VARIANT: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  config = JSON.parse(
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      { env, stdio: 'pipe' },
    ),
  );
  nativeProjects = config._internal.modResults;
});

test.each(['INTERNET', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'CAMERA', 'READ_MEDIA_IMAGES'])(
  'a release build removes the %s permission',
  (name) => {
    const permissions = nativeProjects.android.manifest.manifest['uses-permission'].map(
      (element) => element.$,
    );

    expect(
      permissions.filter((permission) => permission['android:name'] === `android.permission.${name}`),
    ).toMatchObject([{ 'tools:node': 'remove' }]);
  },
);

test('Android cloud backup is off', () => {
  expect(nativeProjects.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has no push entitlement', () => {
  expect(nativeProjects.ios.entitlements).not.toHaveProperty('aps-environment');
});

test.each(['en', 'es', 'vi', 'ja', 'ko'])('every iOS permission text exists in %s', (language) => {
  const usageKeys = Object.keys(nativeProjects.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  const { ios: texts } = JSON.parse(readFileSync(config.locales[language], 'utf8'));

  expect(Object.keys(texts).sort()).toEqual(usageKeys.sort());
});
