<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Cairnfield preview</title>
  </head>
  <body style="font-family: system-ui, sans-serif">
    <p>You can close this window and return to Cairnfield.</p>
    <script>
      // `dev/fakes/fake-auth-browser.ts` listens on this channel.
      new BroadcastChannel("sso-return").postMessage(location.href);
      window.close();
    </script>
  </body>
</html>
