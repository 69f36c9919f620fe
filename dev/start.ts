import { runCommand } from '@farol/server/src/runCommand';
import { concurrently } from 'concurrently';
import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
} from './backend/devDatabase';

runCommand(async () => {
  const isLive = process.argv.includes('--live');
  await createDatabaseIfMissing(getDevDatabaseUrl({ isLive }));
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
