import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { addToBag, readBag, takeOutOfBag } from './bag';

export const bagFeature: Feature = {
  routes: [
    route('GET /bag', ({ services, student }) => readBag(services, student)),
    route('POST /bag', ({ services, student, body }) => addToBag(services, student, body.listingIds)),
    route('DELETE /bag/:id', async ({ services, student, params }) => {
      await takeOutOfBag(services, services.db, student.id, [params.id]);
      return readBag(services, student);
    }),
  ],
};
