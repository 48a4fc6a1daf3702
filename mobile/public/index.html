<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F5F8F9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D1417" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Two quick taps are two entries, not a zoom; and the page has its colour before any script runs. */
      body {
        margin: 0;
        overflow: hidden;
        touch-action: manipulation;
        -webkit-tap-highlight-color: transparent;
        background: #f5f8f9;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d1417;
        }
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Turn it on for this page.</noscript>
    <div id="root"></div>
  </body>
</html>
