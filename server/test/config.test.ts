import { expect, test } from "vitest";
import { parseServerConfig } from "../src/config.ts";
import { DEFAULT_MEDIA_DIRECTORY } from "../src/paths.ts";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://user:secret@localhost/cairnfield",
  PUBLIC_URL: "https://surveys.example.org",
};

test.each([
  ["DATABASE_URL", undefined],
  ["DATABASE_URL", "mysql://localhost/cairnfield"],
  ["PUBLIC_URL", ""],
  ["PUBLIC_URL", "surveys.example.org"],
  ["PUBLIC_URL", "https://example.org/surveys"],
  ["PUBLIC_URL", "https://surveys.example.org/?language=en"],
  ["PUBLIC_URL", "https://user:secret@surveys.example.org"],
  ["HOST", "http://localhost"],
  ["PORT", "http"],
  ["PORT", "65536"],
  ["LOG_LEVEL", "verbose"],
  ["BASE_LAYER_URL", "https://tiles.example.org/tiles"],
  ["BASE_LAYER_IS_PUBLIC", "sometimes"],
  ["GEOCODER_URL", "nominatim.example.org"],
  ["TRUSTED_PROXIES", "true"],
  ["TRUSTED_PROXIES", "0.0.0.0/0"],
  ["OUTBOUND_ALLOWED_HOSTS", "https://login.example.org"],
])("refuses %s %j by name", (name, value) => {
  expect(() => parseServerConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`invalid ${name}:`);
});

test("omits the value of a refused DATABASE_URL", () => {
  const settings = { ...REQUIRED_SETTINGS, DATABASE_URL: "mysql://user:secret@localhost" };

  expect(() => parseServerConfig(settings)).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining("secret") }),
  );
});

test("applies defaults to unset and empty settings", () => {
  const config = parseServerConfig({ ...REQUIRED_SETTINGS, PORT: "" });

  expect(config).toEqual({
    ...REQUIRED_SETTINGS,
    BASE_LAYER_TITLE: "Base map",
    BASE_LAYER_MAX_ZOOM: 19,
    BASE_LAYER_ALLOWS_DOWNLOAD: false,
    BASE_LAYER_IS_PUBLIC: false,
    GEOCODER_IS_PUBLIC: false,
    TILE_CACHE_MEGABYTES: 1024,
    HOST: "127.0.0.1",
    PORT: 4000,
    MEDIA_DIRECTORY: DEFAULT_MEDIA_DIRECTORY,
    LOG_LEVEL: "info",
    TRUSTED_PROXIES: [],
    WEBSITE_DIRECTORY: expect.stringMatching(/server.dist.website$/),
    OUTBOUND_ALLOWED_HOSTS: [],
  });
});

test("splits TRUSTED_PROXIES at commas", () => {
  const config = parseServerConfig({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES: "loopback, 10.0.0.0/8" });

  expect(config.TRUSTED_PROXIES).toEqual(["loopback", "10.0.0.0/8"]);
});

test("removes a trailing slash from PUBLIC_URL", () => {
  const config = parseServerConfig({ ...REQUIRED_SETTINGS, PUBLIC_URL: "https://surveys.example.org/" });

  expect(config.PUBLIC_URL).toBe("https://surveys.example.org");
});

test("converts OUTBOUND_ALLOWED_HOSTS to the form of URL.hostname", () => {
  const config = parseServerConfig({
    ...REQUIRED_SETTINGS,
    OUTBOUND_ALLOWED_HOSTS: "LocalHost, 127.0.0.1, 0::1",
  });

  expect(config.OUTBOUND_ALLOWED_HOSTS).toEqual(["localhost", "127.0.0.1", "[::1]"]);
});
