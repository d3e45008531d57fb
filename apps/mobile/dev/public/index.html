<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- Without viewport-fit=cover, a browser reports no safe area insets. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }

      body {
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /* A native text input has no intrinsic width. */
      #root input,
      #root textarea {
        min-width: 0;
        max-width: 100%;
      }

      /* react-native-web applies thumbColor only to a switch that is off. */
      #root div:has(+ input[role='switch']) {
        background-color: white !important;
      }

      /* The focus ring belongs around the whole search field. */
      #root input[role='searchbox'] {
        outline: none;
      }

      #root :has(> input[role='searchbox']:focus) {
        outline: auto;
      }

      /* A phone has one system font. In a browser, headers and SVG text would each get another. */
      #root * {
        font-family:
          -apple-system, Roboto, BlinkMacSystemFont, 'Segoe UI', Arial, sans-serif !important;
      }
    </style>
  </head>

  <body>
    <div id="root"></div>
  </body>
</html>
