<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Nadilo</title>
    <link rel="icon" href="mark.svg" />
    <link rel="stylesheet" href="viewer.css" />
    <script type="module" src="viewer.js"></script>
  </head>
  <body>
    <header>
      <div class="bar">
        <img src="mark.svg" alt="" width="30" height="30" />
        <span class="name">Nadilo</span>
        <div id="actions" hidden>
          <button id="print" type="button" class="button"></button>
          <a id="download" class="button primary"></a>
        </div>
      </div>
    </header>
    <main>
      <noscript><p class="card">This page needs JavaScript to decrypt the handout.</p></noscript>
      <section id="message" class="card" role="status" hidden>
        <h1 id="title"></h1>
        <p id="line"></p>
        <button id="retry" type="button" class="button primary" hidden></button>
      </section>
      <article id="sheet" translate="no" hidden></article>
    </main>
    <footer>
      <p id="privacy"></p>
      <select id="language"></select>
    </footer>
  </body>
</html>
