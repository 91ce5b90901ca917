import type { AuthBrowser } from "@/lib/device/auth-browser";
import type { FakeLinks } from "./fake-links";

// `sso-return.html` posts its URL on this channel.
const CHANNEL_NAME = "sso-return";

/**
 * Signs in through a popup. Cross-Origin-Opener-Policy makes `popup.closed` true while the popup is open,
 * so, as on Android, a session ends when the user returns to the app, and a later redirect goes to `links`.
 */
export function createFakeAuthBrowser(links: FakeLinks): AuthBrowser {
  let resolveSession: ((url: string | undefined) => void) | undefined;

  function finishSession(url: string | undefined): void {
    resolveSession?.(url);
    resolveSession = undefined;
  }

  new BroadcastChannel(CHANNEL_NAME).addEventListener("message", ({ data: url }: MessageEvent<string>) => {
    if (resolveSession) finishSession(url);
    else links.openUrl(url);
  });
  window.addEventListener("focus", () => finishSession(undefined));
  // A page that Playwright drives never loses the focus.
  window.addEventListener("pointerdown", () => finishSession(undefined), { capture: true });

  return {
    redirectUrl: `${location.origin}/sso-return.html`,
    openAuthSession: (url) =>
      new Promise((resolve, reject) => {
        if (window.open(url, "_blank", "popup,width=420,height=720")) resolveSession = resolve;
        else reject(new Error("window.open returned null; the browser blocked the popup"));
      }),
  };
}
