import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { z } from 'zod';

const SHORTEST_SECRET = 32;

const list = z
  .string()
  .transform((text) => text.split(/[\s,]+/).filter(Boolean))
  .default([]);
const webAddress = z.url({ protocol: /^https?$/ });
const count = z.coerce.number().int().positive();

const settingsSchema = z
  .object({
    NODE_ENV: z.string().default('development'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default('.data')
      .transform((path) => resolve(path)),
    WEB_DIR: z
      .string()
      .refine((folder) => existsSync(join(folder, 'index.html')), 'Holds no index.html. Run `npm run build:web`.')
      .optional(),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().default('Voice Planner <voice-planner@localhost>'),
    SECRET: z.string().min(SHORTEST_SECRET).optional(),
    // Browsers send an origin with no path, not even a closing slash.
    CORS_ORIGINS: list.pipe(z.array(webAddress.transform((address) => new URL(address).origin))),
    TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
    PUBLIC_URL: webAddress.optional(),
    APPLE_APP_IDS: list,
    ANDROID_PACKAGE: z.string().default('app.voiceplanner'),
    ANDROID_CERT_SHA256: list.pipe(z.array(z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/i))),
    LLM_BASE_URL: webAddress.optional(),
    LLM_MODEL: z.string().default('default'),
    LLM_API_KEY: z.string().optional(),
    USER_CALLS_PER_MINUTE: count.default(120),
    CLIENT_SIGN_IN_CALLS_PER_MINUTE: count.default(30),
    CLIENT_CODES_PER_HOUR: count.default(20),
    ADDRESS_CODES_PER_HOUR: count.default(5),
  })
  .superRefine((settings, issues) => {
    if (settings.NODE_ENV !== 'production') return;
    for (const name of ['SMTP_URL', 'SECRET'] as const) {
      if (!settings[name]) issues.addIssue({ code: 'custom', path: [name], message: 'Required in production.' });
    }
  });

export type Config = z.infer<typeof settingsSchema> & { SECRET: string };
export const CONFIG = Symbol('config');

export class ConfigError extends Error {}

function keptSecret(dataDir: string): string {
  const file = join(dataDir, 'secret');
  try {
    const kept = existsSync(file) ? readFileSync(file, 'utf8') : '';
    // A file that a crash or a full disk cut short must never become the key.
    if (kept.length >= SHORTEST_SECRET) return kept;
    const secret = randomBytes(32).toString('hex');
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(file, secret, { mode: 0o600 });
    return secret;
  } catch (error) {
    throw new ConfigError(`DATA_DIR: Cannot be used (${(error as Error).message}).`);
  }
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const set = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(set);
  if (error) throw new ConfigError(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
  return { ...data, SECRET: data.SECRET ?? keptSecret(data.DATA_DIR) };
}
