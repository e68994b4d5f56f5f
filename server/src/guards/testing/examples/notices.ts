import { NO_EFFECT, plain } from '../reach';

export const examples = {
  'GET /notices': plain,
  'POST /notices/read': ({ notice }) => ({ body: { ids: [notice.id] }, others: NO_EFFECT }),
};
