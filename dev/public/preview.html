<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Duefolio preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        height: 100vh;
        display: flex;
        justify-content: center;
        align-items: center;
        gap: 32px;
        background: #d8dde4;
        overflow: hidden;
      }
      #root {
        display: flex;
        width: min(100vw, 430px);
        height: min(100vh, 932px);
        overflow: hidden;
      }
      #root :is(input, textarea) {
        outline: none;
      }
      nav {
        display: grid;
        gap: 8px;
        font: 14px sans-serif;
      }
      @media (max-width: 700px) {
        nav {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <nav><strong>Scenarios</strong></nav>
    <script src="/vendor/tesseract.min.js"></script>
    <script type="module">
      // These libraries load workers and WebAssembly by URL, so they are served unbundled.
      import * as pdfjs from '/vendor/pdf.mjs';
      import initSqlite from '/vendor/index.mjs';

      pdfjs.GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.mjs';
      Object.assign(window, { pdfjs, sqlite: await initSqlite() });
      const src = '/preview.bundle?platform=web&dev=true&transform.reactCompiler=true';
      document.body.append(Object.assign(document.createElement('script'), { src }));
    </script>
  </body>
</html>
