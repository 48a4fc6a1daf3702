import { isIP } from 'node:net';
import { resolve } from 'node:path';
import * as z from 'zod';

export interface Settings {
  port: number;
  host: string;
  storage: { dataDir: string } | { databaseUrl: string };
  trustedProxies?: string[];
}

const PORT_RULE = 'must be a whole number from 0 to 65535';
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const range = z.union([z.cidrv4(), z.cidrv6()]);

/** A range of every address would let anyone forge theirs. */
function isProxyAddress(text: string): boolean {
  return NAMED_RANGES.includes(text) || isIP(text) !== 0 || (range.safeParse(text).success && !text.endsWith('/0'));
}

const environment = z.object({
  PORT: z.string().regex(/^\d+$/, PORT_RULE).transform(Number).pipe(z.number().max(65535, PORT_RULE)).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .refine(
      (list) => list.every(isProxyAddress),
      `must list the proxies' addresses or ranges, like "loopback" or "10.0.0.5, 10.1.0.0/16"`,
    )
    .optional(),
});

/** A blank setting counts as not set. Errors leave out the value, which may hold a password. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.keys(environment.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new Error(error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('\n'));
  return {
    port: data.PORT,
    host: data.HOST,
    storage: data.DATABASE_URL ? { databaseUrl: data.DATABASE_URL } : { dataDir: resolve(data.DATA_DIR) },
    trustedProxies: data.TRUST_PROXY,
  };
}
