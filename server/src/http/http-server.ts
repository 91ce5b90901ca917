import { createServer, type RequestListener, type Server } from "node:http";

// Longer than the 60 s of common proxies, so that the proxy is the side that closes an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const HEADERS_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 120_000;

/** An upload can take an hour on a slow link, so a request times out on lack of progress, not on duration. */
export function createHttpServer(requestListener: RequestListener): Server {
  const options = {
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    // The default ends any request after 5 minutes. 0 also disables headersTimeout, unless that is set.
    requestTimeout: 0,
    headersTimeout: HEADERS_TIMEOUT_MS,
  };
  return createServer(options, requestListener).setTimeout(IDLE_TIMEOUT_MS);
}
