const { AndroidConfig, withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage on Android stops at 6 MB unless told otherwise, and a log has no limit on entries. */
function withRoomForTheLog(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', '512');
    return mod;
  });
}

/** expo-notifications always adds the push entitlement. Reminders are local and need none. */
function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

module.exports = (config) => withoutPush(withRoomForTheLog(config));
