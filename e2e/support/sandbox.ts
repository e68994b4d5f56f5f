import { expect } from '@playwright/test';
import { sandboxUrl } from './addresses';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

interface Ledger {
  captures: { id: string; cents: number }[];
  refunds: { captureId: string; cents: number }[];
  payouts: { receiver: string; cents: number }[];
}

async function read<Body>(path: string): Promise<Body> {
  return (await fetch(sandboxUrl() + path)).json() as Promise<Body>;
}

/** Newest first. */
export function mailTo(address: string): Promise<Mail[]> {
  return read(`/inbox.json?to=${encodeURIComponent(address)}`);
}

/** Waits for a mailed code. `earlier` is how many mails the address had before it was asked for. */
export async function codeMailedTo(address: string, earlier = 0): Promise<string> {
  let code = '';
  await expect(async () => {
    const mails = await mailTo(address);
    const fresh = mails.slice(0, mails.length - earlier);
    code = /\b\d{6}\b/.exec(fresh.map(({ text }) => text).join('\n'))?.[0] ?? '';
    expect(code, `a code mailed to ${address}`).not.toBe('');
  }).toPass({ timeout: 20_000, intervals: [50] });
  return code;
}

export function ledger(): Promise<Ledger> {
  return read('/ledger.json');
}

/** Replaces the faults in force. They are cleared after every test. */
export async function setFaults(faults: Record<string, string | number>): Promise<void> {
  const reply = await fetch(`${sandboxUrl()}/faults`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(faults),
  });
  expect(reply.ok, await reply.text()).toBe(true);
}
