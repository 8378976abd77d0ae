import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const Environment = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address like https://haul.example.com' })
    .optional(),
  HAULYARD_DATA: z.string().default(join(homedir(), '.haulyard')),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be like smtps://user:password@mail.example.com' })
    .optional(),
  MAIL_FROM: z.email('must be an email address').optional(),
  HAULYARD_SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
  HAULYARD_OPEN_SIGN_UP: z.stringbool({ error: 'must be true or false' }).default(false),
  TRUST_PROXY: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});

export type Variables = Record<string, string | undefined>;

/** The operator's settings. */
export interface Config {
  port: number;
  host: string;
  publicUrl?: string;
  dataFolder: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  secret?: string;
  openSignUp: boolean;
  trustProxy: string;
  logLevel: string;
  /** For the settings that a feature declares itself, through `readVariables`. */
  variables: Variables;
}

/** An empty variable counts as unset, as it does in a unit file or a shell script. */
export function readVariables<Schema extends z.ZodType>(
  schema: Schema,
  variables: Variables,
): z.output<Schema> {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  throw new OperatorError(
    parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
  );
}

export function readConfig(variables: Variables = process.env): Config {
  const env = readVariables(Environment, variables);
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    dataFolder: resolve(env.HAULYARD_DATA),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    secret: env.HAULYARD_SECRET,
    openSignUp: env.HAULYARD_OPEN_SIGN_UP,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
    variables,
  };
}

export function isLoopback(host: string): boolean {
  return host === 'localhost' || host === '::1' || host === '[::1]' || /^127(\.\d+){3}$/.test(host);
}
