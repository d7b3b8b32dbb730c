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
      html {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f5f3ef, #121110);
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8886 transparent;
      }
      :focus-visible {
        outline: 2px solid light-dark(#1a1714, #faf7f2);
        outline-offset: -2px;
      }
      /* Repeats the ring above a control's photo, with a gap that separates it from a fill. */
      :is(button, [role='checkbox'], [role='radio'], [role='tab']):focus-visible::after {
        content: '';
        position: absolute;
        inset: 0;
        border-radius: inherit;
        box-shadow:
          inset 0 0 0 2px light-dark(#1a1714, #faf7f2),
          inset 0 0 0 4px light-dark(#f5f3ef, #121110);
        pointer-events: none;
      }
      :is(input, textarea):focus-visible {
        outline-color: #d96f0a;
      }
      [aria-invalid='true']:focus-visible {
        outline-color: light-dark(#c01f2f, #ff7070);
      }
      [role='heading']:focus-visible {
        width: fit-content;
        border-radius: 4px;
        outline-offset: 2px;
      }
      input {
        text-overflow: ellipsis;
      }
    </style>
  </head>
  <body>
    <noscript>Festoon needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
