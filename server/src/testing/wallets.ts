import { afterAll, afterEach, expect } from 'vitest';
import { auditLedgers } from '../rewards/ledger-audit';
import { givePoints } from '../rewards/testing';
import { buy, giveCredit, handOff } from './trade';
import { startWorld } from './world';

/** One campus and seller for a file of tests on points and credit. Each test must leave the ledgers right. */
export async function useWallets() {
  const world = await startWorld();
  afterAll(world.stop);
  const campus = await world.campus();
  const seller = await world.student(campus);

  afterEach(async () => {
    await world.faults({});
    expect(await auditLedgers(world.services)).toEqual([]);
  });

  async function studentWith({ points = 0, credit = 0 }, at = campus) {
    const student = await world.student(at);
    if (credit) await giveCredit(world, student, credit);
    if (points) await givePoints(world.services, student.id, points);
    return student;
  }

  async function completedTrade(buyer, from = seller, fields = {}) {
    const order = await buy(buyer, await world.listing(from, fields));
    await handOff(world, order, buyer, from);
    return order;
  }

  const wallet = async (student, query = 'ledger=all') => (await student.get(`/points?${query}`)).body;

  return { world, campus, seller, studentWith, completedTrade, wallet };
}
