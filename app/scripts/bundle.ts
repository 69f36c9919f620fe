// Writes both release bundles to app/build/, compiles them with hermesc and checks them.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import {
  findAutolinkingErrors,
  findSizeErrors,
  findSourceErrors,
  formatMegabytes,
  type LinkedPackages,
  type Platform,
} from './bundleChecks';

const PLATFORMS: Platform[] = ['android', 'ios'];

const APP_DIRECTORY = path.resolve(__dirname, '..');
const REPOSITORY_DIRECTORY = path.resolve(APP_DIRECTORY, '..');
const NODE_MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'node_modules');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build');

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Gradle and Xcode make their own bundles, so these need no real server. `.invalid` never resolves. */
const SERVER_URL = process.env.FAROL_SERVER_URL || 'https://server.invalid';

function runReactNativeCli(commandArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [
      path.join(NODE_MODULES_DIRECTORY, 'react-native/cli.js'),
      ...commandArguments,
    ],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, FAROL_SERVER_URL: SERVER_URL },
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}

function writeBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `index.${platform}.bundle`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, `${platform}-assets`)}`,
  ]);
  return bundlePath;
}

function compileBundle(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(
      NODE_MODULES_DIRECTORY,
      `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ),
    [
      '-emit-binary',
      '-O',
      '-w',
      '-max-diagnostic-width=120',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return bytecodePath;
}

function readSourcePaths(bundlePath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources.map(sourcePath =>
    path.relative(REPOSITORY_DIRECTORY, sourcePath).replaceAll(path.sep, '/'),
  );
}

const nativePackageNames = Object.keys(dependencies).filter(packageName =>
  PLATFORMS.some(platform =>
    existsSync(path.join(NODE_MODULES_DIRECTORY, packageName, platform)),
  ),
);
const linkedPackages: LinkedPackages = JSON.parse(
  runReactNativeCli(['config']),
).dependencies;

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY);
console.log(
  `Bundling for ${SERVER_URL}, with ${nativePackageNames.length} native packages`,
);

for (const platform of PLATFORMS) {
  const bundlePath = writeBundle(platform);
  const bundleBytes = statSync(bundlePath).size;
  const bytecodeBytes = statSync(compileBundle(bundlePath)).size;
  const sourcePaths = readSourcePaths(bundlePath);
  const sizes = `${formatMegabytes(
    bundleBytes,
  )} of JavaScript, ${formatMegabytes(bytecodeBytes)} of bytecode`;
  console.log(`${platform}: ${sizes}, ${sourcePaths.length} modules`);

  const errors = [
    ...findAutolinkingErrors(nativePackageNames, linkedPackages, platform),
    ...findSourceErrors(sourcePaths),
    ...findSizeErrors(bundleBytes),
  ];
  for (const error of errors) {
    console.error(`${platform}: error: ${error}`);
    process.exitCode = 1;
  }
}
