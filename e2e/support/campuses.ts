import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { type APIRequestContext, expect, request } from '@playwright/test';
import { serverUrl } from './addresses';
import { codeMailedTo, mailTo } from './sandbox';

const ADMIN = 'admin@state.edu';
const HIDDEN_FIELD = /<input type="hidden" name="([^"]+)" value="([^"]*)"/g;
const TERM_MS = 120 * 24 * 60 * 60 * 1000;

export interface Campus {
  name: string;
  domain: string;
  termName: string;
  semesterEndDate: string;
}

/** Posts a form with the hidden fields of the page that holds it, and gives the next page. */
async function submit(
  admin: APIRequestContext,
  page: string,
  action: string,
  fields: object,
): Promise<string> {
  const hidden = Object.fromEntries([...page.matchAll(HIDDEN_FIELD)].map(([, name, value]) => [name, value]));
  const reply = await admin.post(action, { form: { ...hidden, ...fields } });
  await expect(reply).toBeOK();
  return reply.text();
}

/** An address is mailed only five codes an hour, so the admin's cookies are kept between tests. */
async function signedInAdmin(): Promise<APIRequestContext> {
  const cookies = `.cache/e2e/admin-${new URL(serverUrl()).port}.json`;
  const admin = await request.newContext({
    baseURL: serverUrl(),
    storageState: existsSync(cookies) ? cookies : undefined,
  });
  const landing = await admin.get('/admin/campuses');
  if (landing.url().includes('/sign-in')) {
    const earlier = (await mailTo(ADMIN)).length;
    const codePage = await submit(admin, await landing.text(), '/admin/sign-in', { email: ADMIN });
    await submit(admin, codePage, '/admin/code', { email: ADMIN, code: await codeMailedTo(ADMIN, earlier) });
    await admin.storageState({ path: cookies });
  }
  return admin;
}

/** Sends the admin's own form for a campus. `fields` override that form's. */
export async function saveCampus(
  id: string,
  domain: string,
  fields: Record<string, string>,
): Promise<Campus> {
  const form = {
    name: 'Lakeside College',
    emailDomains: domain,
    status: 'active',
    termName: 'Spring',
    semesterEndDate: new Date(Date.now() + TERM_MS).toISOString().slice(0, 10),
    timeZone: 'America/Chicago',
    meetupSpots: 'Library steps\nStudent union',
    ...fields,
  };
  const admin = await signedInAdmin();
  const page = await admin.get(`/admin/campuses/${id}`);
  await submit(admin, await page.text(), `/admin/campuses/${id}`, form);
  await admin.dispose();
  return { name: form.name, domain, termName: form.termName, semesterEndDate: form.semesterEndDate };
}

export function newCampus(fields: Record<string, string> = {}): Promise<Campus> {
  return saveCampus('new', `c${randomUUID().slice(0, 8)}.edu`, fields);
}
