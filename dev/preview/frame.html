<!doctype html>
<html lang="en">
  <head>
    <title>Quarterbell preview</title>
    <style>
      body {
        display: flex;
        justify-content: center;
        align-items: center;
        gap: 32px;
        height: 100vh;
        margin: 0;
        background: #d9d9e3;
      }
      iframe,
      #panel {
        height: min(844px, 92vh);
      }
      iframe {
        width: 390px;
        border: 8px solid #12112e;
        border-radius: 32px;
      }
      #panel {
        display: flex;
        width: 340px;
        overflow: hidden;
        border-radius: 20px;
      }
    </style>
  </head>
  <body>
    <iframe
      title="Quarterbell"
      src="/app"
      allow="clipboard-read; clipboard-write"></iframe>
    <div id="panel"></div>
  </body>
</html>
