/** The first of each list is where a student lands on signing out or in. */
export const SIGNED_OUT_ROUTES = ['welcome', 'email', 'code'];

export const SIGNED_IN_ROUTES = [
  '(tabs)',
  'search',
  'saved',
  'courses',
  'listing/[id]',
  'edit/[id]',
  'checkout/[listingId]',
  'bag',
  'offer/[id]',
  'order/[id]',
  'dispute/[id]',
  'listings',
  'inbox',
  'notifications',
  'paypal',
  'pickup',
  'safety',
  'student/[username]',
  'report',
];
