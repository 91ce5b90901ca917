import { z } from "zod";
import { CommandError } from "./cli/command.ts";
import { DEFAULT_MAX_ZOOM, MAX_ZOOM, tileTemplateSchema } from "./modules/layers/schemas.ts";
import { DEFAULT_MEDIA_DIRECTORY, DEFAULT_WEBSITE_DIRECTORY } from "./paths.ts";
import { hasS3Setting, s3SettingsSchema, type S3Settings } from "./storage/s3-settings.ts";

export const DEFAULT_PORT = 4000;
const MAX_PORT = 65_535;
const DEFAULT_TILE_CACHE_MEGABYTES = 1024;

const proxyAddressSchema = z
  .union([z.enum(["loopback", "linklocal", "uniquelocal"]), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
    error: "expected IP addresses, CIDR ranges, loopback, linklocal or uniquelocal",
  })
  .refine((address) => !address.endsWith("/0"), { error: "a /0 range would trust every client" });

const commaSeparatedListSchema = z.string().transform((list) => list.split(",").map((item) => item.trim()));

// In the form of URL.hostname, which puts an IPv6 address in brackets.
const outboundHostSchema = z.union(
  [z.ipv6().transform((address) => new URL(`https://[${address}]`).hostname), z.hostname().toLowerCase()],
  { error: "expected host names or IP addresses, with no scheme or port" },
);

const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "expected postgres://USER:PASSWORD@HOST:PORT/DATABASE",
  }),
});

// The website, its cookie and the public form's links need the root of a host.
const publicUrlSchema = z
  .url({ protocol: /^https?$/, error: "expected the server's https:// or http:// URL" })
  .transform((url) => new URL(url.replace(/\/+$/, "")))
  .refine((url) => url.href === `${url.origin}/`, {
    error: "expected a scheme, host and optional port, with no path, query or credentials",
  })
  .transform((url) => url.origin);

const flagSchema = z.stringbool({ error: "expected true or false" }).default(false);

const mapSettingsSchema = z.object({
  BASE_LAYER_URL: tileTemplateSchema.optional(),
  BASE_LAYER_TITLE: z.string().default("Base map"),
  BASE_LAYER_ATTRIBUTION: z.string().optional(),
  BASE_LAYER_MAX_ZOOM: z.coerce.number().int().min(0).max(MAX_ZOOM).default(DEFAULT_MAX_ZOOM),
  BASE_LAYER_ALLOWS_DOWNLOAD: flagSchema,
  BASE_LAYER_IS_PUBLIC: flagSchema,
  GEOCODER_URL: z.url({ protocol: /^https?$/, error: "expected a Nominatim server's URL" }).optional(),
  GEOCODER_IS_PUBLIC: flagSchema,
  TILE_CACHE_MEGABYTES: z.coerce.number().positive().default(DEFAULT_TILE_CACHE_MEGABYTES),
});

const serverConfigSchema = databaseConfigSchema.extend({
  ...mapSettingsSchema.shape,
  PUBLIC_URL: publicUrlSchema,
  HOST: z
    .union([z.ipv6(), z.hostname()], { error: "expected an IP address or host name" })
    .default("127.0.0.1"),
  PORT: z.coerce
    .number({ error: `expected an integer from 0 to ${MAX_PORT}` })
    .int()
    .min(0)
    .max(MAX_PORT)
    .default(DEFAULT_PORT),
  MEDIA_DIRECTORY: z.string().default(DEFAULT_MEDIA_DIRECTORY),
  WEBSITE_DIRECTORY: z.string().default(DEFAULT_WEBSITE_DIRECTORY),
  LOG_LEVEL: z.enum(["fatal", "error", "warn", "info", "debug", "trace", "silent"]).default("info"),
  TRUSTED_PROXIES: commaSeparatedListSchema.pipe(z.array(proxyAddressSchema)).default([]),
  OUTBOUND_ALLOWED_HOSTS: commaSeparatedListSchema.pipe(z.array(outboundHostSchema)).default([]),
});

/** With `s3`, media is stored in that bucket and MEDIA_DIRECTORY is unused. */
export type ServerConfig = z.output<typeof serverConfigSchema> & { s3?: S3Settings };
export type MapConfig = z.output<typeof mapSettingsSchema> & Pick<ServerConfig, "PUBLIC_URL">;
type Settings = Record<string, string | undefined>;

/** Treats an empty setting as unset. The error names each bad setting, never its value. */
export function parseSettings<Output>(schema: z.ZodType<Output>, settings: Settings): Output {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(settings).filter(([, value]) => value !== "")),
  );
  if (!result.success) {
    const causes = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`);
    throw new CommandError(`Missing or invalid ${causes.join("; ")}`);
  }
  return result.data;
}

export function parseDatabaseUrl(environment: Settings): string {
  return parseSettings(databaseConfigSchema, environment).DATABASE_URL;
}

export function parseServerConfig(environment: Settings): ServerConfig {
  const config = parseSettings(serverConfigSchema, environment);
  return hasS3Setting(environment) ? { ...config, s3: parseSettings(s3SettingsSchema, environment) } : config;
}
