import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { expect, it, onTestFinished } from 'vitest';
import { freePort } from '../../../scripts/free-port';
import { startPayPalAccount, valueOf } from './paypal-account';

const MARKUP = '<script>alert("x")</script>';

async function start(options) {
  const account = await startPayPalAccount(options);
  onTestFinished(account.sandbox.stop);
  const { url, smtpUrl } = account.sandbox;
  return {
    ...account,
    send: (to, subject, text = 'Hello') =>
      createTransport(smtpUrl).sendMail({ from: 'app@example.com', to, subject, text }),
    mail: async (to) => (await fetch(`${url}/inbox.json?to=${to}`)).json(),
  };
}

it('sends the buyer back from the card page as PayPal does', async () => {
  const { paypal, choose, newOrder } = await start();
  const order = valueOf(await paypal.createOrder(newOrder({ description: MARKUP, cents: 120_000 })));
  const page = await (await fetch(order.approveUrl)).text();
  expect(page).toContain('$1,200.00');
  expect(page).toContain('stand-in');
  expect(page).not.toContain(MARKUP);

  expect((await choose(order, 'maybe')).status).toBe(400);
  const cancelled = await choose(order, 'cancel');
  expect([cancelled.status, cancelled.headers.get('location')]).toEqual([
    303,
    `http://127.0.0.1/paypal/cancel?token=${order.id}`,
  ]);
  expect(valueOf(await paypal.getOrder(order.id)).status).toBe('PAYER_ACTION_REQUIRED');
  expect((await choose(order, 'approve')).headers.get('location')).toContain(
    `/paypal/return?token=${order.id}&PayerID=`,
  );
});

it('serves nothing but the card page on the listener for phones', async () => {
  const port = await freePort();
  const publicUrl = `http://127.0.0.1:${port}`;
  const { paypal, newOrder } = await start({
    cardPage: { host: '127.0.0.1', port, publicUrl },
  });

  const { approveUrl } = valueOf(await paypal.createOrder(newOrder()));
  expect([new URL(approveUrl).origin, (await fetch(approveUrl)).status]).toEqual([publicUrl, 200]);
  for (const path of ['/inbox', '/inbox.json', '/ledger.json'])
    expect((await fetch(publicUrl + path)).status).toBe(404);
});

it('files mail by address, newest first, whatever the case or +tag', async () => {
  const { send, mail, sandbox } = await start();
  await send('Ann+shop@State.edu', 'Café', `Your code is 012345. ${MARKUP}`);
  await send('ann@state.edu', 'Second');
  await send('bob@state.edu', MARKUP);

  expect((await mail('ANN+other@state.edu')).map(({ subject, text }) => [subject, text])).toEqual([
    ['Second', 'Hello'],
    ['Café', `Your code is 012345. ${MARKUP}`],
  ]);
  const page = await (await fetch(`${sandbox.url}/inbox`)).text();
  expect(page).toContain('data-code="012345"');
  expect(page).not.toContain(MARKUP);
});

it('refuses mail in an outage, and keeps it when only the reply is lost', async () => {
  const { send, mail, faults } = await start();
  for (const smtp of ['down', 'lost_reply']) {
    await faults({ smtp });
    await expect(send('ann@state.edu', smtp)).rejects.toMatchObject({ responseCode: 421 });
  }
  expect((await mail('ann@state.edu')).map(({ subject }) => subject)).toEqual(['lost_reply']);
});

it('refuses a fault that it does not know', async () => {
  const { faults } = await start();
  for (const wrong of [{ capture: 'explode' }, { captrue: 'declined' }])
    expect((await faults(wrong)).status).toBe(400);
});

it('keeps money, ids and mail across restarts, even after a torn write', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'campus-market-sandbox-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const first = await start({ dataDir });
  const capture = await first.capture();
  const payout = first.newPayout();
  await first.faults({ payout: 'pending' });
  const batch = await first.paypal.createPayout(payout);
  await first.send('ann@state.edu', 'Deleted');
  await first.control('DELETE', '/inbox');
  await first.send('ann@state.edu', 'Kept');
  await first.sandbox.stop();
  appendFileSync(join(dataDir, 'sandbox.jsonl'), '["orders","HALF');

  const second = await start({ dataDir });
  await second.paypal.refundCapture(capture.id, 'refund');
  await second.sandbox.stop();

  const third = await start({ dataDir });
  expect(await third.paypal.createPayout(payout)).toEqual(batch);
  expect(await third.mail('ann@state.edu')).toHaveLength(1);
  expect(await third.ledger()).toEqual({
    captures: [{ id: capture.id, cents: 5000 }],
    refunds: [{ captureId: capture.id, cents: 5000 }],
    payouts: [{ receiver: payout.receiver, cents: 4575 }],
  });
});
