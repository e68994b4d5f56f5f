<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#ffffff" />
    <meta name="description" content="Buy, sell and rent with the students of your own campus." />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      select {
        appearance: none;
        background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 8'%3E%3Cpath d='m1 1.5 5 5 5-5' fill='none' stroke='%23555' stroke-width='1.8' stroke-linecap='round'/%3E%3C/svg%3E")
          right 14px center / 12px no-repeat;
      }
      :focus-visible {
        outline: 2px solid #217c73;
        outline-offset: 1px;
      }
      :is(input, textarea, select):focus-visible {
        outline-offset: -1px;
      }
      [aria-invalid='true']:focus-visible {
        outline-color: #c62828;
      }
    </style>
  </head>
  <body>
    <noscript>Campus Market needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
