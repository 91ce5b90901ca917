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
  --primary: #b8147c; --container: #fbe9f4;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212; --surface: #1e171b; --border: #3b2833; --text: #fff; --secondary-text: #c4b1bc;
    --primary: #ff7ac6; --container: #3a1a2d;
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
.panel {
  display: grid; gap: 8px; width: 100%; padding: 24px 20px; border: 1px solid var(--border);
  border-radius: 16px; background: var(--surface);
}
.panel h1 { font-size: 1.375rem; }
`;
