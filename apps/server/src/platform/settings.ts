import path from 'node:path';

import { type CountryCode, isSupportedCountry } from 'libphonenumber-js/max';
import { z } from 'zod';

import { SetupError } from './errors';
import { isPrivateInTransit, NEEDS_HTTPS } from './origin';
import { parsePhone } from './phones';

export type Mode = 'demo' | 'serve';

const DEFAULT_DATA_DIRS: Record<Mode, string> = {
  demo: 'repair-dispatch-demo-data',
  serve: 'repair-dispatch-data',
};

export const POSTGRES_ADDRESS = /^postgres(ql)?:\/\//;

const webAddress = z.url({
  protocol: /^https?$/,
  abort: true,
  error: 'must be an http or https address',
});

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
// Trusting every address would let any client choose its own.
const isProxy = (entry: string) => proxy.safeParse(entry).success && !entry.endsWith('/0');

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress.transform((url) => url.replace(/\/+$/, '')).optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.string().regex(POSTGRES_ADDRESS, 'must start with postgres://').optional(),
  SUPPORT_PHONES: z.string().default(''),
  SMS_GATEWAY_URL: webAddress.optional(),
  PROVIDERS: z.string().optional(),
  COUNTRY: z
    .string()
    .toUpperCase()
    .pipe(
      z.custom<CountryCode>(
        (code) => isSupportedCountry(String(code)),
        'must be a country code such as US',
      ),
    )
    .default('US'),
  CURRENCY: z
    .string()
    .toUpperCase()
    .refine(
      (code) => Intl.supportedValuesOf('currency').includes(code),
      'must be a currency code such as USD',
    )
    .default('USD'),
  EMERGENCY_NUMBER: z
    .string()
    .regex(/^\+?\d{2,15}$/, 'must be digits')
    .default('911'),
  GOOGLE_MAPS_WEB_KEY: z.string().optional(),
  OIDC_ISSUER: webAddress.refine(isPrivateInTransit, NEEDS_HTTPS).optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_NAME: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(/\s*,\s*/).every(isProxy),
      'must list the addresses of your proxies, such as loopback or 10.0.0.0/24',
    )
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
});

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(mode: Mode, variables: NodeJS.ProcessEnv) {
  const given = Object.entries(variables)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new SetupError(
      error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'),
    );
  }
  if (!env.OIDC_ISSUER !== !env.OIDC_CLIENT_ID) {
    const missing = env.OIDC_ISSUER ? 'OIDC_CLIENT_ID' : 'OIDC_ISSUER';
    throw new SetupError(`${missing}: sign-in with a provider needs its issuer and client id both`);
  }
  return {
    demo: mode === 'demo',
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL,
    dataDir: path.resolve(env.DATA_DIR ?? DEFAULT_DATA_DIRS[mode]),
    databaseUrl: env.DATABASE_URL,
    supportPhones: readSupportPhones(env.SUPPORT_PHONES, env.COUNTRY),
    smsGatewayUrl: env.SMS_GATEWAY_URL,
    providersModule: env.PROVIDERS,
    country: env.COUNTRY,
    currency: env.CURRENCY,
    emergencyNumber: env.EMERGENCY_NUMBER,
    mapsKey: env.GOOGLE_MAPS_WEB_KEY,
    oidc: { issuer: env.OIDC_ISSUER, clientId: env.OIDC_CLIENT_ID, name: env.OIDC_NAME },
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL ?? (mode === 'demo' ? 'warn' : 'info'),
  };
}

const readSupportPhones = (list: string, country: CountryCode): string[] =>
  list
    .split(/[,;\n]/)
    .filter((typed) => typed.trim())
    .map((typed) => {
      const phone = parsePhone(typed, country);
      if (!phone) throw new SetupError(`SUPPORT_PHONES: "${typed.trim()}" is not a phone number`);
      return phone.number;
    });
