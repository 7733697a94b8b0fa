import { join, resolve } from 'node:path';
import { z } from 'zod';
import { installRoot } from '../common/install-root';

const whole = (fallback: number, min: number, max: number): z.ZodType<number> =>
  z.coerce.number().int().min(min).max(max).default(fallback);

const json = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue({ code: 'custom', message: 'Expected JSON' });
    return z.NEVER;
  }
});

/** Every setting, with its default. docs/configuration.md explains them. */
const environment = z.object({
  PORT: whole(3000, 0, 65_535),
  HOST: z.string().default('127.0.0.1'),
  FLEET_DATA_DIR: z
    .string()
    .default(join(installRoot.includes('node_modules') ? '.' : installRoot, '.fleet')),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  DATABASE_POOL_SIZE: whole(20, 2, 500),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  FLEET_SECRET: z.string().min(32).optional(),
  ACCESS_TOKEN_S: whole(900, 1, 86_400),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  SMTP_FROM: z.string().optional(),
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  EXPO_PUSH: z.stringbool().default(false),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim()))
    .default([]),
  TRUSTED_PROXIES: whole(0, 0, 10),
  METRICS_TOKEN: z.string().min(16).optional(),
  RUN_JOBS: z.stringbool().default(true),
  POINT_RETENTION_DAYS: whole(180, 1, 3650),
  ROAD_SPEEDS: json.pipe(z.record(z.string(), z.record(z.string(), z.number()))).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Environment = z.infer<typeof environment>;

/** `demo` and `test` never send a text, an email or a push. */
export type Mode = 'demo' | 'serve' | 'test';

export class SettingsError extends Error {
  constructor(faults: string[]) {
    super(`These settings need fixing:\n${faults.map((fault) => `  - ${fault}`).join('\n')}`);
  }
}

export class Settings {
  readonly dataDir: string;
  readonly packDir: string;

  constructor(
    readonly mode: Mode,
    readonly env: Environment,
  ) {
    this.dataDir = resolve(env.FLEET_DATA_DIR);
    this.packDir = join(this.dataDir, 'packs');
  }
}

function listMissing(given: Record<string, unknown>): string[] {
  return [
    !given.DATABASE_URL && 'DATABASE_URL: required, the address of a PostgreSQL database',
    !given.FLEET_SECRET && 'FLEET_SECRET: required, at least 32 random characters',
    !given.SMTP_URL &&
      !given.SMS_GATEWAY_URL &&
      'SMTP_URL or SMS_GATEWAY_URL: one is required, to send sign-in codes',
    given.SMTP_URL && !given.SMTP_FROM && 'SMTP_FROM: required with SMTP_URL',
  ].filter((fault) => typeof fault === 'string');
}

/** Checks every setting at once, so that one start lists all that is wrong. */
export function readSettings(mode: Mode, variables: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  if (mode === 'demo') {
    // The demo lets anyone in as a sample account, so it must never open real people's data.
    delete given.DATABASE_URL;
    delete given.REDIS_URL;
  }
  const parsed = environment.safeParse(given);
  const faults = [
    ...(parsed.error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? []),
    ...(mode === 'serve' ? listMissing(given) : []),
  ];
  if (!parsed.success || faults.length) throw new SettingsError(faults);
  return new Settings(mode, parsed.data);
}
