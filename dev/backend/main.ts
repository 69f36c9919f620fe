import {
  runCommand,
  waitForShutdownSignal,
} from '@farol/server/src/runCommand';
import { getDevDatabaseUrl } from './devDatabase';
import { startBackend } from './startBackend';

runCommand(async () => {
  const isLive = process.argv.includes('--live');
  const backend = await startBackend({
    settings: {
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: getDevDatabaseUrl({ isLive }),
    },
    captureDirectory: process.env.CAPTURE_DIRECTORY || undefined,
    isLive,
  });
  console.log(`API:       ${backend.apiUrl}`);
  console.log(
    `Providers: ${isLive ? 'live' : `fixture server at ${backend.fixtureUrl}`}`,
  );
  await waitForShutdownSignal();
  await backend.stop();
});
