import { SITE_PAGE_NAMES, SITE_PAGES, type SitePage } from '@campus-market/core/site-pages';
import MarkdownIt from 'markdown-it';

// HTML in a text stays text, and a picture would call another host.
const markdown = new MarkdownIt({ html: false, linkify: true }).disable('image');

const STYLE = `
  :root { color-scheme: light dark; --page: #fff; --ink: #000; --accent: #217c73; --surface: #f0f4f8 }
  @media (prefers-color-scheme: dark) { :root { --page: #0b0f10; --ink: #fff; --accent: #32bcad; --surface: #182022 } }
  body { max-width: 560px; margin: auto; padding: 20px; background: var(--page); color: var(--ink);
    font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: break-word }
  h1 { font-size: 1.65rem; margin: 24px 0 8px } h2 { font-size: 1.125rem; margin: 28px 0 4px }
  p, ul { margin: 8px 0 } ul { padding-left: 20px } li { margin: 4px 0 } a { color: var(--accent) }
  header > a { display: inline-block; padding: 10px 0; color: inherit; text-decoration: none; letter-spacing: 2px }
  nav { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 8px }
  nav a { padding: 10px 16px; border-radius: 2em; background: var(--surface); color: inherit; font-weight: 600; text-decoration: none }
  nav a[aria-current=page] { background: var(--ink); color: var(--page) }
  .contact { margin: 28px 0; padding: 14px; border-radius: 12px; background: var(--surface) }`;

export function renderPage(page: SitePage, text: string, supportEmail: string): string {
  const contact = markdown.utils.escapeHtml(supportEmail);
  const tab = (name: SitePage): string =>
    `<a href="/${name}" aria-current="${name === page && 'page'}">${SITE_PAGES[name]}</a>`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${SITE_PAGES[page]} · Campus Market</title>
<link rel="icon" href="/app/favicon.ico">
<style>${STYLE}</style>
<header><a href="/app/">CAMPUS <strong>MARKET</strong></a><nav>${SITE_PAGE_NAMES.map(tab).join('')}</nav></header>
<main>
<h1>${SITE_PAGES[page]}</h1>
${markdown.render(text)}
<p class="contact">Write to us at <a href="mailto:${contact}">${contact.replace('@', '<wbr>@')}</a></p>
</main>
</html>`;
}
