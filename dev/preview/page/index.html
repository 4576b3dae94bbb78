<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Linnet</title>
    <style>
      html,
      body,
      #app {
        height: 100%;
        margin: 0;
      }
      #app {
        display: flex;
        overflow: hidden;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
