import { runCommand } from '@farol/server/src/runCommand';
import {
  DEV_DATABASE_URL,
  executeAdminStatement,
} from '@farol/server/test/temporaryDatabase';
import { concurrently } from 'concurrently';
import { escapeIdentifier } from 'pg';

async function createDatabaseIfMissing(): Promise<void> {
  const databaseName = decodeURIComponent(
    new URL(DEV_DATABASE_URL).pathname.slice(1),
  );
  const rowCount = await executeAdminStatement(
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await executeAdminStatement(
      `create database ${escapeIdentifier(databaseName)}`,
    );
  }
}

runCommand(async () => {
  await createDatabaseIfMissing();
  const isLive = process.argv.includes('--live');
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `tsx dev/backend/main.ts${isLive ? ' --live' : ''}`,
      },
      {
        name: 'metro',
        command: 'react-native start --no-interactive',
        cwd: 'app',
      },
      {
        name: 'preview',
        command: 'vite dev/preview --clearScreen false',
        env: { VITE_API_PORT: process.env.PORT, VITE_IS_LIVE: isLive },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  // Each command prints its own error.
  await result.catch(() => {
    process.exitCode = 1;
  });
});
