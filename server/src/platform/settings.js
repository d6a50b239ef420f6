import path from 'node:path';
import dotenv from 'dotenv';
import * as z from 'zod';

const WEB_BUILD_DIRECTORY = path.join(import.meta.dirname, '../../../mobile/dist');

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  DATA_DIR: z.string(),
  PUBLIC_URL: httpUrlSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  SMS_URL: httpUrlSchema
    .includes('{to}', 'must contain {to}')
    .includes('{text}', 'must contain {text}')
    .optional(),
  JANUS_URL: z.url({ protocol: /^wss?$/, error: 'must be a ws:// or wss:// URL' }).optional(),
  TURN_URL: z
    .string()
    .regex(/^turns?:/, 'must start with turn: or turns:')
    .optional(),
  TURN_SECRET: z.string().optional(),
  SIGN_UP: z.enum(['open', 'invited'], 'must be "open" or "invited"').default('open'),
  TRUST_PROXY: z.string().optional(),
  STORAGE_QUOTA_MB: z.coerce.number('must be a number').positive().default(10_240),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

/** Validates `environment`, in which an empty value counts as unset. Throws naming each bad variable. */
export function parseSettings(environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data, error } = environmentSchema.safeParse(variables);
  if (error) {
    const problems = error.issues.map(({ path: [name], message }) =>
      variables[name] === undefined ? `${name} is not set` : `${name}: ${message}`,
    );
    throw new Error(`${problems.join('; ')}. See .env.example.`);
  }
  if (data.TURN_URL && !data.TURN_SECRET) throw new Error('TURN_SECRET is not set, but TURN_URL is.');
  return {
    host: data.HOST,
    port: data.PORT,
    dataDirectory: path.resolve(data.DATA_DIR),
    webDirectory: WEB_BUILD_DIRECTORY,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    smsUrl: data.SMS_URL,
    janusUrl: data.JANUS_URL,
    turnUrl: data.TURN_URL,
    turnSecret: data.TURN_SECRET,
    isSignUpOpen: data.SIGN_UP === 'open',
    trustProxy: data.TRUST_PROXY ?? false,
    storageQuotaBytes: data.STORAGE_QUOTA_MB * 1024 * 1024,
    logLevel: data.LOG_LEVEL,
  };
}

/** Reads the process environment, with `.env` in the working directory supplying unset variables. */
export function loadSettings() {
  dotenv.config({ quiet: true });
  return parseSettings(process.env);
}
