import { Eta } from 'eta/core';

const eta = new Eta();

const SHARED_STYLE = `
* { box-sizing: border-box; margin: 0 }
body { font: 15px/1.45 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif; color: #000; background: #fff }
.notice { padding: 10px 20px; background: #fff4e5; color: #a33a00; font-size: 13px; text-align: center }
main { max-width: 480px; margin: 0 auto; padding: 24px 20px }
h1 { font-size: 26px; line-height: 1.2 }
.quiet { color: #666; font-size: 14px }
a { color: #176ec5 }
button { min-height: 44px; border: 1.5px solid #000; border-radius: 14px; padding: 0 18px; background: #fff;
  color: #000; font: inherit; font-weight: 700; cursor: pointer }
button:active { opacity: .7 }
:focus-visible { outline: 3px solid #217c73; outline-offset: 2px }`;

interface PageParts {
  title: string;
  /** The strip that says this is not the real thing. */
  notice: string;
  style: string;
  /** An Eta template, which escapes every value it prints. */
  body: string;
}

export function definePage<Data extends object>({
  title,
  notice,
  style,
  body,
}: PageParts): (data: Data) => string {
  const template = eta.compile(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${SHARED_STYLE}${style}</style>
</head>
<body><header class="notice">${notice}</header>${body}</body>
</html>`);
  return (data) => eta.render(template, data);
}
