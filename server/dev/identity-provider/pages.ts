import escapeHtml from "escape-html";

function renderPage(contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Demo identity provider</title>
    <style>
      :root { color-scheme: light dark; font: 1rem/1.5 system-ui, sans-serif; }
      main { max-width: 22rem; margin: 12vh auto; padding: 0 20px; }
      h1 { font-size: 1.5rem; }
      form { display: grid; gap: 12px; }
      input, button, a { padding: 12px; font: inherit; }
      a { text-align: center; }
    </style>
  </head>
  <body><main><h1>Demo identity provider</h1>${contentHtml}</main></body>
</html>`;
}

export function renderLoginPage(interactionPath: string, loginHint: string): string {
  return renderPage(`
    <p>For development only. It signs in any address, with no password.</p>
    <form method="post" action="${escapeHtml(interactionPath)}">
      <label for="email">E-mail</label>
      <input id="email" name="email" type="email" value="${escapeHtml(loginHint)}" required>
      <button>Continue</button>
      <a href="${escapeHtml(interactionPath)}/cancel">Cancel</a>
    </form>`);
}

export function renderErrorPage(description: string): string {
  return renderPage(`<p>Sign-in failed: ${escapeHtml(description)}. Start again from the app.</p>`);
}
