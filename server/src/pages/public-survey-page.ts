import escapeHtml from "escape-html";
import type { PublicSurveyLink } from "../modules/public-surveys/schemas.ts";
import { formatPublicCode } from "../modules/surveys/public-code.ts";
import type { Page } from "./document.ts";

export function createPublicSurveyPage({ title, orgName, publicCode, serverUrl }: PublicSurveyLink): Page {
  const deepLink = `cairnfield://s/${publicCode}?server=${encodeURIComponent(serverUrl)}`;
  return ({ publicSurvey: labels }) => ({
    title,
    contentHtml: `
      <p class="badge">${labels.badge}</p>
      <h1 dir="auto">${escapeHtml(title)}</h1>
      <p dir="auto">${escapeHtml(orgName)}</p>
      <a class="button" href="${escapeHtml(deepLink)}">${labels.openApp}</a>
      <section class="panel">
        <h2>${labels.codeLabel}</h2>
        <p class="code" translate="no">${formatPublicCode(publicCode)}</p>
        <p class="hint">${labels.codeHint}</p>
      </section>
      <p class="hint">${labels.serverLabel}: ${escapeHtml(serverUrl)}</p>`,
  });
}
