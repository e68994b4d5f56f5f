import { subDays } from 'date-fns';
import { SAMPLE_DOMAIN } from './campuses';
import { startHaggling } from './haggling';
import { HISTORY_DAYS, replayTrades } from './history';
import { arrangeMeetings } from './meetings';
import { startClearance } from './moving-out';
import { givePickupDetails } from './reputations';
import type { Host, Stage } from './stage';
import { currentStock, isBook, tradedStock } from './stock/samples';
import { listStock, photographStock } from './stocking';
import { SampleStudent, send } from './student';
import { leaveTroubles } from './troubles';

export const DEMO_EMAIL = `demo@${SAMPLE_DOMAIN}`;

const CLASSMATES = 19;
/** How many classmates have saved a search for each of the demo student's courses. */
const WANTED = { 'MATH 151': 3, 'CHEM 101': 2, 'STAT 200': 2, 'BIOL 110': 1 };

async function enrol(host: Host): Promise<Stage> {
  const now = new Date();
  const demo = new SampleStudent(host, DEMO_EMAIL);
  const classmates = Array.from(
    { length: CLASSMATES },
    (_, index) => new SampleStudent(host, `classmate${index + 1}@${SAMPLE_DOMAIN}`),
  );
  host.travelTo(subDays(now, HISTORY_DAYS + 2));
  await Promise.all([demo, ...classmates].map((student) => student.signUp()));
  return { ...host, demo, classmates, now };
}

async function saveSearches({ demo, classmates }: Stage): Promise<void> {
  for (const [q, count] of Object.entries(WANTED))
    for (const classmate of classmates.slice(0, count))
      await classmate.call('POST', '/saved-searches', { q });
  await demo.call('PUT', '/me/courses', { text: Object.keys(WANTED).join(', ') });
  await demo.call('POST', '/saved-searches', { q: 'standing desk' });
}

/** Fills the sample campus through the public API, so that its books balance like any other's. */
export async function seedDemo(host: Host, onProgress: (text: string) => void): Promise<void> {
  const [traded, current] = [tradedStock(), currentStock()];

  onProgress('Signing up students');
  const stage = await enrol(host);
  onProgress(`Replaying ${traded.length} past trades`);
  const [stock] = await Promise.all([photographStock(stage, current), replayTrades(stage, traded)]);
  onProgress(`Listing ${current.length} items`);
  const stocked = await listStock(stage, stock);

  host.travelTo(stage.now);
  await startClearance(stage, stocked);
  await givePickupDetails(stage);
  await arrangeMeetings(stage, traded);
  await leaveTroubles(stage, traded.filter((item) => !isBook(item)).slice(4));
  await saveSearches(stage);
  await startHaggling(stage);
  await stage.demo.call('POST', '/notices/read');
  await stage.demo.call('PATCH', '/me', { notifyByEmail: true });
  await send(`${host.sandboxUrl}/inbox`, { method: 'DELETE' });
}
