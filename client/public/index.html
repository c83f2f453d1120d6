<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111827" media="(prefers-color-scheme: dark)" />
    <title>Family Trail</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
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
      #not-started {
        margin: auto;
        padding: 20px;
        font:
          1rem system-ui,
          sans-serif;
        text-align: center;
        animation: wait 6s step-end;
      }
      #not-started a {
        display: block;
        padding: 16px;
        color: inherit;
        font-weight: bold;
      }
      @keyframes wait {
        from {
          visibility: hidden;
        }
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
    <div id="root">
      <!-- The app replaces this as it starts. -->
      <p id="not-started">Family Trail has not finished loading. <a href="/">Try again</a></p>
    </div>
  </body>
</html>
