import { z } from "zod";

export const DEFAULT_PORT = 4000;

const count = z.coerce.number().int().positive();
const list = z.string().transform((text) => text.split(",").map((entry) => entry.trim()));

const schema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  DATABASE_POOL_SIZE: count.min(4).default(10),
  HOST: z.string().default("0.0.0.0"),
  PORT: z.coerce.number().int().min(0).max(65535).default(DEFAULT_PORT),
  MEDIA_DIR: z.string(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an http:// or https:// address" })
    .transform((url) => new URL(url).origin),
  SECRET_KEY: z.string().min(32, "must have at least 32 characters"),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" }),
  MAIL_FROM: z.string(),
  /** Shown to members. Without it they get the address in MAIL_FROM. */
  CONTACT_EMAIL: z.email("must be an email address").optional(),
  TRUSTED_PROXIES: list.default([]),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  READS_PER_MINUTE: count.default(12_000),
  WRITES_PER_MINUTE: count.default(1200),
  SIGN_INS_PER_MINUTE: count.default(300),
  PASSWORD_TRIES_PER_QUARTER_HOUR: count.default(10),
  /** With 0, a server leaves the jobs to a worker that runs alone. */
  JOB_CONCURRENCY: z.coerce.number().int().min(0).default(2),
  JOB_LEASE_SECONDS: count.default(45),
  FFMPEG_PATH: z.string().default("ffmpeg"),
  FFPROBE_PATH: z.string().default("ffprobe"),
  VIDEO_TIMEOUT_SECONDS: count.default(1200),
  VIDEO_MEMORY_MB: count.default(2048),
});

export type Settings = z.infer<typeof schema>;

/** A fault of the set-up, which one line explains better than a stack trace. */
export class SetupError extends Error {}

type Environment = Record<string, string | undefined>;

function read<Values>(wanted: z.ZodType<Values>, environment: Environment): Values {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = wanted.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name} (${message})` : `${name} (missing)`;
  });
  throw new SetupError(`Wayflag needs these settings: ${faults.join(", ")}.`);
}

export function readSettings(environment: Environment): Settings {
  return read(schema, environment);
}

const forDatabase = schema.pick({ DATABASE_URL: true, DATABASE_POOL_SIZE: true });
export type DatabaseSettings = z.infer<typeof forDatabase>;

export function readDatabaseSettings(environment: Environment): DatabaseSettings {
  return read(forDatabase, environment);
}
