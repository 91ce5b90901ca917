export type PortalAddressError = "empty" | "not_https" | "malformed";

type ParsedPortalAddress = { isValid: true; baseUrl: string } | { isValid: false; error: PortalAddressError };

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;

/** Normalizes a typed server address. One with no scheme is read as https. */
export function parsePortalAddress(input: string): ParsedPortalAddress {
  const address = input.trim();
  if (address === "") return { isValid: false, error: "empty" };

  const absoluteAddress = SCHEME_PATTERN.test(address) ? address : `https://${address}`;
  if (/\s/.test(address) || !URL.canParse(absoluteAddress)) return { isValid: false, error: "malformed" };

  const url = new URL(absoluteAddress);
  if (url.protocol !== "https:") return { isValid: false, error: "not_https" };
  // An e-mail address typed by mistake parses as a user name and a host.
  if (url.username !== "") return { isValid: false, error: "malformed" };
  return { isValid: true, baseUrl: `https://${url.host.toLowerCase()}${url.pathname.replace(/\/+$/, "")}` };
}
