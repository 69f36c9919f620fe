// The native projects are not compiled in CI, so these tests keep them consistent with the app.
import { LANGUAGES, matchLanguage } from '@farol/core';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { name as appName } from '../app.json';
import { version } from '../package.json';
import { fonts } from '../src/theme/typography';

function resolveAppPath(...segments) {
  return path.resolve(__dirname, '..', ...segments);
}

function readAppFile(...segments) {
  return readFileSync(resolveAppPath(...segments), 'utf8');
}

function listUsageDescriptionKeys(text) {
  return text.match(/NS\w+UsageDescription/g);
}

const xcodeProject = readAppFile('ios/Farol.xcodeproj/project.pbxproj');
const infoPlist = readAppFile('ios/Farol/Info.plist');

test('every source and asset path in the Xcode project exists', () => {
  const referencedPaths = xcodeProject.match(
    /(?<=path = "?)(Farol|\.\.)\/[^";]+/g,
  );

  expect(
    referencedPaths.filter(
      filePath => !existsSync(resolveAppPath('ios', filePath)),
    ),
  ).toEqual([]);
});

test.each(
  ['fonts', 'sounds'].flatMap(directory =>
    readdirSync(resolveAppPath('src/assets', directory)),
  ),
)('%s is a resource of the iOS target', fileName => {
  expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
});

test.each(Object.values(fonts))(
  'Info.plist registers the font %s',
  fontName => {
    expect(infoPlist).toContain(`<string>${fontName}.ttf</string>`);
  },
);

test.each(LANGUAGES)('every iOS permission text exists in %s', language => {
  const directory = readdirSync(resolveAppPath('ios/Farol')).find(
    name =>
      name.endsWith('.lproj') &&
      matchLanguage(path.parse(name).name) === language,
  );

  const strings = readAppFile('ios/Farol', directory, 'InfoPlist.strings');

  expect(listUsageDescriptionKeys(strings)).toEqual(
    listUsageDescriptionKeys(infoPlist),
  );
});

test('Info.plist has no transport security exception', () => {
  expect(infoPlist).not.toContain('NSAppTransportSecurity');
});

test.each([
  'android/app/src/main/java/pt/farol/app/MainActivity.kt',
  'ios/Farol/AppDelegate.swift',
])('%s starts the component that index.js registers', filePath => {
  expect(readAppFile(filePath)).toContain(`"${appName}"`);
});

test('both projects have the version of package.json', () => {
  expect(readAppFile('android/app/build.gradle')).toContain(
    `versionName = "${version}"`,
  );
  expect(xcodeProject).toContain(`MARKETING_VERSION = ${version};`);
});
