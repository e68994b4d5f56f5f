export const examples = {
  'GET /paypal/return': () => ({ query: { token: 'UNKNOWN' } }),
  'GET /paypal/cancel': () => ({ query: { token: 'UNKNOWN' } }),
  'POST /paypal/webhook': () => ({ body: { id: 'unsigned' }, status: 400 }),
};
