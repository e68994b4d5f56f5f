:root {
  color-scheme: light dark; --width: min(1080px, 100% - 40px);
  --page: #fff; --ink: #000; --surface: #f0f4f8; --border: #d0d8dc; --input-border: #848a8c; --secondary: #666; --chip-text: #555;
  --accent: #217c73; --hero: #000; --muted-on-hero: #a0b0b9; --accent-on-hero: #32bcad;
  --success: #154a22; --success-tint: #e8f8ee; --warning: #bf4300; --warning-tint: #fff4e5;
  --info: #176ec5; --info-tint: #e3f2fd; --danger: #c62828; --danger-tint: #ffebee;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b0f10; --ink: #f0f4f8; --surface: #171d20; --border: #2c363b; --input-border: #66757c; --secondary: #a0b0b9; --chip-text: #bac7ce;
    --accent: #32bcad; --hero: #0c2c36;
    --success: #7fdca0; --success-tint: #10281a; --warning: #ffb067; --warning-tint: #2e1e0c;
    --info: #7dbcfa; --info-tint: #0f2235; --danger: #ff8e88; --danger-tint: #331416;
  }
}

* { box-sizing: border-box; margin: 0; }
body { font: 0.9375rem/1.45 system-ui, sans-serif; color: var(--ink); background: var(--page); overflow-wrap: anywhere; }
h1 { font-size: min(1.625rem, 11vw); line-height: 1.2; }
h2, legend { font-size: 1.125rem; font-weight: 700; line-height: 1.35; }
.stack > :is(h2, form):not(:first-child, .card, h1 + *) { margin-top: 10px; }
a { color: var(--accent); font-weight: 600; }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
.kind { margin-bottom: -10px; color: var(--secondary); }
.kind, .field > :first-child { font-size: 0.8125rem; font-weight: 700; text-transform: uppercase; }
.quiet { color: var(--secondary); font-size: 0.8125rem; }
.price { color: var(--success); font-weight: 700; }
.typed { white-space: pre-wrap; }
.excerpt { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }

header { background: var(--hero); color: var(--muted-on-hero); }
.bar, .bar form { display: flex; align-items: center; justify-content: space-between; gap: 14px; }
.bar, main { width: var(--width); margin-inline: auto; }
.bar { flex-wrap: wrap; row-gap: 4px; padding-top: 10px; }
.bar [role='search'] { flex: 0 1 380px; }
.bar input { flex: 1; width: 0; min-height: 44px; padding-inline: 16px; border: 0; border-radius: 22px; background: var(--page); font: inherit; font-size: 1rem; text-overflow: ellipsis; }
.bar ::placeholder { color: var(--secondary); }
.bar button { flex: none; padding: 8px 0; border: 0; background: none; color: #fff; }
.wordmark { padding-block: 10px; color: #fff; font-size: 15px; font-weight: 300; letter-spacing: 2px; text-decoration: none; }
.wordmark strong { font-weight: 800; }
.wordmark em { color: var(--accent-on-hero); font-size: 11px; font-style: normal; font-weight: 700; }
.menu { display: none; color: #fff; }
.sections { display: flex; flex-basis: 100%; flex-wrap: wrap; column-gap: 28px; }
.sections a { min-width: 44px; padding-block: 11px 9px; border-bottom: 3px solid transparent; color: inherit; text-decoration: none; }
.sections a:hover { color: #fff; }
.sections [aria-current='page'] { border-color: var(--accent-on-hero); color: #fff; }
main { padding-block: 22px 48px; }
main.narrow { max-width: 420px; padding-top: 48px; }
.form { max-width: 560px; }
.stack { display: flex; flex-direction: column; gap: 12px; min-width: 0; }
.columns { display: grid; gap: 24px; align-items: start; }

.chips { display: flex; flex-wrap: wrap; gap: 6px; }
.subsections { margin-bottom: 8px; }
.chips a { padding: 12px 15px; border-radius: 2em; background: var(--surface); color: var(--chip-text); font-size: 0.875rem; text-decoration: none; }
.chips [aria-current]:not([aria-current='false']) { background: var(--ink); color: var(--page); }

.card, .banner { padding: 14px 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); }
.card h2, .card legend { font-size: 1rem; }
a.card { color: inherit; font-weight: inherit; text-decoration: none; }
a.card:hover { border-color: var(--ink); }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.row > div { flex: 1 1 9rem; min-width: 0; }
.badge { padding: 4px 8px; border-radius: 6px; background: var(--page); color: var(--chip-text); font-size: 0.75rem; font-weight: 700; }
.banner a { color: inherit; }
.success { --tone: var(--success); --tint: var(--success-tint); }
.warning { --tone: var(--warning); --tint: var(--warning-tint); }
.info { --tone: var(--info); --tint: var(--info-tint); }
.danger { --tone: var(--danger); --tint: var(--danger-tint); }
.success, .warning, .info, .danger { border-color: color-mix(in srgb, var(--tone) 25%, var(--tint)); background: var(--tint); color: var(--tone); }
.card:is(.warning, .info) p:not(.quiet) { color: var(--ink); }
.empty { padding-block: 56px; text-align: center; }

.hero { margin-block: 10px; display: flex; flex-wrap: wrap; gap: 20px; padding: 20px; border-radius: 16px; background: var(--hero); color: var(--muted-on-hero); font-size: 0.8125rem; }
.hero div { flex: 1 1 11rem; }
.hero dt + dd { color: #fff; font-size: min(2.125rem, 11vw); font-weight: 700; }
.queues { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(15rem, 100%), 1fr)); gap: 10px; }
.queues .card { display: flex; align-items: center; justify-content: space-between; gap: 12px; padding-block: 10px; font-weight: 600; }
.queues strong { flex: none; color: var(--tone); font-size: 1.375rem; }

.facts { padding-block: 6px; }
.facts > * { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; column-gap: 16px; padding-block: 8px; }
.facts > * + * { border-top: 1px solid var(--border); }
.facts dt { color: var(--secondary); }
.facts dd { font-weight: 600; }
.photos { display: flex; flex-wrap: wrap; gap: 8px; }
.photos img { display: block; border-radius: 12px; }

.timeline, .chat { display: grid; gap: 10px; padding: 0; list-style: none; }
.timeline li { display: grid; padding-left: 12px; border-left: 3px solid var(--accent-on-hero); }
.chat li { justify-self: start; max-width: 85%; padding: 10px 14px; border-radius: 16px 16px 16px 4px; background: var(--surface); }
.chat .right { justify-self: end; border-radius: 16px 16px 4px; background: #0f3d4c; color: #fff; }

button, .button { align-self: start; min-height: 44px; padding: 11px 22px; border: 1.5px solid var(--ink); border-radius: 14px; background: var(--ink); color: var(--page); font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
:is(button, .button):active { opacity: 0.7; }
:is(button, .button).secondary { border-color: var(--border); background: var(--page); color: var(--ink); }
button.danger { border-color: currentColor; }
.row > button { align-self: center; }
.narrow :is(button, .button) { align-self: stretch; }
summary { padding-block: 11px; font-weight: 700; cursor: pointer; }
details[open] > .stack { margin-top: 4px; }

.field { display: grid; grid-template-columns: minmax(0, 1fr); gap: 6px; }
.field :is(input, textarea, select) { width: 100%; padding: 13px 14px; border: 1px solid var(--input-border); border-radius: 12px; background: var(--surface); color: inherit; font: inherit; font-size: 1rem; }
.field ::file-selector-button { display: block; margin-bottom: 6px; font: inherit; }
.field [aria-invalid='true'] { border-color: var(--danger); }
.error { color: var(--danger); font-size: 0.8125rem; font-weight: 600; }
fieldset { display: grid; gap: 8px; padding: 0; border: 0; }
legend { margin-bottom: 10px; padding: 0; }
.choice { display: flex; gap: 12px; padding: 14px; border: 1.5px solid var(--border); border-radius: 14px; background: var(--page); cursor: pointer; }
.choice:has(:checked) { border-color: var(--ink); }
.choice input { flex: none; width: 20px; height: 1.35rem; accent-color: var(--ink); }
.choice :is(strong, .quiet), .chat small { display: block; }

@media (min-width: 50em) { .columns { grid-template-columns: 1fr 1fr; gap: 32px; } }
@media (max-width: 65em) { .who { display: none; } }
@media (max-width: 40em) {
  .bar { padding-block: 6px; }
  .bar [role='search'] { flex-basis: 100%; }
  .menu { display: block; }
  .bar [method], .subsections { order: 1; }
  .subsections { margin-top: 20px; }
  .bar:has(.menu) .wordmark em, .menu:not([open]) ~ * { display: none; }
}
