<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta http-equiv="refresh" content="0; url=/preview.html" />
    <link rel="icon" href="data:," />
    <title>Cairnfield preview</title>
    <!-- This page has no body element, because Expo would append the phone's entry point to it. -->
  </head>
</html>
