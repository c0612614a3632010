<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Saanjh preview</title>
    <script>
      // A window with no room for the panel shows the app alone.
      if (innerWidth < 720) location.replace('/phone.html');
    </script>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
