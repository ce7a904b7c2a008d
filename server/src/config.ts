import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import { z } from 'zod';
import { parseServiceAccount } from './stores/googlePlay/serviceAccount.ts';

type Environment = Record<string, string | undefined>;

/** A problem that the operator can fix from `message` alone. */
export class ConfigurationError extends Error {}

function createUrlSchema(...protocols: string[]): z.ZodURL {
  const error = `expected a URL that starts with ${protocols.map(protocol => `${protocol}://`).join(' or ')}`;
  return z.url({ protocol: new RegExp(`^(${protocols.join('|')})$`), error });
}

/** Reads the file at the given path. The parser's own message is dropped, because it can quote a private key. */
function createFileSchema<Content>(
  description: string,
  parseContent: (content: Buffer) => Content,
): z.ZodType<Content> {
  return z.string().transform((filePath, context) => {
    try {
      return parseContent(readFileSync(filePath));
    } catch {
      context.addIssue(`expected the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

const baseUrlSchema = createUrlSchema('https', 'http').overwrite(url => url.replace(/\/+$/, ''));

const proxyAddressSchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], {
    error: 'expected IP addresses, CIDR ranges or "loopback", separated by commas',
  })
  .refine(address => !address.endsWith('/0'), 'a /0 range would let every client choose its own address');

const databaseConfigSchema = z.object({ DATABASE_URL: createUrlSchema('postgres', 'postgresql') });

const configSchema = databaseConfigSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('expected an integer from 0 to 65535').int().min(0).max(65_535).default(4000),
    PUBLIC_URL: baseUrlSchema,
    SMTP_URL: createUrlSchema('smtps', 'smtp'),
    MAIL_FROM: z.string().includes('@', 'expected an address such as "Runback <no-reply@example.com>"'),
    MEDIA_DIRECTORY: z.string(),
    URL_SIGNING_SECRET: z.string().min(32, 'expected at least 32 characters'),
    TRUSTED_PROXIES: z
      .string()
      .transform(list => list.split(',').map(address => address.trim()))
      .pipe(z.array(proxyAddressSchema))
      .optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    APP_STORE_URL: createUrlSchema('https').optional(),
    PLAY_STORE_URL: createUrlSchema('https').optional(),
    APPLICATION_ID: z.string().default('app.runback'),
    ACCEPT_TEST_PURCHASES: z.stringbool('expected true or false').default(false),
    APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema(
      'DER or PEM certificate',
      content => new X509Certificate(content),
    ).optional(),
    GOOGLE_PLAY_API_URL: baseUrlSchema.default('https://androidpublisher.googleapis.com'),
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: createFileSchema('JSON service account key', parseServiceAccount).optional(),
  })
  .transform(({ APP_STORE_ROOT_CERTIFICATE_FILE, GOOGLE_PLAY_SERVICE_ACCOUNT_FILE, ...settings }) => ({
    ...settings,
    APP_STORE_ROOT_CERTIFICATE: APP_STORE_ROOT_CERTIFICATE_FILE,
    GOOGLE_PLAY_SERVICE_ACCOUNT: GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
  }));

export type Config = z.infer<typeof configSchema>;

/** Adds the variables of server/.env to process.env. A variable that is already set keeps its value. */
export function loadEnvironmentFile(): void {
  dotenv.config({ path: path.join(import.meta.dirname, '../.env'), quiet: true });
}

/** An empty variable counts as unset. The error names each invalid variable and quotes no value. */
function parseEnvironment<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(variables);
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return name in variables ? `  ${name}: ${issue.message}` : `  ${name}: is not set`;
  });
  const heading = 'Invalid configuration. Set these in the environment or in server/.env (see server/.env.example):';
  throw new ConfigurationError([heading, ...new Set(lines)].join('\n'));
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}
