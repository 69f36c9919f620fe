export type Platform = 'android' | 'ios';

const MAX_BUNDLE_BYTES = 4_500_000;

const FORBIDDEN_SOURCE_PATTERNS = [
  /^(dev|e2e|bench|server)\//,
  /^(app|core)\/test\//,
  /\.test\.tsx?$/,
  /node_modules\/react-native-web\//,
];

/** The `dependencies` field of the output of `react-native config`. */
export type LinkedPackages = Record<
  string,
  { platforms: Record<Platform, object | null> }
>;

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

export function findSizeErrors(bundleBytes: number): string[] {
  return bundleBytes > MAX_BUNDLE_BYTES
    ? [
        `bundle size must be at most ${MAX_BUNDLE_BYTES} bytes, measured ${bundleBytes}`,
      ]
    : [];
}

/** `sourcePaths` are relative to the repository root. */
export function findSourceErrors(sourcePaths: string[]): string[] {
  return sourcePaths
    .filter(sourcePath =>
      FORBIDDEN_SOURCE_PATTERNS.some(pattern => pattern.test(sourcePath)),
    )
    .map(sourcePath => `bundle must not contain ${sourcePath}`);
}

export function findAutolinkingErrors(
  nativePackageNames: string[],
  linkedPackages: LinkedPackages,
  platform: Platform,
): string[] {
  return nativePackageNames
    .filter(packageName => !linkedPackages[packageName]?.platforms[platform])
    .map(packageName => `${packageName} has native code but is not autolinked`);
}
