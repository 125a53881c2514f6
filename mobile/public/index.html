<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Wayflag</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* Grids and carousels are laid out to the column's full width. */
      * {
        scrollbar-width: none;
      }
      /* The ring lies inside a control and over its picture, where nothing cuts it off. */
      :focus-visible {
        outline-offset: -2px;
      }
      :focus-visible > * {
        z-index: -1;
      }
    </style>
  </head>
  <body>
    <noscript>Wayflag needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
