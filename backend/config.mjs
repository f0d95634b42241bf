import path from "node:path";
import { travelModes } from "@payana/common/travel.js";
import * as z from "zod";

const secret = z.string().min(16, "must have at least 16 characters");
const phone = z
  .string()
  .overwrite((text) => text.replace(/[\s()-]/g, ""))
  .regex(/^\+?\d{3,15}$/, "must be a phone number");
const address = (protocol) => z.url({ protocol, error: "is not an address of the right kind" });
const count = z.coerce.number().int().positive();
const port = z.coerce.number().int().min(0).max(65_535);
const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const ipRange = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  "must list IP addresses or CIDR ranges"
);
const origin = address(/^https?$/).transform((url) => new URL(url).origin);

function fromJson(text, context) {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue("is not JSON");
    return z.NEVER;
  }
}

const travelPartners = z
  .array(
    z.object({
      id: z.string("needs an id for each partner").min(1, "needs an id for each partner"),
      name: z.string("needs a name for each partner"),
      url: address(/^https?$/),
      key: z.string("needs a key for each partner"),
      modes: z.array(z.enum(travelModes, "names an unknown mode"), "needs each partner's modes")
    }),
    "must be a list"
  )
  .refine((partners) => new Set(partners.map(({ id }) => id)).size === partners.length, "repeats an id");

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

const settings = {
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  DATABASE_POOL: count.default(10),
  DATABASE_TIMEOUT_MS: count.default(10_000),
  PUBLIC_URL: address(/^https?$/).transform((url) => url.replace(/\/+$/, "")),
  APP_SECRET: secret,
  DATA_KEY: z.string().regex(/^[\da-f]{64}$/i, "must be 64 hex digits"),
  COMPANION_KEY: secret,

  SMTP_URL: address(/^smtps?$/),
  MAIL_FROM: z.string().optional(),
  SMS_URL: address(/^https?$/),
  SMS_DLT_FILE: z.string().optional(),
  GATEWAY_TIMEOUT_MS: count.default(10_000),
  SUPPORT_PHONE: phone,
  ON_CALL_PHONE: phone.optional(),

  TRAVEL_PARTNERS: z.string().transform(fromJson).pipe(travelPartners).default([]),
  TRAVEL_DEADLINE_MS: count.default(6000),

  HOST: z.string().default("127.0.0.1"),
  PORT: port.default(3000),
  DRAIN_MS: z.coerce.number().int().min(0).default(5000),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: port.optional(),
  TRUSTED_PROXIES: list.pipe(z.array(ipRange)).default([]),
  CORS_ORIGINS: list.pipe(z.array(origin)).default([]),
  REQUESTS_PER_MINUTE: count.default(600),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["silent", "error", "warn", "info", "debug"], "must be silent, error, warn, info or debug"))
    .default("info"),

  MAP_DIR: z.string().default(path.join(import.meta.dirname, "../var/map")),
  WEBSITE_DIR: z.string().default(path.join(import.meta.dirname, "../web/dist")),
  SERVICE_TIME_ZONE: z.string().refine(isTimeZone, "is not a time zone").default("Asia/Kolkata")
};

export const settingNames = Object.keys(settings);

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/**
 * Reads settings (`MAP_DIR` becomes `mapDir`) and names every one that is missing or wrong.
 * A command that needs only some gives their names.
 */
export function readConfig(env, names = settingNames) {
  const config = {};
  const problems = [];
  for (const name of names) {
    const given = env[name]?.trim() || undefined;
    const { data, error } = settings[name].safeParse(given);
    if (error) problems.push(`${name} ${given ? error.issues[0].message : "is missing"}`);
    config[camelCase(name)] = data;
  }
  if (problems.length) throw new Error(`Check these settings: ${problems.join("; ")}.`);
  return config;
}
