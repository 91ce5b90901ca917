import { z } from "zod";
import { identifierSchema, idSchema } from "../../http/schemas.ts";
import { WEBSITE_SSO_PATH } from "../../website/paths.ts";
import { credentialsSchema } from "../auth/schemas.ts";

export const APP_REDIRECT_URI = "cairnfield://sso";
/** An organization's id follows it. */
export const SSO_CALLBACK_PATH_PREFIX = "/auth/sso/callback/";
const MAX_URL_LENGTH = 2000;
const MAX_CLIENT_SECRET_LENGTH = 2000;

export const ssoRequestSchema = z
  .object({
    email: credentialsSchema.shape.email,
    codeChallenge: z
      .string()
      .regex(/^[\w-]{43}$/, "expected a SHA-256 hash in base64url, without padding")
      .describe("The S256 challenge of RFC 7636."),
    redirectUri: z
      .string()
      .max(MAX_URL_LENGTH)
      .describe(`${APP_REDIRECT_URI} for the app, or PUBLIC_URL${WEBSITE_SSO_PATH} for the website.`),
  })
  .meta({ id: "SingleSignOnRequest" });

export const ssoStartSchema = z.object({ authorizationUrl: z.string() }).meta({ id: "SingleSignOnStart" });

export const callbackParamsSchema = z.object({ orgId: idSchema });

export const callbackQuerySchema = z
  .object({ state: z.string(), code: z.string(), iss: z.string(), error: z.string() })
  .partial();

export const ssoCodeExchangeSchema = z
  .object({ code: identifierSchema, codeVerifier: identifierSchema })
  .meta({ id: "SingleSignOnCodeExchange" });

export const identityProviderSchema = z
  .object({
    issuerUrl: z.url({ protocol: /^https?$/ }).max(MAX_URL_LENGTH),
    clientId: identifierSchema.min(1),
    clientSecret: z
      .string()
      .min(1)
      .max(MAX_CLIENT_SECRET_LENGTH)
      .optional()
      .describe("Omit it to keep the stored secret, which requires an unchanged `issuerUrl`."),
  })
  .meta({ id: "IdentityProvider" });

export const ssoSettingsSchema = z
  .object({
    issuerUrl: z.string().nullable().describe("Null when the organization has no identity provider."),
    clientId: z.string().nullable(),
    callbackUrl: z.string().describe("The redirect URI to register with the identity provider."),
  })
  .meta({ id: "SingleSignOnSettings" });

export type SsoRequest = z.output<typeof ssoRequestSchema>;
export type CallbackQuery = z.output<typeof callbackQuerySchema>;
export type SsoCodeExchange = z.output<typeof ssoCodeExchangeSchema>;
export type IdentityProviderInput = z.output<typeof identityProviderSchema>;
export type IdentityProvider = Required<IdentityProviderInput>;
export type SsoSettings = z.output<typeof ssoSettingsSchema>;
