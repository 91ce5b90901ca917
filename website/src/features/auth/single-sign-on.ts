import { sha256 } from "@noble/hashes/sha2.js";
import { randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { base64urlnopad } from "@scure/base";
import { z } from "zod";
import { describeError } from "~/api/error-text";
import { signInWithSsoCode, startSsoSignIn } from "~/api/session";

const STORAGE_KEY = "cairnfield.sso-attempt";
const VERIFIER_BYTE_COUNT = 32;
const POPUP_FEATURES = "popup,width=520,height=680";

const UNFINISHED_TEXT = "Your organization's sign-in did not finish. Try again, or use your password.";
const EXPIRED_TEXT = "That sign-in has expired or was started in another window. Try again.";
const REFUSAL_TEXTS = new Map([
  ["access_denied", "Sign-in was cancelled, or your organization refused it."],
  ["unknown_account", "You signed in with a different account. Use the one for your e-mail address."],
]);

const attemptSchema = z.object({
  email: z.string(),
  codeVerifier: z.string(),
  /** Undefined in a pop-up window, which closes instead of returning to a page. */
  returnPath: z.string().optional(),
});

type SsoAttempt = z.infer<typeof attemptSchema>;

export interface SsoOutcome {
  email?: string;
  returnPath?: string;
  /** Undefined when the session has started. */
  errorText?: string;
}

export class PopupBlockedError extends Error {}

function storeAttempt(email: string, returnPath?: string): SsoAttempt {
  const codeVerifier = base64urlnopad.encode(randomBytes(VERIFIER_BYTE_COUNT));
  const attempt = { email, codeVerifier, returnPath };
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(attempt));
  return attempt;
}

function takeAttempt(): SsoAttempt | undefined {
  const json = sessionStorage.getItem(STORAGE_KEY);
  sessionStorage.removeItem(STORAGE_KEY);
  return json === null ? undefined : attemptSchema.safeParse(JSON.parse(json)).data;
}

function requestAuthorizationUrl({ email, codeVerifier }: SsoAttempt): Promise<string> {
  // `crypto.subtle` is undefined on a plain http origin.
  const codeChallenge = base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier)));
  return startSsoSignIn({ email, codeChallenge, redirectUri: `${location.origin}/admin/sso` });
}

export async function redirectToProvider(email: string, returnPath: string): Promise<void> {
  location.assign(await requestAuthorizationUrl(storeAttempt(email, returnPath)));
}

/** Leaves this page as it is. The pop-up finishes the sign-in, and `watchSession` learns of it. */
export async function openProviderPopup(email: string): Promise<void> {
  const attempt = storeAttempt(email);
  // The window must open before any request, or browsers block it. It gets a copy of `sessionStorage`.
  const popup = window.open("", "_blank", POPUP_FEATURES);
  sessionStorage.removeItem(STORAGE_KEY);
  if (!popup) throw new PopupBlockedError("window.open returned null");
  try {
    popup.location.replace(await requestAuthorizationUrl(attempt));
  } catch (error) {
    popup.close();
    throw error;
  }
}

/** Consumes the stored attempt. `searchParams` is the server's redirect, with `code` or `error`. */
export async function finishSsoAttempt(searchParams: URLSearchParams): Promise<SsoOutcome> {
  const attempt = takeAttempt();
  if (!attempt) return { returnPath: "/", errorText: EXPIRED_TEXT };
  const { codeVerifier, ...outcome } = attempt;

  const code = searchParams.get("code");
  if (code === null) {
    return { ...outcome, errorText: REFUSAL_TEXTS.get(searchParams.get("error") ?? "") ?? UNFINISHED_TEXT };
  }
  try {
    await signInWithSsoCode({ code, codeVerifier });
    return outcome;
  } catch (error) {
    return { ...outcome, errorText: describeError(error, { invalid_sso_code: EXPIRED_TEXT }) };
  }
}
