/** The environment variables that Babel inlines into src/services/buildSettings.ts. */
exports.BUNDLED_SETTING_NAMES = [
  'FAROL_SERVER_URL',
  'FAROL_ANDROID_MAPS_KEY',
  'FAROL_IOS_MAPS_KEY',
];
