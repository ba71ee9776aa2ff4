<!doctype html>
<html lang="zh-CN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
    <title>Hoverbook 飞手册</title>
  </head>
  <body>
    <div id="phone"></div>
    <aside id="panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
