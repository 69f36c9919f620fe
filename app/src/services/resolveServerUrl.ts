const DEFAULT_SERVER_PORT = 3000;

interface ServerUrlSources {
  configuredUrl: string | undefined;
  /** Where a debug build loaded its JavaScript from. Null in a release build. */
  bundleUrl: string | null;
}

/** Without `configuredUrl`, a debug build uses the server on the machine that runs Metro. */
export function resolveServerUrl({
  configuredUrl,
  bundleUrl,
}: ServerUrlSources): string {
  if (configuredUrl) {
    return configuredUrl.trim().replace(/\/+$/, '');
  }
  if (bundleUrl === null) {
    throw new Error(
      'FAROL_SERVER_URL was not set when this release bundle was built',
    );
  }
  // A bundle that is embedded in the app has a URL without a host.
  const hostname = new URL(bundleUrl).hostname || 'localhost';
  return `http://${hostname}:${DEFAULT_SERVER_PORT}`;
}
