import { z } from 'zod';

const MIN_JWT_SECRET_LENGTH = 32;

const databaseUrlSchema = z
  .string({ error: 'is required, such as postgres://user:password@host:5432/lindero' })
  .regex(/^postgres(ql)?:\/\//, 'must start with postgres:// or postgresql://');

const environmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  JWT_SECRET: z
    .string({ error: 'is required; generate one with `openssl rand -hex 32`' })
    .min(MIN_JWT_SECRET_LENGTH, `must have at least ${MIN_JWT_SECRET_LENGTH} characters`),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  CORS_ORIGINS: z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.url())),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

export type Config = z.infer<typeof environmentSchema>;

function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
  throw new Error(`Invalid configuration.\n${lines.join('\n')}`);
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
