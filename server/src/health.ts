import { withDeadline } from './platform/deadline';
import { ApiError } from './platform/http/errors';
import { route } from './platform/http/route';
import { sql } from './platform/sql';

const LONGEST_WAIT_MS = 3000;

export const healthRoute = route('GET /health', async ({ services }) => {
  await withDeadline(services.rows(sql`SELECT 1`), LONGEST_WAIT_MS, 'The database').catch(() => {
    throw new ApiError(503, 'database_unavailable', 'The database cannot be reached.');
  });
  const stalled = services.queue.stalledLanes();
  if (stalled.length > 0)
    throw new ApiError(503, 'work_stalled', `These jobs have stalled: ${stalled.join(', ')}.`);
  const failing = services.alarms.recent();
  return { status: 'ok', ...(failing.length > 0 && { failing }) };
});
