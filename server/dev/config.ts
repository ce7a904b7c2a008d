import path from 'node:path';
import { loadEnvironmentFile, parseConfig, type Config } from '../src/config.ts';
import type { SignInRateLimits } from '../src/dependencies.ts';

export const DEVELOPMENT_SIGN_IN_RATE_LIMITS: SignInRateLimits = {
  maxHourlyCodesPerEmail: 1000,
  maxHourlyCodesPerIpAddress: 100_000,
};

export function createDevelopmentConfig(): Config {
  loadEnvironmentFile();
  const {
    DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/runback_dev',
    HOST = 'localhost',
    PORT = '4000',
    PUBLIC_URL = `http://localhost:${PORT}`,
  } = process.env;
  return parseConfig({
    DATABASE_URL,
    HOST,
    PORT,
    PUBLIC_URL,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'Runback <no-reply@runback.test>',
    MEDIA_DIRECTORY: path.join(import.meta.dirname, '../.media'),
    URL_SIGNING_SECRET: 'development-url-signing-secret-not-for-production',
    LOG_LEVEL: 'warn',
  });
}
