<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" vite-ignore />
    <link rel="stylesheet" href="/src/page.css" />
    <title>Track your order</title>
  </head>
  <body>
    <main>
      <header>
        <strong id="company"></strong>
        <span id="order" class="muted"></span>
      </header>
      <div aria-live="polite">
        <h1 id="headline">Finding your order…</h1>
        <p id="detail" class="muted"></p>
      </div>
      <noscript>This page needs JavaScript. Turn it on in your browser's settings.</noscript>
      <p id="offline" role="status" hidden>Can't reach the server. This page keeps trying.</p>
      <ol id="steps" aria-label="Progress" hidden></ol>
      <figure id="place" hidden>
        <div id="map"></div>
        <figcaption id="age" class="muted"></figcaption>
      </figure>
      <p id="job"></p>
      <a id="call" hidden></a>
    </main>
    <script type="module" src="/src/main.ts"></script>
  </body>
</html>
