const { AndroidConfig, withAppDelegate, withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');
const { withNightAlarms } = require('./with-night-alarms');

/** AsyncStorage on Android stops at 6 MB unless told otherwise, and a log has no limit on entries. */
function withRoomForTheLog(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', '512');
    return mod;
  });
}

/** expo-notifications and expo-widgets always add the push entitlement. Reminders are local and need none. */
function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

const FACTORY_MADE = '    reactNativeFactory = factory\n';
const START_JAVASCRIPT = `
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
`;

/**
 * With scenes, Expo starts JavaScript only when one connects, and iOS connects none for a background task. This starts
 * it at launch, with no screen. A scene that connects later uses the same runtime.
 */
function withJavaScriptAtLaunch(config) {
  return withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents.replace(START_JAVASCRIPT, '');
    if (!source.includes(FACTORY_MADE)) throw new Error('AppDelegate.swift no longer sets reactNativeFactory.');
    mod.modResults.contents = source.replace(FACTORY_MADE, FACTORY_MADE + START_JAVASCRIPT);
    return mod;
  });
}

module.exports = (config) => withNightAlarms(withJavaScriptAtLaunch(withoutPush(withRoomForTheLog(config))));
