<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Festoon</title>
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
