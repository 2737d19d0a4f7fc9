import {getLoopbackUrl, type Ports} from '../ports';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/quarterbell_dev';
const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

export interface StackOptions {
  ports: Ports;
  databaseUrl: string;
  redisKeyPrefix: string;
  clockOffsetSeconds: number;
}

/** The server settings that connect it to the stand-ins. */
export function buildServerEnvironment({
  ports,
  databaseUrl,
  redisKeyPrefix,
  clockOffsetSeconds,
}: StackOptions): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    REDIS_KEY_PREFIX: redisKeyPrefix,
    SECRET_KEY: 'a-secret-key-for-local-development-only',
    MARKET_DATA_URL: getLoopbackUrl(ports.provider),
    MARKET_DATA_API_KEY: 'sample-api-key',
    MARKET_DATA_INDEXES: '^GSPC,^MID,^SP600',
    MARKET_DATA_REQUESTS_PER_MINUTE: '1000000',
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
    MAIL_FROM: 'Quarterbell <mail@quarterbell.example>',
    SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: '100',
    SIGN_IN_CODES_PER_CLIENT_PER_HOUR: '10000',
    DEV_CLOCK_OFFSET_SECONDS: String(clockOffsetSeconds),
    LOG_LEVEL: 'WARNING',
    // Without cached bytecode, each Python process takes seconds longer to start.
    PYTHONDONTWRITEBYTECODE: '',
    PYTHONUNBUFFERED: '1',
  };
}
