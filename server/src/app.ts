import express, { type Express } from "express";
import type { AppDependencies } from "./dependencies.ts";
import { BodyBudget } from "./http/body-budget.ts";
import { createErrorHandler, rejectUnknownRoute } from "./http/error-handler.ts";
import { createProxyWarning } from "./http/proxy-warning.ts";
import { createRequestLogger } from "./http/request-logger.ts";
import { getMaxBodyBytes } from "./http/route.ts";
import { createSecurityHeaders } from "./http/security-headers.ts";
import { routes } from "./routes.ts";
import { createServices } from "./services.ts";
import { WEBSITE_PATH } from "./website/paths.ts";

export function createApp(dependencies: AppDependencies): Express {
  const { config, logger, website } = dependencies;
  const services = createServices(dependencies);
  const bodyBudget = new BodyBudget();
  const app = express();

  app.set("trust proxy", config.TRUSTED_PROXIES);
  app.disable("etag");
  app.use(createRequestLogger(logger));
  app.use(createProxyWarning(logger));
  app.use(createSecurityHeaders(config.PUBLIC_URL));

  for (const route of routes) {
    app[route.method](route.path, (request, response) => {
      // Keeps one user's data out of a shared device's HTTP cache.
      response.set("Cache-Control", "no-store");
      return bodyBudget.runRequest(request, getMaxBodyBytes(route), () =>
        route.handleRequest(request, response, services),
      );
    });
  }

  // An expression, because Express would also match the string with a trailing slash.
  app.get(["/", new RegExp(`^${WEBSITE_PATH}$`)], (_request, response) =>
    response.redirect(`${WEBSITE_PATH}/`),
  );
  app.use(website);
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
