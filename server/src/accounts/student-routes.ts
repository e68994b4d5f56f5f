import { block, blockList, unblock } from '../access/blocks';
import { type Route, route } from '../platform/http/route';
import { rate, readRatings } from '../trade/ratings/rate';
import { studentPage } from './student-page';

/** What students see of each other, and say about each other. */
export const studentRoutes: Route[] = [
  route('GET /students/:username', ({ services, student, params }) =>
    studentPage(services, student, params.username),
  ),
  route('GET /blocks', ({ services, student }) => blockList(services.db, student.id)),
  route('PUT /blocks/:username', ({ services, student, params }) =>
    block(services, student, params.username),
  ),
  route('DELETE /blocks/:username', ({ services, student, params }) =>
    unblock(services, student, params.username),
  ),
  route('GET /orders/:id/rating', ({ services, student, params }) =>
    readRatings(services, student.id, params.id),
  ),
  route('POST /orders/:id/rating', async ({ services, student, params, body }) => {
    await rate(services, student, params.id, body);
    return readRatings(services, student.id, params.id);
  }),
];
