import path from 'node:path';
import {field} from '@leadline/domain';
import {config} from 'dotenv';
import {z} from 'zod';

const PORT_RANGE = 'Use a number from 0 to 65535.';
const DATABASE_FORM = 'Give an address such as postgresql://user:password@localhost:5432/leadline.';

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'List addresses or ranges, such as loopback,10.0.0.0/8.',
);

const settingsSchema = z
  .object({
    DATABASE_URL: z.string(DATABASE_FORM).regex(/^postgres(ql)?:\/\//, DATABASE_FORM),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number(PORT_RANGE)
      .refine(port => Number.isInteger(port) && port >= 0 && port <= 65535, PORT_RANGE)
      .default(3000),
    FIRM_NAME: field.name.default(''),
    FIRM_ADDRESS: field.text.default(''),
    TRUST_PROXY: z
      .string()
      .transform(list => list.split(/\s*,\s*/))
      .pipe(z.array(proxy))
      .optional(),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform(env => ({
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    firm: {name: env.FIRM_NAME, address: env.FIRM_ADDRESS},
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** Checks variables such as `PORT`. An empty one counts as not set. */
export function parseSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.entries(variables).map(([name, text]) => [name, text?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const faults = parsed.error.issues.map(issue => `${String(issue.path[0])}: ${issue.message}`);
    throw new Error(faults.join('\n'));
  }
  return parsed.data;
}

/** From the environment, or else from the `.env` beside the server's folder. */
export function readSettings(): Settings {
  config({path: path.resolve(__dirname, '../../.env'), quiet: true});
  return parseSettings(process.env);
}
