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
        --surface: #f0f4f8;
        --border: #d0d8dc;
        --ink: #000000;
        --secondary: #666666;
        --success: #154a22;
        --info: #176ec5;
        --accent: #217c73;
        --danger: #c62828;
        background: var(--page);
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #0b0f10;
          --surface: #171d20;
          --border: #2c363b;
          --ink: #f0f4f8;
          --secondary: #a0b0b9;
          --success: #7fdca0;
          --info: #7dbcfa;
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

      /* What shows until the app has started: see first-look/main.ts. */
      #first-look {
        position: fixed;
        inset: 0;
        padding: env(safe-area-inset-top) max(20px, 50vw - 240px) 0;
        background: var(--page);
        color: var(--secondary);
        font: 13px/18px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      }
      #first-look [data-text]::before { content: attr(data-text); }
      #first-look .brand { margin-top: 44vh; color: var(--ink); font-size: 22px; font-weight: 700; line-height: 26px; text-align: center; }
      #first-look:not(.feed) :is(.bar, .cards) { display: none; }
      #first-look.feed .brand { margin: 8px 0 26px; text-align: left; }
      #first-look .bar { height: 44px; border-radius: 12px; background: var(--surface); }
      #first-look .bar + .bar { width: 85%; height: 36px; margin: 10px 0; border-radius: 20px; }
      #first-look .cards { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 12px; }
      #first-look .card {
        display: grid;
        grid-template: auto auto auto 1fr auto / 10px auto minmax(0, 1fr) 10px;
        overflow: hidden;
        padding-bottom: 8px;
        border: 1px solid var(--border);
        border-radius: 12px;
        background: var(--surface);
      }
      #first-look .card:empty { height: 240px; }
      #first-look .tapped { opacity: 0.5; }
      #first-look img { grid-area: 1 / 1 / 2 / 5; width: 100%; margin-bottom: 6px; aspect-ratio: 1.2; object-fit: cover; }
      #first-look .price { grid-area: 2 / 2; color: var(--success); font-size: 18px; font-weight: 700; line-height: 24px; }
      #first-look .unit { grid-area: 2 / 3; align-self: end; white-space: pre; }
      #first-look .name { grid-area: 3 / 2 / 4 / 4; max-height: 36px; overflow: hidden; color: var(--ink); font-size: 14px; font-weight: 600; }
      #first-look .detail { grid-area: 4 / 2 / 5 / 4; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
      #first-look .mode { grid-area: 5 / 2 / 6 / 4; padding: 7px 8px 2px; font-size: 12px; font-weight: 700; }
      #first-look .rent .mode { color: var(--info); }
      #first-look .condition { grid-area: 5 / 2 / 6 / 4; padding: 7px 0 2px 47px; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="first-look" aria-hidden="true">
      <div class="brand" data-text="Campus Market"></div>
      <noscript>Campus Market needs JavaScript.</noscript>
      <div class="bar"></div>
      <div class="bar"></div>
      <div class="cards">
        <div class="card"></div><div class="card"></div><div class="card"></div><div class="card"></div>
      </div>
    </div>
    <!-- first look -->
  </body>
</html>
