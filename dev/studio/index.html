<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Arzi Studio</title>
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <noscript>Arzi Studio needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
