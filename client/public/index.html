<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Family Trail</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <script src="/keep-offline.js" defer></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #111827;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Family Trail needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
