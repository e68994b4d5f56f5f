import { randomUUID } from 'node:crypto';
import type { Me, SignedIn } from '@campus-market/core/accounts';
import { serverUrl } from './addresses';
import { codeMailedTo, mailTo } from './sandbox';

export interface Student extends Me {
  token: string;
  /** Calls the API as this student, and throws unless it succeeds. */
  call: <Reply>(method: string, path: string, body?: object) => Promise<Reply>;
}

async function call<Reply>(
  token: string | null,
  method: string,
  path: string,
  body?: object,
): Promise<Reply> {
  const isForm = body instanceof FormData;
  const reply = await fetch(serverUrl() + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && !isForm && { 'content-type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Reply;
}

export function freshAddress(domain: string): string {
  return `s${randomUUID().slice(0, 8)}@${domain}`;
}

export async function signedInStudent(email: string): Promise<Student> {
  const earlier = (await mailTo(email)).length;
  await call(null, 'POST', '/auth/start', { email });
  const code = await codeMailedTo(email, earlier);
  const { token, user } = await call<SignedIn>(null, 'POST', '/auth/verify', { email, code });
  return { ...user, token, call: (...request) => call(token, ...request) };
}

/** Signs a new student up through the API, with PayPal linked unless told otherwise. */
export async function newStudent(domain = 'state.edu', { paypal = true } = {}): Promise<Student> {
  const student = await signedInStudent(freshAddress(domain));
  if (!paypal) return student;

  const paypalEmail = freshAddress('pay.example.com');
  await student.call('PUT', '/me/paypal', { email: paypalEmail });
  await student.call('POST', '/me/paypal/verify', { code: await codeMailedTo(paypalEmail) });
  return { ...student, paypalEmail };
}
