<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Cairnfield preview</title>
    <style>
      html {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      /* Phones align text by its parent's direction, and browsers by its first letter. */
      [style*="direction: rtl"] div[dir="auto"]:not([class*="r-textAlign"]) {
        text-align: -webkit-match-parent;
        text-align: match-parent;
      }
      aside {
        display: none;
      }
      @media (min-width: 1000px) {
        html {
          width: 390px;
          max-height: 844px;
          margin: max(0px, 50vh - 422px) auto 0;
          background: light-dark(#f0e9ee, #272025);
        }
        /* The transform confines the app's fixed-position sheets to the phone's width. */
        body {
          transform: translateZ(0);
          box-shadow: 0 0 0 1px #98859055;
        }
        aside {
          display: grid;
          gap: 14px;
          position: absolute;
          top: 24px;
          left: 430px;
          width: 240px;
          font:
            15px/1.4 system-ui,
            sans-serif;
        }
        aside input {
          accent-color: #b8147c;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside aria-label="Preview switches">
      <strong>Preview switches</strong>
      <label><input type="checkbox" id="airplane-mode" disabled /> Airplane mode</label>
      <label><input type="checkbox" id="mobile-data" disabled /> Mobile data</label>
      <label><input type="checkbox" id="storage-full" disabled /> Storage full</label>
      <label><input type="checkbox" id="camera-denied" disabled /> Camera denied</label>
      <label><input type="checkbox" id="camera-busy" disabled /> Scanner camera busy</label>
      <label><input type="checkbox" id="microphone-denied" disabled /> Microphone denied</label>
      <label><input type="checkbox" id="location-denied" disabled /> Location denied</label>
      <label><input type="checkbox" id="location-off" disabled /> Location services off</label>
      <label><input type="checkbox" id="location-approximate" disabled /> Precise Location off</label>
      <label><input type="checkbox" id="gps-no-signal" disabled /> No GPS signal</label>
      <label><input type="checkbox" id="gps-poor-accuracy" disabled /> Poor GPS accuracy</label>
      <label>GPS position <input id="gps-position" placeholder="52.73038, -4.07911" disabled /></label>
      <label><input type="checkbox" id="map-unavailable" disabled /> Map unavailable (after a reload)</label>
      <small>The browser supplies the phone's language and dark mode. Keep the preview in one tab.</small>
    </aside>
    <script src="/dev/preview-entry.bundle?platform=web&dev=true&lazy=true&transform.reactCompiler=true"></script>
  </body>
</html>
