import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buy, handOff } from '../testing/trade';
import { useWallets } from '../testing/wallets';
import { farmingFlags } from './farming';
import { auditLedgers } from './ledger-audit';
import { rewardsLiability } from './liability';

const { world, campus, seller, studentWith, completedTrade, wallet } = await useWallets();

test('the ledgers cannot be edited, and the audit names a balance that was', async () => {
  const { db } = world.services;
  const { id: userId } = await studentWith({ points: 30, credit: 500 });
  await expect(db.pointsEntry.deleteMany({ where: { userId } })).rejects.toThrow('append-only');
  await expect(db.creditEntry.updateMany({ where: { userId }, data: { deltaCents: 900 } })).rejects.toThrow(
    'append-only',
  );
  await expect(db.user.update({ where: { id: userId }, data: { creditCents: -1 } })).rejects.toThrow();

  await db.user.update({ where: { id: userId }, data: { pointsBalance: 40, creditCents: 0 } });
  expect(await auditLedgers(world.services)).toEqual([
    `user ${userId} holds 40 points, but the ledger sums to 30`,
    `user ${userId} holds 0 cents of credit, but the ledger sums to 500`,
  ]);
  await db.user.update({ where: { id: userId }, data: { pointsBalance: 30, creditCents: 500 } });
});

test('the audit names an order whose points or credit do not match its state', async () => {
  const buyer = await studentWith({ credit: 500 });
  const order = await buy(buyer, await world.listing(seller), { useCredit: true });
  await handOff(world, order, buyer, seller);
  const setStatus = (status: 'cancelled' | 'completed') =>
    world.services.db.order.update({ where: { id: order.id }, data: { status } });

  const { checkoutId } = await setStatus('cancelled');
  expect(await auditLedgers(world.services)).toEqual(
    expect.arrayContaining([
      `order ${order.id} gave user ${buyer.id} 10 points, not 0`,
      `checkout ${checkoutId} holds 500 cents of credit, not 0`,
    ]),
  );
  await setStatus('completed');
});

test('a pair that keeps trading, and accounts that share a PayPal address, are flagged and still earn', async () => {
  const [one, other] = [await world.student(campus), await world.student(campus)];
  const flags = async () =>
    (await farmingFlags(world.services)).filter(({ students }) => students.some(({ id }) => id === one.id));
  for (const buyer of [one, other, one, other]) await completedTrade(buyer, buyer === one ? other : one);
  expect(await flags()).toEqual([]);
  await completedTrade(one, other);
  expect(await flags()).toMatchObject([
    { kind: 'repeat_pair', summary: '5 trades with each other in 30 days' },
  ]);
  expect((await wallet(one)).pointsBalance).toBe(50);

  world.clock.advance({ days: 31 });
  const name = randomUUID();
  await world.services.db.user.update({
    where: { id: one.id },
    data: { paypalEmail: `${name}@example.com` },
  });
  await world.services.db.user.update({
    where: { id: other.id },
    data: { paypalEmail: `${name}+2@example.com` },
  });
  expect(await flags()).toMatchObject([
    { kind: 'shared_paypal', students: { length: 2 }, orderIds: { length: 5 } },
  ]);
});

test('the liability of a campus counts what its students can still spend', async () => {
  const small = await world.campus();
  await studentWith({ points: 120, credit: 1000 }, small);
  await studentWith({ points: 30 }, small);
  await (await studentWith({ points: 400, credit: 500 }, small)).delete('/me');
  expect(
    (await rewardsLiability(world.services)).find(({ campusId }) => campusId === small.id),
  ).toMatchObject({
    points: 150,
    pointsValueCents: 150,
    creditCents: 1000,
  });
});
