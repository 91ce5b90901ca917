import { expect, test } from "vitest";
import { parseServerConfig } from "../src/config.ts";
import { S3Client } from "../src/storage/s3-client.ts";
import { s3SettingsSchema } from "../src/storage/s3-settings.ts";

const SERVER_SETTINGS = {
  DATABASE_URL: "postgres://user:secret@localhost/cairnfield",
  PUBLIC_URL: "https://surveys.example.org",
};
const S3_SETTINGS = {
  S3_ENDPOINT: "https://s3.example.org",
  S3_BUCKET: "media",
  S3_ACCESS_KEY_ID: "id",
  S3_SECRET_ACCESS_KEY: "secret",
};

test("selects the directory when every S3 setting is unset or empty", () => {
  expect(parseServerConfig({ ...SERVER_SETTINGS, S3_BUCKET: "" }).s3).toBeUndefined();
});

test("applies the S3 defaults", () => {
  const config = parseServerConfig({ ...SERVER_SETTINGS, ...S3_SETTINGS });

  expect(config.s3).toEqual({ ...S3_SETTINGS, S3_REGION: "us-east-1", S3_PATH_STYLE: false });
});

test("names each missing setting of half a configuration in one line", () => {
  expect(() => parseServerConfig({ ...SERVER_SETTINGS, S3_PREFIX: "north" })).toThrow(
    /^Missing or invalid S3_ENDPOINT: .*S3_BUCKET: .*S3_ACCESS_KEY_ID: .*S3_SECRET_ACCESS_KEY: .*$/,
  );
});

test.each([
  ["S3_ENDPOINT", "s3.example.org"],
  ["S3_ENDPOINT", "https://id:secret@s3.example.org"],
  ["S3_ENDPOINT", "https://s3.example.org?region=eu"],
  ["S3_BUCKET", "s3://media"],
  ["S3_BUCKET", "media/north"],
  ["S3_REGION", "eu west"],
  ["S3_SECRET_ACCESS_KEY", "secret\r"],
  ["S3_PATH_STYLE", "path"],
  ["S3_PREFIX", "/north"],
  ["S3_PREFIX", "north/../south"],
])("refuses %s %j by name", (name, value) => {
  const settings = { ...SERVER_SETTINGS, ...S3_SETTINGS, [name]: value };

  expect(() => parseServerConfig(settings)).toThrow(`invalid ${name}: expected`);
});

test.each(["http://127.0.0.1:9000", "http://[::1]:9000"])("requires S3_PATH_STYLE for %s", (endpoint) => {
  const settings = { ...SERVER_SETTINGS, ...S3_SETTINGS, S3_ENDPOINT: endpoint };

  expect(() => parseServerConfig(settings)).toThrow("invalid S3_PATH_STYLE:");
});

test("requires S3_PATH_STYLE for a bucket with a dot in its name", () => {
  const settings = { ...SERVER_SETTINGS, ...S3_SETTINGS, S3_BUCKET: "media.example.org" };

  expect(() => parseServerConfig(settings)).toThrow("invalid S3_PATH_STYLE:");
});

test.each([
  ["https://s3.example.org/", "false", "https://media.s3.example.org"],
  ["https://s3.example.org:9000", "true", "https://s3.example.org:9000/media"],
  ["https://example.org/storage/", "true", "https://example.org/storage/media"],
])("S3_ENDPOINT %s with S3_PATH_STYLE %s addresses %s", (endpoint, pathStyle, expectedUrl) => {
  const settings = s3SettingsSchema.parse({
    ...S3_SETTINGS,
    S3_ENDPOINT: endpoint,
    S3_PATH_STYLE: pathStyle,
  });

  expect(new S3Client(settings).bucketUrl).toBe(expectedUrl);
});
