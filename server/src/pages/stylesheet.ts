import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

const require = createRequire(import.meta.url);
const WORDMARK_FONT_PATH = require.resolve("@fontsource/pacifico/files/pacifico-latin-400-normal.woff2");

/** Inlined with its font, so that a page is one request. */
export const STYLESHEET = `
@font-face {
  font-family: Pacifico;
  src: url(data:font/woff2;base64,${readFileSync(WORDMARK_FONT_PATH, "base64")});
}
:root {
  color-scheme: light dark;
  --background: #fff; --surface: #fafafa; --border: #f1dce9; --text: #22141d; --secondary-text: #65525e;
  --primary: #b8147c; --on-primary: #fff; --container: #fbe9f4; --on-container: #8a0e5e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212; --surface: #1e171b; --border: #3b2833; --text: #fff; --secondary-text: #c4b1bc;
    --primary: #ff7ac6; --on-primary: #2b0019; --container: #3a1a2d; --on-container: #ff7ac6;
  }
}
* { box-sizing: border-box; margin: 0; }
html { background: linear-gradient(var(--container), var(--background)) top / 100% 16rem no-repeat var(--background); }
body {
  max-width: 28rem; margin: 0 auto; padding: clamp(32px, 9vh, 96px) 20px 32px; color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif; text-align: center; overflow-wrap: anywhere;
}
header { margin-bottom: 32px; color: var(--primary); font: 34px/1.3 Pacifico, cursive; }
header svg { display: block; width: 72px; margin: 0 auto; }
main { display: grid; gap: 8px; justify-items: center; }
h1 { font-size: 1.625rem; line-height: 1.25; text-wrap: balance; }
p { color: var(--secondary-text); text-wrap: pretty; }
.badge {
  padding: 4px 12px; border-radius: 999px; background: var(--container); color: var(--on-container);
  font-size: 0.875rem; font-weight: 600;
}
.button {
  width: 100%; margin: 16px 0; padding: 16px; border-radius: 14px; background: var(--primary);
  color: var(--on-primary); font-weight: 600; text-decoration: none;
}
.button:hover, .button:active { filter: brightness(0.92); }
.button:focus-visible { outline: 3px solid var(--text); outline-offset: 3px; }
.panel {
  display: grid; gap: 8px; width: 100%; padding: 24px 20px; border: 1px solid var(--border);
  border-radius: 16px; background: var(--surface);
}
.panel h1 { font-size: 1.375rem; }
.panel h2 { color: var(--secondary-text); font-size: 0.75rem; letter-spacing: 0.06em; text-transform: uppercase; }
.code { color: var(--text); font-size: 1.75rem; font-weight: 800; letter-spacing: 0.04em; user-select: all; }
.hint { font-size: 0.875rem; }
`;
