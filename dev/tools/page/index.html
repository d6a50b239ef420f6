<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Daybench dev tools</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        max-width: 720px;
        margin: 24px auto;
        padding: 0 16px;
        font:
          15px/1.5 system-ui,
          sans-serif;
        color: #201f1e;
        background: #f3f2f1;
      }
      section {
        margin-bottom: 16px;
        padding: 1px 16px 16px;
        border-radius: 16px;
        background: #fff;
      }
      button {
        min-height: 44px;
        margin: 2px;
        padding: 0 16px;
        border: 1px solid #c8c6c4;
        border-radius: 10px;
        font: inherit;
        background: #fff;
        cursor: pointer;
      }
      button[aria-pressed='true'] {
        border-color: #0f6cbd;
        color: #fff;
        background: #0f6cbd;
      }
      pre {
        padding: 12px;
        border-radius: 10px;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
        background: #f7f6f5;
      }
    </style>
    <script type="module" src="toolsPage.js"></script>
  </head>
  <body>
    <h1>Daybench dev tools</h1>
    <section>
      <h2>Clock</h2>
      <p id="clock"></p>
      <button data-action="/clock/next-morning">Next working day, 08:55</button>
      <button data-action="/clock/20-minutes">+20 minutes</button>
      <button data-action="/clock/72-hours">+72 hours</button>
    </section>
    <section>
      <h2>Position</h2>
      <button data-action="/position/device">The device's own</button>
      <button data-action="/position/office">At the office</button>
      <button data-action="/position/away">1 km away</button>
      <button data-action="/position/denied">Denied</button>
    </section>
    <section>
      <h2>Mail and SMS, newest first</h2>
      <div id="messages"></div>
    </section>
  </body>
</html>
