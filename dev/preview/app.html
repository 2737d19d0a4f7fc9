<!doctype html>
<html lang="en">
  <head>
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Quarterbell</title>
    <style>
      /* font faces */
      html,
      body,
      #app {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #app {
        display: flex;
      }
      * {
        scrollbar-width: none;
        overflow-anchor: none;
        font-synthesis: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="app"></div>
    <script>
      window.previewConfig = PREVIEW_CONFIG;
    </script>
    <script src="BUNDLE_URL"></script>
  </body>
</html>
