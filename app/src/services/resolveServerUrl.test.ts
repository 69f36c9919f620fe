import { resolveServerUrl } from './resolveServerUrl';

const METRO_BUNDLE_URL = 'http://10.0.2.2:8081/index.bundle?platform=android';

test('configuredUrl takes precedence over the Metro host', () => {
  const serverUrl = resolveServerUrl({
    configuredUrl: 'https://farol.example',
    bundleUrl: METRO_BUNDLE_URL,
  });

  expect(serverUrl).toBe('https://farol.example');
});

test('surrounding whitespace and a trailing slash are removed from configuredUrl', () => {
  const serverUrl = resolveServerUrl({
    configuredUrl: ' https://farol.example/api/\n',
    bundleUrl: null,
  });

  expect(serverUrl).toBe('https://farol.example/api');
});

test('a debug build without configuredUrl uses port 3000 of the Metro host', () => {
  const serverUrl = resolveServerUrl({
    configuredUrl: undefined,
    bundleUrl: METRO_BUNDLE_URL,
  });

  expect(serverUrl).toBe('http://10.0.2.2:3000');
});

test('a debug build with an embedded bundle uses localhost', () => {
  const serverUrl = resolveServerUrl({
    configuredUrl: undefined,
    bundleUrl: 'file:///Farol.app/main.jsbundle',
  });

  expect(serverUrl).toBe('http://localhost:3000');
});

test('a release build without configuredUrl throws', () => {
  expect(() =>
    resolveServerUrl({ configuredUrl: '', bundleUrl: null }),
  ).toThrow('FAROL_SERVER_URL was not set');
});
