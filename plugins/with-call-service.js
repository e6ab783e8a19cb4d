// Android 14 starts a foreground service only if the manifest declares its type.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

function withServiceType(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      manifestConfig.modResults,
    );
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_NAME,
    );
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:exported': 'false',
      'android:foregroundServiceType': 'microphone',
    };

    application.service = [...otherServices, { $: attributes }];
    return manifestConfig;
  });
}

module.exports = function withCallService(config) {
  return AndroidConfig.Permissions.withPermissions(withServiceType(config), [
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  ]);
};
