<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        height: 100%;
        background: #000;
      }
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
        /* Keeps modals, which have a fixed position, inside the phone-sized body. */
        contain: strict;
      }
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
