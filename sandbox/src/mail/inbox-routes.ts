import { Router, type Request } from 'express';
import { definePage } from '../page';
import type { Inbox, Mail, ReceivedMail } from './inbox';

const SHOWN = 50;

interface ShownMail extends ReceivedMail {
  code: string | undefined;
  /** Plain text at even positions, links at odd ones. */
  parts: string[];
}

const inboxPage = definePage<{ mails: ShownMail[] }>({
  title: 'Sandbox inbox',
  notice: '<strong>Sandbox.</strong> Mail stops here and reaches nobody.',
  style: `
article { margin-top: 14px; padding: 16px; border: 1px solid #d0d8dc; border-radius: 12px; background: #f0f4f8;
  overflow-wrap: anywhere }
h2 { font-size: 16px }
.code { display: flex; align-items: center; justify-content: space-between; margin-top: 12px;
  padding: 10px 10px 10px 16px; border-radius: 12px; background: #000; color: #fff }
.code strong { font-size: 30px; letter-spacing: 5px; font-variant-numeric: tabular-nums; user-select: all }
.text { margin-top: 12px; white-space: pre-wrap; font-size: 14px }`,
  body: `<main>
<h1>Inbox</h1>
<p class="quiet">The newest ${SHOWN} messages. New ones appear by themselves.</p>
<div id="mail" aria-live="polite">
<% if (!it.mails.length) { %><article><h2>No mail yet</h2><p class="quiet">Ask the app for a sign-in code.</p></article><% } %>
<% for (const mail of it.mails) { %>
<article>
<h2><%= mail.subject %></h2>
<p class="quiet">To <%= mail.to %> · <time datetime="<%= mail.receivedAt %>"></time></p>
<% if (mail.code) { %><p class="code"><strong><%= mail.code %></strong><button data-code="<%= mail.code %>">Copy</button></p><% } %>
<p class="text"><% mail.parts.forEach((part, at) => { if (at % 2) { %><a href="<%= part %>"><%= part %></a><% } else { %><%= part %><% } }) %></p>
</article>
<% } %>
</div>
</main>
<script>
const list = document.getElementById('mail');
let shown = list.innerHTML;
function showTimes() {
  for (const time of list.querySelectorAll('time'))
    time.textContent = new Date(time.dateTime).toLocaleString([], { dateStyle: 'medium', timeStyle: 'short' });
}
showTimes();
list.onclick = async ({ target }) => {
  if (!target.dataset.code) return;
  await navigator.clipboard.writeText(target.dataset.code);
  target.textContent = 'Copied';
};
setInterval(async () => {
  const page = new DOMParser().parseFromString(await (await fetch(location.href)).text(), 'text/html');
  const fresh = page.getElementById('mail').innerHTML;
  if (fresh === shown) return;
  list.innerHTML = shown = fresh;
  showTimes();
}, 2000);
</script>`,
});

function shownMail(mail: ReceivedMail): ShownMail {
  const code = mail.text.match(/(?<!\S)\d{6}(?![\w-])/)?.[0];
  return { ...mail, code, parts: mail.text.split(/(https?:\/\/\S+)/) };
}

export function inboxRoutes(inbox: Inbox): Router {
  const asked = ({ query }: Request): ReceivedMail[] =>
    inbox.read(typeof query.to === 'string' ? query.to : undefined);

  return Router()
    .get('/inbox', (request, response) => {
      response.send(inboxPage({ mails: asked(request).slice(0, SHOWN).map(shownMail) }));
    })
    .delete('/inbox', (_request, response) => {
      inbox.empty();
      response.sendStatus(204);
    })
    .get('/inbox.json', (request, response) => {
      response.json(asked(request).map(({ to, subject, text }): Mail => ({ to, subject, text })));
    });
}
