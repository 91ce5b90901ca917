import { parsePortalAddress, type PortalAddressError } from "./portal-address";

const DEEP_LINK_PREFIX = "cairnfield:/";
// The groups are the text before `/s/`, the code and the query.
const LINK_PATTERN = /(?:^|\s)(\S+)\/s\/([\w-]+)\/?(?:\?([^\s#]*))?/i;
const CODE_PATTERN = /^[A-Z\d]{10}$/;
// Spaces, hyphens, and the dashes that keyboards and word processors substitute for hyphens.
const CODE_SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

interface PortalUrls {
  /** Where a bare code is looked up. */
  defaultPortalUrl: string | undefined;
  /** The only address that need not use https, because it comes from the build. */
  cloudPortalUrl: string | undefined;
}

type ParsedPublicLink =
  | { isValid: true; baseUrl: string; code: string }
  | { isValid: false; error: PortalAddressError | "no_server" };

export function isPublicLink(url: string): boolean {
  return LINK_PATTERN.test(url);
}

/** Reads `https://SERVER/s/CODE`, `cairnfield://s/CODE?server=SERVER` or a bare code. */
export function parsePublicLink(
  input: string,
  { defaultPortalUrl, cloudPortalUrl }: PortalUrls,
): ParsedPublicLink {
  if (input.trim() === "") return { isValid: false, error: "empty" };
  const [, prefix, linkCode, query] = LINK_PATTERN.exec(input) ?? [];
  const code = (linkCode ?? input).replace(CODE_SEPARATOR_PATTERN, "").toUpperCase();
  if (!CODE_PATTERN.test(code)) return { isValid: false, error: "malformed" };

  const linkedServer = prefix === DEEP_LINK_PREFIX ? new URLSearchParams(query).get("server") : prefix;
  const server = linkedServer ?? defaultPortalUrl;
  if (server === undefined) return { isValid: false, error: "no_server" };
  if (server === cloudPortalUrl) return { isValid: true, code, baseUrl: server };
  const address = parsePortalAddress(server);
  return address.isValid ? { ...address, code } : address;
}
