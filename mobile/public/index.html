<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0b0f10" media="(prefers-color-scheme: dark)" />
    <meta name="description" content="Buy, sell and rent with the students of your own campus." />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="Campus Market" />
    <meta property="og:description" content="Buy, sell and rent with the students of your own campus." />
    <meta property="og:image" content="/app/preview.png" />
    <meta name="twitter:card" content="summary_large_image" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-180.png" />
    <title>%WEB_TITLE%</title>
    <style>
      :root {
        --page: #ffffff;
        --accent: #217c73;
        --danger: #c62828;
        background: var(--page);
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #0b0f10;
          --accent: #32bcad;
          --danger: #ff8e88;
        }
      }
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
        background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 8'%3E%3Cpath d='m1 1.5 5 5 5-5' fill='none' stroke='%23848a8c' stroke-width='1.8' stroke-linecap='round'/%3E%3C/svg%3E")
          right 14px center / 12px no-repeat;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: 1px;
      }
      :is(input, textarea, select):focus-visible {
        outline-offset: -1px;
      }
      [aria-invalid='true']:focus-visible {
        outline-color: var(--danger);
      }
    </style>
  </head>
  <body>
    <noscript>Campus Market needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
