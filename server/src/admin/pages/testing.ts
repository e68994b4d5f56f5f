import { bodyOf } from '../../testing/client';
import { buy } from '../../testing/trade';

export const ADMIN = 'admin@state.edu';

/** A browser without a screen: it keeps cookies, follows redirects and sends back the last page's form token. */
export function adminBrowser(world) {
  const cookies = new Map();
  let csrf = '';

  async function visit(path, init = {}) {
    const cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
    const response = await fetch(world.url + path, { redirect: 'manual', headers: { cookie }, ...init });
    for (const line of response.headers.getSetCookie()) cookies.set(...line.split(';')[0].split('='));
    const html = await response.text();
    if (response.status === 303) return visit(response.headers.get('location'));
    csrf = html.match(/name="csrf" value="([^"]+)"/)?.[1] ?? csrf;
    const text = html
      .replace(/<[^>]*>/g, ' ')
      .replace(/&quot;/g, '"')
      .replace(/&#39;/g, "'")
      .replace(/\s+/g, ' ');
    return { status: response.status, headers: response.headers, path, html, text };
  }

  return {
    cookies,
    upload(path, content) {
      const body = new FormData();
      body.set('csrf', csrf);
      body.set('file', new Blob([content]), 'upload.csv');
      return visit(`/admin${path}`, { method: 'POST', body });
    },
    /** Opens a page, and gives what sends its first form with such an action, hidden fields included. */
    async form(path, pattern) {
      const { html } = await visit(`/admin${path}`);
      const forms = [...html.matchAll(/<form[^>]* action="([^"]+)"(.*?)<\/form>/gs)];
      const [, action, inside] = forms.find((form) => pattern.test(form[1]));
      const hidden = [...inside.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)].map((field) =>
        field.slice(1),
      );
      return (fields = {}) =>
        visit(action, {
          method: 'POST',
          body: new URLSearchParams({ ...Object.fromEntries(hidden), ...fields }),
        });
    },
    get: (path) => visit(`/admin${path}`),
    post: (path, fields = {}) =>
      visit(`/admin${path}`, { method: 'POST', body: new URLSearchParams({ csrf, ...fields }) }),
  };
}

export async function signedInAdmin(world, email = ADMIN, browser = adminBrowser(world)) {
  // Tests sign in more often than the limit on codes allows.
  await world.services.db.rateLimit.deleteMany();
  await browser.get('/sign-in');
  await browser.post('/sign-in', { email });
  await browser.post('/code', { email, code: await world.codeMailedTo(email) });
  return browser;
}

/** A signed-in admin, and a campus on which to make trades for them to act on. */
export async function operatorDesk(world) {
  const campus = await world.campus();
  const admin = await signedInAdmin(world);
  const read = async (student, path) => bodyOf(await student.get(path));
  return {
    campus,
    admin,
    read,
    noticeOf: async (student, kind) =>
      (await read(student, '/notices')).items.find((notice) => notice.kind === kind),
    report: async (student, fields) =>
      bodyOf(await student.post('/reports', { text: 'Please look.', ...fields })),
    async trade(fields = {}) {
      const [seller, buyer] = await Promise.all([world.student(campus), world.student(campus)]);
      const order = await buy(buyer, await world.listing(seller, fields));
      const path = `/orders/${order.id}`;
      const status = async () => (await read(buyer, path)).status;
      const rule = async (resolution) => (await admin.form(path, /disputes|ruling/))({ resolution });
      return { seller, buyer, order, path, status, rule };
    },
    async later(duration) {
      world.clock.advance(duration);
      await world.runDueWork();
      await signedInAdmin(world, ADMIN, admin);
    },
  };
}
