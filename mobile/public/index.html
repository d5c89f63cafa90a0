<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        height: 100%;
        color-scheme: light dark;
        /* The page colours of theme/palettes.ts, so that nothing flashes before the app loads. */
        background-color: light-dark(#f2f2f7, #000000);
      }
      body {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
    <script>
      try {
        const { theme } = JSON.parse(localStorage.settings).value;
        if (theme !== 'system') document.documentElement.style.colorScheme = theme;
      } catch {
        // No theme was chosen, so the page follows the device.
      }
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
