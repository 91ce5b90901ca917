<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/logo.svg" />
    <title>Cairnfield</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Cairnfield needs JavaScript. Turn it on in your browser's settings.</noscript>
    <script type="module" src="/src/form-main.tsx"></script>
  </body>
</html>
