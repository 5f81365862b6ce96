<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="only light" />
    <link rel="icon" href="data:," />
    <title>Cake Costing</title>
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }
      html,
      body {
        height: 100%;
        margin: 0;
        background: #2b2d42;
      }
      #phone {
        display: flex;
        position: relative;
        height: 100%;
        max-width: 430px;
        margin: auto;
        overflow: hidden;
      }
      textarea {
        field-sizing: content;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <main id="phone"></main>
    <script type="module" src="./main.js"></script>
  </body>
</html>
