/** Follows redirects as a browser does, enters `email` in any login form, and returns the link to the app. */
export async function followAuthorizationUrl(authorizationUrl: string, email: string) {
  const cookiesByName = new Map<string, string>();

  async function loadPage(url: URL, options: RequestInit = {}) {
    const headers = { cookie: [...cookiesByName.values()].join("; ") };
    const response = await fetch(url, { ...options, headers, redirect: "manual" });
    for (const cookie of response.headers.getSetCookie()) {
      cookiesByName.set(cookie.split("=")[0], cookie.split(";")[0]);
    }
    return response;
  }

  let url = new URL(authorizationUrl);
  while (url.protocol === "http:") {
    let response = await loadPage(url);
    if (response.ok) response = await loadPage(url, { method: "POST", body: new URLSearchParams({ email }) });
    const location = response.headers.get("location");
    if (!location) throw new Error(`${url} returned status ${response.status} and no location`);
    url = new URL(location, url);
  }
  return url;
}
