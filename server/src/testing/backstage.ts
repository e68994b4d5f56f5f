// A test world as a process of its own, for the journeys in a browser and under Jest. A second listener,
// which the product knows nothing of, takes their orders. It ends with its parent's pipe.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { demoCampuses } from '@campus-market/sandbox/demo/campuses';
import express from 'express';
import { saveCampus } from '../access/campuses';
import { auditBooks } from '../admin/audit/audit';
import { givePoints } from '../rewards/testing';
import type { BackstageActions } from './backstage-client';
import { startWorld } from './world';

const world = await startWorld({
  workers: true,
  environment: { ADMIN_EMAILS: 'admin@state.edu,journeys-admin@state.edu' },
});
const { services } = world;
world.sandbox.setWebhookUrl(`${world.url}/paypal/webhook`);
const [stateEdu] = await Promise.all(demoCampuses(new Date()).map((campus) => saveCampus(services, campus)));
const enrolled = new Map<string, Awaited<ReturnType<typeof world.student>>>();

const actions: BackstageActions = {
  advanceClock(duration) {
    world.clock.advance(duration);
    return world.clock.now().getTime();
  },
  backToNow: () => world.clock.travelTo(new Date()),
  runDueWork: world.runDueWork,
  givePoints: (userId, points) => givePoints(services, userId, points),
  async enrol() {
    const student = await world.student(stateEdu!);
    enrolled.set(student.token, student);
    return student.token;
  },
  list: (token, fields) => world.listing(enrolled.get(token)!, fields),
  audit: () => auditBooks(services),
  setPublicUrl: (url) => void (services.settings.publicUrl = url),
};

const listener = express()
  .post('/:action', express.json({ type: () => true }), async (request, response) => {
    const action = actions[request.params.action as keyof BackstageActions];
    response.json({ result: await Reflect.apply(action, null, request.body) });
  })
  .listen(0, '127.0.0.1');
await once(listener, 'listening');

const backstageUrl = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
process.send?.({ url: world.url, sandboxUrl: world.sandbox.url, backstageUrl });
process.on('SIGINT', () => {});
await once(process, 'disconnect');
await world.stop();
process.exit();
