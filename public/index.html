<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#e9eef1" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#000000" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The backdrop of constants/theme.ts, shown until the app has loaded. */
      body {
        overflow: hidden;
        background: light-dark(#e9eef1, #000000);
      }
      #root {
        display: flex;
      }
      #opening {
        margin: auto;
        color: light-dark(#5c646a, #9ba1a6);
        font: 700 20px system-ui, sans-serif;
        text-align: center;
      }
      #opening progress {
        display: block;
        margin: 16px auto;
        accent-color: light-dark(#0a7ea4, #6ccbea);
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root">
<div id="opening">Anime Watch<progress aria-label="Loading"></progress></div>
</div>
  </body>
</html>
