import { parse as parseCookies } from "cookie";
import type { CookieOptions, Request, Response } from "express";
import { TOKEN_IDLE_TIMEOUT_MS } from "../modules/auth/service.ts";
import { ProblemError } from "./problem.ts";

const COOKIE_NAME = "cairnfield_session";
// The prefix stops a sibling subdomain from setting the cookie. Browsers allow it on https only.
export const SECURE_COOKIE_NAME = `__Host-${COOKIE_NAME}`;
const SAFE_METHODS = ["GET", "HEAD"];

/** Carries the website's token where no script can read it. */
export class SessionCookie {
  private readonly name: string;
  private readonly options: CookieOptions;
  private readonly allowedOrigins: string[];

  constructor(publicUrl: string, websiteUrls: string[]) {
    const isSecure = new URL(publicUrl).protocol === "https:";
    this.name = isSecure ? SECURE_COOKIE_NAME : COOKIE_NAME;
    this.options = { httpOnly: true, sameSite: "strict", secure: isSecure };
    this.allowedOrigins = websiteUrls.map((url) => new URL(url).origin);
  }

  findToken(request: Request): string | undefined {
    return parseCookies(request.get("Cookie") ?? "")[this.name];
  }

  setToken(response: Response, token: string): void {
    response.cookie(this.name, token, { ...this.options, maxAge: TOKEN_IDLE_TIMEOUT_MS });
  }

  clearToken(response: Response): void {
    response.clearCookie(this.name, this.options);
  }

  /** Refuses a write from another origin. SameSite alone would admit other ports and sibling subdomains. */
  assertOrigin(request: Request): void {
    if (SAFE_METHODS.includes(request.method)) return;
    if (this.allowedOrigins.includes(request.get("Origin") ?? "")) return;
    throw new ProblemError(
      "origin_not_allowed",
      `Origin header: expected ${this.allowedOrigins.join(" or ")}`,
    );
  }
}
