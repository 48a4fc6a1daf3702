import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EXPO_ENV, root } from '../../../scripts/run.js';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
let project, ios, manifest, application;

const expo = (...args) =>
  execFileSync(process.execPath, [cli, ...args], { cwd: project, env: { ...process.env, ...EXPO_ENV }, stdio: 'pipe' });
const generated = (path) => readFileSync(join(project, path), 'utf8');
const nameOf = ({ $ }) => $['android:name'];

// Generates both native projects from a copy of the config. That needs neither system's tools.
beforeAll(() => {
  mkdirSync(join(root, 'dist'), { recursive: true });
  project = mkdtempSync(join(root, 'dist/native-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(root, 'mobile', name), join(project, name), { recursive: true });
  }
  expo('prebuild', '--no-install');
  const parsed = JSON.parse(expo('config', '--type', 'introspect', '--json'))._internal.modResults;
  ios = parsed.ios;
  manifest = parsed.android.manifest.manifest;
  [application] = manifest.application;
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

test('iOS launches through a scene, and starts JavaScript without one for the background task', () => {
  expect(JSON.stringify(ios.infoPlist.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
  const delegate = generated('ios/PuppyPottyLog/AppDelegate.swift');
  expect(delegate).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
  expect(delegate).toMatch(/reactNativeFactory = factory\s+factory\.rootViewFactory\.initializeReactHost\(/);
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('remote-notification');
  expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.expo.modules.backgroundtask.processing']);
});

test('iOS may ring through Focus and share with its widget, and has no push entitlement', () => {
  expect(ios.entitlements).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
    'com.apple.security.application-groups': ['group.app.puppypottylog'],
  });
  expect(generated('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toContain('group.app.puppypottylog');
});

test('iOS asks for the camera and the home network, and nothing else', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  expect(ios.infoPlist.NSCameraUsageDescription).toContain('QR code');
});

test('Android asks only for what the app uses', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map((permission) => nameOf(permission).replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['CAMERA', 'INTERNET', 'POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
});

test('Android has the notification icon and room for years of entries', () => {
  expect(application['meta-data'].map(nameOf)).toContain('expo.modules.notifications.default_notification_icon');
  expect(generated('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
});

test('Android marks a night ring as an alarm, in a receiver that no other app can call', () => {
  const receiver = application.receiver.find((each) => JSON.stringify(each).includes('NOTIFICATION_EVENT'));
  expect(receiver.$['android:exported']).toBe('false');
  const source = generated(`android/app/src/main/java/${nameOf(receiver).replaceAll('.', '/')}.kt`);
  expect(source).toContain('CATEGORY_ALARM');
  // Nothing here compiles Kotlin, so this at least notices when the library renames what it overrides.
  const service = join(
    root,
    'node_modules/expo-notifications/android/src/main/java/expo/modules/notifications/service',
  );
  expect(readFileSync(join(service, 'NotificationsService.kt'), 'utf8')).toContain(
    'open fun getPresentationDelegate(context: Context): PresentationDelegate',
  );
  expect(readFileSync(join(service, 'delegates/ExpoPresentationDelegate.kt'), 'utf8')).toContain(
    'open suspend fun createNotification(notification: Notification, notificationBehavior: NotificationBehaviorRecord?)',
  );
});

test('both have the widget, and no other app can press the Android one', () => {
  expect(generated('ios/ExpoWidgetsTarget/PottyWidget.swift')).toContain('[.systemMedium, .systemLarge]');
  expect(generated('ios/PuppyPottyLog.xcodeproj/project.pbxproj')).toContain('app.puppypottylog.widget');
  const receiver = application.receiver.find((each) => nameOf(each).endsWith('.PottyWidget'));
  expect(receiver.$['android:exported']).toBe('false');
  expect(generated('android/app/src/main/res/xml/widgetprovider_pottywidget.xml')).toContain('Millis="1800000"');
});

test("both open the app's own links", () => {
  expect(JSON.stringify(ios.infoPlist.CFBundleURLTypes)).toContain('"puppypottylog"');
  expect(JSON.stringify(application.activity)).toContain('"android:scheme":"puppypottylog"');
});
