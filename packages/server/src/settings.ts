import { z } from 'zod';
import type { OpenIdSettings } from './auth/openid-provider';

type Environment = Record<string, string | undefined>;

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const TOKEN_SECRET_MESSAGE =
  'expected at least 32 random characters, such as the output of `openssl rand -hex 32`';

const requiredTextSchema = z.string('expected a value');

const issuerSchema = z.url({ abort: true, error: 'expected a URL' }).refine((issuer) => {
  const { protocol, hostname } = new URL(issuer);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}, 'expected an https:// URL');

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'expected a postgres:// URL' }),
  TOKEN_SECRET: z.string(TOKEN_SECRET_MESSAGE).min(32, TOKEN_SECRET_MESSAGE),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: requiredTextSchema.includes('@', 'expected an e-mail address'),
  FILES_DIRECTORY: requiredTextSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
  EXPO_PUBLIC_SENTRY_DSN: z.url({ protocol: /^https?$/ }).optional(),
  OIDC_PROVIDERS: z
    .string()
    .regex(/^\w+(\s*,\s*\w+)*$/, 'expected a comma-separated list of names')
    .transform((names) => names.toLowerCase().split(/\s*,\s*/))
    .default([]),
});

const providerSchema = z.object({
  LABEL: requiredTextSchema,
  ISSUER: issuerSchema,
  CLIENT_ID: requiredTextSchema,
  CLIENT_SECRET: z.string().optional(),
});

export type Settings = z.infer<typeof environmentSchema> & { openIdProviders: OpenIdSettings[] };

/** Throws an error that names each invalid variable, and never its value. */
export function parseSettings(environment: Environment): Settings {
  const settings = parseVariables(environmentSchema, environment, '');
  const openIdProviders = settings.OIDC_PROVIDERS.map((id) => {
    const provider = parseVariables(providerSchema, environment, `OIDC_${id.toUpperCase()}_`);
    return {
      id,
      label: provider.LABEL,
      issuer: provider.ISSUER,
      clientId: provider.CLIENT_ID,
      clientSecret: provider.CLIENT_SECRET,
    };
  });
  return { ...settings, openIdProviders };
}

/** Reads `prefix + key` for each key of `schema`. An empty variable counts as unset. */
function parseVariables<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
  prefix: string,
): z.infer<Schema> {
  const entries = Object.keys(schema.shape).map((key) => [key, environment[prefix + key] || undefined]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${prefix}${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid settings:', ...lines].join('\n'));
}
