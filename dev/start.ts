import { ingestFeed } from '@farol/server/src/feeds/ingestFeed';
import {
  runCommand,
  waitForShutdownSignal,
} from '@farol/server/src/runCommand';
import { concurrently } from 'concurrently';
import { SCENARIO_FEEDS } from './backend/controlRoutes';
import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
} from './backend/devDatabase';
import { startBackend, type Backend } from './backend/startBackend';

const METRO_PORT = process.env.RCT_METRO_PORT || 8081;
const PREVIEW_PORT = 5173;

const isLive = process.argv.includes('--live');

/** With fixtures, it resolves only when the data that Home shows is stored. */
async function startDevBackend(): Promise<Backend> {
  const databaseUrl = getDevDatabaseUrl({ isLive });
  await createDatabaseIfMissing(databaseUrl);
  const backend = await startBackend({
    settings: { LOG_LEVEL: 'warn', ...process.env, DATABASE_URL: databaseUrl },
    captureDirectory: process.env.CAPTURE_DIRECTORY || undefined,
    isLive,
  });
  if (!isLive) {
    await Promise.all(
      SCENARIO_FEEDS.map(feed => ingestFeed(backend.context, feed)),
    );
  }
  return backend;
}

function printAddresses({ apiUrl, fixtureUrl }: Backend): void {
  console.log(`
Preview:   http://localhost:${PREVIEW_PORT}
Metro:     http://localhost:${METRO_PORT}
API:       ${apiUrl}
Providers: ${isLive ? 'live' : `fixture server at ${fixtureUrl}`}
`);
}

/** Resolves when both have exited. The exit of one, SIGINT or SIGTERM stops them. */
async function runMetroAndPreview({ apiUrl }: Backend): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${METRO_PORT}`,
        cwd: 'app',
      },
      {
        name: 'preview',
        command: `vite dev/preview --clearScreen false --strictPort --port ${PREVIEW_PORT}`,
        env: { VITE_API_PORT: new URL(apiUrl).port, VITE_IS_LIVE: isLive },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  // Each command prints its own error.
  await result.catch(() => {
    process.exitCode = 1;
  });
}

runCommand(async () => {
  const backendPromise = startDevBackend();
  // A signal during start-up also stops the backend cleanly, so that no feed job stays locked.
  const isInterrupted = await Promise.race([
    waitForShutdownSignal().then(() => true),
    backendPromise.then(() => false),
  ]);
  const backend = await backendPromise;
  if (!isInterrupted) {
    printAddresses(backend);
    await runMetroAndPreview(backend);
  }
  await backend.stop();
});
