import { ApiError } from './errors';
import { route } from './route';

/** Never run: the type check fails if any of these mistakes compiles. */
export const mistakes = [
  route('GET /favourites/ids', ({ student }) => ({ ids: [student.id] })),
  new ApiError(422, 'open_orders', '', { openOrders: [] }),

  // @ts-expect-error: no such path
  route('GET /favorites/ids', () => ({ ids: [] })),
  // @ts-expect-error: not the reply
  route('GET /favourites/ids', () => 'nonsense'),
  // @ts-expect-error: no such field
  route('POST /auth/start', ({ body }) => void body.phone),
  // @ts-expect-error: no such part of the path
  route('PUT /favourites/:id', ({ params }) => void params.listingId),
  // @ts-expect-error: nobody is signed in
  route('POST /auth/start', ({ student }) => void student.id),
  // @ts-expect-error: no such code
  new ApiError(409, 'sold_out', ''),
  // @ts-expect-error: not this code's status
  new ApiError(422, 'not_found', ''),
  // @ts-expect-error: the details are missing
  new ApiError(422, 'open_orders', ''),
];
