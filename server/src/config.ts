import { z } from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.string('Required').regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Daytank <daytank@localhost>'),
  TRUST_PROXY: z.coerce.number('Expected the number of reverse proxies').int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
});

export type Config = z.output<typeof environmentSchema> & { PUBLIC_URL: string };

/** Throws one error that lists every invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) throw new Error(`Invalid environment:\n${z.prettifyError(error)}`);

  const publicUrl = data.PUBLIC_URL ?? `http://localhost:${data.PORT}`;
  return { ...data, PUBLIC_URL: publicUrl.replace(/\/$/, '') };
}
