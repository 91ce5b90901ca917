import type { Agent, Response, Test } from "supertest";
import { PASSWORD } from "./factories.ts";
import { PUBLIC_URL } from "./fixtures.ts";

export function sendSignIn(anonymous: Agent, email: string, password = PASSWORD): Test {
  return anonymous.post("/auth/session").set("Origin", PUBLIC_URL).send({ email, password });
}

/** The headers of the website's requests after `reply`. Supertest returns no Secure cookie over plain HTTP. */
export function getSessionHeaders(reply: Response): { Cookie: string; Origin: string } {
  return { Cookie: reply.headers["set-cookie"][0].split(";")[0], Origin: PUBLIC_URL };
}

export async function signInToWebsite(
  anonymous: Agent,
  email: string,
): Promise<{ Cookie: string; Origin: string }> {
  return getSessionHeaders(await sendSignIn(anonymous, email).expect(200));
}

export function getLinkToken(link: { url: string }): string {
  return new URL(link.url).hash.slice(1);
}

export async function createLinkToken(admin: Agent, userId: string): Promise<string> {
  const { body: link } = await admin.post(`/users/${userId}/password-link`).expect(200);
  return getLinkToken(link);
}

export function sendRedemption(anonymous: Agent, token: string, password = PASSWORD): Test {
  return anonymous.post("/auth/password-link/redeem").set("Origin", PUBLIC_URL).send({ token, password });
}
