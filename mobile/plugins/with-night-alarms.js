const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SOURCE = 'NightRingReceiver.kt';
const CLASS_NAME = 'pottylog.rings.NightRingReceiver';

/** expo-notifications gives its own receiver a low priority, so that an app's subclass takes over. */
const RECEIVER = {
  $: { 'android:name': CLASS_NAME, 'android:exported': 'false' },
  'intent-filter': [{ action: [{ $: { 'android:name': 'expo.modules.notifications.NOTIFICATION_EVENT' } }] }],
};

async function copySource(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/java/pottylog/rings');
  await cp(join(__dirname, SOURCE), join(folder, SOURCE));
  return mod;
}

function declareReceiver(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  const others = application.receiver?.filter(({ $ }) => $['android:name'] !== CLASS_NAME) ?? [];
  application.receiver = [...others, RECEIVER];
  return mod;
}

/**
 * From Android 15, a channel sounds at the alarm volume only for a notification whose category is "alarm", and silent
 * mode mutes any other. expo-notifications sets no category, so a receiver of the app's own does.
 */
exports.withNightAlarms = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', copySource]), declareReceiver);
