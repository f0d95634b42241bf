<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="/src/assets/logo.svg" />
    <title>A trip shared with you · Payana</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Payana needs JavaScript. Turn it on and reload this page.</noscript>
    <script type="module" src="/src/features/sharedTrip/main.jsx"></script>
  </body>
</html>
