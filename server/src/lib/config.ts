import semver from 'semver';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const requiredStringSchema = z.string('is required');

const listSchema = requiredStringSchema.transform((text) => text.split(/[\s,]+/).filter(Boolean));

function createUrlSchema(protocol: RegExp, example: string): z.ZodType<string, string> {
  return requiredStringSchema.pipe(z.url({ protocol, error: `must be a URL such as ${example}`, abort: true }));
}

function isSecureOrLoopback(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAME.test(hostname);
}

const settingsSchema = z.object({
  DATABASE_URL: requiredStringSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://api.example.com').refine(
    isSecureOrLoopback,
    'must use https, except on a loopback address',
  ),
  TOKEN_SECRET: requiredStringSchema.min(MIN_SECRET_LENGTH, `must have ${MIN_SECRET_LENGTH} characters or more`),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: requiredStringSchema.includes('@', 'must hold an email address'),
  PHOTO_DIRECTORY: requiredStringSchema,
  TURN_URLS: listSchema.pipe(z.array(z.string().regex(/^turns?:./, 'must list turn: or turns: URLs')).min(1)),
  TURN_SECRET: requiredStringSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: listSchema.default([]),
  DATABASE_POOL_SIZE: z.coerce.number('must be an integer of 4 or more').int().min(4).default(20),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SUPPORT_EMAIL: z.email('must be an email address').optional(),
  MIN_APP_VERSION: z.string().refine(semver.valid, 'must be a version such as 1.2.0').default('1.0.0'),
  APP_BUNDLE_ID: z.string().default('app.charmade'),
  APP_STORE_ENVIRONMENT: z.enum(['Production', 'Sandbox']).default('Production'),
  APP_STORE_ROOT_CERTIFICATE: z.base64('must be a DER certificate in base64').optional(),
  GOOGLE_PLAY_PUBLIC_KEY: z.base64('must be a DER public key in base64').optional(),
});

const configSchema = settingsSchema.transform((settings) => ({
  databaseUrl: settings.DATABASE_URL,
  databasePoolSize: settings.DATABASE_POOL_SIZE,
  publicUrl: settings.PUBLIC_URL.replace(/\/+$/, ''),
  tokenSecret: settings.TOKEN_SECRET,
  smtpUrl: settings.SMTP_URL,
  mailFrom: settings.MAIL_FROM,
  photoDirectory: settings.PHOTO_DIRECTORY,
  turn: { urls: settings.TURN_URLS, secret: settings.TURN_SECRET } as TurnConfig | null,
  host: settings.HOST,
  port: settings.PORT,
  trustedProxies: settings.TRUSTED_PROXIES,
  logLevel: settings.LOG_LEVEL,
  supportEmail: settings.SUPPORT_EMAIL ?? settings.MAIL_FROM.replace(/^.*<|>$/g, ''),
  minAppVersion: settings.MIN_APP_VERSION,
  stores: {
    bundleId: settings.APP_BUNDLE_ID,
    appStoreEnvironment: settings.APP_STORE_ENVIRONMENT,
    appStoreRootCertificate: settings.APP_STORE_ROOT_CERTIFICATE,
    googlePlayPublicKey: settings.GOOGLE_PLAY_PUBLIC_KEY,
  },
}));

export interface TurnConfig {
  urls: string[];
  secret: string;
}

/** No setting makes `turn` null. Only an entry point that wants direct media connections does. */
export type Config = z.output<typeof configSchema>;

/** Throws an error that names every missing or invalid setting. An empty value counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])} ${issue.message}`);
    throw new Error(['Invalid settings (see .env.example):', ...lines].join('\n'));
  }
  return result.data;
}
