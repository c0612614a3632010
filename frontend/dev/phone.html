<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1" />
    <link rel="icon" href="data:," />
    <title>Saanjh</title>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" class="system-overlay"></div>
    <div id="home-bar"></div>
    <script type="module" src="./preview/main.tsx"></script>
  </body>
</html>
