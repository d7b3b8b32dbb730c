<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Festoon</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <link rel="preload" href="/fonts/inter-400-latin.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/inter-600-latin.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/inter-800-latin.woff2" as="font" crossorigin />
    <link rel="stylesheet" href="/fonts/inter.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #121110;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8886 transparent;
      }
      :focus-visible {
        outline: 2px solid #d96f0a;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Festoon needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
