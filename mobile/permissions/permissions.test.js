import { execFileSync } from 'node:child_process';
import { LOCALES } from '@daybench/rules/locales';
import { expect, test } from 'vitest';
import { APP_DIRECTORY, CLI_PATH, OFFLINE_ENVIRONMENT } from '../scripts/expoCli.mjs';

const config = JSON.parse(
  execFileSync(process.execPath, [CLI_PATH, 'config', '--type', 'introspect', '--json'], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  }),
);
const { ios, android } = config._internal.modResults;
const usageKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription'))
  .sort();

test('iOS asks only for the permissions in use', () => {
  const names = [
    'Camera',
    'LocalNetwork',
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'Microphone',
    'PhotoLibrary',
  ];
  expect(usageKeys).toEqual(names.map((name) => `NS${name}UsageDescription`));
});

test.each(LOCALES)('each iOS permission has its reason in %s', (locale) => {
  expect(Object.keys(config.locales[locale].ios).sort()).toEqual(usageKeys);
});

test('iOS runs in the background only for calls and the geofence', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
});

test('iOS needs no entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('Android asks only for the permissions in use', () => {
  const names = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
  expect(names.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
    // The system camera needs it up to Android 9.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
