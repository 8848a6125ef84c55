<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sitewarden</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/leaflet.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
