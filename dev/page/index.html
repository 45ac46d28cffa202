<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Leadline</title>
    <script>
      // A window the size of a phone needs no frame.
      if (matchMedia('(width < 760px)').matches) location.replace('/app' + location.search);
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
