<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Family Trail</title>
    <script src="/signed-in.js"></script>
  </head>
  <body></body>
</html>
