/** Makes every request that matches `urlPattern` fail with a problem document. */
export function failRequests(page, urlPattern: string, status: number, code: string, headers = {}) {
  const corsHeaders = { "Access-Control-Allow-Origin": "*", "Access-Control-Expose-Headers": "*" };
  return page.route(urlPattern, (route) =>
    route.fulfill({ status, json: { code }, headers: { ...corsHeaders, ...headers } }),
  );
}
