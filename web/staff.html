<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <link rel="icon" href="/src/assets/logo.svg" />
    <title>Payana staff desk</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Payana needs JavaScript. Turn it on and reload this page.</noscript>
    <script type="module" src="/src/features/staff/main.jsx"></script>
  </body>
</html>
