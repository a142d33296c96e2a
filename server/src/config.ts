import { z } from 'zod';

const NOAA_KP_FEED_URL = 'https://services.swpc.noaa.gov/products/noaa-planetary-k-index.json';

const environmentSchema = z.object({
  DATABASE_URL: z.string({ error: 'Must be set to a PostgreSQL connection string' }),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  KP_FEED_URL: z.url({ protocol: /^https?$/ }).default(NOAA_KP_FEED_URL),
  TRUSTED_PROXIES: z.string().optional(),
  // The app uploads its largest session, 200,000 readings, in about 100 requests.
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(1_200),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  kpFeedUrl: string;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string;
  /** Requests for each client address, on each instance. */
  rateLimitPerMinute: number;
  logLevel: string;
}

/** An empty variable counts as unset. Throws an error that names every invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (error) throw new Error(`Invalid environment:\n${z.prettifyError(error)}`);
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    kpFeedUrl: data.KP_FEED_URL,
    trustedProxies: data.TRUSTED_PROXIES,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    logLevel: data.LOG_LEVEL,
  };
}
