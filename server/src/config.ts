import { z } from 'zod';

/** A start-up failure that the operator fixes by changing a setting. Printed without a stack trace. */
export class ConfigurationError extends Error {}

const DATABASE_URL_MESSAGE =
  'must be set to a PostgreSQL address, such as postgres://user:password@localhost:5432/farol';

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL' })
  .transform(url => url.replace(/\/+$/, ''));

const configSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: DATABASE_URL_MESSAGE,
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PROCESS_ROLE: z.enum(['api', 'worker', 'all']).default('all'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  /** The reverse proxies whose X-Forwarded-For header gives the client's address. */
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must be an IP address or a CIDR range',
        ),
      ),
    )
    .optional(),
  /** Requests a minute. Thousands of phones can share one carrier address. */
  RATE_LIMIT_PER_ADDRESS: z.coerce.number().int().positive().default(30_000),
  RATE_LIMIT_PER_DEVICE: z.coerce.number().int().positive().default(300),
  FEED_MIRROR_URL: httpUrlSchema.optional(),
  ASSISTANT_MODEL_URL: httpUrlSchema.optional(),
  ASSISTANT_MODEL_NAME: z.string().optional(),
  METRICS_TOKEN: z.string().min(16).optional(),
});
export type Config = z.infer<typeof configSchema>;

/** Reads the settings. An empty variable counts as unset. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): Config {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new ConfigurationError(
      result.error.issues
        .map(issue => `${issue.path.join('.')}: ${issue.message}`)
        .join('\n'),
    );
  }
  return result.data;
}
