<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Calsift preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/index.css" />
  </head>
  <body>
    <!-- The frame gives the app a phone-sized window. Its script also renders the panel. -->
    <main class="phone"><iframe src="/phone" title="Calsift"></iframe></main>
    <aside id="panel" aria-label="Development panel"></aside>
  </body>
</html>
