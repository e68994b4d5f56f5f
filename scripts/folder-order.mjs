import { existsSync, readdirSync } from 'node:fs';

/** Within each parent, a folder may import only the folders after it. */
const FOLDER_ORDER = {
  'core/src': ['api', 'contact-filter'],
  'sandbox/src': ['demo', 'paypal', 'mail'],
  'sandbox/src/demo': ['stock', 'pictures'],
  'server/src': [
    'guards',
    'cli',
    'admin',
    'site',
    'accounts',
    'trade',
    'catalog',
    'rewards',
    'notices',
    'access',
    'platform',
  ],
  'server/src/admin': ['pages', 'views', 'reports', 'audit'],
  'server/src/trade': [
    'webhooks',
    'checkout',
    'bag',
    'offers',
    'goods',
    'decisions',
    'ratings',
    'hand-offs',
    'payouts',
    'chargebacks',
    'disputes',
    'orders',
    'refunds',
    'records',
  ],
  'server/src/trade/hand-offs': ['meetups', 'chat'],
  'server/src/catalog': ['listings', 'hints', 'courses', 'saved', 'search', 'feed', 'photos'],
  'server/src/notices': ['live', 'mail'],
  'server/src/platform': ['sockets', 'http', 'paypal', 'generated'],
  'mobile/src': ['app', 'features', 'parts', 'queries', 'ui', 'platform'],
  'mobile/src/features': [
    'shell',
    'profile',
    'my-listings',
    'sell',
    'search',
    'courses',
    'saved',
    'feed',
    'notices',
    'listing',
    'orders',
    'hand-off',
    'meetups',
    'reports',
    'disputes',
    'students',
    'chat',
    'bag',
    'offers',
    'checkout',
    'rewards',
    'sign-in',
  ],
};

function zonesUnder(parent) {
  const folders = readdirSync(parent, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && entry.name !== 'testing')
    .map(({ name }) => name);
  const order = (FOLDER_ORDER[parent] ?? []).filter((name) => existsSync(`${parent}/${name}`));
  const unplaced = folders.find((name) => !order.includes(name));
  if (unplaced && folders.length > 1)
    throw new Error(`Give ${parent}/${unplaced} a place in scripts/folder-order.mjs.`);

  const zones = order.slice(1).map((name, at) => ({
    target: `${parent}/${name}`,
    from: order.slice(0, at + 1).map((above) => `${parent}/${above}`),
    message: 'Sibling folders import one way: see scripts/folder-order.mjs.',
  }));
  // Nothing imports the app's route files, and nobody writes the generated ones.
  const deeper = folders.filter((name) => !['app', 'generated'].includes(name));
  return [...zones, ...deeper.flatMap((name) => zonesUnder(`${parent}/${name}`))];
}

/** For the linter's `import/no-restricted-paths`. */
export const oneWayZones = ['core/src', 'sandbox/src', 'server/src', 'mobile/src'].flatMap(zonesUnder);
