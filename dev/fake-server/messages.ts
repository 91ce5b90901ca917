import type { components } from "@cairnfield/api-types";

export type Schemas = components["schemas"];

export interface FakeRequest {
  /** In upper case. */
  method: string;
  /** Absolute, with its query string. */
  url: string;
  token?: string;
  /** Parsed JSON, or an upload's parts by name with the file as a Buffer. */
  body?: unknown;
}

export interface FakeReply<Body = unknown> {
  status: number;
  /** Keyed by lowercase name. */
  headers?: Record<string, string>;
  /** A value to send as JSON, or a file's content as a Buffer. */
  body?: Body;
}
