import { openAuthSessionAsync } from "expo-web-browser";

export interface AuthBrowser {
  redirectUrl: string;
  /**
   * Resolves to the full redirect URL, or to undefined when the user returns without one. On Android the
   * redirect also reaches `Links`, and only `Links` when it comes after this promise has resolved.
   * Rejects when the device has no browser or a session is already open.
   */
  openAuthSession: (url: string) => Promise<string | undefined>;
}

// The server matches this value exactly, and the result of `Linking.createURL` depends on the kind of build.
const REDIRECT_URL = "cairnfield://sso";

export const expoAuthBrowser: AuthBrowser = {
  redirectUrl: REDIRECT_URL,
  openAuthSession: async (url) => {
    // The next user of a shared phone must not inherit the provider's cookies. Android ignores this option.
    const result = await openAuthSessionAsync(url, REDIRECT_URL, { preferEphemeralSession: true });
    return result.type === "success" ? result.url : undefined;
  },
};
