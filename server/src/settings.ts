import { pickBy } from 'es-toolkit';
import { z } from 'zod';

/** A start-up problem that the operator can fix. Its message is printed with no stack trace. */
export class ConfigurationError extends Error {}

const gatewayUrlSchema = z
  .url({
    protocol: /^https?$/,
    error: 'must be an address such as https://gateway.example.com/tax',
  })
  .optional();

const serverSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be an address such as postgres://user:password@localhost:5432/persiana',
  }),
  DATABASE_POOL_SIZE: z.coerce.number('must be an integer from 2').int().min(2).default(10),
  PORT: z.coerce.number('must be a TCP port').int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://persiana.example.com' })
    .optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number('must be an integer from 0').int().min(0).default(0),
  WEB_APP_DIRECTORY: z.string().default('dist/web'),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
  TAX_GATEWAY_URL: gatewayUrlSchema,
  TERMINAL_GATEWAY_URL: gatewayUrlSchema,
  PAYMENTS_GATEWAY_URL: gatewayUrlSchema,
  SHIPPING_GATEWAY_URL: gatewayUrlSchema,
  MESSAGING_GATEWAY_URL: gatewayUrlSchema,
  CREDENTIALS_KEY: z.string().min(32, 'must be at least 32 random characters').optional(),
});

export function getGatewayUrls(settings: Settings) {
  return {
    tax: settings.TAX_GATEWAY_URL,
    terminal: settings.TERMINAL_GATEWAY_URL,
    payments: settings.PAYMENTS_GATEWAY_URL,
    shipping: settings.SHIPPING_GATEWAY_URL,
    messaging: settings.MESSAGING_GATEWAY_URL,
  };
}

const productionSettingsSchema = serverSettingsSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an address such as smtps://user:password@mail.example.com:465',
  }),
  MAIL_FROM: z.email('must be the address that mail is sent from'),
});

export type Settings = z.infer<typeof serverSettingsSchema>;
export type ProductionSettings = z.infer<typeof productionSettingsSchema>;

type Environment = Record<string, string | undefined>;

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  // A line such as `PORT=` means that the setting is not given.
  const result = schema.safeParse(pickBy(environment, (value) => value !== ''));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`);
  throw new ConfigurationError(problems.join('\n'));
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(serverSettingsSchema, environment);
}

export function parseProductionSettings(environment: Environment): ProductionSettings {
  const settings = parseEnvironment(productionSettingsSchema, environment);
  if (!settings.CREDENTIALS_KEY && Object.values(getGatewayUrls(settings)).some(Boolean)) {
    throw new ConfigurationError(
      'CREDENTIALS_KEY is required once a gateway address is set. Generate one with: openssl rand -hex 32',
    );
  }
  return settings;
}
