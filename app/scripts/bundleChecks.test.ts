import {
  findAutolinkingErrors,
  findSizeErrors,
  findSourceErrors,
} from './bundleChecks';

test.each([
  'dev/preview/phone.tsx',
  'app/test/fakes/fakeSpeech.ts',
  'core/test/index.ts',
  'app/src/stores/stores.test.ts',
  'server/src/config.ts',
  'node_modules/react-native-web/dist/index.js',
])('findSourceErrors rejects %s', sourcePath => {
  expect(findSourceErrors([sourcePath])).toEqual([
    `bundle must not contain ${sourcePath}`,
  ]);
});

test('findSourceErrors accepts app, core and library sources', () => {
  const errors = findSourceErrors([
    'app/src/services/device/nativeDevice.ts',
    'core/src/index.ts',
    'node_modules/react-native/index.js',
  ]);

  expect(errors).toEqual([]);
});

test.each([
  [4_500_000, 0],
  [4_500_001, 1],
])(
  'findSizeErrors for %i bytes returns %i errors',
  (bundleBytes, expectedCount) => {
    expect(findSizeErrors(bundleBytes)).toHaveLength(expectedCount);
  },
);

test.each([
  ['is absent from the configuration', {}],
  [
    'is linked only on the other platform',
    { 'react-native-tts': { platforms: { android: {}, ios: null } } },
  ],
])(
  'findAutolinkingErrors reports a native package that %s',
  (_description, linkedPackages) => {
    const errors = findAutolinkingErrors(
      ['react-native-tts'],
      linkedPackages,
      'ios',
    );

    expect(errors).toEqual([
      'react-native-tts has native code but is not autolinked',
    ]);
  },
);
