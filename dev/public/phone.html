<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Calsift</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="app"><p class="build-message">Building the app…</p></div>
    <script defer src="/dev/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
