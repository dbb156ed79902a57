<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Panetally</title>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#ffffff, #161616);
      }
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
      }
      :lang(ja) {
        line-break: strict;
      }
      :lang(ko) {
        word-break: keep-all;
      }
    </style>
    <script>
      // The app mirrors these two settings here, so that the first frame already has them.
      {
        const { language, theme } = JSON.parse(localStorage.getItem("panetally.appearance")) ?? {};
        const page = document.documentElement;
        if (language) page.lang = language;
        if (theme === "light" || theme === "dark") page.style.colorScheme = theme;
      }
    </script>
  </head>
  <body>
    <noscript>Panetally needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
