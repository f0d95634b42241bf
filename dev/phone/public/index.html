<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Payana</title>
    <style>
      html {
        height: 100%;
        display: grid;
        place-items: center;
        background: #1b2030;
        color-scheme: dark;
      }
      /* The transform keeps sheets, which are fixed to the body, inside the phone's frame. */
      body {
        width: 100vw;
        height: 100dvh;
        margin: 0;
        overflow: clip;
        contain: paint;
        transform: translateZ(0);
        background: #070b14;
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
      @media (min-width: 520px) {
        body {
          width: 390px;
          height: min(844px, 100dvh - 32px);
          border-radius: 28px;
          box-shadow: 0 24px 80px #000a;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
