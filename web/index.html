<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      name="description"
      content="Book a city, rental or outstation taxi or a hired driver in advance. See the fare first, with no surcharge and no hidden charges."
    />
    <link rel="icon" href="/src/assets/logo.svg" />
    <title>Payana</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Payana needs JavaScript. Turn it on and reload this page.</noscript>
    <script type="module" src="/src/main.jsx"></script>
  </body>
</html>
