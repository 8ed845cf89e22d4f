<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Daytank preview</title>
    <style>
      :root {
        --css-interop-darkMode: media;
      }
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #6b7c87;
      }
      /* A phone-width column. The transform keeps fixed elements inside it. */
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: auto;
        overflow: clip;
        transform: translateZ(0);
      }
      /* Inter stands in for the phone's system font. */
      #root :not([style*='monospace']) {
        font-family: 'Inter Variable', sans-serif;
        font-variation-settings: 'opsz' 20;
        scrollbar-width: none;
      }
      #root :is(input, textarea) {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
