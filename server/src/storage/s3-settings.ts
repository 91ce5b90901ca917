import { isIP } from "node:net";
import { z } from "zod";

const ENDPOINT_ERROR = "expected the S3 server's https:// or http:// URL, with no credentials or query";
const BUCKET_ERROR = "expected a bucket name of 3 to 63 lowercase letters, digits, dots and hyphens";
const ACCESS_KEY_ERROR = "expected a key with no whitespace";

function hasIpAddress(endpoint: string): boolean {
  return URL.canParse(endpoint) && isIP(new URL(endpoint).hostname.replace(/^\[|\]$/g, "")) !== 0;
}

export const s3SettingsSchema = z
  .object({
    S3_ENDPOINT: z
      .url({ protocol: /^https?$/, error: ENDPOINT_ERROR })
      .regex(/^[^@?#]*$/, { error: ENDPOINT_ERROR })
      .overwrite((url) => url.replace(/\/+$/, "")),
    S3_BUCKET: z.string({ error: BUCKET_ERROR }).regex(/^[a-z0-9][a-z0-9.-]{1,61}[a-z0-9]$/),
    S3_REGION: z
      .string({ error: "expected a region name such as eu-west-1" })
      .regex(/^[\w-]+$/)
      .default("us-east-1"),
    S3_ACCESS_KEY_ID: z.string({ error: ACCESS_KEY_ERROR }).regex(/^\S+$/),
    S3_SECRET_ACCESS_KEY: z.string({ error: ACCESS_KEY_ERROR }).regex(/^\S+$/),
    S3_PATH_STYLE: z.stringbool({ error: "expected true or false" }).default(false),
    S3_PREFIX: z
      .string({ error: "expected names of letters, digits, _ and -, separated by /" })
      .regex(/^[\w-]+(\/[\w-]+)*\/?$/)
      .overwrite((prefix) => prefix.replace(/\/$/, ""))
      .optional(),
  })
  .refine((settings) => settings.S3_PATH_STYLE || !hasIpAddress(settings.S3_ENDPOINT), {
    path: ["S3_PATH_STYLE"],
    error: "expected true, because an IP address cannot have the bucket as a subdomain",
  })
  .refine(
    ({ S3_PATH_STYLE, S3_ENDPOINT, S3_BUCKET }) =>
      S3_PATH_STYLE || !(S3_ENDPOINT.startsWith("https:") && S3_BUCKET.includes(".")),
    {
      path: ["S3_PATH_STYLE"],
      error: "expected true, because a wildcard certificate does not cover an S3_BUCKET with a dot",
    },
  );

export type S3Settings = z.output<typeof s3SettingsSchema>;

/** One S3 setting selects the bucket, so that half a configuration never falls back to the directory. */
export function hasS3Setting(environment: Record<string, string | undefined>): boolean {
  return Object.keys(s3SettingsSchema.shape).some((name) => Boolean(environment[name]));
}
