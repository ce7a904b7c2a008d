<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Runback preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 32px;
        min-height: 100vh;
        margin: 0;
        background: #060a13;
      }
      iframe {
        width: 390px;
        height: min(100vh, 844px);
        border: 0;
        border-radius: 28px;
        outline: 1px solid #283650;
      }
      @media (max-width: 780px) {
        iframe {
          width: 100vw;
          height: 100vh;
          border-radius: 0;
        }
        #panel {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Runback" src="/app.html" allow="camera; microphone; clipboard-write"></iframe>
    <div id="panel"></div>
    <script type="module" src="./panelMain.tsx"></script>
  </body>
</html>
