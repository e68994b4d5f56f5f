import { Eta } from 'eta';

export interface LetterContent {
  subject: string;
  lines: string[];
  button: { label: string; url: string };
  unsubscribe?: { label: string; url: string };
}

const eta = new Eta({ autoEscape: true });

// Mail programs drop style sheets, and many lay out only tables.
const template = eta.compile(`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title><%= it.subject %></title></head>
<body style="margin:0;padding:16px;background:#f0f4f8;color:#000;font:15px/1.5 system-ui,Arial,sans-serif">
<table role="presentation" align="center" cellspacing="0" style="width:100%;max-width:480px;table-layout:fixed">
  <tr><td style="padding:18px 24px;border-radius:16px 16px 0 0;background:#000;color:#fff;letter-spacing:2px">CAMPUS <b>MARKET</b></td></tr>
  <tr><td style="padding:24px;border-radius:0 0 16px 16px;background:#fff;overflow-wrap:break-word">
    <h1 style="margin:0 0 12px;font-size:20px;line-height:1.3"><%= it.subject %></h1>
    <% for (const line of it.lines) { %><p style="margin:0 0 10px;white-space:pre-wrap"><%= line %></p><% } %>
    <a href="<%= it.button.url %>" style="display:block;margin-top:22px;padding:15px;border-radius:14px;background:#000;color:#fff;font-weight:700;text-align:center;text-decoration:none"><%= it.button.label %></a>
  </td></tr>
  <tr><td style="padding:16px;color:#666;font-size:13px;text-align:center">Replies to this mail reach no student.
    <% if (it.unsubscribe) { %><a href="<%= it.unsubscribe.url %>" style="color:#666"><%= it.unsubscribe.label %></a><% } %>
  </td></tr>
</table>
</body>
</html>`);

export function layOut(content: LetterContent): { text: string; html: string } {
  const { lines, button, unsubscribe } = content;
  const links = [button, unsubscribe].flatMap((link) => (link ? `${link.label}: ${link.url}` : []));
  return { text: [...lines, ...links].join('\n\n'), html: eta.render(template, content) };
}
