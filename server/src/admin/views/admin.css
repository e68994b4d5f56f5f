:root { --surface: #f0f4f8; --border: #d0d8dc; --secondary: #666; --muted-on-ink: #a0b0b9; --accent: #217c73; --accent-on-ink: #32bcad; --page: min(1080px, 100% - 40px); }

* { box-sizing: border-box; margin: 0; }
body { font: 15px/1.45 system-ui, sans-serif; color: #000; background: #fff; overflow-wrap: anywhere; }
h1 { font-size: 26px; line-height: 1.2; }
h2, legend { font-size: 18px; font-weight: 700; }
.stack > h2:not(:first-child) { margin-top: 10px; }
a { color: var(--accent); font-weight: 600; }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
.quiet { color: var(--secondary); font-size: 13px; }
.price { color: #154a22; font-weight: 700; }
.typed { white-space: pre-wrap; }
.excerpt { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }

header { background: #000; color: var(--muted-on-ink); }
.bar, .bar form { display: flex; align-items: center; justify-content: space-between; gap: 14px; }
.bar, .sections, main { width: var(--page); margin-inline: auto; }
.bar { flex-wrap: wrap; row-gap: 0; padding-block: 10px; }
.bar [role='search'] { flex: 0 1 380px; }
.bar input { flex: 1; width: 0; min-height: 44px; padding-inline: 16px; border: 0; border-radius: 22px; background: var(--surface); font: inherit; font-size: 16px; }
.wordmark { padding-block: 10px; color: #fff; font-weight: 300; letter-spacing: 2px; text-decoration: none; }
.wordmark strong { font-weight: 800; }
.wordmark em { color: var(--accent-on-ink); font-size: 11px; font-style: normal; font-weight: 700; }
main { padding-block: 22px 48px; }
main.narrow { max-width: 420px; padding-top: 48px; }
.form { max-width: 560px; }
.stack { display: flex; flex-direction: column; gap: 12px; min-width: 0; }
.columns { display: grid; gap: 24px; align-items: start; }

.chips { display: flex; flex-wrap: wrap; gap: 6px; }
.sections { padding-top: 16px; }
.chips a { padding: 12px 15px; border-radius: 22px; background: var(--surface); color: #555; font-size: 14px; text-decoration: none; }
.chips [aria-current]:not([aria-current='false']) { background: #000; color: #fff; }

.card, .banner { padding: 14px 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); }
.card h2, .card legend { font-size: 16px; }
a.card { color: inherit; font-weight: inherit; text-decoration: none; }
a.card:hover { border-color: #000; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.row > div { flex: 1 1 180px; min-width: 0; }
.badge { padding: 4px 8px; border-radius: 6px; background: #fff; color: #555; font-size: 12px; font-weight: 700; }
.banner a { color: inherit; }
.success { background: #e8f8ee; color: #154a22; }
.warning { background: #fff4e5; color: #c64600; }
.info { background: #e3f2fd; color: #176ec5; }
.danger { background: #ffebee; color: #c62828; }
.card:is(.warning, .info) p:not(.quiet) { color: #000; }
.empty { padding: 56px 20px; text-align: center; }

.hero { display: grid; grid-template-columns: repeat(auto-fit, minmax(140px, 1fr)); gap: 20px; padding: 20px; border-radius: 16px; background: #000; color: var(--muted-on-ink); font-size: 13px; }
.hero dt + dd { color: #fff; font-size: clamp(24px, 4vw, 34px); font-weight: 700; }
.queues { display: grid; grid-template-columns: repeat(auto-fit, minmax(140px, 1fr)); gap: 10px; margin-bottom: 10px; }
.queues strong { display: block; font-size: 26px; }

.facts { padding-block: 6px; }
.facts div { display: flex; justify-content: space-between; gap: 16px; padding-block: 8px; }
.facts div + div, td { border-top: 1px solid var(--border); }
.facts dt, th { color: var(--secondary); font-weight: 400; overflow-wrap: normal; }
.facts dd { min-width: 5.5em; font-weight: 600; text-align: right; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 8px 0 8px 10px; text-align: right; overflow-wrap: normal; }
:is(th, td):first-child { padding-left: 0; text-align: left; overflow-wrap: anywhere; }
.photos { display: flex; flex-wrap: wrap; gap: 8px; }
.photos img { display: block; border-radius: 12px; }

.timeline, .chat { display: grid; gap: 10px; padding: 0; list-style: none; }
.timeline li { display: grid; padding-left: 12px; border-left: 3px solid var(--accent-on-ink); }
.chat li { justify-self: start; max-width: 80%; padding: 10px 14px; border-radius: 16px 16px 16px 4px; background: var(--surface); }
.chat .right { justify-self: end; border-radius: 16px 16px 4px; background: #0f3d4c; color: #fff; }

button, .button { align-self: start; min-height: 44px; padding: 12px 22px; border: 1.5px solid #000; border-radius: 14px; background: #000; color: #fff; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
:is(button, .button):active { opacity: 0.7; }
:is(button, .button).secondary { border-color: var(--border); background: #fff; color: #000; }
button.danger { border-color: currentColor; }
button.on-ink { flex: none; padding: 8px 0; }
.narrow :is(button, .button) { align-self: stretch; }
summary { padding-block: 11px; font-weight: 600; cursor: pointer; }

.field { display: grid; gap: 6px; }
.field > :first-child { font-size: 13px; font-weight: 700; text-transform: uppercase; }
.field :is(input, textarea, select) { width: 100%; padding: 13px 14px; border: 1px solid #888e90; border-radius: 12px; background: var(--surface); color: inherit; font: inherit; font-size: 16px; }
.field [aria-invalid='true'] { border-color: #c62828; }
.error { color: #c62828; font-size: 13px; font-weight: 600; }
fieldset { display: grid; gap: 8px; padding: 0; border: 0; }
legend { margin-bottom: 10px; padding: 0; }
.choice { display: flex; gap: 12px; padding: 14px; border: 1.5px solid var(--border); border-radius: 14px; background: #fff; cursor: pointer; }
.choice:has(:checked) { border-color: #000; }
.choice input { flex: none; width: 20px; height: 20px; accent-color: #000; }
.choice strong { display: block; }

@media (min-width: 800px) { .columns { grid-template-columns: 1fr 1fr; gap: 32px; } }
@media (max-width: 600px) { .bar [role='search'] { flex-basis: 100%; order: 1; } .sections { flex-wrap: nowrap; overflow-x: auto; } .sections a { flex: none; } }
@media (max-width: 900px) { .who { display: none; } }
