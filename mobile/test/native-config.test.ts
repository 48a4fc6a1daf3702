import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

// What the config plugins would write into the iOS and Android projects.
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const output = execFileSync(process.execPath, [expo, 'config', '--type', 'introspect', '--json'], {
  cwd: fileURLToPath(new URL('..', import.meta.url)),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  encoding: 'utf8',
});
const { ios, android } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

type Element = { $: Record<string, string> };

test('iOS may ring through Focus, and has no push entitlement', () => {
  expect(ios.entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
});

test('iOS asks for the camera and nothing else', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
  ]);
  expect(ios.infoPlist.NSCameraUsageDescription).toContain('QR code');
});

test('iOS lets the background task run', () => {
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('remote-notification');
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing']);
});

test('Android asks only for what the app uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }: Element) => $['tools:node'] !== 'remove')
    .map(({ $ }: Element) => $['android:name']?.replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['CAMERA', 'INTERNET', 'POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
});

test('Android has the notification icon and room for years of entries', () => {
  expect(manifest.application[0]['meta-data'].map(({ $ }: Element) => $['android:name'])).toContain(
    'expo.modules.notifications.default_notification_icon',
  );
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});

test('both open invite links', () => {
  expect(JSON.stringify(ios.infoPlist.CFBundleURLTypes)).toContain('"puppypottylog"');
  expect(JSON.stringify(manifest.application[0].activity)).toContain('"android:scheme":"puppypottylog"');
});
