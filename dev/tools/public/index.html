<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Payana: inbox and drivers</title>
    <link rel="icon" href="/photos/0.svg" />
    <link rel="stylesheet" href="/palette.css" />
    <link rel="stylesheet" href="/tools.css" />
    <script type="module" src="/tools.js"></script>
  </head>
  <body>
    <header>
      <h1>Payana in development</h1>
      <p class="muted">The service's clock: <b id="now"></b></p>
    </header>
    <main>
      <section>
        <h2>Inbox</h2>
        <div id="messages" class="cards" data-empty="SMS and mail show here, sign-in codes among them."></div>
      </section>
      <section>
        <header>
          <h2>Drivers</h2>
          <label><input id="duty" type="checkbox" /> Accept new rides</label>
        </header>
        <p id="problem" role="alert"></p>
        <div id="rides" class="cards" data-empty="Book a ride, and its driver shows here."></div>
      </section>
    </main>
  </body>
</html>
