import { unescape } from "node:querystring";
import type { CredentialsInput } from "./schemas.ts";

/** Matches the names that tile and map services give to a secret query parameter. */
const SECRET_PARAMETER_PATTERN =
  /token|key|secret|pass|pwd|auth|credential|signature|licen[cs]e|session|login|^(sig|user(name|id)?|(app|client|connect)[_-]?(id|code)|api|tk|ak)$/i;

export interface SourceCredentials {
  headers: Record<string, string>;
  /** Each is `name=value`, percent-encoded. */
  queryParameters: string[];
}

function createBasicHeader(username: string, password: string): Record<string, string> {
  return { authorization: `Basic ${Buffer.from(`${username}:${password}`).toString("base64")}` };
}

function isSecretParameter(parameter: string): boolean {
  // A parameter such as tilekey={z}/{x}/{y} belongs to the template.
  if (/\{(z|x|-?y)\}/.test(parameter)) return false;
  return SECRET_PARAMETER_PATTERN.test(unescape(parameter.replace(/=.*/s, "")));
}

function dropIfEmpty(credentials: SourceCredentials): SourceCredentials | null {
  return Object.keys(credentials.headers).length + credentials.queryParameters.length > 0
    ? credentials
    : null;
}

/** Takes the user, password and secret parameters out of a URL or tile template. */
export function splitCredentials(pastedUrl: string): { url: string; credentials: SourceCredentials | null } {
  const { protocol, username, password, host, pathname, search } = new URL(pastedUrl);
  const parameters = search.slice(1).split("&").filter(Boolean);
  const query = parameters.filter((parameter) => !isSecretParameter(parameter)).join("&");
  // URL percent-encodes a template's braces in the path.
  const path = pathname.replaceAll("%7B", "{").replaceAll("%7D", "}");
  return {
    url: `${protocol}//${host}${path}${query && `?${query}`}`,
    credentials: dropIfEmpty({
      headers: username || password ? createBasicHeader(unescape(username), unescape(password)) : {},
      queryParameters: parameters.filter(isSecretParameter),
    }),
  };
}

export function addCredentials(
  credentials: SourceCredentials | null,
  input: CredentialsInput,
): SourceCredentials {
  const { headers = {}, queryParameters = [] } = credentials ?? {};
  switch (input.type) {
    case "basic":
      return {
        headers: { ...headers, ...createBasicHeader(input.username, input.password) },
        queryParameters,
      };
    case "header":
      return { headers: { ...headers, [input.name.toLowerCase()]: input.value }, queryParameters };
    case "query": {
      const prefix = `${encodeURIComponent(input.name)}=`;
      const otherParameters = queryParameters.filter((parameter) => !parameter.startsWith(prefix));
      return { headers, queryParameters: [...otherParameters, prefix + encodeURIComponent(input.value)] };
    }
  }
}

export function applyCredentials(
  url: URL,
  credentials: SourceCredentials | null,
): { url: string; headers: Record<string, string> } {
  const authorizedUrl = new URL(url);
  authorizedUrl.search = [url.search.slice(1), ...(credentials?.queryParameters ?? [])]
    .filter(Boolean)
    .join("&");
  return { url: authorizedUrl.href, headers: credentials?.headers ?? {} };
}

export function removeQueryCredentials(url: URL, credentials: SourceCredentials | null): URL {
  const result = new URL(url);
  for (const [name, value] of new URLSearchParams(credentials?.queryParameters.join("&"))) {
    // Deleting encodes the whole query again, which can invalidate a signed URL.
    if (result.searchParams.has(name, value)) result.searchParams.delete(name, value);
  }
  return result;
}
