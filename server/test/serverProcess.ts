import assert from 'node:assert';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { sql } from 'kysely';
import { PURGE_TASK_NAME } from '../src/jobs/schedulePurge';
import type { TestEnvironment } from './testEnvironment';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 90_000;

export interface ServerProcess {
  pid: number | undefined;
  /** Resolves when an API process listens. */
  apiUrl: Promise<string>;
  /** Sends `signal` and resolves with the exit code, which is null if the signal ended the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry point on the environment's database and stub provider. It uses the system clock. */
export function spawnServer(
  { context, provider }: TestEnvironment,
  role: 'api' | 'worker' | 'all',
  settings: Record<string, string> = {},
): ServerProcess {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, '../src/main.ts')],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        DATABASE_URL: context.config.DATABASE_URL,
        FEED_MIRROR_URL: provider.mirrorUrl,
        PROCESS_ROLE: role,
        HOST: '127.0.0.1',
        PORT: '0',
        LOG_LEVEL: 'info',
        ...settings,
      },
    },
  );
  const exit = once(child, 'exit');
  const apiUrl = new Promise<string>(resolve =>
    createInterface(child.stdout).on('line', line => {
      const url = line.match(/listening at (http:[^"]+)/)?.[1];
      if (url) {
        resolve(url);
      }
    }),
  );
  return {
    pid: child.pid,
    apiUrl,
    async stop(signal) {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}

/** Scheduling the purge is a worker's last start-up step. */
export function waitUntilWorkerHasStarted({
  context,
}: TestEnvironment): Promise<void> {
  return waitUntil(async () => {
    const { rows } =
      await sql`select from pgboss.job where name = ${PURGE_TASK_NAME}`.execute(
        context.database,
      );
    assert(rows.length > 0, 'the worker process has not started');
  }, START_TIMEOUT_MS);
}
