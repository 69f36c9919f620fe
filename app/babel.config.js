const { BUNDLED_SETTING_NAMES } = require('./scripts/bundledSettingNames');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'transform-inline-environment-variables',
      { include: BUNDLED_SETTING_NAMES },
    ],
  ],
};
