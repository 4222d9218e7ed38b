const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** expo-image-picker's camera needs this permission only up to Android 9. It also implies reading. */
module.exports = function withStoragePermissionLimit(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const permissions = manifestConfig.modResults.manifest['uses-permission'];
    const permission = permissions.find(({ $ }) => $['android:name'] === PERMISSION_NAME);
    permission.$['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
    return manifestConfig;
  });
};
